import { getCurrentSegment, getRemainingMs, getRunStatus } from '@/core/run/selectors';
import { PRESETS } from '@/core/workout/presets';

import { buildSetStep, buildWorkStep } from '../../support/steps';
import { advanceTime, installFakeClock, launchApp, launchRun } from '../support/testApp';

/** Work 0–20 s, rest 20–50 s, work 50–70 s. */
const INTERVALS = [buildWorkStep({ repeat: 2, restAfterSec: 30 })];
const SETS = [buildSetStep({ repeat: 4, restAfterSec: 90 })];

installFakeClock();

describe('while locked', () => {
  it('plays every cue from player status events alone', async () => {
    const steps = [buildWorkStep({ durationSec: 60, repeat: 2, restAfterSec: 10 })];
    const foregroundApp = await launchRun(steps);
    await advanceTime(130);
    jest.setSystemTime(foregroundApp.run.runState.startedAtMs);

    const lockedApp = await launchRun(steps);
    await lockedApp.advanceWhileLocked(130);

    expect(lockedApp.soundLog.at(-1)).toEqual([130, 'finish']);
    expect(lockedApp.soundLog).toEqual(foregroundApp.soundLog);
    expect(lockedApp.speechLog).toEqual(foregroundApp.speechLog);
  });

  it('stores the session and leaves the finish notification pending', async () => {
    const app = await launchRun(INTERVALS);

    await app.advanceWhileLocked(70);

    expect(app.listKeys('session:')).toHaveLength(1);
    expect(app.listNotificationTimes()).toEqual([70]);
  });

  it('follows the buttons of the media notification', async () => {
    const app = await launchRun(INTERVALS);
    await app.advanceWhileLocked(5);

    app.device.audioSession.listeners.onPauseRequest();
    await app.advanceWhileLocked(60);
    app.device.audioSession.listeners.onResumeRequest();
    await app.advanceWhileLocked(15);

    expect(app.soundLog.at(-1)).toEqual([80, 'rest']);
    expect(app.device.audioSession.nowPlaying).toEqual({ title: 'Push day', subtitle: 'Rest' });
  });
});

describe('after a suspension', () => {
  it('shows sprint 2 with 0:20 left at 7:10 and plays no backlog', async () => {
    const app = await launchRun(PRESETS.sprintIntervals.steps);
    await advanceTime(1);

    await app.suspendProcess(429);

    expect(getCurrentSegment(app.run.runState)).toMatchObject({ label: 'Sprint', roundIndex: 1 });
    expect(getRemainingMs(app.run.runState, Date.now())).toBe(20_000);
    const cueLog = [...app.soundLog, ...app.speechLog, ...app.hapticLog];
    expect(cueLog.filter(([timeSec]) => timeSec > 0)).toEqual([]);
  });

  it('finishes without a late finish cue', async () => {
    const app = await launchRun(INTERVALS);

    await app.suspendProcess(600);

    expect(app.sessions.sessions).toMatchObject([{ status: 'completed', totalSec: 70 }]);
    expect(app.soundLog.at(-1)).toEqual([0, 'work']);
  });
});

describe('audio loop', () => {
  it.each([
    [{ voiceOn: false }, true],
    [{ beepsOn: false }, true],
    [{ voiceOn: false, beepsOn: false }, false],
    [{ backgroundCuesOn: false }, false],
  ])('with %j, isLooping is %s', async (settings, isLooping) => {
    const app = await launchRun(INTERVALS, settings);

    expect(app.device.audioSession.isLooping).toBe(isLooping);
  });

  it('stops on pause', async () => {
    const app = await launchRun(INTERVALS);

    await app.sendCommand('pause');

    expect(app.device.audioSession).toMatchObject({ isOpen: true, isLooping: false });
  });

  it('outlasts the announcement of a rep set, then stops', async () => {
    const app = await launchRun(SETS);
    await app.sendCommand('completeSet');

    await app.advanceWhileLocked(95);
    expect(app.device.audioSession.isLooping).toBe(true);

    await app.advanceWhileLocked(10);
    expect(app.device.audioSession.isLooping).toBe(false);
  });

  it.each(['end', 'skip'])(
    'is closed with the tick timer when %s finishes the run',
    async (type) => {
      const app = await launchRun([buildWorkStep()]);

      await app.sendCommand(type);
      expect(app.device.audioSession.isOpen).toBe(false);

      jest.runOnlyPendingTimers();
      expect(jest.getTimerCount()).toBe(0);
    },
  );
});

