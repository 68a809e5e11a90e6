import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import type { ServerConfig } from './config';
import { handleError } from './errorHandler';
import { HttpError } from './httpError';
import { LOG_SERIALIZERS, logResponse } from './logging';
import type { AiProvider } from './provider/aiProvider';
import { registerGenerateRoute } from './routes/generate';
import { registerReportRoutes } from './routes/reports';
import { registerTranscribeRoute } from './routes/transcribe';
import { API_ROUTES } from '../../src/core/api/routes';

/** Fits the longest prompt with every character written as a JSON `\uXXXX` escape. */
const MAX_JSON_BYTES = 16 * 1024;
const RECEIVE_TIMEOUT_MS = 60_000;

interface ServerOptions {
  config: ServerConfig;
  provider: AiProvider;
  /** Receives one JSON line per log entry. Defaults to standard output. */
  logStream?: { write: (line: string) => void };
}

export function buildServer({ config, provider, logStream }: ServerOptions): FastifyInstance {
  const server = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES ?? false,
    logger: { serializers: LOG_SERIALIZERS, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: handleError,
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((request, reply) => {
    handleError(new HttpError(404, 'route does not exist'), request, reply);
  });

  server.addHook('onResponse', logResponse);
  server.addHook('onSend', (_request, reply, _payload, done) => {
    // While draining, a connection that stayed open would delay `close` by its keep-alive timeout.
    if (!server.server.listening) reply.header('connection', 'close');
    done();
  });

  // A route opts in with `config.rateLimit`, which also gives it a counter of its own.
  server.register(rateLimit, {
    global: false,
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
  });

  server.register(registerGenerateRoute, { provider, timeoutMs: config.GENERATE_TIMEOUT_MS });
  server.register(registerTranscribeRoute, { provider, timeoutMs: config.TRANSCRIBE_TIMEOUT_MS });
  server.register(registerReportRoutes);
  server.get(API_ROUTES.health, () => ({ status: 'ok' }));

  return server;
}
