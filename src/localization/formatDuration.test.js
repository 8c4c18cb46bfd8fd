import { formatClock, formatDuration } from './formatDuration';

test.each([
  [0, '0 min'],
  [60, '1 h'],
  [445, '7 h 25 min'],
])('formats %i minutes as %s', (totalMin, expectedText) => {
  expect(formatDuration(totalMin)).toBe(expectedText);
});

test.each([
  [0, '00:00'],
  [3599, '59:59'],
  [3605, '1:00:05'],
])('formats %i seconds as %s', (totalSec, expectedText) => {
  expect(formatClock(totalSec)).toBe(expectedText);
});
