import { getEntryTitle } from './getEntryTitle';

test('keeps the title that the writer gave', () => {
  expect(getEntryTitle({ title: 'Low tide' })).toBe('Low tide');
});

test.each([
  ['2025-11-03T00:00+01:00', 'Monday night'],
  ['2026-03-01T07:30+08:00', 'Sunday morning'],
  ['2026-03-01T12:00-08:00', 'Sunday afternoon'],
  ['2026-03-01T21:59Z', 'Sunday evening'],
])('names an untitled entry at %s "%s"', (createdAt, expected) => {
  expect(getEntryTitle({ title: '', createdAt })).toBe(expected);
});
