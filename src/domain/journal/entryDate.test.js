import {
  createTimestamp,
  createTimestampOnDay,
  formatEntryDate,
  formatEntryTime,
  fromPickerDate,
  getAnniversaryDates,
  parseTimestamp,
  toPickerDate,
} from './entryDate';

test('shows an entry on its own day in another device zone', () => {
  expect(formatEntryDate('2025-11-03T00:00+01:00', 'd MMMM')).toBe(
    '3 November',
  );
});

test('labels a month west of UTC as that month', () => {
  expect(formatEntryDate('2026-07', 'MMMM yyyy')).toBe('July 2026');
});

test('shows a time that daylight saving skips in the device zone', () => {
  expect(formatEntryTime('2026-03-08T02:30:00+01:00')).toBe('2:30');
});

test('stamps the device offset', () => {
  expect(createTimestamp(Date.UTC(2026, 6, 1, 2))).toBe(
    '2026-06-30T22:00:00.000-04:00',
  );
});

test('stamps a past day with the offset of that day', () => {
  expect(createTimestampOnDay('2026-01-05', Date.UTC(2026, 6, 1, 14))).toBe(
    '2026-01-05T10:00:00.000-05:00',
  );
});

test('keeps the entry offset when the picker changes the day', () => {
  const createdAt = '2026-03-01T07:30+08:00';
  const date = toPickerDate(createdAt);
  date.setDate(2);

  expect(fromPickerDate(date, createdAt)).toBe('2026-03-02T07:30:00.000+08:00');
});

test.each(['Z', '+08:00', '+0545', '-03'])(
  'gives the picker the entry’s own time at offset %s',
  offset => {
    expect(toPickerDate(`2026-03-01T07:30${offset}`)).toEqual(
      new Date(2026, 2, 1, 7, 30),
    );
  },
);

test.each([
  '2026-03-01T07:30',
  '2026-02-30T07:30Z',
  '2026-03-01',
  'today',
  null,
])('rejects the timestamp %j', createdAt => {
  expect(() => parseTimestamp(createdAt)).toThrow(
    expect.objectContaining({ code: 'invalidDate' }),
  );
});

test.each([
  ['2027-02-28', ['02-28', '02-29']],
  ['2028-02-28', ['02-28']],
  ['2028-02-29', ['02-29']],
])('%s remembers %j', (day, expectedDates) => {
  expect(getAnniversaryDates(day)).toEqual(expectedDates);
});
