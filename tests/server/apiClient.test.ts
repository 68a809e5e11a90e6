import { ApiError } from '@/core/api/apiError';
import { createApiClient } from '@/services/apiClient';

import { buildWav } from './support/audio';
import { ANALYTICS_EVENT, CRASH_REPORT, EXAMPLE_PROMPT, EXAMPLE_WORKOUT } from './support/bodies';
import { dropConnection, respondWithJson, stallHeaders, startMockServer } from './support/http';
import { startApi } from './support/testServer';

const { signal } = new AbortController();
const audio = new Blob([buildWav(1)], { type: 'audio/wav' });

async function connectClient(environment) {
  const api = await startApi({ environment });
  return { api, client: createApiClient(api.url) };
}

async function connectClientToMock(respond) {
  const mockServer = await startMockServer(respond);
  return { mockServer, client: createApiClient(mockServer.url) };
}

async function getFailureReason(pendingCall) {
  const error = await pendingCall.catch((rejection) => rejection);
  expect(error).toBeInstanceOf(ApiError);
  return error.reason;
}

describe('createApiClient', () => {
  it('generates a workout', async () => {
    const { client } = await connectClient();

    expect(await client.generateWorkout(EXAMPLE_PROMPT, signal)).toEqual(EXAMPLE_WORKOUT);
  });

  it('transcribes audio', async () => {
    const { client } = await connectClient();

    expect(await client.transcribeAudio(audio, signal)).toBe(EXAMPLE_PROMPT);
  });

  it('sends an analytics event', async () => {
    const { api, client } = await connectClient();

    await client.sendAnalyticsEvent(ANALYTICS_EVENT);

    expect(api.getLogEntries()[0].event).toEqual(ANALYTICS_EVENT);
  });

  it('sends a crash report', async () => {
    const { api, client } = await connectClient();

    await client.sendCrashReport(CRASH_REPORT);

    expect(api.getLogEntries()[0].report).toEqual(CRASH_REPORT);
  });
});

describe('ApiError.reason', () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    ['notUnderstood', 422, '#invalid', {}],
    ['server', 502, '#fail', {}],
    ['timeout', 504, '#timeout', { GENERATE_TIMEOUT_MS: '1' }],
  ])('is %s for status %i', async (expectedReason, _status, prompt, environment) => {
    const { client } = await connectClient(environment);

    expect(await getFailureReason(client.generateWorkout(prompt, signal))).toBe(expectedReason);
  });

  it('is rateLimited for status 429', async () => {
    const { client } = await connectClient({ RATE_LIMIT_PER_MINUTE: '1' });
    await client.generateWorkout('tabata', signal);

    expect(await getFailureReason(client.generateWorkout('tabata', signal))).toBe('rateLimited');
  });

  it('is tooLarge for status 413', async () => {
    const { client } = await connectClient();
    const longAudio = new Blob([buildWav(130)]);

    expect(await getFailureReason(client.transcribeAudio(longAudio, signal))).toBe('tooLarge');
  });

  it('is notUnderstood for an invalid workout', async () => {
    const invalidWorkout = { ...EXAMPLE_WORKOUT, steps: [] };
    const { client } = await connectClientToMock(respondWithJson(200, invalidWorkout));

    expect(await getFailureReason(client.generateWorkout('tabata', signal))).toBe('notUnderstood');
  });

  it('is server for a transcription response without text', async () => {
    const { client } = await connectClientToMock(respondWithJson(200, {}));

    expect(await getFailureReason(client.transcribeAudio(audio, signal))).toBe('server');
  });

  it.each([
    ['before the response', dropConnection],
    ['during the body', (response) => response.write('{"name":', () => response.destroy())],
  ])('is network for a connection dropped %s', async (_description, respond) => {
    const { client } = await connectClientToMock(respond);

    expect(await getFailureReason(client.generateWorkout('tabata', signal))).toBe('network');
  });

  it('is cancelled when the signal aborts', async () => {
    const { client, mockServer } = await connectClientToMock(stallHeaders);
    const controller = new AbortController();
    const pendingCall = client.generateWorkout('tabata', controller.signal);
    await mockServer.firstExchange;

    controller.abort();

    expect(await getFailureReason(pendingCall)).toBe('cancelled');
  });

  it.each([
    ['generateWorkout', 30_000, 'tabata'],
    ['transcribeAudio', 60_000, audio],
  ])('is timeout when %s has no response for %i ms', async (method, expectedTimeoutMs, input) => {
    const { client, mockServer } = await connectClientToMock(stallHeaders);
    jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    const pendingCall = client[method](input, signal);
    await mockServer.firstExchange;

    jest.advanceTimersToNextTimer();

    expect(await getFailureReason(pendingCall)).toBe('timeout');
    expect(jest.now()).toBe(expectedTimeoutMs);
  });
});
