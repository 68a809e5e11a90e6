import { WORKOUT_LIMITS } from '../../workout/limits';
import type {
  SetListEntry,
  SetListWarning,
  TextTooLongWarning,
  ValueTooLargeWarning,
} from '../types';

/** Lists the fields of `entry` that a step cannot hold in full. */
export function findLimitWarnings(entry: SetListEntry): SetListWarning[] {
  const restSec = Math.max(entry.restSec ?? 0, entry.restBeforeNextSec ?? 0);
  return [
    checkLength('label', entry.label, WORKOUT_LIMITS.labelLength),
    checkLength('load', entry.load, WORKOUT_LIMITS.loadLength),
    checkLength('note', entry.note, WORKOUT_LIMITS.noteLength),
    checkValue('setCount', entry.setCount, WORKOUT_LIMITS.repeat),
    checkValue('reps', entry.repsMax ?? entry.reps, WORKOUT_LIMITS.reps),
    checkValue('durationSec', entry.durationSec, WORKOUT_LIMITS.durationSec),
    checkValue('restSec', restSec, WORKOUT_LIMITS.restSec),
  ].filter((warning) => warning !== null);
}

export function findNameWarnings(name: string | null): SetListWarning[] {
  const warning = checkLength('name', name ?? '', WORKOUT_LIMITS.nameLength);
  return warning === null ? [] : [warning];
}

function checkLength(
  field: TextTooLongWarning['field'],
  text: string | undefined,
  max: number,
): SetListWarning | null {
  return text !== undefined && text.length > max ? { code: 'textTooLong', field, max } : null;
}

function checkValue(
  field: ValueTooLargeWarning['field'],
  value: number | undefined,
  max: number,
): SetListWarning | null {
  return value !== undefined && value > max ? { code: 'valueTooLarge', field, value, max } : null;
}
