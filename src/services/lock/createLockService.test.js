import { createTestServices } from '../../../dev/testing/createTestServices';
import { restartServices } from '../../../dev/testing/restartServices';
import { LOCK_DELAY_SETTING } from '../../constants/lock';

const PIN = '2468';
const PROMPT = { message: 'Unlock', cancelLabel: 'Cancel' };
const HOUR_MS = 3_600_000;

async function enableLock() {
  const services = await createTestServices();
  services.platform.clock.set('2027-01-10T10:00:00Z');
  await services.lock.setPin(PIN);
  return services;
}

const launchLocked = async () => restartServices(await enableLock(), 0);

async function leaveApp({ appState, clock }, ...clockStepsMs) {
  await appState.setState('background');
  clockStepsMs.forEach(clock.advance);
  await appState.setState('active');
}

async function enterWrongPins(lock, attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await expect(lock.unlockWithPin('0000')).rejects.toThrow();
  }
}

describe('locking', () => {
  test('is locked at launch', async () => {
    const { lock } = await launchLocked();

    expect(lock.getState()).toBe('locked');
  });

  test.each([
    [59_000, 'unlocked'],
    [60_000, 'locked'],
  ])('after %i ms away is %s', async (awayMs, expectedState) => {
    const { lock, platform } = await enableLock();

    await leaveApp(platform, awayMs);

    expect(lock.getState()).toBe(expectedState);
  });

  test('locks again if the app was left during the PIN check', async () => {
    const { lock, platform } = await launchLocked();
    const unlocking = lock.unlockWithPin(PIN);
    await platform.appState.setState('background');
    await unlocking;

    platform.clock.advance(HOUR_MS);
    await platform.appState.setState('active');

    expect(lock.getState()).toBe('locked');
  });

  test('stays unlocked after a prompt that ends in the background', async () => {
    const { lock, platform, settings } = await launchLocked();
    settings.set(LOCK_DELAY_SETTING, 0);
    platform.biometrics.setOptions({ isRecognized: true });
    await platform.appState.setState('background');

    await lock.unlockWithBiometrics(PROMPT);
    await platform.appState.setState('active');

    expect(lock.getState()).toBe('unlocked');
  });

  test('follows the delay setting', async () => {
    const { lock, platform, settings } = await enableLock();
    settings.set(LOCK_DELAY_SETTING, 300);

    await leaveApp(platform, 299_000);

    expect(lock.getState()).toBe('unlocked');
  });

  test('locks although the clock was set back while away', async () => {
    const { lock, platform } = await enableLock();

    await leaveApp(platform, 120_000, -110_000);

    expect(lock.getState()).toBe('locked');
  });

  test('covers the content as soon as the app is in the background', async () => {
    const { lock, platform } = await enableLock();

    await platform.appState.setState('background');

    expect(lock.getState()).toBe('covered');
  });

  test('stays locked after a cancelled prompt and a short absence', async () => {
    const { lock, platform } = await launchLocked();
    await lock.unlockWithBiometrics(PROMPT);

    await leaveApp(platform, 5000);

    expect(lock.getState()).toBe('locked');
  });

  test('hides the app switcher preview while enabled', async () => {
    const { platform } = await enableLock();

    expect(platform.privacyCover.isEnabled()).toBe(true);
  });
});

describe('PIN', () => {
  test('unlocks when biometrics are no longer enrolled', async () => {
    const { lock, platform } = await launchLocked();
    platform.biometrics.setOptions({ isEnrolled: false });

    await lock.unlockWithPin(PIN);

    expect(lock.getState()).toBe('unlocked');
  });

  test('is stored as a bcrypt hash in the keychain', async () => {
    const { platform } = await enableLock();

    const record = JSON.parse(await platform.secureStorage.get('pin'));

    expect(record).toEqual({
      hash: expect.stringMatching(/^\$2b\$06\$/),
      length: 4,
    });
  });

  test.each(['123', '1234567', '12a4'])('refuses %s', async pin => {
    const { lock } = await createTestServices();

    await expect(lock.setPin(pin)).rejects.toMatchObject({
      code: 'invalidPin',
    });
  });

  test('is required to turn the lock off', async () => {
    const { lock } = await enableLock();

    await expect(lock.disableWithPin('0000')).rejects.toMatchObject({
      code: 'wrongPin',
    });

    expect(await lock.getPinLength()).toBe(4);
  });

  test('leaves nothing for sync', async () => {
    const { settings } = await enableLock();

    expect(settings.listSyncedRecords()).toEqual([]);
  });
});

