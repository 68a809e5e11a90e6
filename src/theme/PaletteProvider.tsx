import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { useSetting } from '@/state/AppModelContext';

import { createPaperTheme } from './libraryThemes';
import { isDarkPalette } from './palettes';
import { PaletteContext, useThemePalette } from './usePalette';

export function PaletteProvider({ children }: PropsWithChildren): ReactNode {
  // A new palette renders every mounted screen again, so the tapped swatch responds first.
  const palette = useThemePalette(useDeferredValue(useSetting('theme')));
  const paperTheme = createPaperTheme(palette);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDarkPalette(palette) ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </PaletteContext>
  );
}
