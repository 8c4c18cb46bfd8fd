import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { MAX_PHOTO_SIDE_PX, PHOTO_QUALITY } from '../constants/editor';
import { AppError } from '../domain/AppError';

// A quality below 1 makes the picker encode every photo again, which converts
// HEIC, keeps the orientation and drops the location.
const OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE_PX,
  maxHeight: MAX_PHOTO_SIDE_PX,
  quality: PHOTO_QUALITY,
};

const ERROR_CODES = {
  permission: 'photoAccessDenied',
  camera_unavailable: 'cameraUnavailable',
  others: 'photoPickerFailed',
};

/** iOS passes a GIF through, and Android the original of a failed resize. */
const isReencoded = ({ type, width, height }) =>
  type !== 'image/gif' &&
  width > 0 &&
  Math.max(width, height) <= MAX_PHOTO_SIDE_PX;

function toResult({ assets = [], errorCode, errorMessage }) {
  if (errorCode) {
    throw new AppError(
      ERROR_CODES[errorCode],
      `image picker failed with errorCode ${errorCode}: ${errorMessage}`,
    );
  }
  const photos = assets.filter(isReencoded).map(({ uri, width, height }) => ({
    path: decodeURIComponent(uri.replace('file://', '')),
    width,
    height,
  }));
  return { photos, skippedCount: assets.length - photos.length };
}

/** Each photo is a temporary file. A cancelled picker returns no photos. */
export function createImagePickerAdapter() {
  return {
    pickFromLibrary: async ({ selectionLimit }) =>
      toResult(await launchImageLibrary({ ...OPTIONS, selectionLimit })),
    takePhoto: async () => toResult(await launchCamera(OPTIONS)),
  };
}
