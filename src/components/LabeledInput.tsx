import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { defineStyles } from '@/theme/defineStyles';
import { FONTS, RADIUS } from '@/theme/tokens';

import { FieldError } from './FieldError';

interface LabeledInputProps extends Omit<TextInputProps, 'label' | 'error' | 'style'> {
  label: string;
  /** Shown under the field while it is not focused. */
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

export function LabeledInput({
  label,
  error = null,
  style,
  onBlur,
  ...inputProps
}: LabeledInputProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const visibleError = isFocused ? null : error;
  return (
    <View style={style}>
      <View
        style={[styles.frame, isFocused && styles.focused, visibleError !== null && styles.invalid]}
      >
        <TextInput
          returnKeyType="done"
          {...inputProps}
          label={label}
          aria-label={label}
          dense
          error={visibleError !== null}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          contentStyle={styles.text}
          underlineStyle={styles.underline}
        />
      </View>
      <FieldError message={visibleError} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
  input: { fontSize: 17, backgroundColor: palette.background },
  text: { fontFamily: FONTS.semibold },
  underline: { display: 'none' },
}));
