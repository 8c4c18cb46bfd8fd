const OFFSET_KEY = 'clockOffsetMs';

/** Follows real time until `set` stops it. `state` keeps the offset. */
export function createClockStandIn(state) {
  let stoppedAtMs = null;
  let elapsedOffsetMs = 0;
  const getOffsetMs = () => state.get(OFFSET_KEY) ?? 0;

  return {
    now: () => (stoppedAtMs ?? Date.now()) + getOffsetMs(),

    getMonotonicMs: () =>
      (stoppedAtMs === null ? performance.now() : 0) + elapsedOffsetMs,

    /** Stops the wall clock at `time`: epoch milliseconds or ISO 8601. */
    set(time) {
      stoppedAtMs = new Date(time).getTime();
      state.set(OFFSET_KEY, 0);
    },

    /** Lets time pass. A negative duration only sets the wall clock back. */
    advance(durationMs) {
      state.set(OFFSET_KEY, getOffsetMs() + durationMs);
      elapsedOffsetMs += Math.max(0, durationMs);
    },
  };
}
