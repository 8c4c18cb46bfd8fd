import { LETTER_PAGE_SIZE } from '../../constants/letters';
import { createLetterQueries } from '../../database/letters/createLetterQueries';
import { createLetterWrites } from '../../database/letters/createLetterWrites';
import { logFailure } from '../logFailure';
import { subscribeToResume } from '../subscribeToResume';
import {
  getAccountId,
  publishCorrespondence,
  subscribeToSession,
} from './accountScope';
import { createLetterDrafts } from './createLetterDrafts';
import { createLetterExchange } from './createLetterExchange';
import { createLetterNotifier } from './createLetterNotifier';
import { createLetterPostcards } from './createLetterPostcards';

/** Screens read the device's copy; background tasks keep it current. */
export function createLetterService(services) {
  const { platform, database, changes, account, realtime } = services;
  const { push } = platform;
  const queries = createLetterQueries(database);
  const writes = createLetterWrites(database);
  const onChange = () => publishCorrespondence(changes);
  const store = { queries, writes, onChange };
  const notifier = createLetterNotifier(services);
  const postcardFiles = createLetterPostcards(services, store);
  const { downloads } = postcardFiles;
  const { queueLetter, ...drafts } = createLetterDrafts(services, {
    ...store,
    postcardFiles,
  });
  const exchange = createLetterExchange(services, {
    ...store,
    postcardFiles,
    notifier,
  });
  let openedLetterId = null;
  let unsubscribers = [];

  const getLetter = id => queries.getLetter(getAccountId(account), id);

  async function refresh() {
    await exchange.runNow();
    await downloads.runNow();
  }

  function setOpenedLetterId(letterId) {
    openedLetterId = letterId;
    changes.publish('openedLetter', { source: 'device' });
  }

  async function eraseServerCopies(accountId) {
    await notifier.dismissLetters(await queries.listUnread(accountId));
    await writes.deleteServerLetters(accountId);
    await postcardFiles.removeServerFiles(accountId);
    onChange();
  }

  function startSession() {
    if (account.isSignedIn()) {
      push.register(realtime).catch(logFailure('Registering for push'));
      exchange.runNow();
    }
  }

  function handleSessionChange(formerAccountId) {
    if (formerAccountId) {
      exchange
        .runBetweenRuns(() =>
          downloads.runBetweenRuns(() => eraseServerCopies(formerAccountId)),
        )
        .catch(logFailure('Erasing the letters of a signed-out account'));
    }
    if (!account.isSignedIn()) {
      push.unregister().catch(logFailure('Unregistering from push'));
    }
    startSession();
  }

  return {
    ...drafts,
    refresh,
    getLetter,
    attachPostcard: postcardFiles.copySavedPostcard,
    getPostcardUri: postcardFiles.getUri,
    getSyncError: exchange.getError,
    requestNotificationPermission: notifier.requestPermissionOnce,

    /** The letter whose notification was tapped, until a screen shows it. */
    getOpenedLetterId: () => openedLetterId,
    clearOpenedLetterId: () => setOpenedLetterId(null),

    /** `state` is 'received' or 'sent'. Newest first. */
    async listLetters(state, cursor) {
      const rows = await queries.listPage(getAccountId(account), {
        state,
        cursor,
        limit: LETTER_PAGE_SIZE + 1,
      });
      const letters = rows.slice(0, LETTER_PAGE_SIZE);
      const last = letters.at(-1);
      const hasMore = rows.length > LETTER_PAGE_SIZE;
      return {
        letters,
        nextCursor: hasMore ? { sentAt: last.sentAt, id: last.id } : null,
      };
    },

    /** Drafts, waiting letters and rejected ones, newest first. */
    listUnsent: () => queries.listUnsent(getAccountId(account)),

    async getSummary() {
      const accountId = getAccountId(account);
      return {
        unreadCount: await queries.countUnread(accountId),
        hasLetters: await queries.hasLetters(accountId),
        hasPulled: (await queries.getCursor(accountId)) !== null,
      };
    },

    /** Resolves once the letter is in the outbox, without waiting for the server. */
    async sendLetter(draft) {
      await queueLetter(draft);
      exchange.runNow();
    },

    async markRead(id) {
      const letter = await getLetter(id);
      if (letter?.isUnread) {
        await writes.markRead(letter, platform.clock.now());
        onChange();
        await notifier.dismissLetters([letter]);
        exchange.runNow();
      }
    },

    onLaunch() {
      unsubscribers = [
        subscribeToSession(services, handleSessionChange),
        subscribeToResume(platform, exchange.runNow),
        realtime.subscribe(({ type }) => {
          if (type === 'ready' || type === 'lettersChanged') {
            exchange.runNow();
          }
        }),
        push.onMessage(refresh),
        push.onOpen(({ letterId }) => setOpenedLetterId(letterId)),
      ];
      startSession();
    },

    async onDispose() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      await Promise.all([exchange.stop(), downloads.stop()]);
    },
  };
}
