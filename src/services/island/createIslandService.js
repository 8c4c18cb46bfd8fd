export function createIslandService() {
  return {};
}
