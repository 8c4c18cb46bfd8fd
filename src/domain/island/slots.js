import { SLOT_COUNT } from '../../constants/garden';

export const SLOT_INDEXES = Array.from(
  { length: SLOT_COUNT },
  (_, index) => index,
);

export const isOnIsland = plant => plant.slot !== null;

export const findPlantInSlot = (plants, slot) =>
  plants.find(plant => plant.slot === slot);

export const listEmptySlots = plants =>
  SLOT_INDEXES.filter(slot => !findPlantInSlot(plants, slot));

/**
 * Gives each slot at most one of `plants` (oldest first). The oldest claimant
 * keeps a slot; the others take the first empty ones, or else are stored.
 */
export function resolveSlots(plants) {
  const ownerIds = new Set(
    SLOT_INDEXES.map(slot => findPlantInSlot(plants, slot)?.id),
  );
  const emptySlots = listEmptySlots(plants);
  return plants.map(plant =>
    isOnIsland(plant) && !ownerIds.has(plant.id)
      ? { ...plant, slot: emptySlots.shift() ?? null }
      : plant,
  );
}

/** Exchanges the contents of two slots, either of which may be empty. */
export function swapSlots(plants, sourceSlot, targetSlot) {
  const nextSlots = new Map([
    [sourceSlot, targetSlot],
    [targetSlot, sourceSlot],
  ]);
  return plants.map(plant =>
    nextSlots.has(plant.slot)
      ? { ...plant, slot: nextSlots.get(plant.slot) }
      : plant,
  );
}
