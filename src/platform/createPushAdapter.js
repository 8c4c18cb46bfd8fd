export function createPushAdapter() {
  return {};
}
