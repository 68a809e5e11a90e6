import { useState, type ReactNode } from 'react';
import ReorderableList from 'react-native-reorderable-list';

import { ActionBar } from '@/components/ActionBar';
import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { Screen, ScreenHeader } from '@/components/Screen';
import { useContentPadding } from '@/components/ScrollBody';
import { groupIntoBlocks } from '@/core/workout/blocks';
import { createDefaultStep } from '@/core/workout/draft';
import { deleteSteps, moveBlock, replaceStep } from '@/core/workout/editStepList';
import type { Step } from '@/core/workout/step';
import { t } from '@/i18n';
import { formatLabel } from '@/i18n/formatWorkout';
import type { ScreenProps } from '@/navigation/routes';
import { useAppStore, useServices } from '@/state/AppModelContext';

import { BlockCard } from './BlockCard';
import { DiscardDialog } from './DiscardDialog';
import { useStyles } from './EditorScreen.styles';
import type { StepListActions } from './ExerciseMenu';
import { StepSheet } from './stepSheet/StepSheet';
import { useWorkoutEditor } from './useWorkoutEditor';
import { WorkoutMenu } from './WorkoutMenu';
import { WorkoutOverview } from './WorkoutOverview';

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactNode {
  const styles = useStyles();
  const contentPadding = useContentPadding(true);
  const { createId } = useServices().system;
  const showMessage = useAppStore('messages', (state) => state.showMessage);
  const editor = useWorkoutEditor(route.params.workout);
  const { draft, updateDraft, discardPrompt } = editor;
  const { steps } = draft;
  const blocks = groupIntoBlocks(steps);
  const [sheetStep, setSheetStep] = useState<Step | null>(null);
  /** Undefined while the sheet holds a new step. */
  const sheetExercise = blocks
    .flat()
    .find((exercise) => exercise.some((step) => step === sheetStep));

  const actions: StepListActions = {
    steps,
    setSteps: (newSteps) => updateDraft({ steps: newSteps }),
    editStep: setSheetStep,
    deleteWithUndo: (deletedSteps) => {
      updateDraft({ steps: deleteSteps(steps, deletedSteps) });
      showMessage({
        text: t('editor.stepDeleted', { label: formatLabel(deletedSteps[0]) }),
        action: { label: t('action.undo'), onPress: () => updateDraft({ steps }) },
      });
    },
  };

  function addStep(): void {
    setSheetStep({ ...createDefaultStep(draft.type), id: createId() });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          leading="back"
          title={t('editor.title')}
          action={<WorkoutMenu editor={editor} />}
        />
      }
    >
      <ReorderableList
        data={blocks}
        keyExtractor={(block) => block[0][0].id}
        renderItem={({ item, index }) => (
          <BlockCard block={item} nextBlock={blocks[index + 1]} actions={actions} />
        )}
        onReorder={({ from, to }) => actions.setSteps(moveBlock(steps, from, to))}
        initialNumToRender={6}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentPadding}
        ListHeaderComponent={<WorkoutOverview draft={draft} onChange={updateDraft} />}
        ListEmptyComponent={
          <EmptyState
            icon="playlist-plus"
            title={t('editor.empty')}
            detail={t('editor.emptyDetail')}
            actionLabel={t('editor.addFirstStep')}
            onAction={addStep}
          />
        }
      />
      <ActionBar>
        <PillButton icon="plus" label={t('editor.addStep')} onPress={addStep} />
        <PillButton
          label={t('editor.save')}
          disabled={!editor.isValid}
          onPress={() => void editor.saveAndClose()}
        />
        <PillButton
          tone="primary"
          icon="play"
          label={t('action.start')}
          disabled={!editor.isValid}
          onPress={() => void editor.saveAndStart()}
          style={styles.startButton}
        />
      </ActionBar>

      {sheetStep && (
        <StepSheet
          step={sheetStep}
          isNew={!sheetExercise}
          hasRestBeforeNext={
            sheetStep.groupId === undefined ||
            steps[steps.indexOf(sheetStep) + 1]?.groupId !== sheetStep.groupId
          }
          onApply={(step) =>
            actions.setSteps(sheetExercise ? replaceStep(steps, step) : [...steps, step])
          }
          onDelete={() => actions.deleteWithUndo([sheetStep])}
          onClose={() => setSheetStep(null)}
        />
      )}
      {discardPrompt && (
        <DiscardDialog onCancel={discardPrompt.cancel} onConfirm={discardPrompt.confirm} />
      )}
    </Screen>
  );
}
