import { createMMKV } from 'react-native-mmkv';

export function createStorageAdapter() {
  const mmkv = createMMKV();

  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove: key => mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
}
