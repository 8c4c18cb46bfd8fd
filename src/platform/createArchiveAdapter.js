export function createArchiveAdapter() {
  return {};
}
