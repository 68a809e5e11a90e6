import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';

import { isDarkPalette, PALETTES, SCRIM_COLOR, type Palette } from './palettes';
import { FONTS } from './tokens';

/**
 * Replaces every color of Paper's theme, so that none of its default purple remains. PaperProvider
 * supplies the other fields; importing its base themes would bundle all of Paper.
 */
export function createPaperTheme(palette: Palette): Pick<MD3Theme, 'dark' | 'fonts' | 'colors'> {
  const { accent, onAccent, background, surface, surfaceRaised, text, textMuted, danger } = palette;
  return {
    dark: isDarkPalette(palette),
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: accent,
      onPrimaryContainer: onAccent,
      secondary: accent,
      onSecondary: onAccent,
      secondaryContainer: surfaceRaised,
      onSecondaryContainer: text,
      tertiary: accent,
      onTertiary: onAccent,
      tertiaryContainer: surfaceRaised,
      onTertiaryContainer: text,
      error: danger,
      onError: background,
      errorContainer: surfaceRaised,
      onErrorContainer: danger,
      background,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant: surfaceRaised,
      onSurfaceVariant: textMuted,
      surfaceDisabled: surfaceRaised,
      onSurfaceDisabled: textMuted,
      outline: palette.outline,
      outlineVariant: palette.outline,
      inverseSurface: surfaceRaised,
      inverseOnSurface: text,
      inversePrimary: accent,
      shadow: PALETTES.dark.background,
      scrim: SCRIM_COLOR,
      backdrop: SCRIM_COLOR,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surfaceRaised,
        level3: surface,
        level4: surfaceRaised,
        level5: surfaceRaised,
      },
    },
  };
}

export function createNavigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: isDarkPalette(palette),
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.outline,
      notification: palette.accent,
    },
  };
}
