import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXAMPLE_PROMPT, EXAMPLE_WORKOUT } from './support/bodies';
import { spawnServer } from './support/childProcess';
import { postRequest, startMockServer } from './support/http';
import { respondWithWorkout } from './support/openAiResponses';

const NODE_ARGUMENTS = ['--import', require.resolve('tsx'), require.resolve('../../dev/server.ts')];

describe('development server', () => {
  let workingDirectory;

  beforeEach(() => {
    workingDirectory = mkdtempSync(path.join(tmpdir(), 'setcall-'));
  });

  afterEach(() => rmSync(workingDirectory, { recursive: true }));

  async function configureUpstreamInEnvFile() {
    const upstream = await startMockServer(respondWithWorkout());
    const envFileText = `OPENAI_BASE_URL=${upstream.url}\nOPENAI_API_KEY=test-key\n`;
    writeFileSync(path.join(workingDirectory, '.env'), envFileText);
    return upstream;
  }

  async function generateWorkout({ prompt = EXAMPLE_PROMPT, environment, headers } = {}) {
    const server = spawnServer(NODE_ARGUMENTS, { environment, workingDirectory });
    const url = await server.waitForUrl();
    const response = await postRequest(`${url}/v1/generate`, { prompt }, { headers });
    return { response, output: server.getOutput() };
  }

  it('uses the fake provider when there is no .env', async () => {
    const { response, output } = await generateWorkout();

    expect(output).toContain('AI provider: fake');
    expect(response.body).toEqual(EXAMPLE_WORKOUT);
  });

  it('uses the real provider when .env has a key', async () => {
    const upstream = await configureUpstreamInEnvFile();

    const { output } = await generateWorkout();

    expect(output).toContain(`at ${upstream.url}`);
    expect(upstream.requests).toHaveLength(1);
  });

  it('uses the fake provider when an empty OPENAI_API_KEY overrides .env', async () => {
    const upstream = await configureUpstreamInEnvFile();

    const { output } = await generateWorkout({ environment: { OPENAI_API_KEY: '' } });

    expect(output).toContain('AI provider: fake');
    expect(upstream.requests).toHaveLength(0);
  });

  it('lets the browser preview read an error response', async () => {
    const headers = { origin: 'http://localhost:8081' };

    const { response } = await generateWorkout({ prompt: '#invalid', headers });

    expect(response.headers.get('access-control-allow-origin')).toBe('*');
  });
});
