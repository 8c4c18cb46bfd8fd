export function createStatsService() {
  return {};
}
