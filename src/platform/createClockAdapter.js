import { NativeModules } from 'react-native';

export function createClockAdapter() {
  return {
    now: () => Date.now(),

    // performance.now() stops while the device sleeps; this clock does not.
    getMonotonicMs: () => NativeModules.MonotonicClock.getElapsedMs(),
  };
}
