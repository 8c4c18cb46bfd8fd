export function createStorageAdapter() {
  return {};
}
