import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';

import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | null }): ReactNode {
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <ThemedText
      variant="detail"
      color="danger"
      role="alert"

      style={styles.error}
    >
      {message}
    </ThemedText>
  );
}

/** Fields report excess text instead of setting `maxLength`, which would cut a paste silently. */
export function getLengthError(text: string, maxLength: number): string | null {
  const excessLength = text.trim().length - maxLength;
  return excessLength > 0 ? t('field.tooLong', { max: maxLength, excess: excessLength }) : null;
}

const styles = StyleSheet.create({ error: { paddingVertical: 4 } });
