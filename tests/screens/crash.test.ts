import { BackHandler } from 'react-native';

import { press } from './support/actions';
import { launchApp } from './support/app';
import { getButton, getHeading } from './support/queries';
import { buildWorkout } from '../support/records';

const ERROR = new TypeError('Private text');

function throwError() {
  throw ERROR;
}

/** Presses a button that leads to `throwError`, and accepts only React's log of that error. */
async function pressCrashingButton(name) {
  console.error.mockImplementationOnce(() => {});
  await press(name);
  expect(console.error.mock.calls).toEqual([expect.arrayContaining([ERROR])]);
  console.error.mockClear();
}

async function crashHistory(launchOptions = {}) {
  const app = await launchApp(launchOptions);
  app.services.system.getFirstWeekday.mockImplementation(throwError);
  await pressCrashingButton('History');
  return app;
}

it('replaces a crashed screen with a retry that leads to Home', async () => {
  await crashHistory({ workouts: [buildWorkout()] });
  expect(getHeading('Something went wrong')).toBeOnTheScreen();

  await press('Try again');

  expect(getButton('Start Morning')).toBeOnTheScreen();
});

it('reports the crash once, without its message', async () => {
  const { services } = await crashHistory();

  const { calls } = services.api.sendCrashReport.mock;
  expect(calls).toHaveLength(1);
  expect(JSON.stringify(calls)).not.toContain(ERROR.message);
});

it('reports nothing when crash reports are off', async () => {
  const { services } = await crashHistory({ settings: { crashReportsOn: false } });

  expect(services.api.sendCrashReport).not.toHaveBeenCalled();
});

it('catches a crash inside a dialog', async () => {
  await launchApp();
  await press('Settings');
  // A dialog adds its Back listener while it mounts.
  jest.spyOn(BackHandler, 'addEventListener').mockImplementationOnce(throwError);

  await pressCrashingButton('Delete all data');

  expect(getHeading('Something went wrong')).toBeOnTheScreen();
});
