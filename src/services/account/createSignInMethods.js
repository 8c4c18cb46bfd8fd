import { parseEmail } from '../../domain/account/parseEmail';

export function createSignInMethods({ platform, api, startSession }) {
  return {
    /** Mails a code, and resolves with the address as the server knows it. */
    async requestCode(typedEmail) {
      const email = parseEmail(typedEmail);
      await api.post('/auth/code', { body: { email } });
      return email;
    },

    /** `linkToken` also joins a provider's identity to the account. */
    async verifyCode({ email, code, linkToken }) {
      const body = { email, code, linkToken };
      await startSession(await api.post('/auth/verify', { body }));
    },

    /**
     * Resolves with `{ status: 'signedIn' | 'cancelled' }`, or with
     * `{ status: 'needsCode', email, linkToken }` after mailing a code.
     */
    async signInWithProvider(provider) {
      const grant = await platform.identity.authorize(provider);
      if (!grant) {
        return { status: 'cancelled' };
      }
      const { session, link } = await api.post('/auth/token', { body: grant });
      if (link) {
        await api.post('/auth/code', { body: { email: link.email } });
        return { status: 'needsCode', ...link };
      }
      await startSession(session);
      return { status: 'signedIn' };
    },
  };
}
