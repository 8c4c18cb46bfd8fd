export function createFocusService() {
  return {};
}
