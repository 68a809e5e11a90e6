import { createAppModel } from '@/state/createAppModel';

import { buildPlan, OPENING_MS } from './runs';
import { createFakeServices, createMemoryStore } from '../../support/fakeServices';

/** A run that starts at launch leaves its opening 3-2-1 at this time. Logged times count from it. */
export const ZERO_TIME_MS = Date.parse('2027-03-10T12:00:00Z');

const PLAYER_TICK_INTERVAL_MS = 100;

export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: ZERO_TIME_MS - OPENING_MS }));
  afterEach(() => jest.useRealTimers());
}

/** Advances the clock with JavaScript timers running, then settles pending promises. */
export function advanceTime(durationSec = 0) {
  jest.advanceTimersByTime(durationSec * 1_000);
  return jest.advanceTimersByTimeAsync(0);
}

/** Advances the clock without running a timer, as while the process is suspended. */
export function jumpClock(durationSec) {
  jest.setSystemTime(Date.now() + durationSec * 1_000);
}

function convertToRunSec(timeMs) {
  return (timeMs - ZERO_TIME_MS) / 1_000;
}

/** Returns a list that receives `[timeSec, value]` for each call of `mock`. */
function logCalls(mock, selectValue = (argument) => argument) {
  const log = [];
  mock.mockImplementation((value) => log.push([convertToRunSec(Date.now()), selectValue(value)]));
  return log;
}

/** Launches the app model on fake services. Each store's state is a getter, such as `app.run`. */
export async function launchApp({
  settings,
  storage = createMemoryStore(),
  serviceOverrides,
} = {}) {
  const { services, device } = createFakeServices(storage);
  const model = createAppModel({ ...services, ...serviceOverrides });

  const app = {
    ...model,
    device,
    storage,
    soundLog: logCalls(services.audio.playSound),
    hapticLog: logCalls(services.haptics.pulse),
    speechLog: logCalls(services.speech.speak, ({ text }) => text),
    listUtterances: () => services.speech.speak.mock.calls.map(([utterance]) => utterance),
    listKeys: (prefix = '') => [...storage.records.keys()].filter((key) => key.startsWith(prefix)),
    listNotificationTimes: () =>
      device.pendingNotifications.run.map(({ fireAtMs }) => convertToRunSec(fireAtMs)),

    /** Resolves at the start of the first segment. */
    async startRun(steps, planFields) {
      await app.run.startRun(buildPlan(steps, planFields));
      await advanceTime(OPENING_MS / 1_000);
    },

    async sendCommand(type, fields) {
      app.run.dispatch({ type, segmentIndex: app.run.runState.segmentIndex, ...fields });
      await advanceTime();
    },

    /** Advances the clock as on a locked Android phone: no timers, only player status events. */
    async advanceWhileLocked(durationSec) {
      device.setLifecycleStatus('background');
      const endMs = Date.now() + durationSec * 1_000;
      while (Date.now() < endMs) {
        jest.setSystemTime(Date.now() + PLAYER_TICK_INTERVAL_MS);
        if (device.audioSession?.isLooping) device.audioSession.listeners.onTick();
      }
      await advanceTime();
    },

    async suspendProcess(durationSec) {
      device.setLifecycleStatus('background');
      jumpClock(durationSec);
      device.setLifecycleStatus('active');
      await advanceTime();
    },

    /** Kills the process and launches a new one on the same storage `delaySec` later. */
    async restartProcess(delaySec = 0) {
      await advanceTime();
      // A new fake clock has none of the earlier process's timers.
      jest.useFakeTimers({ now: Date.now() + delaySec * 1_000 });
      return launchApp({ storage });
    },

    async loadAllSessions() {
      await app.sessions.loadSessions({ fromMs: 0, toMs: Date.parse('2100-01-01') });
      return app.sessions.sessions;
    },

    /** Makes writes to keys with `prefix` fail, until the returned function is called. */
    failWrites(prefix = '') {
      const setItem = storage.setItem.getMockImplementation();
      storage.setItem.mockImplementation((key, value) =>
        key.startsWith(prefix) ? Promise.reject(new Error('Disk full')) : setItem(key, value),
      );
      return () => storage.setItem.mockImplementation(setItem);
    },
  };
  for (const [name, store] of Object.entries(model.stores)) {
    Object.defineProperty(app, name, { get: store.getState });
  }

  await model.loadStoredData();
  if (settings) app.settings.updateSettings(settings);
  return app;
}

export async function launchRun(steps, settings) {
  const app = await launchApp({ settings });
  await app.startRun(steps);
  return app;
}
