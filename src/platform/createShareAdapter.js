export function createShareAdapter() {
  return {};
}
