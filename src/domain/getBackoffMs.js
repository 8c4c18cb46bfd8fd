const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/**
 * The delay after `failureCount` consecutive failures. Jitter of up to half
 * keeps devices from all returning at once after an outage.
 */
export function getBackoffMs(failureCount, random = Math.random) {
  const delayMs = Math.min(
    MAX_DELAY_MS,
    FIRST_DELAY_MS * 2 ** (failureCount - 1),
  );
  return Math.round(delayMs * (1 - random() / 2));
}
