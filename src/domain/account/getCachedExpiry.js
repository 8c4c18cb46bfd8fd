const SKEWED_CLOCK_LEASE_MS = 24 * 60 * 60 * 1000;

/**
 * When the cached Pro flag ends by this device's clock. A clock that is already
 * past the expiry must not overrule the server, which has just confirmed Pro.
 */
export function getCachedExpiry({ isPro, expiresAt }, nowMs) {
  if (!isPro) {
    return null;
  }
  return expiresAt > nowMs ? expiresAt : nowMs + SKEWED_CLOCK_LEASE_MS;
}
