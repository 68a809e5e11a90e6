import type { FastifyReply } from 'fastify';

import { HttpError } from '../httpError';
import type { AiProvider } from '../provider/aiProvider';

/** The conventional log status of a request whose client has disconnected. */
const CLIENT_CLOSED_STATUS = 499;

export interface ProviderRouteOptions {
  provider: AiProvider;
  timeoutMs: number;
}

/**
 * Runs `sendRequest` with a signal that aborts after `timeoutMs` or when the client disconnects,
 * and converts its failure to an `HttpError`.
 */
export async function callProvider<Result>(
  reply: FastifyReply,
  timeoutMs: number,
  sendRequest: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  // Fastify's `request.signal` follows the request stream, which closes once its body is read.
  reply.raw.once('close', abortRequest);
  if (reply.raw.closed) abortRequest();

  try {
    return await sendRequest(controller.signal);
  } catch (error) {
    if (reply.raw.closed) throw new HttpError(CLIENT_CLOSED_STATUS, 'client disconnected');
    if (controller.signal.aborted) {
      throw new HttpError(504, `AI provider did not respond within ${timeoutMs} ms`);
    }
    throw new HttpError(502, 'AI provider request failed', { cause: error });
  } finally {
    clearTimeout(timer);
    reply.raw.off('close', abortRequest);
  }
}
