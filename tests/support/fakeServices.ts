/** An in-memory AsyncStorage. Pass the same one to a second set of services to restart the app. */
export function createMemoryStore(initialRecords = {}) {
  const records = new Map(Object.entries(initialRecords));
  return {
    records,
    getAllKeys: jest.fn(async () => [...records.keys()]),
    multiGet: jest.fn(async (keys) => keys.map((key) => [key, records.get(key) ?? null])),
    setItem: jest.fn(async (key, value) => void records.set(key, value)),
    multiRemove: jest.fn(async (keys) => keys.forEach((key) => records.delete(key))),
  };
}

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}

let idCount = 0;

/** Returns services that record their calls, and a `device` that drives and inspects them. */
export function createFakeServices(keyValueStore = createMemoryStore()) {
  const lifecycle = createEmitter();
  const motion = createEmitter();
  const network = createEmitter();
  let lifecycleStatus = 'active';

  const device = {
    audioSession: null,
    isDimmed: false,
    keepAwakeTags: new Set(),
    pendingNotifications: { run: [], timer: [] },
    emitAcceleration: motion.emit,
    setOffline: network.emit,
    setLifecycleStatus: (status) => {
      lifecycleStatus = status;
      lifecycle.emit(status);
    },
  };

  function openSession(listeners) {
    const session = { listeners, isOpen: true, isLooping: false, nowPlaying: null };
    device.audioSession = session;
    return {
      setLooping: (isLooping) => Object.assign(session, { isLooping }),
      setNowPlaying: (nowPlaying) => Object.assign(session, { nowPlaying }),
      close: () => Object.assign(session, { isOpen: false, isLooping: false }),
    };
  }

  const services = {
    keyValueStore,
    api: {
      generateWorkout: jest.fn(),
      transcribeAudio: jest.fn(),
      sendAnalyticsEvent: jest.fn(async () => {}),
      sendCrashReport: jest.fn(async () => {}),
    },
    audio: { playSound: jest.fn(), openSession },
    brightness: {
      dim: () => Object.assign(device, { isDimmed: true }),
      restore: () => Object.assign(device, { isDimmed: false }),
    },
    haptics: { pulse: jest.fn() },
    keepAwake: {
      activate: (tag) => device.keepAwakeTags.add(tag),
      deactivate: (tag) => device.keepAwakeTags.delete(tag),
    },
    lifecycle: { getStatus: () => lifecycleStatus, subscribe: lifecycle.subscribe },
    motion: { subscribe: motion.subscribe },
    network: { subscribe: network.subscribe },
    notifications: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      replaceScheduled: (scope, notifications) => {
        device.pendingNotifications[scope] = notifications;
      },
    },
    recorder: { requestPermission: jest.fn(async () => 'granted'), startRecording: jest.fn() },
    speech: { speak: jest.fn(), stop: jest.fn(), getMissingLanguages: jest.fn(async () => []) },
    system: {
      appVersion: '1.0.0',
      platform: 'ios',
      getNowMs: () => Date.now(),
      createId: () => `id-${++idCount}`,
      getLanguageCode: jest.fn(() => 'en'),
      getFirstWeekday: jest.fn(() => 1),
      has24HourClock: () => true,
      readClipboardText: jest.fn(async () => ''),
      shareText: jest.fn(async () => {}),
      openSettings: jest.fn(),
    },
  };

  return { services, device };
}
