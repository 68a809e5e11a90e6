import { screen } from '@testing-library/react-native';

import {
  advanceClock,
  enterText,
  openDrawerItem,
  press,
  runTimers,
  setLifecycleStatus,
} from './support/actions';
import { launchApp, restartApp } from './support/app';
import { getAlert, getButton, getDigits } from './support/queries';

async function enterDuration(minutes, seconds) {
  const app = await launchApp();
  await press('Timer');
  await enterText('Minutes', String(minutes));
  await enterText('Seconds', String(seconds));
  return app;
}

async function startTimer(minutes, seconds) {
  const app = await enterDuration(minutes, seconds);
  await press('Start');
  return app;
}

it('counts down from typed minutes and seconds', async () => {
  await startTimer(2, 7);

  await advanceClock(10);

  expect(getDigits()).toHaveTextContent('1:57');
});

it('starts from a stepped quick choice', async () => {
  await launchApp();
  await press('Timer');

  await press('3:00', 'radio');
  await press('Decrease Minutes');
  await press('Increase Seconds');
  await press('Start');

  expect(screen.getByText('of 2:05')).toBeOnTheScreen();
});

it.each([
  [0, 0, 'Choose a time from 1 second to 99 minutes.'],
  [99, 1, 'Choose a time from 1 second to 99 minutes.'],
  [1, 60, 'Enter a whole number from 0 to 59.'],
])('refuses %i min %i s', async (minutes, seconds, message) => {
  await enterDuration(minutes, seconds);

  expect(getAlert(message)).toBeOnTheScreen();
  expect(getButton('Start')).toBeDisabled();
});

it('replaces invalid text with a quick choice', async () => {
  await enterDuration(1, 60);

  await press('0:30', 'radio');

  expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('30');
  expect(getButton('Start')).toBeEnabled();
});

it('stops counting between Pause and Resume', async () => {
  await startTimer(1, 0);
  await advanceClock(10);

  await press('Pause');
  await advanceClock(300);
  await press('Resume');
  await advanceClock(5);

  expect(getDigits()).toHaveTextContent('0:45');
});

it('returns to its duration on Reset', async () => {
  await startTimer(2, 7);
  await advanceClock(10);

  await press('Reset');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('2');
  expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('7');
});

it('finishes at zero and offers Restart', async () => {
  await startTimer(0, 2);

  await runTimers(2);
  expect(screen.getByText("Time's up")).toBeOnTheScreen();

  await press('Restart');
  expect(getDigits()).toHaveTextContent('0:02');
});

it('is finished on return when it reached zero in the background', async () => {
  const { device } = await startTimer(1, 0);

  await setLifecycleStatus(device, 'background');
  await advanceClock(90);
  await setLifecycleStatus(device, 'active');

  expect(screen.getByText("Time's up")).toBeOnTheScreen();
});

it('keeps counting behind the other tab', async () => {
  await startTimer(1, 0);

  await press('Stopwatch', 'tab');
  await advanceClock(20);
  await press('Timer', 'tab');

  expect(getDigits()).toHaveTextContent('0:40');
});

it('keeps counting across a restart', async () => {
  const app = await startTimer(1, 0);

  await restartApp(app, 20);
  await press('Timer');

  expect(getDigits()).toHaveTextContent('0:40');
});

it('keeps the screen awake only while it is visible', async () => {
  const { device } = await startTimer(1, 0);
  expect(device.keepAwakeTags.size).toBe(1);

  await openDrawerItem('Home');
  expect(device.keepAwakeTags.size).toBe(0);
});
