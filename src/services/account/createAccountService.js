import { Mutex } from 'async-mutex';
import { ignoreAppError } from '../../api/apiErrors';
import { createApiClient } from '../../api/createApiClient';
import { getCachedExpiry } from '../../domain/account/getCachedExpiry';
import { logFailure } from '../logFailure';
import { subscribeToResume } from '../subscribeToResume';
import { createRevocationQueue } from './createRevocationQueue';
import { createSessionStore } from './createSessionStore';
import { createSignInMethods } from './createSignInMethods';
import { createThemePublisher } from './createThemePublisher';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

export function createAccountService(services) {
  const { platform, changes, entitlement, island } = services;
  const session = createSessionStore(services);
  const revocations = createRevocationQueue(services);
  // Responses that describe the account must be applied in request order.
  const accountMutex = new Mutex();
  let isDeleting = false;
  let unsubscribers = [];

  function expireSession() {
    // Deletion closes the WebSocket before its own response arrives.
    if (!isDeleting) {
      session.update({ isExpired: true });
    }
  }

  const api = createApiClient({
    platform,
    getToken: session.getToken,
    onRefusal({ code }) {
      if (code === 'unauthorized') {
        expireSession();
      } else if (code === 'pro_required') {
        entitlement.setExpiresAt(null);
        // The refusal may predate a purchase that has since been verified.
        refreshInBackground();
      }
    },
  });

  /** @param {Schemas['Entitlement']} serverEntitlement */
  function cacheEntitlement(serverEntitlement) {
    entitlement.setExpiresAt(
      getCachedExpiry(serverEntitlement, platform.clock.now()),
    );
  }

  /** @param {() => Promise<Schemas['Account']>} requestAccount */
  const loadAccount = requestAccount =>
    accountMutex.runExclusive(async () => {
      const account = await requestAccount();
      session.update({ account });
      cacheEntitlement(account.entitlement);
    });

  const refresh = () => loadAccount(() => api.get('/account'));
  const updateProfile = body =>
    loadAccount(() => api.patch('/account', { body }));

  const publishTheme = createThemePublisher({ session, island, updateProfile });

  function refreshInBackground() {
    if (session.isActive()) {
      refresh().then(publishTheme, ignoreAppError);
    }
  }

  /** A keychain that cannot be read keeps its tokens for the next attempt. */
  const flushRevocations = () =>
    revocations.flush().catch(logFailure('Revoking session tokens'));

  /** @param {Schemas['Session']} newSession */
  async function startSession(newSession) {
    // Another account's Pro must not start a sync for this one.
    if (session.get()?.account.id !== newSession.account.id) {
      entitlement.setExpiresAt(null);
    }
    await session.start(newSession);
    cacheEntitlement(newSession.account.entitlement);
  }

  async function endSession() {
    const clearing = session.clear();
    entitlement.setExpiresAt(null);
    await clearing;
  }

  return {
    api,
    ...createSignInMethods({ platform, api, startSession }),
    startSession,
    expireSession,
    refresh,
    getToken: session.getToken,
    isSignedIn: session.isActive,
    getDeviceId: () => session.get()?.deviceId ?? null,

    /** @returns {Schemas['Account'] | null} */
    getAccount: () => session.get()?.account ?? null,

    /** 'expired' follows a 401, and keeps the profile and the cached Pro flag. */
    getState() {
      if (!session.get()) {
        return 'signedOut';
      }
      return session.isActive() ? 'signedIn' : 'expired';
    },

    setDisplayName: name => updateProfile({ displayName: name.trim() }),

    replaceIslandCode: () =>
      loadAccount(() => api.post('/account/island-code')),

    /** Has the server verify a store purchase and bind it to this account. */
    submitReceipt: ({ store, receipt }) =>
      loadAccount(async () => {
        const body = { store, receipt };
        const verified = await api.post('/entitlement/receipts', { body });
        return { ...session.get().account, entitlement: verified };
      }),

    async signOut() {
      const token = await session.getToken();
      if (token) {
        await revocations.add(token);
      }
      await endSession();
      await flushRevocations();
    },

    async deleteAccount() {
      isDeleting = true;
      try {
        await api.delete('/account');
        await endSession();
      } catch (error) {
        if (error.code === 'unauthorized') {
          session.update({ isExpired: true });
        }
        throw error;
      } finally {
        isDeleting = false;
      }
    },

    onLaunch() {
      unsubscribers = [
        subscribeToResume(platform, () => {
          flushRevocations();
          refreshInBackground();
        }),
        changes.subscribe(({ topic, hasExpired }) => {
          if (topic === 'settings') {
            publishTheme();
          }
          // The subscription has usually been renewed.
          if (hasExpired) {
            refreshInBackground();
          }
        }),
      ];
      flushRevocations();
      refreshInBackground();
    },

    onDispose() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}
