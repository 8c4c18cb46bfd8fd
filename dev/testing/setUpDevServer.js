import { createTestPlatform } from '../createTestPlatform';
import { createTestServices } from './createTestServices';
import { SERVER_START_TIMEOUT_MS, startDevServer } from './startDevServer';

/**
 * Runs a server for one Jest file. Inside tests, the returned object also has
 * everything that `startDevServer` returns.
 */
export function setUpDevServer() {
  const server = {
    createPlatform: () => createTestPlatform({ apiUrl: server.url }),

    launchGuest: async platform =>
      createTestServices(platform ?? (await server.createPlatform())),

    /** Resolves with signed-in services; a new address unless `email` is set. */
    async launchDevice({ platform, ...login } = {}) {
      const services = await server.launchGuest(platform);
      await services.account.startSession(await server.logIn(login));
      return services;
    },
  };

  beforeAll(async () => {
    Object.assign(server, await startDevServer());
  }, SERVER_START_TIMEOUT_MS);
  // The previous test may have stopped it.
  beforeEach(() => server.start());
  afterAll(() => server.dispose?.());

  return server;
}
