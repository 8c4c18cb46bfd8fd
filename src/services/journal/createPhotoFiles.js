import { v4 as createUuid } from 'uuid';
import {
  buildPhotoDeletes,
  buildPhotoInserts,
  listUnreferencedPhotos,
} from '../../database/journal/photos';
import { AppError } from '../../domain/AppError';
import {
  createPhotoPath,
  PHOTO_DIRECTORY,
} from '../../domain/journal/photoPath';

const toPath = uri =>
  uri.startsWith('file://') ? decodeURI(uri.slice('file://'.length)) : uri;

/** Photo files in the documents directory, whose absolute path can change. */
export function createPhotoFiles({ platform: { files }, database }) {
  const getPhotoPath = ({ path }) => `${files.documentsDirectory}/${path}`;

  async function copyPhoto({ uri, width, height }) {
    const id = createUuid();
    const path = createPhotoPath(id, uri);
    const photo = { id, path, width, height, state: 'ready' };
    // The row comes first, so clean-up also finds an interrupted copy.
    await database.executeBatch(buildPhotoInserts([photo]));
    await files.makeDirectory(getPhotoPath({ path: PHOTO_DIRECTORY }));
    await files.copyFile(toPath(uri), getPhotoPath(photo));
    return photo;
  }

  return {
    getPhotoPath,

    getPhotoUri: photo =>
      photo?.state === 'ready' ? files.getUri(getPhotoPath(photo)) : null,

    /** Copies a picker's temporary file. An entry then lists the photo's ID. */
    async importPhoto(pickedPhoto) {
      try {
        return await database.runExclusive(() => copyPhoto(pickedPhoto));
      } catch (cause) {
        throw new AppError(
          'photoImportFailed',
          `Importing ${pickedPhoto.uri} failed: ${cause.message}`,
          { cause },
        );
      }
    },

    /** Returns `photo` with state 'missing' if its file is gone. */
    async checkPhoto(photo) {
      const isMissing =
        photo.state === 'ready' && !(await files.exists(getPhotoPath(photo)));
      return isMissing ? { ...photo, state: 'missing' } : photo;
    },

    /**
     * Removes the photos that nothing references. An open editor may hold such
     * a photo, so after launch a caller limits the removal to `candidateIds`.
     */
    removeUnreferencedPhotos: candidateIds =>
      database.runExclusive(async () => {
        const photos = (await listUnreferencedPhotos(database)).filter(
          ({ id }) => candidateIds?.has(id) ?? true,
        );
        if (photos.length > 0) {
          await Promise.all(
            photos.map(photo => files.remove(getPhotoPath(photo))),
          );
          await database.executeBatch(
            buildPhotoDeletes(photos.map(({ id }) => id)),
          );
        }
      }),
  };
}
