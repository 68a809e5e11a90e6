import { createRunPlan } from '@/core/run/runState';
import { PRESETS } from '@/core/workout/presets';
import { formatCombo } from '@/i18n/formatPhrase';

import { buildWorkout } from '../../support/records';
import { advanceTime, installFakeClock, launchApp } from '../support/testApp';

const MAX_RANDOM = 1 - Number.EPSILON;

installFakeClock();
afterEach(() => jest.restoreAllMocks());

/** Starts rounds at 0, 240 and 480 s, each 180 s long. */
async function startBoxing(randomValue, workoutFields = {}) {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const app = await launchApp();
  app.combos.addCombo({ id: 'own', text: '1-2-3' });
  const workout = buildWorkout({ ...PRESETS.boxingRounds, combosEnabled: true, ...workoutFields });
  await app.startRun(workout.steps, createRunPlan(workout));
  return app;
}

function listComboCalls(app) {
  return app.speechLog.filter(([, text]) => text.includes(', '));
}

it.each([
  [0, 8, 21],
  [MAX_RANDOM, 15, 11],
])(
  'with random value %d, calls every %i s in a round and never in the corner',
  async (randomValue, gapSec, callCount) => {
    const app = await startBoxing(randomValue);

    await advanceTime(240 + gapSec);

    const firstRoundTimesSec = Array.from(
      { length: callCount },
      (_, index) => (index + 1) * gapSec,
    );
    expect(listComboCalls(app).map(([timeSec]) => timeSec)).toEqual([
      ...firstRoundTimesSec,
      240 + gapSec,
    ]);
  },
);

it('never calls a combo twice in a row, across rounds or a dropped call', async () => {
  const app = await startBoxing(0);

  await advanceTime(10);
  await app.suspendProcess(10);
  await advanceTime(640);

  const texts = listComboCalls(app).map(([, text]) => text);
  expect(texts).toHaveLength(62);
  expect(texts.filter((text, index) => text === texts[index - 1])).toEqual([]);
});

it('shows the latest combo until the round ends', async () => {
  const app = await startBoxing(0);

  await advanceTime(10);
  expect(formatCombo(app.run.currentCombo)).toBe('Jab – cross');

  await advanceTime(170);
  expect(app.run.currentCombo).toBeNull();
});

it("calls the athlete's own combo move by move, without interrupting", async () => {
  const app = await startBoxing(MAX_RANDOM);

  await advanceTime(15);

  expect(app.listUtterances().at(-1)).toMatchObject({ text: '1, 2, 3', whenBusy: 'skip' });
});

it.each([{ combosEnabled: false }, { type: 'custom' }])(
  'calls none with %j',
  async (workoutFields) => {
    const app = await startBoxing(0, workoutFields);

    await advanceTime(180);

    expect(listComboCalls(app)).toEqual([]);
  },
);

it('stores added and deleted combos', async () => {
  const app = await launchApp();
  const [keptCombo, deletedCombo] = ['1-2', '1-1-2'].map((text) => ({ id: text, text }));

  app.combos.addCombo(keptCombo);
  app.combos.addCombo(deletedCombo);
  app.combos.deleteCombo(deletedCombo);

  expect((await app.restartProcess()).combos.customCombos).toEqual([keptCombo]);
});
