import sortBy from 'lodash/sortBy';
import {
  buildDownloadState,
  buildUploadState,
  getNextUpload,
  listDownloads,
  listMirroredPhotos,
} from '../../database/sync/photoTransfers';
import { PHOTO_DIRECTORY } from '../../domain/journal/photoPath';

// Failures that concern one photo. Any other stops the whole queue.
const UPLOAD_STATES_BY_ERROR_CODE = {
  file_missing: 'missing',
  payload_too_large: 'rejected',
  quota_exceeded: 'rejected',
  unsupported_image: 'rejected',
};
// The other device may still be uploading; each upload triggers another run.
const MAX_NOT_FOUND_COUNT = 20;
const DOWNLOADS_PER_REFRESH = 20;

/** The photo queues. They are columns of `photos`, so they survive a restart. */
export function createPhotoSync({
  platform,
  database,
  changes,
  journal,
  account,
  onChange,
}) {
  const visibleIds = new Set();
  const notFoundCounts = new Map();
  const downloadListeners = new Set();
  let rejectionCode = null;
  let hasCheckedFiles = false;

  const getDirectory = () => journal.getPhotoPath({ path: PHOTO_DIRECTORY });
  const refreshScreens = () => changes.publish('journal', { source: 'sync' });

  /** Resolves with the photo's new upload state. */
  async function uploadPhoto(photo) {
    try {
      await account.api.uploadImage(
        `/photos/${photo.id}`,
        journal.getPhotoPath(photo),
      );
      return 'uploaded';
    } catch (error) {
      const state = UPLOAD_STATES_BY_ERROR_CODE[error.code];
      if (!state) {
        throw error;
      }
      rejectionCode = state === 'rejected' ? error.code : rejectionCode;
      return state;
    }
  }

  /** Resolves with false when the server does not have the photo yet. */
  async function downloadPhoto(photo) {
    await platform.files.makeDirectory(getDirectory());
    try {
      await account.api.downloadImage(
        `/photos/${photo.id}`,
        journal.getPhotoPath(photo),
      );
    } catch (error) {
      if (error.code !== 'not_found') {
        throw error;
      }
      notFoundCounts.set(photo.id, (notFoundCounts.get(photo.id) ?? 0) + 1);
      return false;
    }
    await database.commit([buildDownloadState(photo.id, true)]);
    downloadListeners.forEach(listener => listener());
    onChange();
    return true;
  }

  /** Queues the download of each uploaded photo whose file is gone. */
  async function requeueLostFiles() {
    const photos = await listMirroredPhotos(database);
    const names = await platform.files.listDirectory(getDirectory());
    const paths = new Set(names.map(name => `${PHOTO_DIRECTORY}/${name}`));
    const lostPhotos = photos.filter(({ path }) => !paths.has(path));
    if (lostPhotos.length > 0) {
      await database.commit(
        lostPhotos.map(({ id }) => buildDownloadState(id, false)),
      );
    }
  }

  async function downloadPhotos(shouldContinue) {
    if (!hasCheckedFiles) {
      await requeueLostFiles();
      hasCheckedFiles = true;
    }
    const queue = sortBy(
      await listDownloads(database),
      ({ id }) => notFoundCounts.get(id) ?? 0,
    );
    let notFoundCount = 0;
    let unshownCount = 0;
    // A listener is waiting for every photo that can be had.
    const isWithinLimit = () =>
      notFoundCount < MAX_NOT_FOUND_COUNT || downloadListeners.size > 0;
    try {
      while (queue.length > 0 && isWithinLimit() && shouldContinue()) {
        const index = queue.findIndex(({ id }) => visibleIds.has(id));
        const [photo] = queue.splice(Math.max(index, 0), 1);
        const isVisible = visibleIds.delete(photo.id);
        if (!(await downloadPhoto(photo))) {
          notFoundCount += 1;
        } else if (++unshownCount >= DOWNLOADS_PER_REFRESH || isVisible) {
          unshownCount = 0;
          refreshScreens();
        }
      }
    } finally {
      if (unshownCount > 0) {
        refreshScreens();
      }
    }
  }

  return {
    downloadPhotos,
    getRejectionCode: () => rejectionCode,
    markVisible: photoId => visibleIds.add(photoId),

    subscribeToDownloads(listener) {
      downloadListeners.add(listener);
      return () => downloadListeners.delete(listener);
    },

    async uploadPhotos(shouldContinue) {
      let photo;
      while ((photo = await getNextUpload(database)) && shouldContinue()) {
        await database.commit([
          buildUploadState(photo.id, await uploadPhoto(photo)),
        ]);
        onChange();
      }
    },
  };
}
