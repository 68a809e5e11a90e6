import { createCrashReport } from '@/core/api/crashReport';

import { buildAudioForm, buildWav } from './support/audio';
import { ANALYTICS_EVENT, CRASH_REPORT } from './support/bodies';
import {
  dropConnection,
  respondWithJson,
  respondWithText,
  stallBody,
  stallHeaders,
} from './support/http';
import {
  respondWithApiError,
  respondWithCompletion,
  respondWithWorkout,
} from './support/openAiResponses';
import { startApiWithUpstream } from './support/testServer';

/** Short enough to appear whole in the excerpt that a JSON syntax error quotes. */
const MARKER = 'Zq7Marker';
const FORWARDED_ADDRESS = '192.0.2.77';
const PRIVATE_TEXT_PATTERN = new RegExp(`${MARKER}|${FORWARDED_ADDRESS}|127\\.0\\.0\\.1`, 'i');

const ENVIRONMENT = { OPENAI_API_KEY: `key-${MARKER}`, TRUSTED_PROXIES: 'loopback' };
const HEADERS = {
  'user-agent': MARKER,
  'request-id': MARKER,
  'x-forwarded-for': FORWARDED_ADDRESS,
  'x-forwarded-host': MARKER,
};

const buildMarkedForm = (content, options) =>
  buildAudioForm(content, { fileName: `${MARKER}.m4a`, type: `audio/${MARKER}`, ...options });

const generate = { route: '/v1/generate', body: { prompt: MARKER } };
const transcribe = { route: '/v1/transcribe', body: buildMarkedForm(buildWav(1, MARKER)) };
const analytics = { route: '/v1/analytics', body: ANALYTICS_EVENT };
const crash = { route: '/v1/crash', body: CRASH_REPORT };

const markedError = Object.assign(new Error(`${MARKER}\n    at run (${MARKER}.js:1:2)`), {
  name: MARKER,
  prompt: MARKER,
});

const SUCCESS_CASES = [
  ['a generated workout', 200, { ...generate, respond: respondWithWorkout({ label: MARKER }) }],
  ['a transcript', 200, { ...transcribe, respond: respondWithJson(200, { text: MARKER }) }],
  ['an analytics event', 204, analytics],
  ['a crash report', 204, { ...crash, body: createCrashReport(markedError, CRASH_REPORT) }],
];

const REQUEST_FAILURE_CASES = [
  ['an unknown route', 404, { ...generate, route: `/${MARKER}` }],
  ['a malformed URL', 400, { ...generate, route: `/${MARKER}%E0%A4%A` }],
  ['malformed JSON', 400, { ...generate, body: MARKER }],
  ['an unknown Content-Type', 415, { ...generate, headers: { 'content-type': `text/${MARKER}` } }],
  ['a long prompt', 400, { ...generate, body: { prompt: MARKER.repeat(300) } }],
  ['a large body', 413, { ...generate, body: { prompt: MARKER.repeat(3_000) } }],
  ['a file that is not audio', 415, { ...transcribe, body: buildMarkedForm(MARKER) }],
  ['long audio', 413, { ...transcribe, body: buildMarkedForm(buildWav(130, MARKER)) }],
  ['a large file', 413, { ...transcribe, body: buildMarkedForm(Buffer.alloc(5e6, MARKER)) }],
  [
    'an unknown form field',
    400,
    { ...transcribe, body: buildMarkedForm('', { fieldName: MARKER }) },
  ],
  ['an unknown event name', 400, { ...analytics, body: { name: MARKER } }],
  ['text in an event', 400, { ...analytics, body: { ...ANALYTICS_EVENT, type: MARKER } }],
  ['text in a frame', 400, { ...crash, body: { ...CRASH_REPORT, frames: [MARKER] } }],
  ...['errorClass', 'screen', 'platform', 'appVersion'].map((field) => [
    `text in ${field}`,
    400,
    { ...crash, body: { ...CRASH_REPORT, [field]: `Error: ${MARKER}` } },
  ]),
  ...[generate, analytics, crash].map(({ route, body }) => [
    `an unknown field on ${route}`,
    400,
    { route, body: { ...body, [MARKER]: MARKER } },
  ]),
];

