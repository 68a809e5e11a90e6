import { buildAudioForm } from './support/audio';
import { ANALYTICS_EVENT, CRASH_REPORT, EXAMPLE_PROMPT } from './support/bodies';
import { startApi } from './support/testServer';

const OTHER_REQUESTS = [
  ['/v1/transcribe', buildAudioForm()],
  ['/v1/analytics', ANALYTICS_EVENT],
  ['/v1/crash', CRASH_REPORT],
];

function startLimitedApi(environment = {}) {
  return startApi({ environment: { RATE_LIMIT_PER_MINUTE: '1', ...environment } });
}

async function listStatusCodes(api, forwardedAddresses) {
  const statusCodes = [];
  for (const address of forwardedAddresses) {
    const options = { headers: { 'x-forwarded-for': address } };
    const response = await api.post('/v1/generate', { prompt: EXAMPLE_PROMPT }, options);
    statusCodes.push(response.status);
  }
  return statusCodes;
}

describe('rate limit', () => {
  it.each([['/v1/generate', { prompt: EXAMPLE_PROMPT }], ...OTHER_REQUESTS])(
    'returns 429 with Retry-After from %s',
    async (route, body) => {
      const api = await startLimitedApi();
      await api.post(route, body);

      const response = await api.post(route, body);

      expect(response).toMatchObject({ status: 429, body: { error: 'Too Many Requests' } });
      expect(response.headers.get('retry-after')).toMatch(/^\d+$/);
    },
  );

  it.each(OTHER_REQUESTS)('does not count %s against /v1/generate', async (route, body) => {
    const api = await startLimitedApi();
    await api.post(route, body);

    expect((await api.post('/v1/generate', { prompt: EXAMPLE_PROMPT })).status).toBe(200);
  });

  it('does not limit /health', async () => {
    const api = await startLimitedApi();
    await fetch(`${api.url}/health`);

    expect((await fetch(`${api.url}/health`)).status).toBe(200);
  });

  it('ignores X-Forwarded-For by default', async () => {
    const api = await startLimitedApi();

    expect(await listStatusCodes(api, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  it('counts each client address behind a trusted proxy', async () => {
    const api = await startLimitedApi({ TRUSTED_PROXIES: 'loopback' });

    const statusCodes = await listStatusCodes(api, ['192.0.2.1', '192.0.2.2', '192.0.2.1']);

    expect(statusCodes).toEqual([200, 200, 429]);
  });

  it('uses only the address that the trusted proxy appended', async () => {
    const api = await startLimitedApi({ TRUSTED_PROXIES: 'loopback' });

    const statusCodes = await listStatusCodes(api, [
      '192.0.2.1, 192.0.2.9',
      '192.0.2.2, 192.0.2.9',
    ]);

    expect(statusCodes).toEqual([200, 429]);
  });
});
