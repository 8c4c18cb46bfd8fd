export function createSystemAdapter() {
  return {};
}
