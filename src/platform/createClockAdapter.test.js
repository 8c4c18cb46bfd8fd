import { NativeModules } from 'react-native';
import { createClockAdapter } from './createClockAdapter';

test('reads the wall clock', () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(1_800_000_000_000);

  expect(createClockAdapter().now()).toBe(1_800_000_000_000);
});

test('reads elapsed time from the native monotonic clock', () => {
  NativeModules.MonotonicClock = { getElapsedMs: () => 4200 };

  expect(createClockAdapter().getMonotonicMs()).toBe(4200);
});
