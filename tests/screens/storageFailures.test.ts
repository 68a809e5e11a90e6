import { screen } from '@testing-library/react-native';

import { advanceClock, press } from './support/actions';
import { launchApp, restartApp } from './support/app';
import { startWorkout } from './support/flows';
import { getAlert, getButton, getHeading } from './support/queries';
import { buildSession, buildWorkout } from '../support/records';
import { buildWorkStep } from '../support/steps';

const STORAGE_ERROR = new Error('Database or disk is full');
const WRITE_FAILED = "Couldn't save to this phone";

/** Rejects every write until the returned function is called. */
function failWrites({ keyValueStore: { setItem } }) {
  const writeItem = setItem.getMockImplementation();
  setItem.mockRejectedValue(STORAGE_ERROR);
  return () => setItem.mockImplementation(writeItem);
}

it('loads the other records beside a corrupt one, and says so until dismissed', async () => {
  await launchApp({ workouts: [buildWorkout()], rawRecords: { 'workout:corrupt': '{"vers' } });
  expect(getAlert("1 saved item couldn't be read")).toBeOnTheScreen();
  expect(getButton('Start Morning')).toBeOnTheScreen();

  await press('Dismiss');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('asks for an update when a record has a newer format', async () => {
  await launchApp({ rawRecords: { 'workout:newer': '{"version":999,"data":{}}' } });

  expect(getAlert(/^Update Setcall/)).toBeOnTheScreen();
});

it('offers a retry when the store cannot be read at launch', async () => {
  await launchApp({
    workouts: [buildWorkout()],
    configureServices: ({ keyValueStore }) =>
      keyValueStore.getAllKeys.mockRejectedValueOnce(STORAGE_ERROR),
  });
  expect(getHeading("Couldn't open your data")).toBeOnTheScreen();

  await press('Try again');

  expect(getButton('Start Morning')).toBeOnTheScreen();
});

it.each(['History', 'Calendar'])('offers a retry when %s cannot read sessions', async (name) => {
  const { services } = await launchApp({ sessions: [buildSession('2027-03-17T08:00')] });
  services.keyValueStore.multiGet.mockRejectedValueOnce(STORAGE_ERROR);
  await press(name);
  expect(getAlert("Couldn't load your sessions")).toBeOnTheScreen();

  await press('Try again');

  expect(getButton('Push day')).toBeOnTheScreen();
});

it('keeps the draft of a failed save and stores it on a retry', async () => {
  const app = await launchApp();
  const restoreWrites = failWrites(app.services);
  await press('Tabata');

  await press('Save');
  expect(getAlert(WRITE_FAILED)).toBeOnTheScreen();
  expect(getHeading('Edit workout')).toBeOnTheScreen();

  restoreWrites();
  await press('Try again');
  expect(screen.queryByText(WRITE_FAILED)).not.toBeOnTheScreen();
  await restartApp(app);
  expect(getButton('Start Tabata')).toBeOnTheScreen();
});

it('starts a run while writes fail', async () => {
  const { services } = await launchApp();
  failWrites(services);
  await press('Tabata');

  await press('Start');

  expect(screen.getByText('Get ready')).toBeOnTheScreen();
});

it('shows the Summary of an unwritten session and stores it on a retry', async () => {
  const app = await startWorkout([buildWorkStep({ durationSec: 20 })]);
  const restoreWrites = failWrites(app.services);

  await advanceClock(20);
  expect(getAlert(WRITE_FAILED)).toBeOnTheScreen();
  expect(screen.getByLabelText('Total time: 0:20')).toBeOnTheScreen();

  restoreWrites();
  await press('Try again');
  await restartApp(app);
  await press('History');
  expect(screen.getAllByRole('button', { name: 'Morning' })).toHaveLength(1);
});