describe('notifications', () => {
  it('schedules the finish, and a fallback 2 s after each rest', async () => {
    const app = await launchRun(INTERVALS);

    expect(app.listNotificationTimes()).toEqual([52, 70]);
    expect(app.device.pendingNotifications.run).toMatchObject([
      { title: 'Push day', body: 'Rest over. Burpees', hasSound: true },
      { title: 'Workout complete', body: 'Push day', hasSound: true },
    ]);
  });

  it.each([
    ['pause', {}, []],
    ['end', {}, []],
    ['skip', {}, [45]],
    ['back', {}, [57, 75]],
    ['adjustRest', { deltaSec: 15 }, [67, 85]],
    ['adjustRest', { deltaSec: -15 }, [37, 55]],
  ])('%s %j at 25 s leaves notifications at %j s', async (type, fields, expectedTimesSec) => {
    const app = await launchRun(INTERVALS);
    await advanceTime(25);

    await app.sendCommand(type, fields);

    expect(app.listNotificationTimes()).toEqual(expectedTimesSec);
  });

  it('reschedules on resume', async () => {
    const app = await launchRun(INTERVALS);
    await app.sendCommand('pause');
    await advanceTime(100);

    await app.sendCommand('resume');

    expect(app.listNotificationTimes()).toEqual([152, 170]);
  });

  it('cancels a fallback once its cue has played, and changes no other', async () => {
    const app = await launchRun(PRESETS.tabata.steps);
    const [, ...laterNotifications] = app.device.pendingNotifications.run;

    await app.advanceWhileLocked(30);

    expect(app.device.pendingNotifications.run).toEqual(laterNotifications);
  });

  it('without background cues, notifies on time even if timers still run', async () => {
    const app = await launchRun(INTERVALS, { backgroundCuesOn: false });

    app.device.setLifecycleStatus('background');
    await advanceTime(50);

    expect(app.listNotificationTimes()).toEqual([50, 70]);
  });

  it('leaves none after a finish in the foreground', async () => {
    const app = await launchRun(INTERVALS);

    await advanceTime(70);

    expect(app.listNotificationTimes()).toEqual([]);
  });

  it('schedules nothing beyond a set that awaits Done', async () => {
    const app = await launchRun(SETS);
    expect(app.listNotificationTimes()).toEqual([]);

    await app.sendCommand('completeSet');

    expect(app.device.pendingNotifications.run).toMatchObject([
      { body: 'Rest over. Bench press, set 2 of 4' },
    ]);
  });

  it('announces a rep set that follows work without a rest', async () => {
    const app = await launchRun([buildWorkStep({ kind: 'warmup' }), ...SETS]);

    expect(app.device.pendingNotifications.run).toMatchObject([
      { body: 'Next: Bench press, set 1 of 4' },
    ]);
  });

  it('schedules at most 50 rest ends, and always the finish', async () => {
    const app = await launchRun([buildWorkStep({ repeat: 99, restAfterSec: 10 })]);

    expect(app.listNotificationTimes()).toHaveLength(51);
    expect(app.listNotificationTimes().at(-1)).toBe(2_960);
  });

  it('gives only the finish a sound with voice and beeps off', async () => {
    const app = await launchRun(INTERVALS, { voiceOn: false, beepsOn: false });

    expect(app.device.pendingNotifications.run).toMatchObject([
      { hasSound: false },
      { hasSound: true },
    ]);
  });

  it('runs without the permission', async () => {
    const app = await launchApp();
    app.services.notifications.requestPermission.mockResolvedValue('denied');

    await app.startRun(INTERVALS);

    expect(getRunStatus(app.run.runState)).toBe('running');
  });
});
