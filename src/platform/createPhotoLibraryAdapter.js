import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { AppError } from '../domain/AppError';

// From iOS. The supported Android versions need no permission to add an image.
const DENIAL_CODES = [
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
];

export function createPhotoLibraryAdapter({ files }) {
  return {
    /** Passes no album, because that would need full access to the library. */
    async saveImage(path) {
      try {
        await CameraRoll.saveAsset(files.getUri(path), { type: 'photo' });
      } catch (cause) {
        if (DENIAL_CODES.includes(cause.code)) {
          throw new AppError('photoSaveDenied', cause.message, { cause });
        }
        throw cause;
      }
    },
  };
}
