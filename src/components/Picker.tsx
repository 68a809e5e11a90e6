import { useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { defineStyles } from '@/theme/defineStyles';
import { SCRIM_COLOR } from '@/theme/palettes';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

import type { ChoiceProps } from './ChoiceGroup';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface PickerProps<Value> extends ChoiceProps<Value> {
  /** `row` shows the label beside the value; `pill` shows the value alone. */
  variant: 'row' | 'pill';
  detail?: string;
}

interface PickerItem<Value> {
  value: Value;
  label: string;
}

/** A single choice from a list that opens on a tap. */
export function Picker<Value extends string>({
  variant,
  label,
  detail,
  options,
  value,
  formatOption,
  onChange,
}: PickerProps<Value>): ReactNode {
  const styles = useStyles();
  const dropdownRef = useRef<IDropdownRef>(null);
  const isPill = variant === 'pill';
  const currentValue = (
    <View style={[styles.value, isPill && styles.pill]}>
      <ThemedText
        variant={isPill ? 'label' : 'body'}
        color={isPill ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={1.4}
      >
        {formatOption(value)}
      </ThemedText>
      <Icon name="chevron-down" size={20} color={isPill ? 'text' : 'textMuted'} />
    </View>
  );

  const listTitle = (
    <ThemedText variant="title" style={styles.listTitle}>
      {label}
    </ThemedText>
  );

  function openList(): void {
    Keyboard.dismiss();
    dropdownRef.current?.open();
  }

  return (
    <View>
      {/* Dropdown's own field has no role or pressed state, so only its list is shown. */}
      <View style={styles.anchor}>
        <Dropdown
          ref={dropdownRef}
          data={options.map((option) => ({ value: option, label: formatOption(option) }))}
          value={value}
          labelField="label"
          valueField="value"
          mode="modal"
          dropdownPosition="bottom"
          backgroundColor={SCRIM_COLOR}
          autoScroll={false}
          flatListProps={{ ListHeaderComponent: listTitle }}
          activeColor="transparent"
          onChange={(item: PickerItem<Value>) => onChange(item.value)}
          renderRightIcon={() => null}
          renderItem={(item: PickerItem<Value>) => (
            <View
              accessible
              role="radio"
              aria-label={item.label}
              aria-checked={item.value === value}
              style={styles.item}
            >
              <ThemedText variant="rowTitle" maxFontSizeMultiplier={1.4}>
                {item.label}
              </ThemedText>
              {item.value === value && <Icon name="check" color="accent" />}
            </View>
          )}
          style={styles.field}
          selectedTextStyle={styles.hidden}
          placeholderStyle={styles.hidden}
          containerStyle={styles.list}
        />
      </View>
      <Touchable
        role="combobox"
        aria-label={label}
        aria-valuetext={formatOption(value)}
        // VoiceOver cannot enter Dropdown's list, so each option is also an action.
        accessibilityActions={options.map((option) => ({
          name: option,
          label: formatOption(option),
        }))}
        onAccessibilityAction={(event) => onChange(event.nativeEvent.actionName as Value)}
        onPress={openList}
      >
        {isPill ? currentValue : <ListRow title={label} detail={detail} trailing={currentValue} />}
      </Touchable>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  value: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 16,
    paddingRight: 12,
    borderRadius: RADIUS.full,
    backgroundColor: palette.surfaceRaised,
  },
  anchor: { position: 'absolute', right: 0, bottom: 0, width: 1 },
  field: { height: 1 },
  hidden: { display: 'none' },
  list: {
    width: 280,
    marginBottom: 20,
    paddingBottom: 10,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  listTitle: { padding: 20, paddingBottom: 6 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 48,
    paddingHorizontal: 20,
  },
}));
