const PRO_EXPIRY_SETTING = { key: 'proExpiresAt', defaultValue: null };

// Short enough that a change of the device's clock is also noticed.
const MAX_CHECK_DELAY_MS = 60_000;

/** The cached Pro flag. It keeps Pro working offline until it expires. */
export function createEntitlementService({ platform, settings, changes }) {
  const getExpiresAt = () => settings.get(PRO_EXPIRY_SETTING);
  const getRemainingMs = () => (getExpiresAt() ?? 0) - platform.clock.now();
  const isPro = () => getRemainingMs() > 0;

  let wasPro = isPro();
  let checkTimeout = null;
  let unsubscribe = null;

  function scheduleCheck() {
    clearTimeout(checkTimeout);
    wasPro = isPro();
    if (wasPro && unsubscribe) {
      const delayMs = Math.min(getRemainingMs(), MAX_CHECK_DELAY_MS);
      checkTimeout = setTimeout(checkExpiry, delayMs);
    }
  }

  function checkExpiry() {
    const hasChanged = wasPro !== isPro();
    scheduleCheck();
    if (hasChanged) {
      changes.publish('entitlement', { source: 'device', hasExpired: !wasPro });
    }
  }

  return {
    getExpiresAt,
    isPro,

    /** `expiresAt` is in epoch milliseconds; null removes Pro. */
    setExpiresAt(expiresAt) {
      if (expiresAt !== getExpiresAt()) {
        settings.set(PRO_EXPIRY_SETTING, expiresAt);
        scheduleCheck();
        changes.publish('entitlement', { source: 'device' });
      }
    },

    onLaunch() {
      unsubscribe = platform.appState.subscribe(checkExpiry);
      scheduleCheck();
    },

    onDispose() {
      unsubscribe?.();
      unsubscribe = null;
      clearTimeout(checkTimeout);
    },
  };
}
