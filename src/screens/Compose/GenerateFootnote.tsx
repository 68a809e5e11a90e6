import type { ReactNode } from 'react';

import { ThemedText } from '@/components/ThemedText';
import { WORKOUT_LIMITS } from '@/core/workout/limits';
import { t } from '@/i18n';

import { useStyles } from './ComposeScreen.styles';

interface GenerateFootnoteProps {
  promptLength: number;
  hasSets: boolean;
}

/** Says where Generate sends the text, or why the text is too long for it. */
export function GenerateFootnote({ promptLength, hasSets }: GenerateFootnoteProps): ReactNode {
  const styles = useStyles();
  const max = WORKOUT_LIMITS.promptLength;
  const isTooLong = promptLength > max;
  return (
    <ThemedText
      variant="caption"
      color={isTooLong && !hasSets ? 'danger' : 'textMuted'}
      isCentered
      maxFontSizeMultiplier={1.3}
      style={styles.footnote}
    >
      {isTooLong
        ? t('compose.promptTooLong', { max, length: promptLength })
        : t('compose.aiDisclosure')}
    </ThemedText>
  );
}
