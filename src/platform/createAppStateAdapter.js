export function createAppStateAdapter() {
  return {};
}
