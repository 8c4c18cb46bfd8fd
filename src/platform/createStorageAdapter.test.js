import { createStorageAdapter } from './createStorageAdapter';

// MMKV uses its own in-memory implementation under Jest, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

test('reads a stored string', () => {
  const storage = createStorageAdapter();
  storage.setString('theme', 'lagoon');

  expect(storage.getString('theme')).toBe('lagoon');
});

test('returns undefined for a missing key', () => {
  expect(createStorageAdapter().getString('missing')).toBeUndefined();
});

test('lists the keys that remain after a removal', () => {
  const storage = createStorageAdapter();
  storage.setString('theme', 'lagoon');
  storage.setString('volume', '1');
  storage.remove('theme');

  expect(storage.listKeys()).toEqual(['volume']);
});
