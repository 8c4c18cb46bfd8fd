export function createCameraStandIn() {
  return {};
}
