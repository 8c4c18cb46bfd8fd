import { Mutex } from 'async-mutex';
import {
  BIOMETRICS_SETTING,
  LOCK_DELAY_SETTING,
  LOCK_ENABLED_SETTING,
} from '../../constants/lock';
import { AppError } from '../../domain/AppError';
import { createPinAttempts } from './createPinAttempts';
import { createPinStore } from './createPinStore';

// Android can deliver a prompt's result just before the app is active again.
const PROMPT_RETURN_MS = 2000;

/**
 * The privacy lock. Its state is 'unlocked', 'locked', or 'covered': in the
 * background, where the content is hidden until the time away is known.
 */
export function createLockService({ platform, settings, changes }) {
  const { appState, biometrics, clock, privacyCover } = platform;
  const pinStore = createPinStore(platform.secureStorage);
  const attempts = createPinAttempts({ clock, settings });
  const verificationMutex = new Mutex();
  const isEnabled = () => settings.get(LOCK_ENABLED_SETTING);
  let state = isEnabled() ? 'locked' : 'unlocked';
  let coveredAtMonotonicMs = null;
  let unsubscribe = null;

  function setState(nextState) {
    state = nextState;
    changes.publish('lock', { source: 'device' });
  }

  /** A check that ends in the background starts the time away. */
  function unlock() {
    if (isEnabled() && appState.getState() === 'background') {
      coveredAtMonotonicMs = clock.getMonotonicMs() + PROMPT_RETURN_MS;
      setState('covered');
    } else {
      setState('unlocked');
    }
  }

  // Face ID makes the app 'inactive', so only 'background' counts as away.
  function handleAppState(nextAppState) {
    if (nextAppState === 'background' && state === 'unlocked' && isEnabled()) {
      coveredAtMonotonicMs = clock.getMonotonicMs();
      setState('covered');
    } else if (nextAppState === 'active' && state === 'covered') {
      const awaySec = (clock.getMonotonicMs() - coveredAtMonotonicMs) / 1000;
      setState(
        awaySec >= settings.get(LOCK_DELAY_SETTING) ? 'locked' : 'unlocked',
      );
    }
  }

  function setEnabled(nextIsEnabled) {
    settings.set(LOCK_ENABLED_SETTING, nextIsEnabled);
    privacyCover.setEnabled(nextIsEnabled);
    attempts.clear();
    unlock();
  }

  async function disable() {
    setEnabled(false);
    await pinStore.remove();
  }

  function assertNotBlocked() {
    if (attempts.getBlockedSec() > 0) {
      throw new AppError(
        'pinBlocked',
        `Entry is blocked for ${attempts.getBlockedSec()} s`,
      );
    }
  }

  async function checkPin(pin) {
    assertNotBlocked();
    if (await pinStore.isMatch(pin)) {
      attempts.clear();
      return;
    }
    const count = attempts.recordFailure();
    assertNotBlocked();
    throw new AppError('wrongPin', `Wrong PIN; ${count} attempts remain`, {
      details: { count },
    });
  }

  // Overlapping checks would all start before the first failure is counted.
  const verifyPin = pin => verificationMutex.runExclusive(() => checkPin(pin));

  return {
    getState: () => state,
    getBlockedSec: attempts.getBlockedSec,
    getPinLength: pinStore.getLength,
    getBiometryType: () => biometrics.getBiometryType(),
    verifyPin,

    /** Turns the lock on, or replaces its PIN. The caller verifies the old one. */
    async setPin(pin) {
      await pinStore.save(pin);
      setEnabled(true);
    },

    async disableWithPin(pin) {
      await verifyPin(pin);
      await disable();
    },

    async unlockWithPin(pin) {
      await verifyPin(pin);
      unlock();
    },

    /** Stays locked when biometrics are off, unavailable, refused or blocked. */
    async unlockWithBiometrics(prompt) {
      const isOffered =
        settings.get(BIOMETRICS_SETTING) &&
        attempts.getBlockedSec() === 0 &&
        (await biometrics.getBiometryType()) !== null;
      if (isOffered && (await biometrics.authenticate(prompt))) {
        attempts.clear();
        unlock();
      }
    },

    /** The route for a forgotten PIN. Resolves to whether the lock is off. */
    async disableWithDevicePasscode(prompt) {
      if (!(await biometrics.hasDevicePasscode())) {
        throw new AppError('noDevicePasscode', 'The device has no passcode');
      }
      const isOwner = await biometrics.authenticate({
        ...prompt,
        allowsPasscode: true,
      });
      if (isOwner) {
        await disable();
      }
      return isOwner;
    },

    onLaunch() {
      privacyCover.setEnabled(isEnabled());
      unsubscribe = appState.subscribe(handleAppState);
    },

    onDispose: () => unsubscribe(),
  };
}
