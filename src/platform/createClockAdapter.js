export function createClockAdapter() {
  return {};
}
