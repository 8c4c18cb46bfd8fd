export function createClipboardStandIn() {
  return {};
}
