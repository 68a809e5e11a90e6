import { useMemo, type ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { EmptyState } from '@/components/EmptyState';
import { useContentPadding } from '@/components/ScrollBody';
import { groupIntoBlocks } from '@/core/workout/blocks';
import { moveBlock } from '@/core/workout/editStepList';
import type { Step } from '@/core/workout/step';
import { t } from '@/i18n';

import { BlockCard } from './BlockCard';
import { StepListContext, type StepListModel } from './ExerciseMenu';
import type { DraftEditor } from './useDraftEditor';
import { WorkoutOverview } from './WorkoutOverview';

interface StepListProps {
  editor: DraftEditor;
  onEditStep: (step: Step) => void;
}

export function StepList({ editor, onEditStep }: StepListProps): ReactNode {
  const contentPadding = useContentPadding(true);
  // Vertical only, so that a horizontal swipe still goes back on iOS.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-5, 5]), []);
  const { draft, updateDraft, createStep, deleteWithUndo } = editor;
  const blocks = groupIntoBlocks(draft.steps);
  const model: StepListModel = {
    steps: draft.steps,
    setSteps: (steps) => updateDraft({ steps }),
    deleteWithUndo,
  };

  return (
    <StepListContext value={model}>
      <ReorderableList
        data={blocks}
        keyExtractor={(block) => block[0][0].id}
        renderItem={({ item, index }) => (
          <BlockCard block={item} isLast={index === blocks.length - 1} onEditStep={onEditStep} />
        )}
        onReorder={({ from, to }) => model.setSteps(moveBlock(draft.steps, from, to))}
        panGesture={panGesture}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        updateCellsBatchingPeriod={16}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentPadding}
        ListHeaderComponent={<WorkoutOverview draft={draft} onChange={updateDraft} />}
        ListEmptyComponent={
          <EmptyState
            icon="playlist-plus"
            title={t('editor.empty')}
            detail={t('editor.emptyDetail')}
            actionLabel={t('editor.addFirstStep')}
            onAction={() => onEditStep(createStep())}
          />
        }
      />
    </StepListContext>
  );
}
