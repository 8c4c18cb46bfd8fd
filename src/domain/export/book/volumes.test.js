import { addEntry, createVolume, hasCapacity } from './volumes';

const getSize = fields => ({
  entryCount: 1,
  textLength: 0,
  photoBytes: 0,
  ...fields,
});

test('an empty volume accepts an entry above the limits', () => {
  expect(hasCapacity(createVolume(), getSize({ photoBytes: 1e9 }))).toBe(true);
});

test.each([
  [{ photoBytes: 20e6 }, true],
  [{ photoBytes: 30e6 }, false],
  [{ textLength: 300_000 }, false],
])('a second entry of size %j fits: %s', (fields, isAccepted) => {
  const volume = createVolume();
  addEntry(volume, {}, getSize(fields));

  expect(hasCapacity(volume, getSize(fields))).toBe(isAccepted);
});
