import { Mutex } from 'async-mutex';
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const INITIALIZED_KEY = 'isKeychainInitialized';

/** Stores each key as a keychain service of its own. */
export function createSecureStorageAdapter({ storage }) {
  const mutex = new Mutex();

  // iOS keeps keychain items after an uninstall, but deletes `storage`.
  async function clearOnFirstLaunch() {
    if (storage.getString(INITIALIZED_KEY)) {
      return;
    }
    for (const service of await getAllGenericPasswordServices()) {
      await resetGenericPassword({ service });
    }
    storage.setString(INITIALIZED_KEY, 'true');
  }

  const runInitialized = operation =>
    mutex.runExclusive(async () => {
      await clearOnFirstLaunch();
      return operation();
    });

  return {
    async get(service) {
      const item = await runInitialized(() => getGenericPassword({ service }));
      return item ? item.password : null;
    },

    async set(service, value) {
      await runInitialized(() =>
        // Android rejects an empty username.
        setGenericPassword(service, value, {
          service,
          // A notification action starts the services while the phone is locked.
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        }),
      );
    },

    async remove(service) {
      await runInitialized(() => resetGenericPassword({ service }));
    },
  };
}
