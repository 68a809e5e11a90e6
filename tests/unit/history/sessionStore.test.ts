import { getRecentRange } from '@/core/history/ranges';

import { buildSession, buildWorkout } from '../../support/records';
import { advanceTime, installFakeClock, launchApp } from '../support/testApp';

const workout = buildWorkout({}, Date.parse('2025-01-20'));
const [latestSession, unrelatedSession, oldSession] = [
  buildSession('2027-03-09', { workoutId: workout.id }),
  buildSession('2027-02-01', { workoutId: 'other' }),
  buildSession('2025-01-21', { workoutId: workout.id }),
];

installFakeClock();

async function launchWithHistory() {
  const app = await launchApp();
  await app.workouts.saveWorkout(workout);
  for (const session of [unrelatedSession, latestSession, oldSession])
    await app.sessions.saveSession(session);
  return app.restartProcess();
}

describe('loading', () => {
  it('reads only the sessions of the requested range, and lists them newest first', async () => {
    const app = await launchWithHistory();

    await app.sessions.loadSessions(getRecentRange(Date.now()));

    const readKeys = app.storage.multiGet.mock.calls.flat(2);
    expect(readKeys.filter((key) => key.startsWith('session:'))).toHaveLength(2);
    expect(app.sessions.sessions).toEqual([latestSession, unrelatedSession]);
  });

  it.each([
    ['2025-01-21', false],
    ['2025-01-22', true],
  ])('hasSessionsBefore %s is %s', async (date, expected) => {
    const app = await launchWithHistory();

    expect(await app.sessions.hasSessionsBefore(Date.parse(date))).toBe(expected);
  });
});

describe('changing a session', () => {
  it('writes one record for a note', async () => {
    const app = await launchWithHistory();
    app.storage.setItem.mockClear();

    await app.sessions.saveSession({ ...latestSession, note: 'Felt strong' });

    expect(app.storage.setItem).toHaveBeenCalledTimes(1);
    expect(app.listKeys('session:')).toHaveLength(3);
  });

  it('restores a deleted session that is saved again at once', async () => {
    const app = await launchWithHistory();

    app.sessions.deleteSession(oldSession);
    app.sessions.deleteSession(latestSession);
    await app.sessions.saveSession(latestSession);

    const restartedApp = await app.restartProcess();
    expect(await restartedApp.loadAllSessions()).toEqual([latestSession, unrelatedSession]);
  });

  it('does not list a session whose deletion awaits a retry', async () => {
    const app = await launchWithHistory();
    app.storage.multiRemove.mockRejectedValueOnce(new Error('Disk full'));

    app.sessions.deleteSession(latestSession);
    await advanceTime();

    expect(app.persistence.failedWrites).toHaveLength(1);
    expect(await app.loadAllSessions()).toEqual([unrelatedSession, oldSession]);
  });
});

describe('deleting a workout', () => {
  it('keeps its sessions with workoutId null, whether or not they are loaded', async () => {
    const app = await launchWithHistory();
    await app.sessions.loadSessions(getRecentRange(Date.now()));

    await app.workouts.deleteWorkout(workout);

    const restartedApp = await app.restartProcess();
    expect(restartedApp.workouts.workouts).toEqual([]);
    for (const { loadAllSessions } of [app, restartedApp]) {
      expect(await loadAllSessions()).toEqual([
        { ...latestSession, workoutId: null },
        unrelatedSession,
        { ...oldSession, workoutId: null },
      ]);
    }
  });

  it('keeps a note that awaits a retry', async () => {
    const app = await launchWithHistory();
    const restoreWrites = app.failWrites();
    await app.sessions.saveSession({ ...latestSession, note: 'Felt strong' });
    restoreWrites();

    await app.workouts.deleteWorkout(workout);
    await app.persistence.retryFailedWrites();

    const [storedSession] = await (await app.restartProcess()).loadAllSessions();
    expect(storedSession).toMatchObject({ note: 'Felt strong', workoutId: null });
  });
});
