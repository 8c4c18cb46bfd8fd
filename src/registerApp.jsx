import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';
import { createPhonePlatform } from './platform/createPhonePlatform';
import { syncNativeAppearance } from './platform/syncNativeAppearance';
import { createServices } from './services/createServices';

/**
 * Starts the app on a phone; `options` go to createPhonePlatform.
 *
 * The platform is built at once, because its adapters register the background
 * handlers that a headless start needs. The services start once, for the first
 * render or the first native event.
 */
export function registerApp(options) {
  let servicesPromise = null;

  async function startServices() {
    const services = await createServices(platform);
    syncNativeAppearance(services);
    return services;
  }

  function loadServices() {
    servicesPromise ??= startServices().catch(error => {
      // Lets the error screen's Retry launch again.
      servicesPromise = null;
      throw error;
    });
    return servicesPromise;
  }

  const platform = createPhonePlatform({
    ...options,
    waitForServices: loadServices,
  });

  function Root() {
    return <App platform={platform} loadServices={loadServices} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
