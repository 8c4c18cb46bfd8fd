/** Key-value storage. `values` is a Map, or anything with its methods. */
export function createStorageStandIn(values) {
  return {
    getString: key => values.get(key),
    setString: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
    listKeys: () => [...values.keys()],
  };
}

/** The keychain: the same store, behind an asynchronous interface. */
export function createSecureStorageStandIn(values) {
  return {
    get: async key => values.get(key) ?? null,
    async set(key, value) {
      values.set(key, value);
    },
    async remove(key) {
      values.delete(key);
    },
  };
}
