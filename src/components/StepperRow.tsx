import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatDuration, parseDuration } from '@/core/duration';
import { t } from '@/i18n';
import { defineStyles } from '@/theme/defineStyles';
import { MIN_TOUCH_SIZE, TEXT_VARIANTS } from '@/theme/tokens';

import { FieldError } from './FieldError';
import { ListRow } from './ListRow';
import { RoundButton } from './RoundButton';
import { ThemedInput } from './ThemedInput';
import type { Register } from './useRegistrations';

const HOLD_DELAY_MS = 350;
const HOLD_INTERVAL_MS = 90;

interface StepperRowProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Shows and accepts the value, in seconds, as m:ss. */
  isDuration?: boolean;
  /** Shows `min` as an empty field. */
  isOptional?: boolean;
  /** Receives valid values only. */
  onChange: (value: number) => void;
  /** Tells a form that this field holds text that is not a valid value. */
  registerInvalidInput?: Register;
}

/** A number that can be stepped, held to repeat, or typed. */
export function StepperRow({
  label,
  value,
  min,
  max,
  step = 1,
  isDuration = false,
  isOptional = false,
  onChange,
  registerInvalidInput,
}: StepperRowProps): ReactNode {
  const styles = useStyles();
  const [edit, setEdit] = useState<{ text: string; previousValue: number } | null>(null);
  const [isFocused, setIsFocused] = useState(false);

  function parseText(text: string): number | null {
    if (text.trim() === '') return isOptional ? min : null;
    const parsedValue = isDuration ? parseDuration(text) : Number(text);
    const isValid = parsedValue !== null && Number.isInteger(parsedValue);
    return isValid && parsedValue >= min && parsedValue <= max ? parsedValue : null;
  }

  const formatValue = isDuration ? formatDuration : String;
  const valueText = isOptional && value === min ? '' : formatValue(value);
  const isInvalid = edit !== null && parseText(edit.text) === null;
  const hasVisibleError = isInvalid && !isFocused;

  useEffect(
    () => (isInvalid ? registerInvalidInput?.() : undefined),
    [isInvalid, registerInvalidInput],
  );

  // Each keystroke is applied, because a button can be pressed while this field keeps the focus.
  function changeText(text: string): void {
    const previousValue = edit?.previousValue ?? value;
    setEdit({ text, previousValue });
    onChange(parseText(text) ?? previousValue);
  }

  function stepValue(direction: -1 | 1): void {
    const stepCount = direction === 1 ? Math.floor(value / step) + 1 : Math.ceil(value / step) - 1;
    setEdit(null);
    onChange(Math.min(max, Math.max(min, stepCount * step)));
  }

  const controls = (
    <View style={styles.controls}>
      <StepButton
        icon="minus"
        label={t('field.decrease', { label })}
        isDisabled={value <= min}
        onStep={() => stepValue(-1)}
      />
      <ThemedInput
        aria-label={label}
        value={edit?.text ?? valueText}
        placeholder="–"
        inputMode={isDuration ? 'decimal' : 'numeric'}
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.1}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          if (!isInvalid) setEdit(null);
        }}
        style={[styles.input, hasVisibleError && styles.invalidInput]}
      />
      <StepButton
        icon="plus"
        label={t('field.increase', { label })}
        isDisabled={value >= max}
        onStep={() => stepValue(1)}
      />
    </View>
  );
  const range = { min: formatValue(min), max: formatValue(max) };

  return (
    <View>
      <ListRow title={label} trailing={controls} />
      {hasVisibleError && (
        <FieldError message={t(isDuration ? 'field.durationRange' : 'field.numberRange', range)} />
      )}
    </View>
  );
}

interface StepButtonProps {
  icon: 'minus' | 'plus';
  label: string;
  isDisabled: boolean;
  onStep: () => void;
}

function StepButton({ icon, label, isDisabled, onStep }: StepButtonProps): ReactNode {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);
  if (isHeld && isDisabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return;
    const intervalId = setInterval(() => repeatStep(), HOLD_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <RoundButton
      icon={icon}
      label={label}
      disabled={isDisabled}
      delayLongPress={HOLD_DELAY_MS}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}

const useStyles = defineStyles((palette) => ({
  controls: { flexDirection: 'row', alignItems: 'center' },
  input: {
    ...TEXT_VARIANTS.numeral,
    width: 78,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
    color: palette.text,
  },
  invalidInput: { color: palette.danger },
}));
