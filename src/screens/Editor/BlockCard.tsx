import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { shallow } from 'zustand/shallow';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { PyramidSets } from '@/components/PyramidSets';
import { Tag } from '@/components/Tag';
import { ThemedText } from '@/components/ThemedText';
import { Touchable } from '@/components/Touchable';
import { getLast } from '@/core/collections';
import { formatDuration } from '@/core/duration';
import { countPasses, countRepetitions, type Block, type Exercise } from '@/core/workout/blocks';
import type { Step } from '@/core/workout/step';
import { t } from '@/i18n';
import {
  formatGroupName,
  formatLabel,
  formatNotes,
  formatRest,
  formatScheme,
  formatSetDetails,
  joinDetails,
} from '@/i18n/formatWorkout';
import { KIND_COLORS } from '@/theme/tokens';

import { useStyles } from './EditorScreen.styles';
import { ExerciseMenu } from './ExerciseMenu';

/** A drag that starts after a quick tap has already ended would leave the card lifted. */
const DRAG_DELAY_MS = 120;

interface BlockCardProps {
  block: Block<Step>;
  isLast: boolean;
  onEditStep: (step: Step) => void;
}

/** One exercise or group. The rest that follows is part of it, so both are dragged together. */
export const BlockCard = memo(function BlockCard({
  block,
  isLast,
  onEditStep,
}: BlockCardProps): ReactNode {
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const restBeforeNextSec = isLast ? 0 : (getLast(getLast(block)).restBeforeNextSec ?? 0);
  const groupTab =
    block.length > 1
      ? joinDetails([
          formatGroupName(block),
          t('workout.roundCount', { count: countPasses(block) }),
        ])
      : undefined;

  return (
    <View>
      <Card hasRows tab={groupTab}>
        {block.map((exercise) => {
          const [step] = exercise;
          return (
            <View key={step.id} style={styles.exerciseRow}>
              {/* Screen readers reorder with Move up and Move down. */}
              <Pressable
                aria-hidden
                tabIndex={-1}
                testID="drag-handle"
                delayLongPress={DRAG_DELAY_MS}
                onLongPress={startDrag}
                style={styles.rowControl}
              >
                <Icon name="drag-vertical" size={26} color="textMuted" />
              </Pressable>
              <View style={styles.exerciseBody}>
                <Touchable
                  accessibilityHint={t('editor.editStepHint')}
                  onPress={() => onEditStep(step)}
                >
                  <ListRow
                    title={formatLabel(step)}
                    badge={<Tag text={t(`kind.${step.kind}`)} color={KIND_COLORS[step.kind]} />}
                    detail={formatExerciseDetail(exercise)}
                    value={formatScheme(exercise)}
                    note={formatNotes(exercise)}
                  />
                </Touchable>
                <PyramidSets steps={exercise} onSelect={onEditStep} />
              </View>
              <View style={styles.rowControl}>
                <ExerciseMenu exercise={exercise} block={block} isLastBlock={isLast} />
              </View>
            </View>
          );
        })}
      </Card>
      <View style={styles.blockGap}>
        {restBeforeNextSec > 0 && (
          <>
            <Icon name="timer-sand" size={16} color="rest" />
            <ThemedText variant="detail" color="textMuted" style={styles.restText}>
              {t('editor.restBeforeNext', { duration: formatDuration(restBeforeNextSec) })}
            </ThemedText>
          </>
        )}
      </View>
    </View>
  );
}, arePropsEqual);

/** Every edit builds new blocks, but unchanged steps keep their identity. */
function arePropsEqual(previous: BlockCardProps, next: BlockCardProps): boolean {
  return (
    previous.isLast === next.isLast &&
    previous.onEditStep === next.onEditStep &&
    shallow(previous.block.flat(), next.block.flat())
  );
}

function formatExerciseDetail(exercise: Exercise): string {
  const [{ kind, restAfterSec, groupId }] = exercise;
  const hasRepetitions = groupId !== undefined || countRepetitions(exercise) > 1;
  const isRestShown = hasRepetitions && (restAfterSec > 0 || kind === 'set');
  return joinDetails([formatSetDetails(exercise), isRestShown && formatRest(restAfterSec)]);
}
