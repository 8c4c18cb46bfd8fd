export function createViewCaptureStandIn() {
  return {};
}
