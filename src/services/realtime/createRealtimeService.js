export function createRealtimeService() {
  return {};
}
