import { openDatabase } from '../database/openDatabase';
import { createChangeFeed } from './createChangeFeed';
import { createSettingsService } from './createSettingsService';
import { createSyncClock } from './createSyncClock';
import { createEntitlementService } from './pro/createEntitlementService';
import { createJournalService } from './journal/createJournalService';
import { createFavoritesService } from './journal/createFavoritesService';
import { createSoundService } from './focus/createSoundService';
import { createFocusService } from './focus/createFocusService';
import { createStatsService } from './focus/createStatsService';
import { createIslandService } from './island/createIslandService';
import { createGardenService } from './island/createGardenService';
import { createPostcardService } from './island/createPostcardService';
import { createLockService } from './lock/createLockService';
import { createExportService } from './export/createExportService';
import { createAccountService } from './account/createAccountService';
import { createPurchaseService } from './pro/createPurchaseService';
import { createRealtimeService } from './realtime/createRealtimeService';
import { createSyncService } from './sync/createSyncService';
import { createFriendService } from './letters/createFriendService';
import { createLetterService } from './letters/createLetterService';

// Each factory receives the core services and every service listed above it.
const SERVICE_FACTORIES = {
  entitlement: createEntitlementService,
  journal: createJournalService,
  favorites: createFavoritesService,
  sounds: createSoundService,
  focus: createFocusService,
  stats: createStatsService,
  island: createIslandService,
  garden: createGardenService,
  postcards: createPostcardService,
  lock: createLockService,
  exporter: createExportService,
  account: createAccountService,
  purchases: createPurchaseService,
  realtime: createRealtimeService,
  sync: createSyncService,
  friends: createFriendService,
  letters: createLetterService,
};

/**
 * Opens the database and wires all services to `platform`. A service with
 * listeners or timers sets them up in `onLaunch` and removes them in
 * `onDispose`.
 */
export async function createServices(platform) {
  const database = await openDatabase(platform.database);
  const changes = createChangeFeed();
  const syncClock = createSyncClock(platform);
  const settings = createSettingsService({
    storage: platform.storage,
    changes,
    syncClock,
  });

  const services = { platform, database, changes, syncClock, settings };
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = await createService(services);
  }

  const features = Object.keys(SERVICE_FACTORIES).map(name => services[name]);
  for (const feature of features) {
    await feature.onLaunch?.();
  }

  async function dispose() {
    for (const feature of features.toReversed()) {
      await feature.onDispose?.();
    }
    await database.close();
  }

  return { ...services, dispose };
}
