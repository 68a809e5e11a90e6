import { createAppModel } from '@/state/createAppModel';

import { createFakeServices, createMemoryStore } from '../../support/fakeServices';
import { buildWorkout } from '../../support/records';
import { advanceTime, installFakeClock, launchApp } from '../support/testApp';

installFakeClock();

async function trainAndCrash(app) {
  const workout = buildWorkout({ name: 'Private name', prompt: 'Private prompt' });
  await app.workouts.saveWorkout(workout);
  await app.workouts.saveWorkout(workout);
  await app.startRun(workout.steps, { workoutName: workout.name });
  await advanceTime(25);
  app.telemetry.setRouteName('Summary');
  app.telemetry.reportCrash(new TypeError('Cannot render Private name'));
  const { sendAnalyticsEvent, sendCrashReport } = app.services.api;
  return {
    events: sendAnalyticsEvent.mock.calls.flat(),
    crashReports: sendCrashReport.mock.calls.flat(),
  };
}

it('sends one event for each step, with no identifier or user text', async () => {
  const { events } = await trainAndCrash(await launchApp());

  expect(events).toEqual([
    { name: 'workout_created', source: 'manual', type: 'custom' },
    { name: 'workout_started', type: 'custom' },
    { name: 'workout_finished', type: 'custom', status: 'completed' },
  ]);
});

it('reports a crash with its screen and without user text', async () => {
  const { crashReports } = await trainAndCrash(await launchApp());

  expect(crashReports).toMatchObject([{ screen: 'Summary' }]);
  expect(JSON.stringify(crashReports)).not.toContain('Private');
});

it.each([
  [{ analyticsOn: false }, 0, 1],
  [{ crashReportsOn: false }, 3, 0],
])('with %j, sends %i events and %i crash reports', async (settings, ...expectedCounts) => {
  const { events, crashReports } = await trainAndCrash(await launchApp({ settings }));

  expect([events.length, crashReports.length]).toEqual(expectedCounts);
});

it('drops a pending event when analytics is turned off', async () => {
  const app = await launchApp();
  await app.workouts.saveWorkout(buildWorkout());

  app.settings.updateSettings({ analyticsOn: false });
  await advanceTime(5);

  expect(app.services.api.sendAnalyticsEvent).not.toHaveBeenCalled();
});

it('sends nothing before the settings have loaded', () => {
  const { services } = createFakeServices();

  createAppModel(services).telemetry.reportCrash(new Error('Launch failed'));

  expect(services.api.sendCrashReport).not.toHaveBeenCalled();
});

it('sends nothing when the stored settings are unreadable', async () => {
  const app = await launchApp({ storage: createMemoryStore({ 'settings:current': '{' }) });

  expect(await trainAndCrash(app)).toEqual({ events: [], crashReports: [] });
});

it('stores the session when reports fail', async () => {
  const app = await launchApp();
  app.services.api.sendAnalyticsEvent.mockRejectedValue(new Error('Offline'));
  app.services.api.sendCrashReport.mockRejectedValue(new Error('Offline'));

  await trainAndCrash(app);

  expect(app.listKeys('session:')).toHaveLength(1);
});
