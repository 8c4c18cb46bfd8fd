import clamp from 'lodash/clamp';
import { MAX_PIN_ATTEMPTS, PIN_BLOCK_MS } from '../../constants/lock';

const NO_ATTEMPTS = { failureCount: 0, blockedUntil: null };
const ATTEMPTS_SETTING = { key: 'pinAttempts', defaultValue: NO_ATTEMPTS };

/**
 * Counts wrong PINs across restarts. A block runs on the monotonic clock, so
 * changing the time neither ends nor extends it. The stored wall-clock end is
 * read only at launch, and never gives more than one block's duration.
 */
export function createPinAttempts({ clock, settings }) {
  const getAttempts = () => settings.get(ATTEMPTS_SETTING);
  let blockEndMonotonicMs = 0;

  function startBlock(durationMs) {
    blockEndMonotonicMs = clock.getMonotonicMs() + durationMs;
    settings.set(ATTEMPTS_SETTING, {
      failureCount: 0,
      blockedUntil: clock.now() + durationMs,
    });
  }

  const { blockedUntil } = getAttempts();
  if (blockedUntil > clock.now()) {
    startBlock(clamp(blockedUntil - clock.now(), PIN_BLOCK_MS));
  }

  return {
    getBlockedSec: () =>
      Math.max(
        0,
        Math.ceil((blockEndMonotonicMs - clock.getMonotonicMs()) / 1000),
      ),

    /** Returns how many attempts remain before the block. */
    recordFailure() {
      const failureCount = getAttempts().failureCount + 1;
      if (failureCount < MAX_PIN_ATTEMPTS) {
        settings.set(ATTEMPTS_SETTING, { failureCount, blockedUntil: null });
      } else {
        startBlock(PIN_BLOCK_MS);
      }
      return MAX_PIN_ATTEMPTS - failureCount;
    },

    clear() {
      blockEndMonotonicMs = 0;
      settings.set(ATTEMPTS_SETTING, NO_ATTEMPTS);
    },
  };
}
