import { screen } from '@testing-library/react-native';

import { advanceClock, openDrawerItem, press } from './support/actions';
import { launchApp, restartApp } from './support/app';
import { getButton, getDigits } from './support/queries';

async function startStopwatch() {
  const app = await launchApp();
  await press('Timer');
  await press('Stopwatch', 'tab');
  await press('Start');
  return app;
}

it('counts in hundredths, except while paused', async () => {
  await startStopwatch();
  await advanceClock(61.25);

  await press('Pause');
  await advanceClock(300);
  await press('Resume');
  await advanceClock(1);
  await press('Pause');

  expect(getDigits()).toHaveTextContent('1:02.25');
});

it('lists laps newest first, with totals and the fastest and slowest marked', async () => {
  await startStopwatch();

  for (const lapSec of [30, 20, 40]) {
    await advanceClock(lapSec);
    await press('Lap');
  }

  const [thirdLap, secondLap, firstLap] = screen.getAllByRole('listitem');
  expect(thirdLap).toHaveTextContent(/Lap 3.*1:30\.00.*Slowest.*0:40\.00/);
  expect(secondLap).toHaveTextContent(/Lap 2.*0:50\.00.*Fastest.*0:20\.00/);
  expect(firstLap).not.toHaveTextContent(/Fastest|Slowest/);
});

it('allows Lap only while running and Reset only while paused', async () => {
  await startStopwatch();
  await advanceClock(1);
  expect(getButton('Reset')).toBeDisabled();

  await press('Pause');
  expect(getButton('Lap')).toBeDisabled();
});

it('clears the time and the laps on Reset', async () => {
  await startStopwatch();
  await advanceClock(5);
  await press('Lap');
  await press('Pause');

  await press('Reset');

  expect(getDigits()).toHaveTextContent('0:00.00');
  expect(screen.getByText('No laps yet')).toBeOnTheScreen();
});

it('keeps counting behind another screen', async () => {
  await startStopwatch();

  await openDrawerItem('Home');
  await advanceClock(90);
  await press('Timer');

  expect(getDigits()).toHaveTextContent('1:30.00');
});

it('reopens on its own tab with its time and laps after a restart', async () => {
  const app = await startStopwatch();
  await advanceClock(30);
  await press('Lap');

  await restartApp(app, 60);
  await press('Timer');

  expect(getDigits()).toHaveTextContent('1:30.00');
  expect(screen.getByRole('listitem')).toHaveTextContent(/Lap 1.*0:30\.00/);
});
