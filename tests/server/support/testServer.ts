import { closeAfterTest, postRequest, startMockServer } from './http';
import { fakeProvider } from '../../../dev/api/fakeProvider';
import { buildServer } from '../../../server/src/buildServer';
import { parseOpenAiConfig, parseServerConfig } from '../../../server/src/config';
import { createOpenAiProvider } from '../../../server/src/provider/openAiProvider';

/** Starts the API on a free loopback port. `provider` overrides methods of the fake provider. */
export async function startApi({ provider = {}, environment = {} } = {}) {
  const logLines = [];
  const server = buildServer({
    config: parseServerConfig(environment),
    provider: { ...fakeProvider, ...provider },
    logStream: { write: (line) => logLines.push(line) },
  });
  closeAfterTest(server.server);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  // Discards the start-up line, which names the server's own address.
  logLines.length = 0;

  return {
    url,
    logLines,
    getLogEntries: () => logLines.map((line) => JSON.parse(line)),
    post: (route, body, options) => postRequest(url + route, body, options),
  };
}

/** Starts the API with the real provider, connected to a loopback mock that calls `respond`. */
export async function startApiWithUpstream(respond, environment = {}) {
  const upstream = await startMockServer(respond);
  const openAiConfig = parseOpenAiConfig({
    OPENAI_API_KEY: 'test-key',
    ...environment,
    OPENAI_BASE_URL: `${upstream.url}/v1`,
  });
  const api = await startApi({ provider: createOpenAiProvider(openAiConfig), environment });
  return { api, upstream };
}
