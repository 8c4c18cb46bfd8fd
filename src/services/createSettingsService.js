const KEY_PREFIX = 'setting.';

/**
 * Small values in key-value storage, read synchronously. A setting is declared
 * as `{ key, defaultValue, isSynced }`. Only a value that was set is stored,
 * so a new install's defaults never overwrite another device's choices.
 */
export function createSettingsService({ storage, changes, syncClock }) {
  // Caching keeps object values referentially stable between reads.
  const recordsByKey = new Map();

  function getRecord(key) {
    if (!recordsByKey.has(key)) {
      const json = storage.getString(KEY_PREFIX + key);
      recordsByKey.set(key, json === undefined ? null : JSON.parse(json));
    }
    return recordsByKey.get(key);
  }

  function saveRecord(record, source) {
    storage.setString(KEY_PREFIX + record.key, JSON.stringify(record));
    recordsByKey.set(record.key, record);
    changes.publish('settings', { source, key: record.key });
  }

  return {
    get({ key, defaultValue }) {
      const record = getRecord(key);
      return record ? record.value : defaultValue;
    },

    set({ key, isSynced = false }, value) {
      const previous = getRecord(key);
      const record = {
        ...previous,
        key,
        value,
        updatedAt: syncClock.getNextUpdatedAt(previous?.updatedAt),
        syncState: isSynced ? 'pending' : 'local',
      };
      saveRecord(record, isSynced ? 'local' : 'device');
    },

    /** The stored records of settings declared with `isSynced`. */
    listSyncedRecords: () =>
      storage
        .listKeys()
        .filter(storageKey => storageKey.startsWith(KEY_PREFIX))
        .map(storageKey => getRecord(storageKey.slice(KEY_PREFIX.length)))
        .filter(record => record.syncState !== 'local'),

    saveSyncedRecord: record => saveRecord(record, 'sync'),
  };
}
