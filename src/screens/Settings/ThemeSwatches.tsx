import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ThemedText } from '@/components/ThemedText';
import { Touchable } from '@/components/Touchable';
import { THEME_NAMES, type Settings } from '@/core/settings';
import { t } from '@/i18n';
import { useAppStore, useSetting } from '@/state/AppModelContext';
import { PaletteContext, useThemePalette } from '@/theme/usePalette';

import { useStyles } from './SettingsScreen.styles';

export function ThemeSwatches(): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('settings.section.theme')} style={styles.swatches}>
      {THEME_NAMES.map((theme) => (
        <Swatch key={theme} theme={theme} />
      ))}
    </View>
  );
}

/** The border uses the current palette, and the content uses the palette of `theme`. */
function Swatch({ theme }: Pick<Settings, 'theme'>): ReactNode {
  const styles = useStyles();
  const palette = useThemePalette(theme);
  const isSelected = useSetting('theme') === theme;
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  return (
    <Touchable
      role="radio"
      aria-label={t(`settings.theme.${theme}`)}
      aria-checked={isSelected}
      onPress={() => updateSettings({ theme })}
      style={[
        styles.swatch,
        isSelected && styles.selectedSwatch,
        { backgroundColor: palette.background },
      ]}
    >
      <PaletteContext value={palette}>
        <View style={styles.swatchIcons}>
          <Icon
            name={theme === 'system' ? 'theme-light-dark' : 'circle-slice-6'}
            size={24}
            color="accent"
          />
          {isSelected && <Icon name="check-bold" size={18} />}
        </View>
        <ThemedText variant="label" maxFontSizeMultiplier={1.3} style={styles.swatchName}>
          {t(`settings.theme.${theme}`)}
        </ThemedText>
      </PaletteContext>
    </Touchable>
  );
}
