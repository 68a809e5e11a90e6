export const API_ERROR_REASONS = [
  'notUnderstood',
  'timeout',
  'network',
  'rateLimited',
  'tooLarge',
  'server',
  'cancelled',
] as const;

export type ApiErrorReason = (typeof API_ERROR_REASONS)[number];

/** A failed API call. It has no `cause`, because the HTTP error holds the request body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly reason: ApiErrorReason;

  constructor(reason: ApiErrorReason) {
    super(`API request failed with reason "${reason}"`);
    this.reason = reason;
  }
}
