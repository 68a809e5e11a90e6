import { STATUS_CODES } from 'node:http';

import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';

import { HttpError } from './httpError';

/** Replaces the messages of Fastify and its plugins, which can quote the request. */
const CLIENT_ERROR_MESSAGES: Partial<Record<number, string>> = {
  400: 'request is malformed',
  413: 'request body is too large',
  415: 'Content-Type is not supported on this route',
  429: 'rate limit exceeded; see the Retry-After header',
};

/** Logs `error` and sends it in Fastify's own error shape, which its HTTP layer also uses. */
export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, message, cause } = convertToHttpError(error);
  const logLevel = statusCode >= 500 ? 'error' : 'info';
  request.log[logLevel]({ statusCode, reason: message, err: cause }, 'request failed');
  reply.code(statusCode).send({ statusCode, error: STATUS_CODES[statusCode], message });
}

function convertToHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;

  const validationIssue = error.validation?.[0];
  if (validationIssue !== undefined) return new HttpError(400, describeIssue(validationIssue));

  const { statusCode = 500 } = error;
  const message = CLIENT_ERROR_MESSAGES[statusCode];
  if (message !== undefined) return new HttpError(statusCode, message);

  return new HttpError(500, 'unexpected server error', { cause: error });
}

function describeIssue({ instancePath, keyword, message }: FastifySchemaValidationError): string {
  // Zod's message for an unknown field quotes the field's name, which is the client's text.
  const description = keyword === 'unrecognized_keys' ? 'Unknown field' : message;
  return `body${instancePath}: ${description ?? keyword}`;
}
