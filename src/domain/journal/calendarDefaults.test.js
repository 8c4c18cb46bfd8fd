import { getDefaultDay, getDefaultMonth } from './calendarDefaults';

const today = '2027-01-10';

test.each([
  ['no filter is set', false, ['2026-03'], '2027-01'],
  ['the current month matches', true, ['2027-02', '2027-01'], '2027-01'],
  ['only other months match', true, ['2026-03', '2025-08'], '2026-03'],
  ['nothing matches', true, [], '2027-01'],
])('picks the month when %s', (_, isFiltered, matchingMonths, expected) => {
  expect(getDefaultMonth({ today, matchingMonths, isFiltered })).toBe(expected);
});

test.each([
  ['today has an entry', '2027-01', ['2027-01-20', today], today],
  ['other days have', '2026-12', ['2026-12-19', '2026-12-02'], '2026-12-19'],
  ['the current month is empty', '2027-01', [], today],
  ['another month is empty', '2026-12', [], null],
])('picks the day when %s', (_, month, matchingDays, expected) => {
  expect(getDefaultDay({ today, month, matchingDays, isFiltered: false })).toBe(
    expected,
  );
});
