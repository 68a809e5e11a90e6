import type { RunState } from '@/core/run/runState';
import { getCurrentSegment } from '@/core/run/selectors';
import type { Segment } from '@/core/workout/expandWorkout';
import { isRestKind } from '@/core/workout/step';
import { countRounds } from '@/core/workout/totals';
import { t } from '@/i18n';
import { formatTarget } from '@/i18n/formatWorkout';
import type { ColorName } from '@/theme/palettes';
import { KIND_COLORS } from '@/theme/tokens';

export function getPhaseColor(runState: RunState): ColorName {
  const segment = getCurrentSegment(runState);
  return segment ? KIND_COLORS[segment.kind] : 'prepare';
}

/** Returns the word above the digits. */
export function formatPhase(runState: RunState): string {
  const segment = getCurrentSegment(runState);
  if (runState.pausedAtMs !== null) return t('run.paused');
  if (!segment) return t('run.getReady');
  if (segment.kind === 'set') return t('run.setCounter', getSetPosition(segment));
  return segment.kind === 'round' ? t('run.fight') : t(`kind.${segment.kind}`);
}

/** Returns the line under the digits: their unit, or the round or set counter. */
export function formatCounter(runState: RunState): string | undefined {
  const segment = getCurrentSegment(runState);
  if (!segment) return undefined;
  if (segment.durationSec === null) return formatRepUnit(segment);
  if (segment.roundIndex !== null) {
    const roundCount = countRounds(runState.segments);
    return t('run.roundCounter', { number: segment.roundIndex + 1, total: roundCount });
  }
  if (!isRestKind(segment.kind) || segment.step.kind !== 'set') return undefined;
  const isSetDone = runState.completedSegmentIndexes.includes(runState.segmentIndex - 1);
  return t(isSetDone ? 'run.setCounterDone' : 'run.setCounter', getSetPosition(segment));
}

export function formatRepUnit({ step }: Segment): string | undefined {
  const target = formatTarget(step);
  if (target === null) return undefined;
  return t(target === '1' ? 'run.rep' : 'run.reps');
}

function getSetPosition(segment: Segment): { number: number; total: number } {
  return { number: segment.repetitionIndex + 1, total: segment.repetitionCount };
}
