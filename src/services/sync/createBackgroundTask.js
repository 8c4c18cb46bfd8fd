import { Mutex } from 'async-mutex';
import { isRetryable } from '../../api/apiErrors';
import { AppError } from '../../domain/AppError';
import { getBackoffMs } from '../../domain/getBackoffMs';

/**
 * Runs `work(shouldContinue)` one at a time while `canRun()`. Requests made
 * during a run share one further run. A failure that may pass by itself is
 * retried with backoff; any other waits for the next request.
 */
export function createBackgroundTask({ canRun, work, onChange }) {
  const mutex = new Mutex();
  let queuedRun = null;
  let timeout = null;
  let failureCount = 0;
  let error = null;
  let isRunning = false;
  let isStopped = false;

  const shouldContinue = () => !isStopped && canRun();

  function cancelSchedule() {
    clearTimeout(timeout);
    timeout = null;
  }

  /** Does nothing if a run is already scheduled, so backoff is not cut short. */
  function schedule(delayMs) {
    if (timeout === null && shouldContinue()) {
      timeout = setTimeout(runNow, delayMs);
    }
  }

  async function runOnce() {
    queuedRun = null;
    cancelSchedule();
    if (!shouldContinue()) {
      return;
    }
    isRunning = true;
    onChange();
    try {
      await work(shouldContinue);
      error = null;
      failureCount = 0;
    } catch (cause) {
      error = cause;
      failureCount += 1;
      // An error without a code is local, such as a full disk.
      if (isRetryable(cause) || !(cause instanceof AppError)) {
        cancelSchedule();
        schedule(getBackoffMs(failureCount));
      }
    }
    isRunning = false;
    onChange();
  }

  /** Resolves after a run that started after this call. Never rejects. */
  function runNow() {
    queuedRun ??= mutex.runExclusive(runOnce);
    return queuedRun;
  }

  return {
    runNow,
    schedule,
    isRunning: () => isRunning,
    getError: () => error,
    runBetweenRuns: action => mutex.runExclusive(action),

    stop() {
      isStopped = true;
      cancelSchedule();
      return mutex.waitForUnlock();
    },
  };
}
