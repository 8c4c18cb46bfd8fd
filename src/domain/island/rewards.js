import { getFeaturedPlant } from './garden';
import { isFullyGrown } from './growth';

/**
 * What a session changed, given the garden just `before` and `after` it ended.
 * Both list the same plants in the same order. Each of `grownPlants` has an
 * `outcome`: 'collected', 'advanced' (to a new stage) or 'grew'.
 */
export function getRewards(before, after) {
  const collectedIds = new Set(before.collectedSpeciesIds);

  function getOutcome(plant, previousPlant) {
    if (plant.stage === previousPlant.stage) {
      return 'grew';
    }
    const isNewSpecies =
      isFullyGrown(plant) && !collectedIds.has(plant.speciesId);
    return isNewSpecies ? 'collected' : 'advanced';
  }

  const grownPlants = after.plants.flatMap((plant, index) =>
    plant.growthMin > before.plants[index].growthMin
      ? { ...plant, outcome: getOutcome(plant, before.plants[index]) }
      : [],
  );
  const findByOutcome = outcome =>
    grownPlants.find(plant => plant.outcome === outcome);

  return {
    grownPlants,
    featuredPlant:
      findByOutcome('collected') ??
      findByOutcome('advanced') ??
      grownPlants[0] ??
      getFeaturedPlant(after.plants),
    earnedSeedCount: after.seedCount - before.seedCount,
  };
}
