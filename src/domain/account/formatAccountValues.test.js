import { formatByteCount, formatSyncTime } from './formatAccountValues';

test.each([
  [0, '0 MB'],
  [1, '0.1 MB'],
  [12.5 * 1024 ** 2, '12.5 MB'],
  [5 * 1024 ** 3, '5 GB'],
])('formats %d bytes as %s', (byteCount, text) => {
  expect(formatByteCount(byteCount)).toBe(text);
});

test.each([
  ['2027-01-10T00:05-05:00', '0:05'],
  ['2027-01-09T23:55-05:00', '9 Jan, 23:55'],
])('formats a sync at %s as %s on 10 January', (time, text) => {
  const nowMs = Date.parse('2027-01-10T09:41-05:00');

  expect(formatSyncTime(Date.parse(time), nowMs)).toBe(text);
});
