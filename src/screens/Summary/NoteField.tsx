import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError, getLengthError } from '@/components/FieldError';
import { Icon } from '@/components/Icon';
import { ThemedInput } from '@/components/ThemedInput';
import { MAX_SESSION_NOTE_LENGTH, type Session } from '@/core/history/session';
import { truncateText } from '@/core/text';
import { t } from '@/i18n';
import { useAppStore } from '@/state/AppModelContext';

import { useStyles } from './SummaryScreen.styles';

/** Stores the note on every change, so that it needs no Save and survives a killed process. */
export function NoteField({ session }: { session: Session }): ReactNode {
  const styles = useStyles();
  const saveSession = useAppStore('sessions', (state) => state.saveSession);
  const [text, setText] = useState(session.note);

  function changeText(newText: string): void {
    setText(newText);
    void saveSession({ ...session, note: truncateText(newText.trim(), MAX_SESSION_NOTE_LENGTH) });
  }

  return (
    <View>
      <ThemedInput
        aria-label={t('summary.note')}
        placeholder={t('summary.notePlaceholder')}
        value={text}
        multiline
        onChangeText={changeText}
        style={styles.noteInput}
      />
      <View style={styles.noteIcon}>
        <Icon name="note-edit-outline" color="textMuted" />
      </View>
      <FieldError message={getLengthError(text, MAX_SESSION_NOTE_LENGTH)} />
    </View>
  );
}
