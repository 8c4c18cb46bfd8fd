export function createPhotoLibraryStandIn() {
  return {};
}
