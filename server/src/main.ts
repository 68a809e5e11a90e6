import { buildServer } from './buildServer';
import { parseOpenAiConfig, parseServerConfig } from './config';
import { createOpenAiProvider } from './provider/openAiProvider';

async function startServer(): Promise<void> {
  const config = parseServerConfig(process.env);
  const provider = createOpenAiProvider(parseOpenAiConfig(process.env));
  const server = buildServer({ config, provider });

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      server.log.info({ signal }, 'draining requests');
      server.close().catch(exitWithError);
    });
  }

  await server.listen({ host: config.HOST, port: config.PORT });
}

function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

startServer().catch(exitWithError);
