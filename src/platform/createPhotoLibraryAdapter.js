export function createPhotoLibraryAdapter() {
  return {};
}
