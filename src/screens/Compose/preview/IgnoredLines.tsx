import { useState, type ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { PagedCard } from '@/components/PagedCard';
import { ThemedText } from '@/components/ThemedText';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

import type { SourceLine } from '../sourceLines';
import { useStyles } from './SetListPreview.styles';

interface IgnoredLinesProps {
  lines: SourceLine[];
  onEditLine: (lineNumber: number) => void;
}

export function IgnoredLines({ lines, onEditLine }: IgnoredLinesProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (lines.length === 0) return null;
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.ignoredRow, styles.ignoredToggle]}
      >
        <ThemedText variant="label" color="textMuted">
          {t('preview.ignored', { count: lines.length })}
        </ThemedText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <PagedCard
          items={lines}
          pageSize={20}
          renderItem={({ lineNumber, text }) => (
            <Touchable
              key={lineNumber}
              accessibilityHint={t('preview.editLineHint')}
              onPress={() => onEditLine(lineNumber)}
              style={styles.ignoredRow}
            >
              <ThemedText variant="numeral" color="textMuted" style={styles.lineNumber}>
                {lineNumber}
              </ThemedText>
              <ThemedText variant="detail" numberOfLines={2} style={styles.shrinkingText}>
                {text}
              </ThemedText>
            </Touchable>
          )}
        />
      )}
    </>
  );
}
