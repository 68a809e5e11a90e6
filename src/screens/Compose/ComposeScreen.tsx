import { useEffect, useEffectEvent, useRef, type ComponentRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { ExampleList } from '@/components/ExampleList';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { generateRequestSchema } from '@/core/api/generation';
import { MAX_SET_LIST_LENGTH } from '@/core/setList/parseSetList';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useWorkoutNavigation } from '@/navigation/useWorkoutNavigation';
import { useAppStore } from '@/state/AppModelContext';

import { ComposeField, type ComposeFieldHandle } from './ComposeField';
import { DictationPanel } from './DictationPanel';
import { FailureNotice } from './FailureNotice';
import { GenerateFootnote } from './GenerateFootnote';
import { GeneratingOverlay } from './GeneratingOverlay';
import { SetListPreview } from './preview/SetListPreview';
import { useDictation } from './useDictation';
import { useGeneration } from './useGeneration';
import { useSetListPreview } from './useSetListPreview';

const EXAMPLES = [
  t('examples.day'),
  t('examples.sets'),
  t('examples.intervals'),
  t('examples.boxing'),
];

export function ComposeScreen({ route }: ScreenProps<'Compose'>): ReactNode {
  const { text, setText, appendLine } = useAppStore('compose', (state) => state);
  const isOffline = useAppStore('network', (state) => state.isOffline);
  const { editNewWorkout, editBlankWorkout } = useWorkoutNavigation();
  const generation = useGeneration(isOffline, editNewWorkout);
  const dictation = useDictation(isOffline, appendLine);
  const preview = useSetListPreview(text);
  const fieldRef = useRef<ComposeFieldHandle>(null);
  const scrollRef = useRef<ComponentRef<typeof ScrollBody>>(null);

  const { selectedDay } = preview;
  const isDictating =
    dictation.state.status === 'recording' || dictation.state.status === 'transcribing';
  const dictationFailure = dictation.state.status === 'failed' ? dictation.state.failure : null;
  const hasFailure = generation.failure !== null || dictationFailure !== null;

  const initialInput = route.params?.input;
  const startInitialDictation = useEffectEvent(dictation.startDictation);
  useEffect(() => {
    if (initialInput === 'microphone') void startInitialDictation();
  }, [initialInput]);

  function changeText(newText: string): void {
    generation.clearFailure();
    setText(newText);
  }

  function generateWorkout(): void {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0 });
    dictation.cancelDictation();
    void generation.generateWorkout(text.trim());
  }

  function startDictation(): void {
    Keyboard.dismiss();
    generation.clearFailure();
    void dictation.startDictation();
  }

  function editLine(lineNumber: number): void {
    scrollRef.current?.scrollTo({ y: 0 });
    fieldRef.current?.moveCursorToLine(lineNumber);
  }

  return (
    <Screen header={<ScreenHeader leading="back" title={t('compose.title')} />}>
      <ScrollBody ref={scrollRef} hasActionBar>
        <ComposeField
          ref={fieldRef}
          text={text}
          isAutoFocused={initialInput === 'keyboard'}
          isEditable={!isDictating}
          onChangeText={changeText}
          onDictate={startDictation}
        />
        {generation.failure && (
          <FailureNotice
            failure={generation.failure}
            onRetry={generateWorkout}
            onBuildManually={editBlankWorkout}
          />
        )}
        {dictationFailure && <FailureNotice failure={dictationFailure} onRetry={startDictation} />}
        {isOffline && !hasFailure && !selectedDay && <FailureNotice failure="offline" />}
        {preview.setList.isTooLong && (
          <Notice
            tone="danger"
            title={t('compose.listTooLong')}
            detail={t('compose.listTooLongDetail', {
              max: MAX_SET_LIST_LENGTH,
              length: text.length,
            })}
          />
        )}
        {isDictating && <DictationPanel state={dictation.state} />}
        {!isDictating && text === '' && <ExampleList examples={EXAMPLES} onSelect={changeText} />}
        {!isDictating && (
          <SetListPreview
            model={preview}
            text={text}
            onChangeText={changeText}
            onEditLine={editLine}
          />
        )}
      </ScrollBody>

      {isDictating ? (
        <ActionBar>
          <PillButton label={t('action.cancel')} onPress={dictation.cancelDictation} />
        </ActionBar>
      ) : (
        <ActionBar>
          {!preview.setList.isTooLong && (
            <GenerateFootnote
              promptLength={text.trim().length}
              hasSets={selectedDay !== undefined}
            />
          )}
          {!selectedDay && !generation.failure && (
            <PillButton label={t('compose.buildManually')} onPress={editBlankWorkout} />
          )}
          <PillButton
            tone={selectedDay ? 'secondary' : 'primary'}
            icon="creation"
            label={t('compose.generate')}
            disabled={!generateRequestSchema.safeParse({ prompt: text }).success}
            onPress={generateWorkout}
          />
          {selectedDay && (
            <PillButton
              tone="primary"
              label={t('compose.useSets')}
              onPress={() => editNewWorkout(preview.convertDay(selectedDay))}
            />
          )}
        </ActionBar>
      )}
      {generation.isGenerating && <GeneratingOverlay onCancel={generation.cancelGeneration} />}
    </Screen>
  );
}
