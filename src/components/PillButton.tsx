import type { ReactNode } from 'react';

import { defineStyles } from '@/theme/defineStyles';
import type { ColorName } from '@/theme/palettes';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onPhase',
  onAccent: 'onAccent',
} satisfies Record<string, ColorName>;

interface PillButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof LABEL_COLORS;
  isSmall?: boolean;
}

/** A full-size button grows to share the width of its row; a small one fits its label. */
export function PillButton({
  label,
  icon,
  tone = 'secondary',
  isSmall = false,
  style,
  ...touchableProps
}: PillButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, isSmall ? styles.small : styles.large, styles[tone], style]}
    >
      {icon && <Icon name={icon} size={20} color={LABEL_COLORS[tone]} />}
      <ThemedText
        variant={isSmall ? 'label' : 'button'}
        color={LABEL_COLORS[tone]}
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 6,
    borderRadius: RADIUS.full,
  },
  large: { minHeight: 54, flexGrow: 1, paddingHorizontal: 12 },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.accent },
  secondary: {
    backgroundColor: palette.surfaceRaised,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  danger: { backgroundColor: palette.danger },
  onAccent: { borderWidth: 1, borderColor: palette.onAccent },
}));
