import { screen } from '@testing-library/react-native';

import { advanceClock, enterText, press, runTimers, triggerSystemBack } from './support/actions';
import { launchApp, restartApp } from './support/app';
import { startWorkout } from './support/flows';
import { getAlert, getHeading } from './support/queries';
import { buildSession } from '../support/records';
import { buildSetStep, buildWorkStep } from '../support/steps';

async function finishWorkout() {
  const app = await startWorkout([buildWorkStep({ durationSec: 20, repeat: 3, restAfterSec: 10 })]);
  await advanceClock(80);
  await runTimers(1);
  return app;
}

async function openStoredSession(fields = {}) {
  await launchApp({ sessions: [buildSession('2027-03-16T18:30', fields)] });
  await press('History');
  await press('Push day');
}

describe('after a run', () => {
  it('shows the status, times and rounds', async () => {
    await finishWorkout();

    expect(getHeading('Workout complete')).toBeOnTheScreen();
    for (const label of ['Total time: 1:20', 'Work: 1:00', 'Rest: 0:20', 'Rounds: 3']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('stores a note without a further tap', async () => {
    const app = await finishWorkout();

    await enterText('Note', 'Felt strong');
    await restartApp(app);
    await press('History');
    await press('Morning');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Felt strong');
  });

  it('leads to History on Done', async () => {
    await finishWorkout();

    await press('Done');

    expect(getHeading('History')).toBeOnTheScreen();
  });

  it('returns to Home, not to Run, on system Back', async () => {
    await finishWorkout();

    await triggerSystemBack();

    expect(getHeading('Setcall')).toBeOnTheScreen();
  });
});

describe('from History', () => {
  it('names the workout and its start time', async () => {
    await openStoredSession();

    expect(screen.getByText('Push day · Yesterday, 18:30')).toBeOnTheScreen();
  });

  it('shows how much of each exercise was done', async () => {
    await openStoredSession({
      status: 'ended_early',
      steps: [buildSetStep({ repeat: 3 }), buildSetStep({ label: 'Row' })],
      completedCounts: [2, 0],
    });

    expect(screen.getByText('2 of 3 done')).toBeOnTheScreen();
    expect(screen.getByText('Not done')).toBeOnTheScreen();
  });

  it('reports a note above 500 characters', async () => {
    await openStoredSession();

    await enterText('Note', 'a'.repeat(503));

    expect(getAlert('Up to 500 characters. Remove 3.')).toBeOnTheScreen();
  });

  it('repeats a session whose workout no longer exists', async () => {
    await openStoredSession({ workoutId: null });

    await press('Repeat');
    await advanceClock(3);

    expect(screen.getByText('Set 1 / 3')).toBeOnTheScreen();
  });
});
