export function createFilesAdapter() {
  return {};
}
