import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Polls `getValue` and resolves with its first truthy result. */
export async function waitUntil(getValue, { timeoutMs = 30_000 } = {}) {
  const deadlineMs = performance.now() + timeoutMs;
  do {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  } while (performance.now() < deadlineMs);
  throw new Error(`Still falsy after ${timeoutMs} ms: ${getValue}`);
}
