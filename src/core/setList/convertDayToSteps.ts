import { truncateText } from '../text';
import { omitUndefined } from './omitUndefined';
import type { SetListDay, SetListEntry } from './types';
import { WORKOUT_LIMITS } from '../workout/limits';
import { createStepContent, type StepContent } from '../workout/step';

const NAMED_EXERCISE_COUNT = 3;

/**
 * Converts each entry of `day` to one valid step, cutting values to `WORKOUT_LIMITS`.
 * `defaultRestSec` fills in for a missing rest, except between the members of a group.
 */
export function convertDayToSteps(day: SetListDay, defaultRestSec: number): StepContent[] {
  const lastLabelByGroup = new Map(day.entries.map((entry) => [entry.groupNumber, entry.label]));
  return day.entries.map((entry) => {
    const isInnerMember =
      entry.groupNumber !== undefined && entry.label !== lastLabelByGroup.get(entry.groupNumber);
    return convertEntry(entry, isInnerMember ? 0 : defaultRestSec);
  });
}

/** Returns the title of `day`, or its first exercises, such as "Bench, Row, OHP +2". */
export function getDayName(day: SetListDay): string {
  if (day.name !== null) return truncateText(day.name, WORKOUT_LIMITS.nameLength);
  const labels = [...new Set(day.entries.map(describeEntry))];
  for (let count = NAMED_EXERCISE_COUNT; count > 1; count--) {
    const name = listLabels(labels, count);
    if (name.length <= WORKOUT_LIMITS.nameLength) return name;
  }
  return listLabels(labels, 1);
}

function describeEntry({ label, setCount, reps }: SetListEntry): string {
  return truncateText(label.trim(), WORKOUT_LIMITS.labelLength) || `${setCount}×${reps ?? ''}`;
}

function listLabels(labels: string[], count: number): string {
  const list = labels.slice(0, count).join(', ');
  return labels.length > count ? `${list} +${labels.length - count}` : list;
}

function convertEntry(entry: SetListEntry, fallbackRestSec: number): StepContent {
  const reps = clampValue(entry.reps, WORKOUT_LIMITS.reps);
  const repsMax = clampValue(entry.repsMax, WORKOUT_LIMITS.reps);
  const restSec = Math.min(entry.restSec ?? fallbackRestSec, WORKOUT_LIMITS.restSec);
  return createStepContent(
    omitUndefined({
      kind: 'set',
      label: truncateText(entry.label, WORKOUT_LIMITS.labelLength),
      repeat: Math.min(entry.setCount, WORKOUT_LIMITS.repeat),
      reps,
      repsMax: repsMax === reps ? undefined : repsMax,
      durationSec: clampValue(entry.durationSec, WORKOUT_LIMITS.durationSec),
      isAmrap: entry.isAmrap,
      isPerSide: entry.isPerSide,
      load: entry.load && truncateText(entry.load, WORKOUT_LIMITS.loadLength),
      note: entry.note && truncateText(entry.note, WORKOUT_LIMITS.noteLength),
      restAfterSec: restSec,
      restBeforeNextSec: clampValue(entry.restBeforeNextSec, WORKOUT_LIMITS.restSec) ?? restSec,
      groupId: entry.groupNumber === undefined ? undefined : `group-${entry.groupNumber}`,
    }),
  );
}

function clampValue(value: number | undefined, max: number): number | undefined {
  return value === undefined ? undefined : Math.min(value, max);
}
