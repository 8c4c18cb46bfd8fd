import { AppError } from '../domain/AppError';

const RETRYABLE_CODES = [
  'internal',
  'offline',
  'rate_limited',
  'session_changed',
  'store_unavailable',
  'timeout',
  'unavailable',
];

// For a response without an error body: an image download's, or a proxy's.
const CODES_BY_STATUS = {
  401: 'unauthorized',
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
};

/** Whether the same request may succeed later without the user's help. */
export const isRetryable = error => RETRYABLE_CODES.includes(error.code);

/**
 * @param {string} operation
 * @param {number} status
 * @param {import('./schema').components['schemas']['Error']} [body]
 */
export function createResponseError(operation, status, body) {
  const code = body?.code ?? CODES_BY_STATUS[status] ?? 'unavailable';
  return new AppError(code, `${operation} returned ${status} ${code}`, {
    details: { status, retryAfterSec: body?.retryAfterSec },
  });
}

/** A `catch` handler for background work that its next trigger repeats. */
export function ignoreAppError(error) {
  if (!(error instanceof AppError)) {
    throw error;
  }
}
