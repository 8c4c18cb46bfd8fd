import { isRetryable } from '../../api/apiErrors';
import { AppError } from '../../domain/AppError';
import { createAccountTask } from './accountScope';

/** Whether the server refused the letter itself, so that a retry cannot help. */
const isRejection = error =>
  error instanceof AppError &&
  !isRetryable(error) &&
  error.code !== 'unauthorized';

/** The task that pulls letters, then pushes the outbox and read marks. */
export function createLetterExchange(
  services,
  { queries, writes, postcardFiles, notifier, onChange },
) {
  async function listArrivals(accountId, letters) {
    const arrivals = [];
    for (const letter of letters) {
      const isUnread = letter.direction === 'received' && !letter.readAt;
      if (isUnread && !(await queries.getLetter(accountId, letter.id))) {
        arrivals.push(letter);
      }
    }
    return arrivals;
  }

  async function pullLetters({ accountId, request }) {
    let cursor = await queries.getCursor(accountId);
    // The first pull brings the account's history, which is not news.
    const isFirstPull = cursor === null;
    let page;
    do {
      const params = { query: { since: cursor ?? undefined } };
      page = await request(api => api.get('/letters', { params }));
      if (page.cursor !== cursor) {
        const arrivals = isFirstPull
          ? []
          : await listArrivals(accountId, page.letters);
        await writes.savePage(accountId, page);
        onChange();
        await notifier.announceLetters(arrivals);
        await notifier.dismissLetters(
          page.letters.filter(({ readAt }) => readAt),
        );
      }
      cursor = page.cursor;
    } while (page.hasMore);
  }

  async function pushReads({ accountId, request }) {
    for (const letter of await queries.listPendingReads(accountId)) {
      const params = { path: { id: letter.id } };
      try {
        await request(api => api.post('/letters/{id}/read', { params }));
      } catch (error) {
        // The server no longer has the letters of a deleted account.
        if (error.code !== 'not_found') {
          throw error;
        }
      }
      await writes.clearPendingRead(letter);
    }
  }

  async function transmitLetter(letter, request) {
    const { id, correspondent, body, postcardId } = letter;
    if (postcardId) {
      const path = postcardFiles.getPath(letter);
      await request(api => api.uploadImage(`/postcards/${postcardId}`, path));
    }
    return request(api =>
      api.post('/letters', {
        body: { id, toUserId: correspondent.userId, body, postcardId },
      }),
    );
  }

  async function pushOutbox({ accountId, request }) {
    let letter;
    while ((letter = await queries.getOldestWaiting(accountId))) {
      try {
        await writes.saveSent(accountId, await transmitLetter(letter, request));
      } catch (error) {
        if (!isRejection(error)) {
          throw error;
        }
        await writes.markRejected(letter, error.code);
      }
      onChange();
    }
  }

  return createAccountTask(services, async scope => {
    // Pulling first settles a letter whose response was lost. Sent again after
    // Pro has lapsed, it would be shown as rejected although it was delivered.
    await pullLetters(scope);
    postcardFiles.downloads.runNow();
    await pushOutbox(scope);
    await pushReads(scope);
  });
}
