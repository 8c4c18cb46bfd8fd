import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import { AppError } from '../../domain/AppError';
import {
  getContentErrorCode,
  normalizeBody,
} from '../../domain/letters/letterBody';
import { getAccountId } from './accountScope';

/**
 * A draft is `{ accountId, id, correspondent, body, postcardId }`. It keeps its
 * `id` all the way to the server, which is how a retry is recognised.
 */
export function createLetterDrafts(
  { platform, entitlement, account, friends },
  { queries, writes, postcardFiles, onChange },
) {
  const mutex = new Mutex();

  /** Runs `write`, then removes the image that the letter no longer uses. */
  const changeUnsent = ({ accountId, id }, write) =>
    mutex.runExclusive(async () => {
      const before = await queries.getLetter(accountId, id);
      await write();
      const after = await queries.getLetter(accountId, id);
      onChange();
      if (before?.postcardId && before.postcardId !== after?.postcardId) {
        await postcardFiles.removeFile(before);
      }
    });

  const saveUnsent = (draft, state) =>
    changeUnsent(draft, () =>
      writes.saveUnsent({
        ...draft,
        state,
        body: normalizeBody(draft.body),
        sentAt: platform.clock.now(),
      }),
    );

  const discardLetter = letter =>
    changeUnsent(letter, () => writes.deleteUnsent(letter));

  async function getRefusalCode(draft) {
    if (draft.accountId !== getAccountId(account)) {
      return 'session_changed';
    }
    if (!entitlement.isPro()) {
      return 'pro_required';
    }
    const isFriend = (await friends.listFriends()).some(
      ({ userId }) => userId === draft.correspondent?.userId,
    );
    return isFriend ? getContentErrorCode(draft) : 'not_friends';
  }

  return {
    discardLetter,

    /**
     * The unsent letter `letterId`; otherwise the newest draft, to `friendId`
     * if that is given; otherwise a blank draft, which is not stored yet.
     */
    async openDraft({ letterId, friendId } = {}) {
      const accountId = getAccountId(account);
      const isMatch = ({ id, state, correspondent }) =>
        letterId
          ? id === letterId && state !== 'waiting'
          : state === 'draft' &&
            (!friendId || correspondent?.userId === friendId);
      const stored = (await queries.listUnsent(accountId)).find(isMatch);
      if (stored) {
        return stored;
      }
      const friend = (await friends.listFriends()).find(
        ({ userId }) => userId === friendId,
      );
      return {
        accountId,
        id: createUuid(),
        correspondent: friend ?? null,
        body: '',
        postcardId: null,
      };
    },

    saveDraft: draft =>
      getContentErrorCode(draft) === 'letter_empty'
        ? discardLetter(draft)
        : saveUnsent(draft, 'draft'),

    async queueLetter(draft) {
      const code = await getRefusalCode(draft);
      if (code) {
        throw new AppError(code, `letter ${draft.id} was refused: ${code}`);
      }
      await saveUnsent(draft, 'waiting');
    },
  };
}
