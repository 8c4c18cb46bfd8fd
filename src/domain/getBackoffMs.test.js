import { getBackoffMs } from './getBackoffMs';

test.each([
  [1, 1000],
  [2, 2000],
  [6, 32_000],
  [7, 60_000],
  [5000, 60_000],
])('after %i failures waits up to %i ms', (failureCount, delayMs) => {
  expect(getBackoffMs(failureCount, () => 0)).toBe(delayMs);
});

test('takes off up to half as jitter', () => {
  expect(getBackoffMs(3, () => 1)).toBe(2000);
});
