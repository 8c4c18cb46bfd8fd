import { clear, createStore, del, entries, get, set } from 'idb-keyval';

const DATABASE_SAVE_DELAY_MS = 200;

/** A Map that reports each change, so that the caller can persist it. */
function createObservedMap(initialEntries, onChange) {
  const values = new Map(initialEntries);
  return {
    get: key => values.get(key),
    has: key => values.has(key),
    keys: () => values.keys(),
    set(key, value) {
      values.set(key, value);
      onChange(key, values);
    },
    delete(key) {
      values.delete(key);
      onChange(key, values);
    },
  };
}

function createLocalStorageMap(storageKey) {
  return createObservedMap(
    JSON.parse(localStorage.getItem(storageKey)),
    (_key, values) =>
      localStorage.setItem(storageKey, JSON.stringify([...values])),
  );
}

/** Keeps one simulated device's data in the browser across reloads. */
export async function createBrowserStores(deviceName) {
  const prefix = `tideleaf.${deviceName}`;
  const fileStore = createStore(`${prefix}.files`, 'files');
  const databaseStore = createStore(`${prefix}.database`, 'database');
  let lastFileWrite = null;
  let saveTimeout = null;
  let exportDatabase = null;

  async function saveDatabase() {
    clearTimeout(saveTimeout);
    if (exportDatabase) {
      await set('bytes', exportDatabase(), databaseStore);
    }
  }

  return {
    initialBytes: await get('bytes', databaseStore),
    state: createLocalStorageMap(`${prefix}.state`),
    storageValues: createLocalStorageMap(`${prefix}.storage`),
    secrets: createLocalStorageMap(`${prefix}.secrets`),
    contents: createObservedMap(await entries(fileStore), (path, values) => {
      lastFileWrite = values.has(path)
        ? set(path, values.get(path), fileStore)
        : del(path, fileStore);
    }),

    /** Exporting copies the whole file, so a run of writes is saved once. */
    scheduleDatabaseSave(exportBytes) {
      exportDatabase = exportBytes;
      clearTimeout(saveTimeout);
      saveTimeout = setTimeout(saveDatabase, DATABASE_SAVE_DELAY_MS);
    },

    flush: () => Promise.all([saveDatabase(), lastFileWrite]),

    async erase() {
      exportDatabase = null;
      await Promise.all([clear(fileStore), clear(databaseStore)]);
      for (const name of ['state', 'storage', 'secrets']) {
        localStorage.removeItem(`${prefix}.${name}`);
      }
    },
  };
}
