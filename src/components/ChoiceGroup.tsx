import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  formatOption: (option: Value) => string;
  onChange: (value: Value) => void;
}

interface ChoiceGroupProps<Value> extends ChoiceProps<Value> {
  /** `segments` and `tabs` share one track; `chips` stand apart and wrap. */
  variant: 'segments' | 'tabs' | 'chips';
}

/** A single choice among a few visible options. */
export function ChoiceGroup<Value extends string | number>({
  variant,
  label,
  options,
  value,
  formatOption,
  onChange,
}: ChoiceGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const isTabs = variant === 'tabs';
  const isChips = variant === 'chips';
  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={isChips ? styles.chips : styles.track}
    >
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role={isTabs ? 'tab' : 'radio'}
            aria-selected={isTabs ? isSelected : undefined}
            aria-checked={isTabs ? undefined : isSelected}
            onPress={() => onChange(option)}
            style={[
              styles.option,
              isChips ? styles.chip : styles.segment,
              isTabs && styles.tab,
              isSelected && styles.selected,
            ]}
          >
            <ThemedText
              variant="label"
              color={isSelected ? 'onAccent' : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {formatOption(option)}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.full,
    backgroundColor: palette.surfaceRaised,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  segment: { flexGrow: 1, paddingHorizontal: 6 },
  tab: { flexBasis: 0 },
  chip: { maxWidth: 260, paddingHorizontal: 15, backgroundColor: palette.surfaceRaised },
  selected: { backgroundColor: palette.accent },
}));
