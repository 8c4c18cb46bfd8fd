import { v4 as createUuid } from 'uuid';
import { createGardenRepository } from '../../database/island/createGardenRepository';
import { AppError } from '../../domain/AppError';
import {
  buildGarden,
  findSpecies,
  isProSpecies,
} from '../../domain/island/garden';
import {
  getFullyGrownAt,
  getSessionGrowthMin,
  isFullyGrown,
} from '../../domain/island/growth';
import { getRewards } from '../../domain/island/rewards';
import {
  listEmptySlots,
  SLOT_INDEXES,
  swapSlots,
} from '../../domain/island/slots';

// Sessions from a device whose clock is ahead count too.
const MAX_TIMESTAMP = Number.MAX_SAFE_INTEGER;

/** Returns `slot` if it is empty, or the first empty slot if it is omitted. */
function selectEmptySlot(plants, slot) {
  const emptySlots = listEmptySlots(plants);
  if (emptySlots.length === 0) {
    throw new AppError('noEmptySlot', 'Every slot is occupied');
  }
  if (slot !== undefined && !emptySlots.includes(slot)) {
    throw new AppError('slotUnavailable', `Slot ${slot} is not an empty slot`);
  }
  return slot ?? emptySlots[0];
}

function getPlant(plants, plantId) {
  const plant = plants.find(other => other.id === plantId);
  if (!plant) {
    throw new Error(`Plant ${plantId} does not exist`);
  }
  return plant;
}

const setSlot = (plants, targetPlant, slot) =>
  plants.map(plant => (plant === targetPlant ? { ...plant, slot } : plant));

export function createGardenService({
  platform,
  database,
  changes,
  syncClock,
  entitlement,
  focus,
}) {
  const repository = createGardenRepository(database);
  let unsubscribe;

  async function deriveGarden(plants, maxEndedAt = MAX_TIMESTAMP) {
    const [sessions, totalFocusedSec] = await Promise.all([
      repository.listSessionsUntil(maxEndedAt),
      repository.getTotalFocusedSec(maxEndedAt),
    ]);
    return buildGarden({ plants, sessions, totalFocusedSec });
  }

  /**
   * Stores the plants that `getNextPlants(garden)` returns. That includes slots
   * resolved after a sync conflict, so no plant moves unless the user moves it.
   */
  async function updatePlants(getNextPlants) {
    await database.runExclusive(async () => {
      const storedPlants = await repository.listPlants();
      const storedSlotsById = new Map(
        storedPlants.map(plant => [plant.id, plant.slot]),
      );
      const changedPlants = getNextPlants(
        await deriveGarden(storedPlants),
      ).filter(plant => plant.slot !== storedSlotsById.get(plant.id));
      if (changedPlants.length > 0) {
        await repository.savePlants(changedPlants, syncClock.getNowMs());
      }
    });
    changes.publish('garden');
  }

  function assertSpeciesAvailable(speciesId) {
    const species = findSpecies(speciesId);
    if (!species) {
      throw new Error(`Species ${speciesId} does not exist`);
    }
    if (isProSpecies(species) && !entitlement.isPro()) {
      throw new AppError('proSpecies', `Species ${speciesId} requires Pro`);
    }
  }

  return {
    /** Returns `{ plants, collectedSpeciesIds, seedCount, minToNextSeed }`. */
    getGarden: async () => deriveGarden(await repository.listPlants()),

    /** When the first plant of a species became fully grown, or null. */
    async getCollectedAt(speciesId) {
      const plants = await repository.listPlants();
      const firstPlant = plants.find(plant => plant.speciesId === speciesId);
      return firstPlant
        ? getFullyGrownAt(
            await repository.listSessionsAfter(firstPlant.plantedAt),
          )
        : null;
    },

    async getSessionRewards(sessionId) {
      const session = await focus.getSession(sessionId);
      const plants = (await repository.listPlants()).filter(
        plant => plant.plantedAt < session.endedAt,
      );
      const before = await deriveGarden(plants, session.endedAt - 1);
      const after = await deriveGarden(plants, session.endedAt);
      return {
        ...getRewards(before, after),
        growthMin: getSessionGrowthMin(session),
      };
    },

    /** Spends a seed. Without `slot`, the plant takes the first empty one. */
    plantSeed: ({ speciesId, slot }) =>
      updatePlants(({ plants, seedCount }) => {
        assertSpeciesAvailable(speciesId);
        if (seedCount === 0) {
          throw new AppError('noSeeds', 'seedCount is 0');
        }
        return [
          ...plants,
          {
            id: createUuid(),
            speciesId,
            plantedAt: platform.clock.now(),
            slot: selectEmptySlot(plants, slot),
          },
        ];
      }),

    /** Swaps with the plant in `targetSlot`, if there is one. */
    movePlant: ({ sourceSlot, targetSlot }) =>
      updatePlants(({ plants }) => {
        if (
          ![sourceSlot, targetSlot].every(slot => SLOT_INDEXES.includes(slot))
        ) {
          throw new RangeError(
            `sourceSlot ${sourceSlot} or targetSlot ${targetSlot} is out of range`,
          );
        }
        return swapSlots(plants, sourceSlot, targetSlot);
      }),

    storePlant: plantId =>
      updatePlants(({ plants }) => {
        const plant = getPlant(plants, plantId);
        if (!isFullyGrown(plant)) {
          throw new AppError(
            'plantNotGrown',
            `Plant ${plantId} is at stage ${plant.stage}`,
          );
        }
        return setSlot(plants, plant, null);
      }),

    /** Returns a stored plant to the first empty slot. */
    restorePlant: plantId =>
      updatePlants(({ plants }) =>
        setSlot(plants, getPlant(plants, plantId), selectEmptySlot(plants)),
      ),

    onLaunch() {
      unsubscribe = changes.subscribe(({ topic }) => {
        if (topic === 'focus') {
          changes.publish('garden', { source: 'device' });
        }
      });
    },

    onDispose: () => unsubscribe(),
  };
}
