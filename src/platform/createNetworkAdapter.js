export function createNetworkAdapter() {
  return {};
}
