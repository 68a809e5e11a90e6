import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import { callProvider, type ProviderRouteOptions } from './callProvider';
import { generateRequestSchema } from '../../../src/core/api/generation';
import { API_ROUTES } from '../../../src/core/api/routes';
import { workoutContentSchema, type WorkoutContent } from '../../../src/core/workout/workout';
import { HttpError } from '../httpError';
import type { GenerationResult } from '../provider/aiProvider';

const FAILURE_MESSAGES = {
  notAWorkout: 'prompt does not describe a workout within the limits',
  refused: 'model refused the prompt',
  truncated: 'model output exceeds the token limit',
  malformed: 'model output does not match the requested format',
};

export const registerGenerateRoute: FastifyPluginCallbackZod<ProviderRouteOptions> = (
  server,
  { provider, timeoutMs },
  done,
) => {
  server.post(
    API_ROUTES.generate,
    { schema: { body: generateRequestSchema }, config: { rateLimit: {} } },
    async (request, reply) => {
      const result = await callProvider(reply, timeoutMs, (signal) =>
        provider.generateWorkout(request.body.prompt, signal),
      );
      return validateWorkout(result);
    },
  );
  done();
};

function validateWorkout(result: GenerationResult): WorkoutContent {
  if (result.status !== 'generated') throw new HttpError(422, FAILURE_MESSAGES[result.status]);
  const { success, data } = workoutContentSchema.safeParse(result.workout);
  if (!success) throw new HttpError(422, 'model output does not satisfy the workout schema');
  return data;
}