const OUTPUT_FAILURE_CASES = [
  ['a refusal', respondWithCompletion({ refusal: MARKER })],
  ['truncated output', respondWithCompletion({ content: MARKER, finishReason: 'length' })],
  ['malformed output', respondWithCompletion({ content: MARKER })],
  ['"not a workout"', respondWithCompletion({ content: '{"workout":null}' })],
  ['an unknown step kind', respondWithWorkout({ kind: MARKER })],
  ['a long label', respondWithWorkout({ label: MARKER.repeat(10) })],
].map(([description, respond]) => [description, 422, { ...generate, respond }]);

const SHORT_TIMEOUTS = { GENERATE_TIMEOUT_MS: '100', TRANSCRIBE_TIMEOUT_MS: '100' };

const UPSTREAM_FAILURE_CASES = [generate, transcribe].flatMap((request) =>
  [
    ['a rejected key', 502, respondWithApiError(401, MARKER)],
    ['an upstream 429', 502, respondWithApiError(429, MARKER)],
    ['an upstream 500', 502, respondWithApiError(500, markedError.message)],
    ['a malformed upstream body', 502, respondWithText(200, MARKER)],
    ['a dropped upstream connection', 502, dropConnection],
    ['an upstream timeout', 504, stallBody, SHORT_TIMEOUTS],
  ].map(([description, status, respond, environment]) => [
    `${description} on ${request.route}`,
    status,
    { ...request, respond, environment },
  ]),
);

function postMarkedRequest(api, { route, body, headers }, signal) {
  return api.post(`${route}?q=${MARKER}`, body, { headers: { ...HEADERS, ...headers }, signal });
}

function expectAnonymousLog(api) {
  expect(api.logLines).not.toHaveLength(0);
  expect(api.logLines.join('')).not.toMatch(PRIVATE_TEXT_PATTERN);
}

describe('user text, the key and the client address', () => {
  it.each(SUCCESS_CASES)('are not logged for %s', async (_description, expectedStatus, request) => {
    const { api } = await startApiWithUpstream(request.respond, ENVIRONMENT);

    const response = await postMarkedRequest(api, request);

    expect(response.status).toBe(expectedStatus);
    expectAnonymousLog(api);
  });

  it.each([...REQUEST_FAILURE_CASES, ...OUTPUT_FAILURE_CASES, ...UPSTREAM_FAILURE_CASES])(
    'are not logged or returned for %s',
    async (_description, expectedStatus, { respond, environment, ...request }) => {
      const { api } = await startApiWithUpstream(respond, { ...ENVIRONMENT, ...environment });

      const response = await postMarkedRequest(api, request);

      expect(response.status).toBe(expectedStatus);
      expect(response.text).not.toMatch(PRIVATE_TEXT_PATTERN);
      expectAnonymousLog(api);
    },
  );

  it.each([generate, transcribe, analytics, crash])(
    'are not logged or returned when $route is rate limited',
    async (request) => {
      const environment = { ...ENVIRONMENT, RATE_LIMIT_PER_MINUTE: '1' };
      const { api } = await startApiWithUpstream(dropConnection, environment);
      await postMarkedRequest(api, request);

      const response = await postMarkedRequest(api, request);

      expect(response.status).toBe(429);
      expect(response.text).not.toMatch(PRIVATE_TEXT_PATTERN);
      expectAnonymousLog(api);
    },
  );

  it.each([generate, transcribe])(
    'are not logged when the client disconnects from $route',
    async (request) => {
      const { api, upstream } = await startApiWithUpstream(stallHeaders, ENVIRONMENT);
      const controller = new AbortController();
      const pendingResponse = postMarkedRequest(api, request, controller.signal);
      const exchange = await upstream.firstExchange;

      controller.abort();
      await Promise.allSettled([pendingResponse, exchange.closed]);

      expectAnonymousLog(api);
    },
  );
});

describe('the upstream request', () => {
  it.each([generate, transcribe])('of $route has no header of the client', async (request) => {
    const { api, upstream } = await startApiWithUpstream(dropConnection);

    await postMarkedRequest(api, request);

    const upstreamHeaders = JSON.stringify(upstream.requests[0].headers);
    expect(upstreamHeaders).not.toContain(MARKER);
    expect(upstreamHeaders).not.toContain(FORWARDED_ADDRESS);
  });
});
