export function createViewCaptureAdapter() {
  return {};
}
