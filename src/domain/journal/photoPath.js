export const PHOTO_DIRECTORY = 'photos';

/** The path relative to the documents directory. Photos are PNG or JPEG. */
export function createPhotoPath(id, sourceName) {
  const extension = /\.png$/i.test(sourceName) ? 'png' : 'jpg';
  return `${PHOTO_DIRECTORY}/${id}.${extension}`;
}
