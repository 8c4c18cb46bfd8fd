import {
  SERVER_START_TIMEOUT_MS,
  startDevServer,
} from '../../dev/testing/startDevServer';
import { test as base, expect } from './fixtures';

export const test = base.extend({
  /** The real server, one for each worker; see dev/testing/startDevServer.js. */
  server: [
    async ({}, provideFixture) => {
      const server = await startDevServer();
      await provideFixture(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  /** `signIn(device, login)` skips the screens and resolves with the account. */
  async signIn({ server }, provideFixture) {
    await provideFixture(async (device, login) => {
      const session = await server.logIn(login);
      await device.run(
        ({ services }, newSession) => services.account.startSession(newSession),
        session,
      );
      return session.account;
    });
  },

  /** `openApp` and `signIn` together; a new address unless `email` is set. */
  async openSignedInApp({ server, openApp, signIn }, provideFixture) {
    await provideFixture(
      async ({ email, displayName, isPro, ...options } = {}) => {
        const device = await openApp({ apiUrl: server.url, ...options });
        const account = await signIn(device, { email, displayName, isPro });
        return { ...device, account, email: account.email };
      },
    );
  },
});

export { expect };
