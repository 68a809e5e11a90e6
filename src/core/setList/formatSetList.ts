import { formatDuration } from '../duration';
import { convertDayToSteps } from './convertDayToSteps';
import { createName } from './line/classifyName';
import { parseSetList } from './parseSetList';
import { MAX_USUAL_SET_COUNT } from './terms/readFactors';
import { readTerms } from './terms/readTerms';
import { quoteValue } from './text/quotedFields';
import { groupIntoBlocks, type Block } from '../workout/blocks';
import { createStepContent, type StepContent } from '../workout/step';

/** The letters that tag the members of successive groups. Only neighbors need to differ. */
const GROUP_LETTERS = 'ABCDEFGH';

/** A known exercise, on which one text at a time is tried. */
const SAMPLE_STEP = createStepContent({ kind: 'set', label: 'Squat', reps: 5, repeat: 3 });

type TextField = 'label' | 'load' | 'note';

/**
 * Formats the set steps of a workout as text that parses back to the same name and steps, whatever
 * the default rest. Steps of other kinds are left out. A text is quoted only where it would
 * otherwise be read differently, as in `load "red band"`.
 */
export function formatSetList(workout: { name: string; steps: readonly StepContent[] }): string {
  const steps = workout.steps.filter((step) => step.kind === 'set');
  const name = workout.name.trim();
  const quotedTitle = `Workout ${quoteValue(name)}`;
  const body = formatSteps(steps, needsQuotes);
  const candidates = [`${name}\n\n${body}`, `${quotedTitle}\n\n${body}`];
  const text = candidates.find((candidate) => parsesBack(candidate, name, steps));
  return (text ?? `${quotedTitle}\n\n${formatSteps(steps, () => true)}`).trim();
}

function formatSteps(
  steps: readonly StepContent[],
  isQuoted: (step: StepContent, field: TextField) => boolean,
): string {
  let groupCount = 0;
  const lines = groupIntoBlocks(steps).flatMap((block) => {
    const letter =
      block.length > 1 ? GROUP_LETTERS.charAt(groupCount++ % GROUP_LETTERS.length) : '';
    return block.flatMap((exercise, memberIndex) => {
      const tag = letter === '' ? '' : `${letter}${memberIndex + 1} `;
      return exercise.map((step) => tag + formatStep(step, (field) => isQuoted(step, field)));
    });
  });
  return lines.join('\n');
}

function formatStep(step: StepContent, isQuoted: (field: TextField) => boolean): string {
  const { label, load, note, restAfterSec, restBeforeNextSec = 0 } = step;
  return [
    isQuoted('label') ? `Exercise ${quoteValue(label)}` : label,
    ` ${formatScheme(step)}`,
    load && (isQuoted('load') ? `, load ${quoteValue(load)}` : ` @ ${load}`),
    restAfterSec === 0 ? ', no rest' : `, rest ${formatTime(restAfterSec)}`,
    restBeforeNextSec === restAfterSec
      ? ''
      : `, ${formatTime(restBeforeNextSec)} before next exercise`,
    note && (isQuoted('note') ? `, note ${quoteValue(note)}` : ` (${note})`),
  ].join('');
}

function formatScheme(step: StepContent): string {
  const { label, repeat, reps, repsMax, durationSec, isAmrap, isPerSide } = step;
  const side = isPerSide ? ' each side' : '';
  // Without their units, "25x5" would be a load and "Plank 3x20" would be seconds.
  const sets = repeat > MAX_USUAL_SET_COUNT ? `${repeat} sets x ` : `${repeat}x`;
  const unit = createName(readTerms(label)).wordClass === 'hold' ? ' reps' : '';
  if (durationSec !== null) return `${sets}${formatTime(durationSec)}${side}`;
  if (reps === null) {
    return isAmrap ? `${sets}AMRAP${side}` : `${repeat} ${repeat === 1 ? 'set' : 'sets'}${side}`;
  }
  const range = repsMax === undefined ? `${reps}` : `${reps}-${repsMax}`;
  if (isAmrap && repeat === 1) return `${sets}${range}+${unit}${side}`;
  return `${sets}${range}${unit}${side}${isAmrap ? ', all sets AMRAP' : ''}`;
}

function formatTime(totalSec: number): string {
  return totalSec < 120 ? `${totalSec}s` : formatDuration(totalSec);
}

function needsQuotes(step: StepContent, field: TextField): boolean {
  if (field !== 'label' && !step[field]) return false;
  const steps = [
    { ...SAMPLE_STEP, label: 'Dip' },
    { ...SAMPLE_STEP, [field]: step[field] },
  ];
  return !parsesBack(
    formatSteps(steps, () => false),
    '',
    steps,
  );
}

function parsesBack(text: string, name: string, steps: readonly StepContent[]): boolean {
  const [day, ...otherDays] = parseSetList(text).days;
  if (day === undefined || otherDays.length > 0 || (day.name ?? '') !== name) return false;
  return serializeSteps(convertDayToSteps(day, 0)) === serializeSteps(steps);
}

/** Returns a string that is equal for steps that run alike, whatever their ids. */
function serializeSteps(steps: readonly StepContent[]): string {
  return JSON.stringify(groupIntoBlocks(steps).map(listBlockValues));
}

function listBlockValues(block: Block): unknown[] {
  return block.flat().map((step) => [
    [step.label, step.load ?? '', step.note ?? ''],
    [step.repeat, step.reps, step.repsMax, step.durationSec, !step.isAmrap, !step.isPerSide],
    [step.restAfterSec, step.restBeforeNextSec ?? 0],
  ]);
}
