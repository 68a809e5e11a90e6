import { execSync } from 'node:child_process';
import path from 'node:path';

import { buildAudioForm } from './support/audio';
import { EXAMPLE_PROMPT, EXAMPLE_WORKOUT } from './support/bodies';
import { spawnServer } from './support/childProcess';
import { postRequest, respondWithJson, stallHeaders, startMockServer } from './support/http';
import { respondWithWorkout } from './support/openAiResponses';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const BUNDLE_PATH = path.join(SERVER_DIRECTORY, 'dist/main.mjs');

async function startBundle(respond, environment = {}) {
  const upstream = await startMockServer(respond);
  const server = spawnServer([BUNDLE_PATH], {
    environment: { OPENAI_API_KEY: 'test-key', OPENAI_BASE_URL: upstream.url, ...environment },
  });
  return { upstream, server, url: await server.waitForUrl() };
}

describe('production bundle', () => {
  beforeAll(() => {
    execSync('npm run build', { cwd: SERVER_DIRECTORY, stdio: 'pipe' });
  });

  it('exits with a message when there is no API key', async () => {
    const { exitCode, output } = await spawnServer([BUNDLE_PATH]).exited;

    expect(exitCode).toBe(1);
    expect(output).toContain('OPENAI_API_KEY: Required');
  });

  it('transcribes audio', async () => {
    const { url } = await startBundle(respondWithJson(200, { text: 'ten burpees' }));

    const response = await postRequest(`${url}/v1/transcribe`, buildAudioForm());

    expect(response.body).toEqual({ text: 'ten burpees' });
  });

  it('prints no prompt when the debug log of the SDK is requested', async () => {
    const { server, url } = await startBundle(respondWithWorkout(), { OPENAI_LOG: 'debug' });

    await postRequest(`${url}/v1/generate`, { prompt: EXAMPLE_PROMPT });
    server.child.kill('SIGTERM');

    const outputLines = (await server.exited).output.trim().split('\n');
    expect(outputLines.map((line) => JSON.parse(line).msg)).toEqual([
      `Server listening at ${url}`,
      'request completed',
      'draining requests',
    ]);
  });

  it('completes a request in progress on SIGTERM, then exits', async () => {
    const { server, upstream, url } = await startBundle(stallHeaders);
    const pendingResponse = postRequest(`${url}/v1/generate`, { prompt: EXAMPLE_PROMPT });
    const exchange = await upstream.firstExchange;

    server.child.kill('SIGTERM');
    await server.waitForOutput(/draining requests/);
    respondWithWorkout()(exchange.response);

    expect((await pendingResponse).body).toEqual(EXAMPLE_WORKOUT);
    expect((await server.exited).exitCode).toBe(0);
  });
});
