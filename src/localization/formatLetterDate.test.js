import { formatLastWrote, formatLetterDate } from './formatLetterDate';

const NOW = new Date('2027-01-10T09:41').getTime();

test.each([
  ['2027-01-10T08:15', '08:15', 'Wrote today'],
  ['2027-01-07T23:59', 'Thursday', 'Wrote on Thursday'],
  ['2027-01-03T12:00', '3 Jan', 'Wrote on 3 January'],
  ['2026-12-27T12:00', '27 Dec', 'Wrote on 27 December'],
  ['2026-01-10T12:00', '10 Jan 2026', 'Wrote on 10 January 2026'],
])('formats %s', (localTime, expectedDate, expectedSentence) => {
  const time = new Date(localTime).getTime();

  expect(formatLetterDate(time, NOW)).toBe(expectedDate);
  expect(formatLastWrote(time, NOW)).toBe(expectedSentence);
});
