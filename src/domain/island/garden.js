import { SPECIES } from '../../constants/garden';
import { getGrowthMin, getStage, isFullyGrown } from './growth';
import { getSeedBalance } from './seeds';
import { isOnIsland, resolveSlots } from './slots';

export const findSpecies = speciesId =>
  SPECIES.find(species => species.id === speciesId);

export const isProSpecies = species => species.themeId !== undefined;

/**
 * Derives the garden from stored `plants` (oldest first) and `sessions` (newest
 * first). A species from a newer app version is hidden, but its seed is spent.
 */
export function buildGarden({ plants, sessions, totalFocusedSec }) {
  const knownPlants = plants.filter(plant => findSpecies(plant.speciesId));
  const grownPlants = resolveSlots(knownPlants).map(plant => {
    const growthMin = getGrowthMin(plant.plantedAt, sessions);
    return { ...plant, growthMin, stage: getStage(growthMin) };
  });
  const collectedIds = grownPlants
    .filter(isFullyGrown)
    .map(plant => plant.speciesId);

  return {
    plants: grownPlants,
    collectedSpeciesIds: [...new Set(collectedIds)],
    ...getSeedBalance({ totalFocusedSec, plantCount: plants.length }),
  };
}

/**
 * The plant nearest to fully grown, else the newest grown one, else null.
 * `plants` are oldest first, which is also by descending growth.
 */
export function getFeaturedPlant(plants) {
  const islandPlants = plants.filter(isOnIsland);
  return (
    islandPlants.find(plant => !isFullyGrown(plant)) ??
    islandPlants.at(-1) ??
    null
  );
}

/** Stored plants that look alike, as `{ plant, count }`. */
export function groupStoredPlants(plants) {
  const groupsByKey = new Map();
  for (const plant of plants.filter(other => !isOnIsland(other))) {
    const key = `${plant.speciesId}:${plant.stage}`;
    const count = (groupsByKey.get(key)?.count ?? 0) + 1;
    groupsByKey.set(key, { plant, count });
  }
  return [...groupsByKey.values()];
}
