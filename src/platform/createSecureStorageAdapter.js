export function createSecureStorageAdapter() {
  return {};
}
