import { screen } from '@testing-library/react-native';

import { advanceClock, completeSet, press, setLifecycleStatus } from './support/actions';
import { launchApp, restartApp } from './support/app';
import { startWorkout } from './support/flows';
import { getButton, getDigits, getHeading } from './support/queries';
import { buildSetStep, buildWorkStep } from '../support/steps';

it('shows sprint 2 with 20 s left after a suspension until 7:10', async () => {
  const { device } = await launchApp();
  await press('Sprint Intervals');
  await press('Start');
  await advanceClock(4);

  await setLifecycleStatus(device, 'background');
  await advanceClock(429);
  await setLifecycleStatus(device, 'active');

  expect(screen.getByText('Sprint')).toBeOnTheScreen();
  expect(screen.getByText('Round 2 / 8')).toBeOnTheScreen();
  expect(getDigits()).toHaveTextContent('20');
});

it('records a run whose time ran out after the process was killed', async () => {
  const app = await startWorkout([buildWorkStep({ durationSec: 60 })]);

  await restartApp(app, 3_600);
  expect(screen.queryByText('Pick up where you left off?')).not.toBeOnTheScreen();

  await press('History');
  expect(getButton(/^Morning, .*1:00, Completed$/)).toBeOnTheScreen();
});

describe('after the process is killed during set 3 of 4', () => {
  beforeEach(async () => {
    const app = await startWorkout([buildSetStep({ repeat: 4 })]);
    await completeSet();
    await completeSet();
    await restartApp(app, 60);
  });

  it('resumes at that set with the earlier sets kept', async () => {
    expect(screen.getByText('“Morning” is paused at Bench press, set 3 of 4.')).toBeOnTheScreen();

    await press('Resume');
    await completeSet();
    await completeSet();

    expect(screen.getByLabelText('Sets: 4')).toBeOnTheScreen();
  });

  it('ends early with the 2 completed sets', async () => {
    await press('End');

    expect(getHeading('Ended early')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sets: 2')).toBeOnTheScreen();
  });
});
