import { AppError } from '../../src/domain/AppError';

const PERMISSION_KEY = 'permission.photoLibrary';

/** Records the images added to the library. The preview downloads them too. */
export function createPhotoLibraryStandIn({ files, state, onShareFile }) {
  const savedImages = [];
  const getPermissionAnswer = () => state.get(PERMISSION_KEY) ?? 'granted';

  return {
    async saveImage(path) {
      if (getPermissionAnswer() === 'denied') {
        throw new AppError(
          'photoSaveDenied',
          'Access to photo library was denied',
        );
      }
      const image = {
        name: path.split('/').at(-1),
        bytes: files.readBytes(path),
      };
      savedImages.push(image);
      onShareFile?.(image);
    },

    savedImages,
    getPermissionAnswer,
    setPermissionAnswer: answer => state.set(PERMISSION_KEY, answer),
  };
}
