import { v4 as createUuid } from 'uuid';
import { AppError } from '../../src/domain/AppError';

const PERMISSION_KEY = 'permission.photoLibrary';

/**
 * Answers with images from `queuePhotos`, or else from the host's
 * `chooseImages`. An image is `{ bytes, width, height }`, or null for a file
 * that cannot be decoded.
 */
export function createImagePickerStandIn({
  state,
  files,
  chooseImages = async () => [],
}) {
  const queuedSelections = [];

  function writeTemporaryFile({ bytes, width, height }) {
    const path = `${files.cacheDirectory}/picked-${createUuid()}.jpg`;
    files.writeBytes(path, bytes);
    return { path, width, height };
  }

  // Like the Android picker before version 13, it does not enforce the limit.
  async function openPicker(permissionKey, options) {
    if (state.get(permissionKey) === 'denied') {
      throw new AppError('photoAccessDenied', `${permissionKey} is denied`);
    }
    const images = queuedSelections.shift() ?? (await chooseImages(options));
    const photos = images.filter(Boolean).map(writeTemporaryFile);
    return { photos, skippedCount: images.length - photos.length };
  }

  return {
    pickFromLibrary: ({ selectionLimit }) =>
      openPicker(PERMISSION_KEY, { allowsMultiple: selectionLimit > 1 }),
    takePhoto: () => openPicker('permission.camera', { allowsMultiple: false }),

    queuePhotos: images => queuedSelections.push(images),
    getPermissionAnswer: () => state.get(PERMISSION_KEY) ?? 'granted',
    setPermissionAnswer: answer => state.set(PERMISSION_KEY, answer),
  };
}
