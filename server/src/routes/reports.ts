import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import { analyticsEventSchema } from '../../../src/core/api/analyticsEvent';
import { crashReportSchema } from '../../../src/core/api/crashReport';
import { API_ROUTES } from '../../../src/core/api/routes';

/** The log line is the only record of an analytics event or a crash report. */
export const registerReportRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.post(
    API_ROUTES.analytics,
    { schema: { body: analyticsEventSchema }, config: { rateLimit: {} } },
    (request, reply) => {
      request.log.info({ event: request.body }, 'analytics event');
      return reply.code(204).send();
    },
  );

  server.post(
    API_ROUTES.crash,
    { schema: { body: crashReportSchema }, config: { rateLimit: {} } },
    (request, reply) => {
      request.log.warn({ report: request.body }, 'crash report');
      return reply.code(204).send();
    },
  );
  done();
};
