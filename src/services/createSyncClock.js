const SERVER_OFFSET_KEY = 'sync.serverOffsetMs';

/**
 * Issues `updatedAt` values. The latest value wins a sync conflict, so the
 * device clock is corrected by its last measured offset from the server.
 */
export function createSyncClock({ clock, storage }) {
  const getNowMs = () =>
    clock.now() + Number(storage.getString(SERVER_OFFSET_KEY) ?? 0);

  return {
    getNowMs,

    /** Always later than the record's previous value, whatever the clock says. */
    getNextUpdatedAt: (previousUpdatedAt = 0) =>
      Math.max(getNowMs(), previousUpdatedAt + 1),

    setServerTime(serverTimeMs) {
      storage.setString(SERVER_OFFSET_KEY, String(serverTimeMs - clock.now()));
    },
  };
}