describe('wrong PINs', () => {
  test('five block even the right PIN', async () => {
    const { lock } = await launchLocked();

    await enterWrongPins(lock, 5);

    await expect(lock.unlockWithPin(PIN)).rejects.toMatchObject({
      code: 'pinBlocked',
    });
  });

  test('five block a sixth PIN entered while they are checked', async () => {
    const { lock } = await launchLocked();
    const pins = [...Array(5).fill('0000'), PIN];

    await Promise.allSettled(pins.map(lock.unlockWithPin));

    expect(lock.getState()).toBe('locked');
  });

  test('five block biometrics too', async () => {
    const { lock, platform } = await launchLocked();
    platform.biometrics.setOptions({ isRecognized: true });
    await enterWrongPins(lock, 5);

    await lock.unlockWithBiometrics(PROMPT);

    expect(lock.getState()).toBe('locked');
  });

  test('the block ends after 30 s', async () => {
    const { lock, platform } = await launchLocked();
    await enterWrongPins(lock, 5);

    platform.clock.advance(30_000);
    await lock.unlockWithPin(PIN);

    expect(lock.getState()).toBe('unlocked');
  });

  test('the count survives a restart', async () => {
    const firstLaunch = await launchLocked();
    await enterWrongPins(firstLaunch.lock, 4);

    const { lock } = await restartServices(firstLaunch, 0);
    await enterWrongPins(lock, 1);

    expect(lock.getBlockedSec()).toBe(30);
  });

  test('the block survives a restart', async () => {
    const firstLaunch = await launchLocked();
    await enterWrongPins(firstLaunch.lock, 5);

    const { lock } = await restartServices(firstLaunch, 10_000);

    expect(lock.getBlockedSec()).toBe(20);
  });

  test('setting the clock back does not extend the block', async () => {
    const { lock, platform } = await launchLocked();
    await enterWrongPins(lock, 5);

    platform.clock.advance(10_000);
    platform.clock.advance(-HOUR_MS);

    expect(lock.getBlockedSec()).toBe(20);
  });

  test('a restart after setting the clock back blocks for at most 30 s', async () => {
    const firstLaunch = await launchLocked();
    await enterWrongPins(firstLaunch.lock, 5);

    const { lock } = await restartServices(firstLaunch, -HOUR_MS);

    expect(lock.getBlockedSec()).toBe(30);
  });
});

describe('forgotten PIN', () => {
  test('the device passcode turns the lock off and keeps the entries', async () => {
    const firstLaunch = await launchLocked();
    await firstLaunch.journal.saveEntry({ title: 'Kept' });
    firstLaunch.platform.biometrics.setOptions({ isRecognized: true });

    await firstLaunch.lock.disableWithDevicePasscode(PROMPT);

    const { lock, journal } = await restartServices(firstLaunch, 0);
    expect(lock.getState()).toBe('unlocked');
    expect(await journal.countEntries({})).toBe(1);
  });

  test('a cancelled passcode check leaves it locked', async () => {
    const { lock } = await launchLocked();

    await lock.disableWithDevicePasscode(PROMPT);

    expect(lock.getState()).toBe('locked');
  });

  test('a phone without a passcode is refused', async () => {
    const { lock, platform } = await launchLocked();
    platform.biometrics.setOptions({ hasPasscode: false, isRecognized: true });

    await expect(lock.disableWithDevicePasscode(PROMPT)).rejects.toMatchObject({
      code: 'noDevicePasscode',
    });
  });

  test('no PIN unlocks a restored phone whose keychain lacks the hash', async () => {
    const { lock, platform } = await launchLocked();
    await platform.secureStorage.remove('pin');

    await expect(lock.unlockWithPin(PIN)).rejects.toMatchObject({
      code: 'wrongPin',
    });
  });
});
