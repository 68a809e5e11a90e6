import { fireEventAsync, screen, within } from '@testing-library/react-native';

import {
  advanceClock,
  completeSet,
  doubleTapLockOverlay,
  enterText,
  openDrawerItem,
  press,
  runTimers,
  selectMenuItem,
  setLifecycleStatus,
  setOffline,
  shakeDevice,
} from './support/actions';
import { launchApp, restartApp } from './support/app';
import { composeText, startWorkout } from './support/flows';
import { COMPOSE_FIELD, getAlert, getButton, getDigits, getHeading } from './support/queries';
import { buildSetStep, buildWorkStep } from '../support/steps';

const PROMPT = '8 rounds of 30 seconds work and 15 seconds rest';

/** Completes the workout "Morning" twice and ends on History. */
async function completeTwoSessions() {
  const app = await startWorkout([buildWorkStep({ durationSec: 20 })]);
  await advanceClock(20);
  await runTimers(1);
  await press('Repeat');
  await advanceClock(23);
  await runTimers(1);
  await press('Done');
  return app;
}

it('1. runs the Tabata preset as 8 rounds in 4:00', async () => {
  await launchApp();
  await press('Tabata');
  await press('Start');

  for (const digit of ['3', '2', '1']) {
    expect(getDigits()).toHaveTextContent(digit);
    await advanceClock(1);
  }
  for (let roundNumber = 1; roundNumber <= 8; roundNumber++) {
    expect(screen.getByText(`Round ${roundNumber} / 8`)).toBeOnTheScreen();
    expect(getDigits()).toHaveTextContent('20');
    await advanceClock(20);
    expect(screen.getByText('Rest')).toBeOnTheScreen();
    expect(getDigits()).toHaveTextContent('10');
    await advanceClock(10);
  }

  expect(screen.getByLabelText('Total time: 4:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rounds: 8')).toBeOnTheScreen();
});

it('2. generates 8 rounds of 30 s and 15 s that total 5:45', async () => {
  const { services } = await composeText(PROMPT);
  services.api.generateWorkout.mockResolvedValue({
    name: '8 Rounds',
    type: 'custom',
    steps: [buildWorkStep({ label: 'Work', durationSec: 30, repeat: 8, restAfterSec: 15 })],
  });

  await press('Generate');

  expect(services.api.generateWorkout).toHaveBeenCalledWith(PROMPT, expect.anything());
  expect(getButton('8 × 0:30')).toHaveTextContent(/rest 0:15/);
  expect(screen.getByText('5:45')).toBeOnTheScreen();
});

it('3. shows Offline for Generate and offers one blank step instead', async () => {
  const { services, device } = await composeText(PROMPT);
  await setOffline(device, true);

  await press('Generate');
  expect(getAlert('Offline')).toBeOnTheScreen();
  expect(services.api.generateWorkout).not.toHaveBeenCalled();

  await press('Build manually');
  expect(getHeading('Edit workout')).toBeOnTheScreen();
  expect(screen.getAllByHintText('Edits this step')).toHaveLength(1);
});

it('4. explains a denied microphone and still takes typing', async () => {
  const { services } = await launchApp();
  services.recorder.requestPermission.mockResolvedValue('denied');

  await press('Dictate');
  expect(getAlert('Microphone access is off')).toBeOnTheScreen();

  await enterText(COMPOSE_FIELD, PROMPT);
  expect(screen.getByLabelText(COMPOSE_FIELD)).toHaveDisplayValue(PROMPT);
});

it('5. shows the label and duration of the next step', async () => {
  await startWorkout([buildWorkStep(), buildWorkStep({ label: 'Plank', durationSec: 45 })]);

  expect(screen.getByLabelText(/^Up next/)).toHaveTextContent(/Plank.*0:45/);
});

it('6. pauses on a shake and resumes with the same time left', async () => {
  const { device } = await startWorkout([buildWorkStep({ durationSec: 20 })], {
    settings: { shakeToPause: true },
  });
  await advanceClock(5);

  await shakeDevice(device);
  await advanceClock(60);
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(getDigits()).toHaveTextContent('15');

  await press('Resume');
  expect(getDigits()).toHaveTextContent('15');
  await advanceClock(1);
  expect(getDigits()).toHaveTextContent('14');
});

it('7. notifies with sound and records a workout that ends in the background', async () => {
  const { device } = await startWorkout([buildWorkStep({ durationSec: 60 })]);
  const expectedFinishMs = Date.now() + 60_000;

  await setLifecycleStatus(device, 'background');
  await advanceClock(300);
  expect(device.pendingNotifications.run).toEqual([
    { fireAtMs: expectedFinishMs, title: 'Workout complete', body: 'Morning', hasSound: true },
  ]);

  await setLifecycleStatus(device, 'active');
  await runTimers(1);
  await press('Done');
  expect(getButton(/^Morning, .*1:00, Completed$/)).toBeOnTheScreen();
});

it('8. ignores Pause while locked and unlocks on a double tap', async () => {
  await startWorkout([buildWorkStep({ durationSec: 20 })]);
  const pauseButton = getButton('Pause');

  await press('Lock screen');
  await fireEventAsync.press(pauseButton);
  await press(/^Locked/);
  await advanceClock(5);
  expect(getButton(/^Locked/)).toBeOnTheScreen();

  await doubleTapLockOverlay();
  expect(getButton('Pause')).toBeOnTheScreen();
  expect(getDigits()).toHaveTextContent('15');
});

it('9. speaks "Liegestütze" with a German voice', async () => {
  const { services } = await startWorkout([buildWorkStep({ label: 'Liegestütze' })]);

  expect(services.speech.speak).toHaveBeenLastCalledWith(
    expect.objectContaining({ text: expect.stringContaining('Liegestütze'), language: 'de' }),
  );
});

it('10. waits for Done in each of 4 sets and rests 90 s between them', async () => {
  await startWorkout([buildSetStep({ reps: 10, repeat: 4, restAfterSec: 90 })]);

  for (const setNumber of [1, 2, 3]) {
    await advanceClock(200);
    expect(screen.getByText(`Set ${setNumber} / 4`)).toBeOnTheScreen();
    await completeSet();
    expect(getDigits()).toHaveTextContent('1:30');
    await advanceClock(90);
  }
  await completeSet();

  expect(screen.getByLabelText('Sets: 4')).toBeOnTheScreen();
});

it('11. keeps both sessions of a deleted workout under its name', async () => {
  const app = await completeTwoSessions();

  await openDrawerItem('Home');
  await press('Morning');
  await selectMenuItem('Workout options', 'Delete workout');
  await press('Delete');
  await restartApp(app);
  expect(screen.getByText('No saved workouts yet')).toBeOnTheScreen();

  await press('History');
  expect(screen.getAllByRole('button', { name: 'Morning' })).toHaveLength(2);
});

it('12. marks today in Calendar with the count 2', async () => {
  await completeTwoSessions();

  await press('Calendar');

  const today = getButton('Today, Wednesday 17 March, 2 sessions');
  expect(within(today).getByText('2')).toBeOnTheScreen();
});
