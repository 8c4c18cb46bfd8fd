import { v4 as createUuid } from 'uuid';
import { AppError } from '../../domain/AppError';

const SESSION_SETTING = { key: 'session', defaultValue: null };
const TOKEN_KEY = 'sessionToken';

/**
 * The session: `{ account, deviceId, isExpired, publishedThemeId }` in
 * settings, and its token in the keychain, which is read on first use.
 */
export function createSessionStore({ platform, settings, changes }) {
  const { secureStorage } = platform;
  let token = null;

  const get = () => settings.get(SESSION_SETTING);
  const isActive = () => get() !== null && !get().isExpired;

  function save(session) {
    if (JSON.stringify(session) !== JSON.stringify(get())) {
      settings.set(SESSION_SETTING, session);
      changes.publish('account', { source: 'device' });
    }
  }

  function update(fields) {
    if (get()) {
      save({ ...get(), ...fields });
    }
  }

  async function loadToken() {
    let storedToken;
    try {
      storedToken = await secureStorage.get(TOKEN_KEY);
    } catch (cause) {
      // As on an iPhone that has not been unlocked since it started.
      throw new AppError('unavailable', 'Keychain read failed', { cause });
    }
    token ??= storedToken;
    // A phone restored from a backup has the settings but not the keychain.
    if (!token) {
      update({ isExpired: true });
    }
  }

  return {
    get,
    isActive,
    update,

    async getToken() {
      if (isActive() && !token) {
        await loadToken();
      }
      return isActive() ? token : null;
    },

    /** A new `deviceId` keeps two phones restored from one backup apart. */
    async start(session) {
      await secureStorage.set(TOKEN_KEY, session.token);
      token = session.token;
      save({ account: session.account, deviceId: createUuid() });
    },

    async clear() {
      token = null;
      save(null);
      await secureStorage.remove(TOKEN_KEY);
    },
  };
}
