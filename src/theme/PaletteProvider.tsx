import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { useSetting } from '@/state/AppModelContext';

import { createPaperTheme } from './libraryThemes';
import { isDarkPalette } from './palettes';
import { PaletteContext, useThemePalette } from './usePalette';

export function PaletteProvider({ children }: PropsWithChildren): ReactNode {
  const palette = useThemePalette(useSetting('theme'));
  const paperTheme = useMemo(() => createPaperTheme(palette), [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDarkPalette(palette) ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </PaletteContext>
  );
}
