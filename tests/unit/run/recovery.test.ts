import { getRemainingMs, getRunStatus } from '@/core/run/selectors';
import { formatRunPosition } from '@/i18n/formatWorkout';

import { buildSetStep, buildWorkStep } from '../../support/steps';
import { buildPlan } from '../support/runs';
import {
  advanceTime,
  installFakeClock,
  launchApp,
  launchRun,
  ZERO_TIME_MS,
} from '../support/testApp';

const ONE_MINUTE = [buildWorkStep({ durationSec: 60 })];

installFakeClock();

async function killDuringThirdSet() {
  const app = await launchRun([buildSetStep({ repeat: 4, restAfterSec: 90 })]);
  for (let setIndex = 0; setIndex < 2; setIndex++) {
    await app.sendCommand('completeSet');
    await advanceTime(100);
  }
  return app.restartProcess(3_600);
}

describe('finishing', () => {
  it('writes the session once, before it reports the result', async () => {
    const app = await launchRun(ONE_MINUTE);
    let keysAtResult;
    app.stores.run.subscribe(({ result }) => {
      if (result) keysAtResult ??= app.listKeys();
    });

    await advanceTime(65);
    await app.sendCommand('end');

    expect(keysAtResult).toEqual([
      expect.stringMatching(`^session:.*${app.run.result.sessionId}$`),
    ]);
    expect(app.storage.setItem.mock.calls.filter(([key]) => key === keysAtResult[0])).toHaveLength(
      1,
    );
  });

  it('stores nothing for End during the 3-2-1', async () => {
    const app = await launchApp();
    await app.run.startRun(buildPlan(ONE_MINUTE));

    await app.sendCommand('end');

    expect(app.run.result).toEqual({ sessionId: null });
    expect(app.listKeys()).toEqual([]);
  });

  it('starts one run on a double tap', async () => {
    const app = await launchApp();

    await Promise.all([app.startRun(ONE_MINUTE), app.startRun(ONE_MINUTE)]);

    expect(app.listKeys('run:')).toHaveLength(1);
  });
});

describe('after the process is killed', () => {
  it('offers to resume at set 3 of 4', async () => {
    const app = await killDuringThirdSet();

    expect(app.run.isInterrupted).toBe(true);
    expect(formatRunPosition(app.run.runState)).toBe('Bench press, set 3 of 4');
  });

  it('keeps the 2 completed sets on End', async () => {
    const app = await killDuringThirdSet();

    await app.sendCommand('end');

    expect(await app.loadAllSessions()).toMatchObject([{ status: 'ended_early', setsDone: 2 }]);
  });

  it('plays cues again after Resume', async () => {
    const app = await killDuringThirdSet();

    await app.sendCommand('resume');
    await app.sendCommand('completeSet');
    await advanceTime(90);

    expect(app.listUtterances().at(-1).text).toBe('Bench press, Set 4 of 4, 10 reps');
  });

  it('stores one completed session with its true end time once the time has run out', async () => {
    const firstApp = await launchRun(ONE_MINUTE);
    const secondApp = await firstApp.restartProcess(3_600);

    const app = await secondApp.restartProcess();

    expect(secondApp.run.isInterrupted).toBe(false);
    expect(await app.loadAllSessions()).toMatchObject([
      { status: 'completed', totalSec: 60, endedAt: new Date(ZERO_TIME_MS + 60_000).toISOString() },
    ]);
  });

  it('holds a run with time left until the athlete answers, across further launches', async () => {
    const firstApp = await launchRun(ONE_MINUTE);
    const secondApp = await firstApp.restartProcess(45);

    const app = await secondApp.restartProcess(3_600);

    expect(app.run.isInterrupted).toBe(true);
    expect(getRemainingMs(app.run.runState, Date.now())).toBe(15_000);
  });
});

describe('when the session cannot be written', () => {
  async function finishWithFailedWrite() {
    const app = await launchRun(ONE_MINUTE);
    const restoreWrites = app.failWrites('session:');
    await advanceTime(60);
    restoreWrites();
    return app;
  }

  it('reports the failure and still has the session for Summary', async () => {
    const app = await finishWithFailedWrite();

    expect(app.persistence.failedWrites).toHaveLength(1);
    expect(app.sessions.sessions).toMatchObject([{ id: app.run.result.sessionId }]);
  });

  it('stores it at the next launch', async () => {
    const app = await (await finishWithFailedWrite()).restartProcess();

    expect(app.listKeys()).toEqual([expect.stringMatching(/^session:/)]);
  });

  it('keeps a note that was stored afterwards', async () => {
    const firstApp = await finishWithFailedWrite();
    await firstApp.sessions.saveSession({ ...firstApp.sessions.sessions[0], note: 'Felt strong' });

    const app = await firstApp.restartProcess();

    expect(await app.loadAllSessions()).toMatchObject([{ note: 'Felt strong' }]);
  });

  it('does not restore it after a retry and a deletion', async () => {
    const firstApp = await finishWithFailedWrite();
    await firstApp.persistence.retryFailedWrites();
    firstApp.sessions.deleteSession(firstApp.sessions.sessions[0]);

    const app = await firstApp.restartProcess();

    expect(await app.loadAllSessions()).toEqual([]);
  });
});

describe('when the screens restart during a run', () => {
  it.each([
    ['with', false],
    ['without', true],
  ])('offers to resume %s a stored checkpoint', async (_name, isDiskFull) => {
    const app = await launchApp();
    if (isDiskFull) app.failWrites();
    await app.startRun(ONE_MINUTE);

    await app.loadStoredData();

    expect(app.run.isInterrupted).toBe(true);
    expect(getRunStatus(app.run.runState)).toBe('paused');
    expect(app.device.audioSession.isOpen).toBe(false);
    expect(app.listNotificationTimes()).toEqual([]);
  });
});
