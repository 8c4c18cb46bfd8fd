export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 5;
export const PIN_BLOCK_MS = 30_000;

export const LOCK_DELAYS_SEC = [0, 60, 300, 900];

// None of these is synced: the lock belongs to one device.
export const LOCK_ENABLED_SETTING = { key: 'lockEnabled', defaultValue: false };
export const LOCK_DELAY_SETTING = { key: 'lockAfterSec', defaultValue: 60 };
export const BIOMETRICS_SETTING = {
  key: 'lockUsesBiometrics',
  defaultValue: true,
};
