const PRO_EXPIRY_SETTING = { key: 'proExpiresAt', defaultValue: null };

/** The cached Pro flag. It keeps Pro working offline until it expires. */
export function createEntitlementService({ platform, settings, changes }) {
  const getExpiresAt = () => settings.get(PRO_EXPIRY_SETTING);

  return {
    getExpiresAt,

    isPro: () => (getExpiresAt() ?? 0) > platform.clock.now(),

    /** `expiresAt` is in epoch milliseconds; null removes Pro. */
    setExpiresAt(expiresAt) {
      settings.set(PRO_EXPIRY_SETTING, expiresAt);
      changes.publish('entitlement', { source: 'device' });
    },
  };
}
