import { formatMonth, listMonthsOfYear, shiftMonth } from './months';

test('labels a month by its own name in a zone behind UTC', () => {
  expect(formatMonth('2026-07')).toBe('July 2026');
});

test.each([
  ['2026-12', 1, '2027-01'],
  ['2026-01', -1, '2025-12'],
])('shifts %s by %i to %s', (month, monthCount, expected) => {
  expect(shiftMonth(month, monthCount)).toBe(expected);
});

test('lists the twelve months of a year', () => {
  const months = listMonthsOfYear(2026);

  expect([months.length, months[0], months[11]]).toEqual([
    12,
    '2026-01',
    '2026-12',
  ]);
});
