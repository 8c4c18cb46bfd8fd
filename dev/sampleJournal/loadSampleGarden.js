import { createGardenRepository } from '../../src/database/island/createGardenRepository';
import { getGrowthMin } from '../../src/domain/island/growth';

const SAMPLE_PLANTS = [
  { speciesId: 'lemon-tree', slot: 0, growthMin: 300 },
  { speciesId: 'coconut-palm', slot: 3, growthMin: 300 },
  { speciesId: 'monstera', slot: 4, growthMin: 300 },
  { speciesId: 'hibiscus', slot: 7, growthMin: 300 },
  { speciesId: 'lavender', slot: 8, growthMin: 300 },
  { speciesId: 'red-maple', slot: 2, growthMin: 240 },
  { speciesId: 'sunflower', slot: 5, growthMin: 150 },
  { speciesId: 'agave', slot: 9, growthMin: 70 },
  { speciesId: 'moonflower', slot: 10, growthMin: 30 },
];

/**
 * Adds plants, each dated before enough of the stored sessions to have about
 * its `growthMin`. The IDs are fixed, so loading twice adds nothing.
 */
export async function loadSampleGarden({
  database,
  platform,
  changes,
  syncClock,
}) {
  const repository = createGardenRepository(database);
  const nowMs = platform.clock.now();
  const sessions = await repository.listSessionsUntil(nowMs);
  const plantingTimes = sessions.map(
    session => session.endedAt - session.focusedSec * 1000,
  );

  const plants = SAMPLE_PLANTS.map(({ speciesId, slot, growthMin }) => ({
    id: `sample-${speciesId}`,
    speciesId,
    slot,
    plantedAt:
      plantingTimes.find(time => getGrowthMin(time, sessions) >= growthMin) ??
      nowMs,
  }));
  await database.runExclusive(() =>
    repository.savePlants(plants, syncClock.getNowMs()),
  );
  changes.publish('garden');
}
