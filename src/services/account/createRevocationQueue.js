import { Mutex } from 'async-mutex';
import { isRetryable } from '../../api/apiErrors';
import { createApiClient } from '../../api/createApiClient';

const TOKENS_KEY = 'tokensToRevoke';
const HAS_TOKENS_SETTING = { key: 'hasTokensToRevoke', defaultValue: false };
const REVOCATION_TIMEOUT_MS = 5000;

/** Lets the user sign out offline: the token is revoked on reconnecting. */
export function createRevocationQueue({ platform, settings }) {
  const { secureStorage } = platform;
  const mutex = new Mutex();

  const loadTokens = async () =>
    settings.get(HAS_TOKENS_SETTING)
      ? (JSON.parse(await secureStorage.get(TOKENS_KEY)) ?? [])
      : [];

  async function saveTokens(tokens) {
    await (tokens.length > 0
      ? secureStorage.set(TOKENS_KEY, JSON.stringify(tokens))
      : secureStorage.remove(TOKENS_KEY));
    settings.set(HAS_TOKENS_SETTING, tokens.length > 0);
  }

  /** Resolves with whether the token no longer works. */
  async function tryRevoke(token) {
    const api = createApiClient({ platform, getToken: async () => token });
    try {
      await api.post('/auth/sign-out', { timeoutMs: REVOCATION_TIMEOUT_MS });
      return true;
    } catch (error) {
      return !isRetryable(error);
    }
  }

  return {
    add: token =>
      mutex.runExclusive(async () =>
        saveTokens([...(await loadTokens()), token]),
      ),

    flush: () =>
      mutex.runExclusive(async () => {
        const tokens = await loadTokens();
        if (tokens.length > 0) {
          const results = await Promise.all(tokens.map(tryRevoke));
          await saveTokens(tokens.filter((_token, index) => !results[index]));
        }
      }),
  };
}
