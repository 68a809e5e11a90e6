import { DEFAULT_SETTINGS } from '@/core/settings';
import { IDLE_STOPWATCH } from '@/core/timers/stopwatch';
import { DEFAULT_TIMER } from '@/core/timers/timer';

// Installed apps hold this format. Never edit the fixture; a new format gets a new one.
import VERSION_1_RECORDS from '../../fixtures/storage/version1.json';
import { createMemoryStore } from '../../support/fakeServices';
import { buildWorkout } from '../../support/records';
import { advanceTime, installFakeClock, launchApp } from '../support/testApp';

const FIXTURE_KEYS = Object.keys(VERSION_1_RECORDS);
const NEWER_RECORD = '{"version":2,"data":{"unknown":true}}';

installFakeClock();

function launchFromFixture(replacedRecords = {}) {
  const entries = FIXTURE_KEYS.map((key) => [key, JSON.stringify(VERSION_1_RECORDS[key])]);
  return launchApp({
    storage: createMemoryStore({ ...Object.fromEntries(entries), ...replacedRecords }),
  });
}

/** Lists the data of every store in the order of the fixture. */
async function listLoadedRecords(app) {
  return [
    app.settings.settings,
    ...app.workouts.workouts,
    ...(await app.loadAllSessions()),
    ...app.combos.customCombos,
    app.run.runState,
    app.timer.timer,
    app.stopwatch.stopwatch,
  ];
}

it('opens every record of format version 1', async () => {
  const app = await launchFromFixture();

  expect(await listLoadedRecords(app)).toMatchObject(
    FIXTURE_KEYS.map((key) => VERSION_1_RECORDS[key].data),
  );
  expect(app.persistence.readProblems).toEqual([]);
});

describe('a corrupt record', () => {
  it.each(FIXTURE_KEYS)(
    'at %s is reported once, stays stored and hides no other',
    async (corruptKey) => {
      const app = await launchFromFixture({ [corruptKey]: '{"version":1,"da' });

      await app.loadAllSessions();
      const records = await listLoadedRecords(app);

      for (const key of FIXTURE_KEYS.filter((otherKey) => otherKey !== corruptKey)) {
        expect(records).toContainEqual(expect.objectContaining(VERSION_1_RECORDS[key].data));
      }
      expect(app.persistence.readProblems).toEqual(['corrupt']);
      expect(app.storage.records.get(corruptKey)).toBe('{"version":1,"da');
    },
  );

  it.each(['', 'null', '{"version":1,"data":{"name":7}}'])(
    'includes the value "%s"',
    async (json) => {
      const app = await launchFromFixture({ 'workout:workout-1': json });

      expect(app.persistence.readProblems).toEqual(['corrupt']);
    },
  );

  it('is copied before a write to its key', async () => {
    const app = await launchFromFixture({ 'settings:current': '{' });

    app.settings.updateSettings({ theme: 'calm' });

    expect((await app.restartProcess()).settings.settings.theme).toBe('calm');
    expect(app.storage.records.get('corrupt:settings:current')).toBe('{');
  });
});

it('reports records of a newer format and never overwrites them', async () => {
  const newerRecords = Object.fromEntries(FIXTURE_KEYS.map((key) => [key, NEWER_RECORD]));
  const app = await launchFromFixture(newerRecords);

  await app.loadAllSessions();
  app.settings.updateSettings({ theme: 'calm' });
  app.stopwatch.startStopwatch();
  await app.timer.startTimer(5);
  await app.startRun(buildWorkout().steps);
  await advanceTime(20);
  await app.persistence.retryFailedWrites();

  expect(Object.fromEntries(app.storage.records)).toMatchObject(newerRecords);
  expect(app.persistence.readProblems).toEqual(FIXTURE_KEYS.map(() => 'newerFormat'));
});

it('asks for an update, not a retry, when a newer format blocks a write', async () => {
  const app = await launchFromFixture({ 'settings:current': NEWER_RECORD });
  app.persistence.dismissReadProblems();

  app.settings.updateSettings({ theme: 'calm' });
  await advanceTime();

  expect(app.persistence).toMatchObject({ readProblems: ['newerFormat'], failedWrites: [] });
});

it('fails to launch, instead of starting empty, when the store cannot be read', async () => {
  const storage = createMemoryStore();
  storage.getAllKeys.mockRejectedValue(new Error('Database is locked'));

  await expect(launchApp({ storage })).rejects.toThrow('Database is locked');
});

describe('a failing write', () => {
  it('is reported and keeps the draft', async () => {
    const app = await launchApp();
    app.failWrites();

    expect(await app.workouts.saveWorkout(buildWorkout())).toBe(false);
    expect(app.persistence.failedWrites).toHaveLength(1);
    expect(app.workouts.workouts).toMatchObject([{ name: 'Morning' }]);
  });

  it('stores the latest version on retry', async () => {
    const app = await launchApp();
    const workout = buildWorkout();
    const restoreWrites = app.failWrites();
    await app.workouts.saveWorkout(workout);
    await app.workouts.saveWorkout({ ...workout, name: 'Pull day' });
    restoreWrites();

    await app.persistence.retryFailedWrites();

    expect(app.persistence.failedWrites).toEqual([]);
    expect((await app.restartProcess()).workouts.workouts).toMatchObject([{ name: 'Pull day' }]);
  });

  it.each([
    ['the record', (app, workout) => app.workouts.deleteWorkout(workout)],
    ['all data', (app) => app.deleteAllData()],
  ])('is not retried after %s is deleted', async (_name, deleteData) => {
    const app = await launchApp();
    const workout = buildWorkout();
    const restoreWrites = app.failWrites();
    await app.workouts.saveWorkout(workout);
    restoreWrites();

    await deleteData(app, workout);
    await app.persistence.retryFailedWrites();

    expect(app.listKeys()).toEqual([]);
  });
});

describe('Delete all data', () => {
  async function deleteWhileBusy() {
    const app = await launchFromFixture({ 'workout:corrupt': '{', 'workout:newer': NEWER_RECORD });
    await app.loadAllSessions();
    await app.sendCommand('resume');
    await app.timer.startTimer(60);
    app.compose.setText('Squat 5x5');
    await app.deleteAllData();
    return app;
  }

  it('leaves no key, timer, notification or audio session', async () => {
    const app = await deleteWhileBusy();

    expect(app.listKeys()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
    expect(app.device.pendingNotifications).toEqual({ run: [], timer: [] });
    expect(app.device.audioSession.isOpen).toBe(false);
  });

  it('leaves nothing in memory', async () => {
    const app = await deleteWhileBusy();

    expect(await listLoadedRecords(app)).toEqual([
      DEFAULT_SETTINGS,
      null,
      DEFAULT_TIMER,
      IDLE_STOPWATCH,
    ]);
    expect(app.compose.text).toBe('');
    expect(app.persistence.readProblems).toEqual([]);
  });
});
