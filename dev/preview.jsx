// One simulated phone. `?device=` names its storage and `?api=` its server.
import '../global.css';
import './preview/preview.css';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createServices } from '../src/services/createServices';
import { createBrowserStores } from './preview/createBrowserStores';
import { createPreviewPlatform } from './preview/createPreviewPlatform';
import { readSamplePhoto } from './preview/readSamplePhoto';
import { loadGeneratedJournal } from './sampleJournal/loadGeneratedJournal';
import { loadSampleGarden } from './sampleJournal/loadSampleGarden';
import { loadSampleJournal } from './sampleJournal/loadSampleJournal';
import { loadSampleSessions } from './sampleJournal/loadSampleSessions';

const parameters = new URLSearchParams(location.search);
const deviceName = parameters.get('device') ?? 'first';
const apiUrl = parameters.get('api') ?? 'http://localhost:8080';
const killedFlagKey = `tideleaf.${deviceName}.isKilled`;

async function startDevice() {
  const stores = await createBrowserStores(deviceName);
  const platform = await createPreviewPlatform({ apiUrl, stores });
  const root = createRoot(document.getElementById('root'));
  let servicesPromise = null;

  /** The controls that the dev panel and the end-to-end tests use. */
  const device = {
    platform,
    services: null,
    isRunning: false,

    /** Starts the services without a screen, as a lock-screen action does. */
    async loadServices() {
      servicesPromise ??= createServices(platform);
      try {
        device.services = await servicesPromise;
      } catch (error) {
        servicesPromise = null;
        throw error;
      }
      return device.services;
    },

    async launch() {
      sessionStorage.removeItem(killedFlagKey);
      await platform.appState.setState('active');
      root.render(
        <App platform={platform} loadServices={device.loadServices} />,
      );
      device.isRunning = true;
    },

    /** Ends the process with no unmount and no clean-up, as the system does. */
    async kill() {
      await stores.flush();
      sessionStorage.setItem(killedFlagKey, 'true');
      location.reload();
    },

    async reset() {
      await device.services?.dispose();
      await stores.erase();
      sessionStorage.removeItem(killedFlagKey);
      location.reload();
    },

    async loadSampleJournal() {
      const services = await device.loadServices();
      await loadSampleJournal(services, { readPhotoBytes: readSamplePhoto });
      await loadSampleSessions(services);
      await loadSampleGarden(services);
    },

    async loadGeneratedJournal(entryCount) {
      await loadGeneratedJournal(await device.loadServices(), { entryCount });
    },

    readSamplePhoto,
  };

  document.addEventListener('keydown', event => {
    if (event.key === 'Escape') {
      platform.system.pressBack();
    }
  });

  if (sessionStorage.getItem(killedFlagKey)) {
    await platform.appState.setState('background');
  } else {
    await device.launch();
  }
  window.device = device;
}

startDevice();
