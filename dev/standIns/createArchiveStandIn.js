export function createArchiveStandIn() {
  return {};
}
