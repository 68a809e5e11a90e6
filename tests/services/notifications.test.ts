import * as Notifications from 'expo-notifications';

import { createNotificationService } from '@/services/notifications';

import { createDeferred, flushPromises, isAndroid } from './support/phone';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationPriority: { HIGH: 'high' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW_MS = 1_800_000_000_000;
const GRANTED = { granted: true, canAskAgain: true, status: 'granted' };
const BLOCKED = { granted: false, canAskAgain: false, status: 'denied' };
const ASKABLE = {
  granted: false,
  canAskAgain: true,
  status: isAndroid ? 'denied' : 'undetermined',
};

let service, requestsById;

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
  requestsById = new Map();
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => getRequests());
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) =>
    requestsById.delete(id),
  );
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    requestsById.set(request.identifier, request),
  );
  service = createNotificationService();
});

function buildNotification(title, fields = {}) {
  return { title, body: 'Tabata', fireAtMs: NOW_MS + 60_000, hasSound: true, ...fields };
}

function getRequests() {
  return [...requestsById.values()];
}

async function getPendingTitles() {
  await flushPromises();
  return getRequests().map((request) => request.content.title);
}

async function scheduleRequest(fields) {
  service.replaceScheduled('run', [buildNotification('Finish', fields)]);
  await flushPromises();
  return getRequests()[0];
}

describe('presentation', () => {
  it('shows nothing in the foreground', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];

    await expect(handleNotification()).resolves.toEqual({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    });
  });

  it('is time-sensitive, with the default sound', async () => {
    const { content } = await scheduleRequest();

    expect(content).toMatchObject({ sound: true, interruptionLevel: 'timeSensitive' });
  });

  it('still vibrates without sound', async () => {
    const { content } = await scheduleRequest({ hasSound: false });

    expect(content).toMatchObject(
      isAndroid ? { sound: false, vibrate: expect.any(Array) } : { sound: 'silence.wav' },
    );
  });

  if (isAndroid) {
    it.each([
      [true, undefined],
      [false, null],
    ])('for hasSound %s, uses a channel whose sound is %s', async (hasSound, expectedSound) => {
      const { trigger } = await scheduleRequest({ hasSound });

      const channelsById = new Map(Notifications.setNotificationChannelAsync.mock.calls);
      const channel = channelsById.get(trigger.channelId);
      expect(channel).toMatchObject({ importance: 6, enableVibrate: true });
      expect(channel.sound).toBe(expectedSound);
    });
  }
});

describe('permission', () => {
  it.each([
    ['granted', GRANTED],
    ['denied', BLOCKED],
    ['undetermined', ASKABLE],
  ])('reports "%s"', async (expectedStatus, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    await expect(service.getPermission()).resolves.toBe(expectedStatus);
  });

  it.each([GRANTED, BLOCKED])('does not prompt when $status', async (response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    await expect(service.requestPermission()).resolves.toBe(response.status);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('prompts once per process, even if the system would ask again', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(ASKABLE);
    Notifications.requestPermissionsAsync.mockResolvedValue(ASKABLE);

    await service.requestPermission();

    await expect(service.requestPermission()).resolves.toBe('denied');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('resolves when the native call fails', async () => {
    Notifications.getPermissionsAsync.mockRejectedValue(new Error('No current activity'));

    await expect(service.getPermission()).resolves.toBe('undetermined');
    await expect(service.requestPermission()).resolves.toBe('undetermined');
  });

  it('schedules only after an open prompt is answered', async () => {
    const prompt = createDeferred();
    Notifications.getPermissionsAsync.mockResolvedValue(ASKABLE);
    Notifications.requestPermissionsAsync.mockReturnValue(prompt.promise);

    service.requestPermission();
    service.replaceScheduled('run', [buildNotification('Finish')]);
    expect(await getPendingTitles()).toEqual([]);

    prompt.resolve(GRANTED);
    expect(await getPendingTitles()).toEqual(['Finish']);
  });
});

describe('replaceScheduled', () => {
  it.each([
    [60_000, 60_000],
    [60_001, 61_000],
    [1, 1000],
  ])('triggers a notification due in %i ms after %i ms', async (delayMs, expectedDelayMs) => {
    const { trigger } = await scheduleRequest({ fireAtMs: NOW_MS + delayMs });

    expect(trigger).toMatchObject({ type: 'date', date: NOW_MS + expectedDelayMs });
  });

  it('drops an overdue notification', async () => {
    expect(await scheduleRequest({ fireAtMs: NOW_MS - 1 })).toBeUndefined();
  });

  it('makes native calls only for what has changed', async () => {
    const notifications = Array.from({ length: 52 }, (_, index) => buildNotification(`${index}`));
    service.replaceScheduled('run', notifications.slice(0, 51));
    await flushPromises();
    Notifications.scheduleNotificationAsync.mockClear();

    service.replaceScheduled('run', notifications.slice(1));
    await flushPromises();

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledTimes(1);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('moves a notification without leaving a duplicate', async () => {
    await scheduleRequest();

    await scheduleRequest({ fireAtMs: NOW_MS + 75_000 });

    expect(getRequests().map(({ trigger }) => trigger.date)).toEqual([NOW_MS + 75_000]);
  });

  it('applies calls made in one tick in order', async () => {
    service.replaceScheduled('run', [buildNotification('Finish')]);
    service.replaceScheduled('run', []);

    expect(await getPendingTitles()).toEqual([]);
  });

  it('leaves the other scope alone', async () => {
    service.replaceScheduled('timer', [buildNotification('Time is up')]);
    service.replaceScheduled('run', []);

    expect(await getPendingTitles()).toEqual(['Time is up']);
  });

  it('cancels the notifications of an earlier process', async () => {
    await scheduleRequest();

    createNotificationService().replaceScheduled('run', []);

    expect(await getPendingTitles()).toEqual([]);
  });

  it('schedules a notification of an earlier process again under the same identifier', async () => {
    await scheduleRequest();

    createNotificationService().replaceScheduled('run', [buildNotification('Finish')]);

    expect(await getPendingTitles()).toEqual(['Finish']);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  it('schedules the others when one fails', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Alarm limit'));

    service.replaceScheduled('run', [buildNotification('Rest over'), buildNotification('Finish')]);

    expect(await getPendingTitles()).toEqual(['Finish']);
  });
});
