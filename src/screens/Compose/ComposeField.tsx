import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { View, type TextInput } from 'react-native';

import { RoundButton } from '@/components/RoundButton';
import { ThemedInput } from '@/components/ThemedInput';
import { t } from '@/i18n';
import { useAppStore } from '@/state/AppModelContext';
import { useIsCompactWindow } from '@/theme/useIsCompactWindow';

import { useStyles } from './ComposeScreen.styles';
import { getLineEndOffset } from './sourceLines';

export interface ComposeFieldHandle {
  moveCursorToLine: (lineNumber: number) => void;
}

interface ComposeFieldProps {
  ref: Ref<ComposeFieldHandle>;
  text: string;
  isAutoFocused: boolean;
  isEditable: boolean;
  onChangeText: (text: string) => void;
  onDictate: () => void;
}

export function ComposeField({
  ref,
  text,
  isAutoFocused,
  isEditable,
  onChangeText,
  onDictate,
}: ComposeFieldProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const replaceText = useAppStore('compose', (state) => state.replaceText);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  // The selection is controlled only until the cursor moves again.
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  useImperativeHandle(ref, () => ({
    moveCursorToLine: (lineNumber) => {
      const offset = getLineEndOffset(text, lineNumber);
      inputRef.current?.focus();
      setSelection({ start: offset, end: offset });
    },
  }));

  function changeText(newText: string): void {
    setSelection(undefined);
    onChangeText(newText);
  }

  function clearText(): void {
    replaceText('');
    changeText('');
  }

  return (
    // On a short screen, the dictation panel needs this space for its Stop button.
    <View style={isCompact && !isEditable && styles.hidden}>
      <ThemedInput
        ref={inputRef}
        aria-label={t('compose.field')}
        placeholder={t('compose.placeholder')}
        value={text}
        selection={selection}
        multiline
        autoFocus={isAutoFocused}
        autoCorrect={false}
        readOnly={!isEditable}
        onChangeText={changeText}
        onSelectionChange={() => setSelection(undefined)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isCompact && styles.compactInput,
          text !== '' && styles.filledInput,
          isFocused && styles.focusedInput,
        ]}
      />
      {isEditable && text !== '' && (
        <RoundButton
          icon="close"
          label={t('compose.clear')}
          fill={null}
          iconColor="textMuted"
          onPress={clearText}
          style={styles.clearButton}
        />
      )}
      {isEditable && (
        <RoundButton
          icon="microphone"
          label={t('dictation.start')}
          onPress={onDictate}
          style={styles.dictateButton}
        />
      )}
    </View>
  );
}
