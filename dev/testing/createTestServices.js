import { createServices } from '../../src/services/createServices';
import { createTestPlatform } from '../createTestPlatform';

const launchedServices = [];

afterEach(() =>
  Promise.all(launchedServices.splice(0).map(services => services.dispose())),
);

/** Launches the services and disposes of them after the test. */
export async function createTestServices(platform) {
  const services = await createServices(
    platform ?? (await createTestPlatform()),
  );
  launchedServices.push(services);
  return services;
}
