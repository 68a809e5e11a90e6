import fc from 'fast-check';

import { addSchemeToLines } from '@/core/setList/addSchemeToLines';
import { convertDayToSteps, getDayName } from '@/core/setList/convertDayToSteps';
import { formatSetList } from '@/core/setList/formatSetList';
import { parseSetList } from '@/core/setList/parseSetList';
import { groupIntoBlocks } from '@/core/workout/blocks';
import { createStepContent, stepContentSchema } from '@/core/workout/step';
import { findExceededLimit, getWorkoutTotals } from '@/core/workout/totals';
import { workoutContentSchema } from '@/core/workout/workout';

import { readNotationCases, readPasteCases } from './fixtures';

const SETTINGS = { seed: 20_270_108, numRuns: 300 };

const corpusLines = [...readNotationCases(), ...readPasteCases()].flatMap(({ text }) =>
  text.split('\n'),
);
const corpusFragments = [...new Set(corpusLines.flatMap((line) => line.split(/\b/)))];

function pickFrom(items) {
  return fc.nat(items.length - 1).map((index) => items[index]);
}

const fragment = fc.oneof(
  pickFrom(corpusFragments),
  pickFrom(['x', ' ', '0', '0.2', '999999', 'Squat 3x']),
);
const line = fc.oneof(
  pickFrom(corpusLines),
  fc.array(fragment).map((fragments) => fragments.join('')),
  fc.tuple(pickFrom(corpusLines), fragment).map(([text, value]) => text.replace(/\d+/, value)),
  fc.string({ unit: 'binary' }),
);
const paste = fc.array(line, { maxLength: 12 }).map((lines) => lines.join('\n'));

function createText(examples, maxLength) {
  const anyText = fc.oneof(fc.string({ unit: 'binary' }), pickFrom(corpusLines));
  return fc
    .oneof(pickFrom(examples), pickFrom(examples), anyText)
    .map((text) => text.slice(0, maxLength));
}

const restSec = fc.oneof(pickFrom([0, 60, 90]), fc.nat(600));
const target = fc.oneof(
  fc.record(
    { reps: fc.integer({ min: 1, max: 999 }), isAmrap: fc.constant(true) },
    { requiredKeys: [] },
  ),
  fc.record({ durationSec: fc.integer({ min: 1, max: 7_200 }) }),
  fc
    .tuple(fc.integer({ min: 1, max: 500 }), fc.integer({ min: 1, max: 499 }))
    .map(([reps, width]) => ({ reps, repsMax: reps + width })),
);
const stepFields = fc.record(
  {
    label: createText(['Bench press', 'Plank', 'Zottmans', 'Rest', 'Day 2', '21s', ''], 40),
    repeat: fc.oneof(pickFrom([1, 3]), fc.integer({ min: 1, max: 99 })),
    restAfterSec: restSec,
    restBeforeNextSec: restSec,
    isPerSide: fc.constant(true),
    load: createText(['80 kg', '+20 lb', '75%', '135', '8', 'red band', 'BW'], 16).filter(Boolean),
    note: createText(['RPE 8', 'slow, controlled', 'rest 5 min if needed'], 80).filter(Boolean),
    groupId: pickFrom(['first', 'second']),
  },
  { requiredKeys: ['label', 'repeat', 'restAfterSec', 'restBeforeNextSec'] },
);
const step = fc
  .tuple(stepFields, target)
  .map(([fields, targetFields]) => createStepContent({ kind: 'set', ...fields, ...targetFields }));
// A group has at least two exercises.
const stepList = fc
  .array(step, { minLength: 1, maxLength: 6 })
  .map((steps) =>
    groupIntoBlocks(steps).flatMap((block) =>
      block.length > 1 ? block.flat() : listBlocksWithoutIds(block.flat()).flat(),
    ),
  );
const workoutName = createText(['Push day', '5x5', 'Warm-up'], 60)
  .map((name) => name.trim())
  .filter(Boolean);

function listBlocksWithoutIds(steps) {
  return groupIntoBlocks(steps).map((block) =>
    block.flat().map((each) => ({ ...each, groupId: undefined })),
  );
}

it('converts every parsed day to a valid workout or a named limit', () => {
  fc.assert(
    fc.property(paste, (text) => {
      for (const day of parseSetList(text).days) {
        const steps = convertDayToSteps(day, 90).map((each) => stepContentSchema.parse(each));
        const workout = workoutContentSchema.safeParse({
          name: getDayName(day),
          type: 'strength',
          steps,
        });

        expect(workout.success).toBe(findExceededLimit(getWorkoutTotals(steps)) === null);
      }
    }),
    SETTINGS,
  );
});

it('never lists the line of an entry as ignored', () => {
  fc.assert(
    fc.property(paste, (text) => {
      const { days, ignoredLineNumbers } = parseSetList(text);
      const entries = days.flatMap((day) => day.entries);

      expect(entries.filter((entry) => ignoredLineNumbers.includes(entry.lineNumber))).toEqual([]);
    }),
    SETTINGS,
  );
});

it('reads every flagged line as an exercise once it has a scheme', () => {
  const corpusPaste = fc
    .uniqueArray(pickFrom(corpusLines))
    .map((lines) => ['Squat 3x5', ...lines].join('\n'));
  fc.assert(
    fc.property(corpusPaste, (text) => {
      const { unparsedLineNumbers } = parseSetList(text);

      const { days } = parseSetList(
        addSchemeToLines(text, unparsedLineNumbers, { setCount: 7, reps: 11 }),
      );

      const lineNumbers = days.flatMap((day) => day.entries.map((entry) => entry.lineNumber));
      expect(lineNumbers).toEqual(expect.arrayContaining(unparsedLineNumbers));
    }),
    SETTINGS,
  );
});

it('parses shared text back to the same name and steps, whatever the default rest', () => {
  fc.assert(
    fc.property(workoutName, stepList, restSec, (name, steps, defaultRestSec) => {
      const { days } = parseSetList(formatSetList({ name, steps }));

      expect(days.map(getDayName)).toEqual([name]);
      expect(listBlocksWithoutIds(convertDayToSteps(days[0], defaultRestSec))).toEqual(
        listBlocksWithoutIds(steps),
      );
    }),
    SETTINGS,
  );
});
