import { NativeModules } from 'react-native';
import { createStorageStandIn } from '../../dev/standIns/createStorageStandIn';

const items = new Map();
NativeModules.RNKeychainManager = {
  getAllGenericPasswordServices: async () => [...items.keys()],
  getGenericPasswordForOptions: async ({ service }) =>
    items.get(service) ?? false,
  async setGenericPasswordForOptions(options, username, password) {
    items.set(options.service, { ...options, username, password });
  },
  resetGenericPasswordForOptions: async ({ service }) => items.delete(service),
};
// The library reads its native module on import.
const { createSecureStorageAdapter } = require('./createSecureStorageAdapter');

const createInstall = () => ({ storage: createStorageStandIn(new Map()) });

beforeEach(() => items.clear());

test('keeps a value across launches', async () => {
  const install = createInstall();
  await createSecureStorageAdapter(install).set('token', 'abc');

  expect(await createSecureStorageAdapter(install).get('token')).toBe('abc');
});

test('clears the items of a previous install', async () => {
  await createSecureStorageAdapter(createInstall()).set('token', 'abc');
  const reinstalled = createSecureStorageAdapter(createInstall());

  expect(await reinstalled.get('token')).toBeNull();
});

test('keeps items readable while the phone is locked', async () => {
  await createSecureStorageAdapter(createInstall()).set('token', 'abc');

  expect(items.get('token').accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

test('removes only the given key', async () => {
  const secureStorage = createSecureStorageAdapter(createInstall());
  await secureStorage.set('token', 'abc');
  await secureStorage.set('pinHash', 'xyz');

  await secureStorage.remove('token');

  expect([...items.keys()]).toEqual(['pinHash']);
});
