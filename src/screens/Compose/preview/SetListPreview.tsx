import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { Card } from '@/components/Card';
import { DefaultRestRow } from '@/components/DefaultRestRow';
import { Icon } from '@/components/Icon';
import { PagedCard } from '@/components/PagedCard';
import { ThemedText } from '@/components/ThemedText';
import { addSchemeToLines } from '@/core/setList/addSchemeToLines';
import { t } from '@/i18n';

import { listSourceLines, type SourceLine } from '../sourceLines';
import type { SetListPreviewModel } from '../useSetListPreview';
import { DayCard } from './DayCard';
import { DayPicker } from './DayPicker';
import { FlaggedLineRow } from './FlaggedLineRow';
import { IgnoredLines } from './IgnoredLines';
import { SchemeForm, type Scheme } from './SchemeForm';
import { useStyles } from './SetListPreview.styles';

interface SetListPreviewProps {
  model: SetListPreviewModel;
  text: string;
  onChangeText: (text: string) => void;
  onEditLine: (lineNumber: number) => void;
}

/** Shows what became of every line: used, flagged or ignored. */
export function SetListPreview({
  model,
  text,
  onChangeText,
  onEditLine,
}: SetListPreviewProps): ReactNode {
  const styles = useStyles();
  const { setList, selectedDay } = model;
  // Dismissed by text, because typing above a line changes its number.
  const [dismissedTexts, setDismissedTexts] = useState<string[]>([]);
  const unparsedLines = listSourceLines(text, setList.unparsedLineNumbers);
  const flaggedLines = unparsedLines.filter((line) => !dismissedTexts.includes(line.text));
  if (!selectedDay && flaggedLines.length === 0) return null;

  const ignoredLines = [
    ...listSourceLines(text, setList.ignoredLineNumbers),
    ...unparsedLines.filter((line) => dismissedTexts.includes(line.text)),
  ].sort((first, second) => first.lineNumber - second.lineNumber);

  function addScheme(lines: SourceLine[], scheme: Scheme): void {
    const lineNumbers = lines.map((line) => line.lineNumber);
    onChangeText(addSchemeToLines(text, lineNumbers, scheme));
  }

  if (!selectedDay) {
    return (
      <>
        <Card tab={t('preview.namesOnly', { count: flaggedLines.length })} hasRows>
          <View style={styles.names}>
            <ThemedText numberOfLines={4}>
              {flaggedLines.map((line) => line.text).join(', ')}
            </ThemedText>
          </View>
          <SchemeForm
            isForAll={flaggedLines.length > 1}
            onSubmit={(scheme) => addScheme(flaggedLines, scheme)}
          />
        </Card>
        <IgnoredLines lines={ignoredLines} onEditLine={onEditLine} />
      </>
    );
  }

  return (
    <>
      {flaggedLines.length > 0 && (
        <PagedCard
          items={flaggedLines}
          pageSize={3}
          style={styles.flaggedCard}
          renderItem={(line) => (
            <FlaggedLineRow
              key={line.lineNumber}
              line={line}
              onEdit={() => onEditLine(line.lineNumber)}
              onAddScheme={(scheme) => addScheme([line], scheme)}
              onDismiss={() => setDismissedTexts([...dismissedTexts, line.text])}
            />
          )}
        />
      )}
      {setList.days.length > 1 && <DayPicker model={model} selectedDay={selectedDay} />}
      <DayCard day={selectedDay} workout={model.convertDay(selectedDay)} onEditLine={onEditLine} />
      <AfterFirstFrame>
        <Card hasRows>
          <DefaultRestRow />
        </Card>
        <IgnoredLines lines={ignoredLines} onEditLine={onEditLine} />
        <View style={styles.onDeviceNote}>
          <Icon name="cellphone-check" size={16} color="textMuted" />
          <ThemedText variant="detail" color="textMuted" style={styles.shrinkingText}>
            {t('preview.onDevice')}
          </ThemedText>
        </View>
      </AfterFirstFrame>
    </>
  );
}
