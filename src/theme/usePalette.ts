import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import type { Settings } from '@/core/settings';

import { PALETTES, type Palette } from './palettes';

export const PaletteContext = createContext<Palette>(PALETTES.dark);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Returns the palette that `themeName` stands for on this device. */
export function useThemePalette(themeName: Settings['theme']): Palette {
  const systemPalette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  return themeName === 'system' ? systemPalette : PALETTES[themeName];
}
