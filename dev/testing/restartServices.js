import { createTestServices } from './createTestServices';

/** Ends the app, lets `downtimeMs` pass and launches it on the same device. */
export async function restartServices(services, downtimeMs = 0) {
  await services.dispose();
  services.platform.clock.advance(downtimeMs);
  return createTestServices(services.platform);
}
