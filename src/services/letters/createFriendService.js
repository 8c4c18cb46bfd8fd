import { createFriendRepository } from '../../database/letters/createFriendRepository';
import { parseIslandCode } from '../../domain/letters/islandCode';
import { logFailure } from '../logFailure';
import { subscribeToResume } from '../subscribeToResume';
import {
  createAccountTask,
  getAccountId,
  publishCorrespondence,
  subscribeToSession,
} from './accountScope';

/** The server owns the list; the device keeps a copy for offline use. */
export function createFriendService(services) {
  const { platform, database, changes, account, realtime } = services;
  const { api } = account;
  const repository = createFriendRepository(database);
  let unsubscribers = [];

  const task = createAccountTask(services, async ({ accountId, request }) => {
    const { friends } = await request(() => api.get('/friends'));
    await repository.replaceFriends(accountId, friends);
    publishCorrespondence(changes);
  });

  async function refreshAfter(pendingChange) {
    const result = await pendingChange;
    await task.runNow();
    return result;
  }

  function handleSessionChange(formerAccountId) {
    if (formerAccountId) {
      task
        .runBetweenRuns(() => repository.deleteFriends(formerAccountId))
        .catch(logFailure('Deleting the friends of a signed-out account'));
    }
    task.runNow();
  }

  return {
    refresh: task.runNow,
    listFriends: () => repository.listFriends(getAccountId(account), 'active'),
    listBlocked: () => repository.listFriends(getAccountId(account), 'blocked'),

    /** Resolves with the new friend. `input` is the code as it was typed. */
    async addFriend(input) {
      const body = { islandCode: parseIslandCode(input) };
      return refreshAfter(api.post('/friends', { body }));
    },

    removeFriend: userId =>
      refreshAfter(
        api.delete('/friends/{userId}', { params: { path: { userId } } }),
      ),
    blockFriend: userId =>
      refreshAfter(api.post('/friends/block', { body: { userId } })),
    unblockFriend: userId =>
      refreshAfter(api.post('/friends/unblock', { body: { userId } })),

    onLaunch() {
      unsubscribers = [
        subscribeToSession(services, handleSessionChange),
        subscribeToResume(platform, task.runNow),
        realtime.subscribe(({ type }) => {
          if (type === 'ready' || type === 'friendsChanged') {
            task.runNow();
          }
        }),
      ];
      task.runNow();
    },

    onDispose() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      return task.stop();
    },
  };
}
