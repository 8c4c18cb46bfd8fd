export function createCameraAdapter() {
  return {};
}
