import { useState, type ReactNode } from 'react';

import { ActionBar } from '@/components/ActionBar';
import { PillButton } from '@/components/PillButton';
import { Screen, ScreenHeader } from '@/components/Screen';
import { replaceStep } from '@/core/workout/editStepList';
import type { Step } from '@/core/workout/step';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { DiscardDialog } from './DiscardDialog';
import { useStyles } from './EditorScreen.styles';
import { StepList } from './StepList';
import { StepSheet } from './stepSheet/StepSheet';
import { useDraftEditor } from './useDraftEditor';
import { useWorkoutCommands } from './useWorkoutCommands';
import { WorkoutMenu } from './WorkoutMenu';

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactNode {
  const styles = useStyles();
  const editor = useDraftEditor(route.params.workout);
  const commands = useWorkoutCommands(editor);
  const [sheetStep, setSheetStep] = useState<Step | null>(null);
  const { steps } = editor.draft;
  const { discardPrompt } = commands;
  const isNewStep = !steps.some((step) => step === sheetStep);

  function applyStep(step: Step): void {
    editor.updateDraft({ steps: isNewStep ? [...steps, step] : replaceStep(steps, step) });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          leading="back"
          title={t('editor.title')}
          action={<WorkoutMenu editor={editor} commands={commands} />}
        />
      }
    >
      <StepList editor={editor} onEditStep={setSheetStep} />
      <ActionBar>
        <PillButton
          icon="plus"
          label={t('editor.addStep')}
          onPress={() => setSheetStep(editor.createStep())}
        />
        <PillButton
          label={t('editor.save')}
          disabled={!editor.isValid}
          onPress={() => void commands.saveAndClose()}
        />
        <PillButton
          tone="primary"
          icon="play"
          label={t('action.start')}
          disabled={!editor.isValid}
          onPress={() => void commands.saveAndStart()}
          style={styles.startButton}
        />
      </ActionBar>

      {sheetStep && (
        <StepSheet
          step={sheetStep}
          isNew={isNewStep}
          hasRestBeforeNext={!isInsideGroup(steps, sheetStep)}
          onApply={applyStep}
          onDelete={() => editor.deleteWithUndo([sheetStep])}
          onClose={() => setSheetStep(null)}
        />
      )}
      {discardPrompt && (
        <DiscardDialog onCancel={discardPrompt.cancel} onConfirm={discardPrompt.confirm} />
      )}
    </Screen>
  );
}

/** Returns true if another member of the same group follows `step`. */
function isInsideGroup(steps: Step[], step: Step): boolean {
  return step.groupId !== undefined && steps[steps.indexOf(step) + 1]?.groupId === step.groupId;
}
