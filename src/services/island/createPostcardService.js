import { format } from 'date-fns/format';
import { v4 as createUuid } from 'uuid';
import { MAX_CAPTION_LENGTH } from '../../constants/island';
import { createPostcardRepository } from '../../database/island/createPostcardRepository';
import {
  normalizeCaption,
  POSTCARD_SIZE_PX,
} from '../../domain/island/postcard';
import { assertMaxLength } from '../../domain/text';

export function createPostcardService({ platform, database, changes }) {
  const { files } = platform;
  const repository = createPostcardRepository(database);

  // Paths are never stored: the documents directory can move on iOS.
  const getDirectory = () => `${files.documentsDirectory}/postcards`;
  const getPath = id => `${getDirectory()}/${id}.jpg`;
  const getShareDirectory = () => `${files.cacheDirectory}/postcards`;

  function addLocation(postcard) {
    const path = getPath(postcard.id);
    return { ...postcard, path, uri: files.getUri(path) };
  }

  const publishChange = () =>
    changes.publish('postcards', { source: 'device' });

  return {
    /** Newest first. */
    listPostcards: async () =>
      (await repository.listPostcards()).map(addLocation),

    async getPostcard(id) {
      const postcard = await repository.getPostcard(id);
      return postcard && addLocation(postcard);
    },

    /** Captures `view`, the mounted postcard, and keeps the image. */
    async createPostcard({ view, caption }) {
      assertMaxLength(caption, MAX_CAPTION_LENGTH, 'captionTooLong');
      const postcard = {
        id: createUuid(),
        caption: normalizeCaption(caption),
        createdAt: platform.clock.now(),
        ...POSTCARD_SIZE_PX,
      };
      const path = getPath(postcard.id);
      await files.makeDirectory(getDirectory());
      await files.moveFile(
        await platform.viewCapture.captureJpeg(view, POSTCARD_SIZE_PX),
        path,
      );
      try {
        await repository.insertPostcard(postcard);
      } catch (error) {
        await files.remove(path);
        throw error;
      }
      publishChange();
      return addLocation(postcard);
    },

    /** Rejects with the code `photoSaveDenied` without permission. */
    saveToPhotoLibrary: postcard =>
      platform.photoLibrary.saveImage(getPath(postcard.id)),

    /** Shares a copy, because Android shares only from the cache directory. */
    async sharePostcard({ id, createdAt }) {
      const path = `${getShareDirectory()}/tideleaf-postcard-${format(createdAt, 'yyyy-MM-dd')}.jpg`;
      await files.makeDirectory(getShareDirectory());
      await files.copyFile(getPath(id), path);
      await platform.share.shareFile({ path, mimeType: 'image/jpeg' });
    },

    async deletePostcard(id) {
      await repository.deletePostcard(id);
      publishChange();
      await files.remove(getPath(id));
      await files.remove(getShareDirectory());
    },
  };
}
