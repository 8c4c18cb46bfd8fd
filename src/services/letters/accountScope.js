import { AppError } from '../../domain/AppError';
import { createBackgroundTask } from '../sync/createBackgroundTask';

export const getAccountId = account => account.getAccount()?.id ?? null;

/** Letters show their correspondent's status, and friends their last letter. */
export function publishCorrespondence(changes) {
  changes.publish('friends', { source: 'device' });
  changes.publish('letters', { source: 'device' });
}

/**
 * A background task for the signed-in account. `work({ accountId, request })`
 * calls the server through `request(api => ...)`, which rejects once another
 * account is signed in, so one account's data never travels with another's token.
 */
export function createAccountTask({ platform, changes, account }, work) {
  return createBackgroundTask({
    canRun: () => account.isSignedIn() && platform.network.isOnline(),
    onChange: () => changes.publish('letterSync', { source: 'device' }),
    work(shouldContinue) {
      const accountId = getAccountId(account);
      async function request(send) {
        if (!shouldContinue() || accountId !== getAccountId(account)) {
          throw new AppError(
            'session_changed',
            `task of account ${accountId} was interrupted`,
          );
        }
        return send(account.api);
      }
      return work({ accountId, request });
    },
  });
}

/**
 * Calls `listener(formerAccountId)` after each sign-in, sign-out or expiry.
 * `formerAccountId` is null unless an account has left the device.
 */
export function subscribeToSession({ changes, account }, listener) {
  const getSessionKey = () => `${account.getState()} ${account.getDeviceId()}`;
  let sessionKey = getSessionKey();
  let accountId = getAccountId(account);

  return changes.subscribe(({ topic }) => {
    if (topic === 'account' && sessionKey !== getSessionKey()) {
      const previousAccountId = accountId;
      sessionKey = getSessionKey();
      accountId = getAccountId(account);
      listener(previousAccountId === accountId ? null : previousAccountId);
    }
  });
}
