import { EXAMPLE_PROMPT } from './support/bodies';
import { startApi } from './support/testServer';

describe('GET /health', () => {
  it('returns ok', async () => {
    const api = await startApi();

    const response = await fetch(`${api.url}/health`);

    expect(await response.json()).toEqual({ status: 'ok' });
  });
});

describe('error responses', () => {
  it.each([
    [400, 'Bad Request', '/v1/generate', '{'],
    [400, 'Bad Request', '/v1/%E0%A4%A', {}],
    [404, 'Not Found', '/v2/generate', {}],
    [413, 'Payload Too Large', '/v1/generate', { prompt: 'a'.repeat(20_000) }],
    [415, 'Unsupported Media Type', '/v1/generate', new FormData()],
    [422, 'Unprocessable Entity', '/v1/generate', { prompt: '#refuse' }],
    [502, 'Bad Gateway', '/v1/generate', { prompt: '#fail' }],
  ])('sends %i %s from %s in the common shape', async (statusCode, error, route, body) => {
    const api = await startApi();

    const response = await api.post(route, body);

    expect(response.status).toBe(statusCode);
    expect(response.body).toEqual({ statusCode, error, message: expect.any(String) });
  });

  it('names the invalid field and its limit', async () => {
    const api = await startApi();

    const response = await api.post('/v1/generate', { prompt: 'a'.repeat(2_001) });

    expect(response.body.message).toMatch(/^body\/prompt: .*2000/);
  });

  it('sends an unexpected error as 500 without its message', async () => {
    const api = await startApi({ provider: { generateWorkout: async () => undefined } });

    const response = await api.post('/v1/generate', { prompt: EXAMPLE_PROMPT });

    expect(response.body).toEqual({
      statusCode: 500,
      error: 'Internal Server Error',
      message: 'unexpected server error',
    });
  });
});

describe('request log', () => {
  it('has one line with the route and status of a successful request', async () => {
    const api = await startApi();

    await api.post('/v1/generate?source=home', { prompt: EXAMPLE_PROMPT });

    expect(api.getLogEntries()).toMatchObject([
      { msg: 'request completed', method: 'POST', route: '/v1/generate', statusCode: 200 },
    ]);
  });
});
