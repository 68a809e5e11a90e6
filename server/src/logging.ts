import type { FastifyLoggerOptions, onResponseHookHandler } from 'fastify';

import { summarizeError } from '../../src/core/api/errorSummary';

/** Fastify's default serializers write the URL, the client address and error messages. */
export const LOG_SERIALIZERS: FastifyLoggerOptions['serializers'] = {
  req: (request) => ({ method: request.method }),
  err: (error) => {
    const { errorClass, frames } = summarizeError(error);
    return { type: errorClass, message: '[redacted]', stack: frames.join('\n') };
  },
};

/** Logs the route pattern instead of the URL, which is the client's text. */
export const logResponse: onResponseHookHandler = (request, reply, done) => {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'request completed',
  );
  done();
};
