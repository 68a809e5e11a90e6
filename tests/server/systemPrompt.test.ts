import { expandWorkout } from '@/core/workout/expandWorkout';
import { STEP_KINDS, stepContentSchema } from '@/core/workout/step';
import { getWorkoutTotals } from '@/core/workout/totals';
import { workoutContentSchema } from '@/core/workout/workout';

import { modelOutputSchema, parseModelOutput } from '../../server/src/provider/modelOutput';
import { PROMPT_EXAMPLES } from '../../server/src/provider/promptExamples';
import { SYSTEM_PROMPT } from '../../server/src/provider/systemPrompt';

function parseExample(exampleName) {
  return parseModelOutput(JSON.stringify(PROMPT_EXAMPLES[exampleName].output));
}

describe('SYSTEM_PROMPT', () => {
  it.each([...Object.keys(stepContentSchema.shape), ...STEP_KINDS])('explains "%s"', (term) => {
    const [instructions] = SYSTEM_PROMPT.split('# Examples');

    expect(instructions).toContain(`"${term}"`);
  });

  it.each(Object.entries(PROMPT_EXAMPLES))(
    'shows the %s example in the field order of the output schema',
    (_exampleName, { output }) => {
      expect(SYSTEM_PROMPT).toContain(JSON.stringify(modelOutputSchema.parse(output)));
    },
  );
});

describe('PROMPT_EXAMPLES', () => {
  it.each(Object.keys(PROMPT_EXAMPLES).filter((exampleName) => exampleName !== 'notAWorkout'))(
    '%s satisfies the workout schema',
    (exampleName) => {
      expect(() => workoutContentSchema.parse(parseExample(exampleName).workout)).not.toThrow();
    },
  );

  it.each([
    ['intervals', { totalSec: 345, roundCount: 8 }],
    ['tabata', { totalSec: 240, roundCount: 8 }],
    ['emom', { totalSec: 15 * 60 }],
    ['boxing', { totalSec: 300 + 6 * 120 + 5 * 60, roundCount: 6 }],
    ['circuit', { totalSec: 3 * (40 + 20 + 40) + 2 * 60, roundCount: 3 }],
    ['strength', { totalSec: 4 * 120 + 2 * 90, setCount: 7 }],
  ])('%s expands to the totals of its description', (exampleName, expectedTotals) => {
    expect(getWorkoutTotals(parseExample(exampleName).workout.steps)).toMatchObject(expectedTotals);
  });

  it('emom alternates its tasks', () => {
    const labels = expandWorkout(parseExample('emom').workout.steps).map(({ label }) => label);

    expect(labels.slice(-3)).toEqual(['12 kettlebell swings', '8 burpees', '12 kettlebell swings']);
  });

  it('notAWorkout has no workout', () => {
    expect(parseExample('notAWorkout')).toEqual({ status: 'notAWorkout' });
  });
});
