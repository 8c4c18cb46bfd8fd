import { v4 as createUuid } from 'uuid';
import { AppError } from '../../domain/AppError';
import { createAccountTask } from './accountScope';

const getFileName = ({ id, postcardId }) => `${id}-${postcardId}.jpg`;

/** Each letter has its own image file, so deleting a saved postcard spares it. */
export function createLetterPostcards(services, { queries, writes, onChange }) {
  const { platform, postcards } = services;
  const { files } = platform;

  const getDirectory = accountId =>
    `${files.documentsDirectory}/letters/${accountId}`;
  const getPath = letter =>
    `${getDirectory(letter.accountId)}/${getFileName(letter)}`;

  async function downloadPostcard(letter, request) {
    await files.makeDirectory(getDirectory(letter.accountId));
    try {
      await request(api =>
        api.downloadImage(`/postcards/${letter.postcardId}`, getPath(letter)),
      );
      await writes.setPostcardState(letter, 'local');
    } catch (error) {
      if (error.code !== 'not_found') {
        throw error;
      }
      await writes.setPostcardState(letter, 'missing');
    }
    onChange();
  }

  const downloads = createAccountTask(
    services,
    async ({ accountId, request }) => {
      let letter;
      while ((letter = await queries.getNextRemotePostcard(accountId))) {
        await downloadPostcard(letter, request);
      }
    },
  );

  return {
    downloads,
    getPath,
    getUri: letter => files.getUri(getPath(letter)),
    removeFile: letter => files.remove(getPath(letter)),

    /** Copies a saved postcard for `draft`, and resolves with the copy's ID. */
    async copySavedPostcard(draft, savedPostcardId) {
      const saved = await postcards.getPostcard(savedPostcardId);
      if (!saved) {
        throw new AppError(
          'file_missing',
          `no postcard has the ID ${savedPostcardId}`,
        );
      }
      const postcardId = createUuid();
      await files.makeDirectory(getDirectory(draft.accountId));
      await files.copyFile(saved.path, getPath({ ...draft, postcardId }));
      return postcardId;
    },

    /** Removes every image of the account but those of its unsent letters. */
    async removeServerFiles(accountId) {
      const directory = getDirectory(accountId);
      if (!(await files.exists(directory))) {
        return;
      }
      const keptNames = (await queries.listUnsent(accountId)).map(getFileName);
      for (const name of await files.listDirectory(directory)) {
        if (!keptNames.includes(name)) {
          await files.remove(`${directory}/${name}`);
        }
      }
    },
  };
}
