import { getTimerRemainingMs, getTimerStatus } from '@/core/timers/timer';

import { buildWorkStep } from '../../support/steps';
import { advanceTime, installFakeClock, launchApp } from '../support/testApp';

installFakeClock();

async function launchTimer() {
  const app = await launchApp();
  await app.timer.startTimer(90);
  return app;
}

/** Returns the status, the remaining seconds, and the seconds until each pending notification. */
function describeTimer({ timer: { timer }, device }) {
  const delaysSec = device.pendingNotifications.timer.map(
    ({ fireAtMs }) => (fireAtMs - Date.now()) / 1_000,
  );
  return [getTimerStatus(timer), getTimerRemainingMs(timer, Date.now()) / 1_000, delaysSec];
}

it('finishes at zero with one sound and one pulse', async () => {
  const app = await launchTimer();

  await advanceTime(89);
  expect(describeTimer(app)).toEqual(['running', 1, [1]]);

  await advanceTime(1);
  expect(describeTimer(app)).toEqual(['finished', 0, []]);
  expect([...app.soundLog, ...app.hapticLog].map(([, name]) => name)).toEqual(['finish', 'light']);
});

it.each([
  ['pauseTimer', ['paused', 60, []]],
  ['resetTimer', ['idle', 90, []]],
])('%s stops the countdown and cancels the notification', async (actionName, expected) => {
  const app = await launchTimer();
  await advanceTime(30);

  app.timer[actionName]();
  await advanceTime(600);

  expect(describeTimer(app)).toEqual(expected);
});

it('resumes with the time that was left, also in a new process', async () => {
  const firstApp = await launchTimer();
  await advanceTime(30);
  firstApp.timer.pauseTimer();
  const app = await firstApp.restartProcess(600);

  app.timer.resumeTimer();

  expect(describeTimer(app)).toEqual(['running', 60, [60]]);
});

it('finishes on time after a suspension', async () => {
  const app = await launchTimer();

  await app.suspendProcess(80);
  await advanceTime(10);

  expect(describeTimer(app)).toEqual(['finished', 0, []]);
});

it('leaves a finish in the background to the notification', async () => {
  const app = await launchTimer();

  app.device.setLifecycleStatus('background');
  await advanceTime(100);
  expect(app.device.pendingNotifications.timer).toMatchObject([{ hasSound: true }]);

  app.device.setLifecycleStatus('active');
  await advanceTime(1);
  expect(getTimerStatus(app.timer.timer)).toBe('finished');
  expect(app.soundLog).toEqual([]);
});

it.each([
  [30, ['running', 60, [60]]],
  [600, ['finished', 0, []]],
])(
  'keeps its time and notification %i s after the process is killed',
  async (delaySec, expected) => {
    const app = await (await launchTimer()).restartProcess(delaySec);

    expect(describeTimer(app)).toEqual(expected);
  },
);

it("leaves a workout's notification pending", async () => {
  const app = await launchTimer();
  await app.startRun([buildWorkStep()]);

  app.timer.resetTimer();
  app.stopwatch.resetStopwatch();

  expect(app.listNotificationTimes()).toEqual([20]);
});
