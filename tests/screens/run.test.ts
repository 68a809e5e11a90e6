import { screen } from '@testing-library/react-native';

import { advanceClock, completeSet, press, runTimers, triggerSystemBack } from './support/actions';
import { launchApp } from './support/app';
import { startWorkout } from './support/flows';
import { getButton, getDigits, getHeading } from './support/queries';
import { buildSetStep, buildWorkStep } from '../support/steps';

const INTERVALS = [buildWorkStep({ durationSec: 20, repeat: 3, restAfterSec: 30 })];

describe('timed segments', () => {
  it('show the label, the round and the time left in the workout', async () => {
    await startWorkout(INTERVALS);

    await advanceClock(55);

    expect(screen.getByText('Burpees')).toBeOnTheScreen();
    expect(screen.getByText('Round 2 / 3')).toBeOnTheScreen();
    expect(screen.getByText('1:05 left')).toBeOnTheScreen();
  });

  it('announce the finish during the last one', async () => {
    await startWorkout([buildWorkStep()]);

    expect(screen.getByLabelText('Up next: Finish')).toBeOnTheScreen();
  });

  it('run a per-side set once for each side', async () => {
    await startWorkout([buildSetStep({ reps: null, durationSec: 30, isPerSide: true })]);
    expect(screen.getByText('First side')).toBeOnTheScreen();

    await advanceClock(30);

    expect(screen.getByText('Second side')).toBeOnTheScreen();
    expect(screen.getByText('Set 1 / 1')).toBeOnTheScreen();
  });

  it('show a combo in a boxing round and none in the corner', async () => {
    await launchApp();
    await press('Boxing Rounds');
    await press('Call combos', 'switch');
    await press('Start');
    await advanceClock(3);

    for (let tickCount = 0; tickCount < 31; tickCount++) await advanceClock(0.5);
    expect(screen.getByText(/jab|cross|hook|uppercut/i)).toBeOnTheScreen();

    await advanceClock(170);
    expect(screen.getByText('Corner')).toBeOnTheScreen();
    expect(screen.queryByText(/jab|cross|hook|uppercut/i)).not.toBeOnTheScreen();
  });

  it('commit at most twice a second while counting', async () => {
    const onCommit = jest.fn();
    await startWorkout([buildSetStep({ repeat: 2, restAfterSec: 90 })], { onCommit });
    // The countdown and the elapsed time then change at different moments of each second.
    await advanceClock(0.3);
    await completeSet();
    onCommit.mockClear();

    for (let tickCount = 0; tickCount < 100; tickCount++) await runTimers(0.05);

    expect(getDigits()).toHaveTextContent('1:25');
    expect(onCommit.mock.calls.length).toBeGreaterThanOrEqual(5);
    expect(onCommit.mock.calls.length).toBeLessThanOrEqual(10);
  });
});

describe('rep sets', () => {
  it('show the range, load, sides and note', async () => {
    await startWorkout([
      buildSetStep({ reps: 6, repsMax: 8, load: '80 kg', isPerSide: true, note: 'RPE 8' }),
    ]);

    expect(getDigits()).toHaveTextContent('6–8');
    expect(screen.getByText('80 kg · each side')).toBeOnTheScreen();
    expect(screen.getByText('RPE 8')).toBeOnTheScreen();
  });

  it('count the steps of a pyramid as one exercise', async () => {
    await startWorkout([10, 8, 5].map((reps) => buildSetStep({ reps })));

    await completeSet();

    expect(screen.getByText('Set 2 / 3')).toBeOnTheScreen();
    expect(getDigits()).toHaveTextContent('8');
  });

  it('alternate in a superset', async () => {
    await startWorkout(
      ['Curl', 'Dips'].map((label) => buildSetStep({ label, repeat: 2, groupId: 'a' })),
    );

    await completeSet();

    expect(screen.getByText('Dips')).toBeOnTheScreen();
    expect(screen.getByLabelText('Up next · set 2: Curl · 10 reps')).toBeOnTheScreen();
  });

  it('complete once for a double tap on Done', async () => {
    await startWorkout([buildSetStep({ repeat: 3 })]);

    await press('Done');
    await runTimers(0.2);
    await press('Done');

    expect(screen.getByText('Set 2 / 3')).toBeOnTheScreen();
  });

  it('stay on Summary after a double tap on the last Done', async () => {
    await startWorkout([buildSetStep()]);

    await press('Done');
    await runTimers(0.2);
    await press('Done');

    expect(getHeading('Workout complete')).toBeOnTheScreen();
  });
});

describe('controls', () => {
  beforeEach(async () => {
    await startWorkout(INTERVALS);
    await advanceClock(5);
  });

  it('stop the countdown between Pause and Resume', async () => {
    await press('Pause');
    await advanceClock(60);
    expect(screen.getByText('Paused')).toBeOnTheScreen();

    await press('Resume');
    await advanceClock(2);
    expect(getDigits()).toHaveTextContent('13');
  });

  it('skip to the next segment', async () => {
    await press('Skip');

    expect(getDigits()).toHaveTextContent('30');
  });

  it('restart the segment on Back', async () => {
    await press('Back');

    expect(getDigits()).toHaveTextContent('20');
  });

  it.each([
    ['+15 s', '45'],
    ['−15 s', '15'],
  ])('adjust a rest by %s', async (buttonName, expectedDigits) => {
    await advanceClock(15);

    await press(buttonName);

    expect(getDigits()).toHaveTextContent(expectedDigits);
  });

  it('ask on system Back, and continue on "Keep going"', async () => {
    await triggerSystemBack();
    expect(getHeading('End this workout?')).toBeOnTheScreen();

    await press('Keep going');
    expect(screen.queryByText('End this workout?')).not.toBeOnTheScreen();
    expect(getButton('Pause')).toBeOnTheScreen();
  });

  it('end early with the time so far', async () => {
    await press('End');
    await press('End workout');

    expect(getHeading('Ended early')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total time: 0:05')).toBeOnTheScreen();
  });
});

it('records nothing when ended during the opening countdown', async () => {
  await launchApp();
  await press('Tabata');
  await press('Start');

  await press('End');
  await press('End workout');
  await press('History');

  expect(getHeading('No sessions yet')).toBeOnTheScreen();
});
