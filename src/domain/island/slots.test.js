import fc from 'fast-check';
import { isOnIsland, resolveSlots, swapSlots } from './slots';

const buildPlants = slots => slots.map((slot, id) => ({ id, slot }));
const getSlots = plants => plants.map(plant => plant.slot);

test('moves the newer of two plants in one slot to the first empty slot', () => {
  expect(getSlots(resolveSlots(buildPlants([0, 0, 1])))).toEqual([0, 2, 1]);
});

test('stores a plant for which no slot is left', () => {
  const plants = resolveSlots(buildPlants(Array(13).fill(0)));

  expect(plants.at(-1).slot).toBeNull();
});

test('gives a plant with an out-of-range slot a valid one', () => {
  expect(getSlots(resolveSlots(buildPlants([40])))).toEqual([0]);
});

test('fills distinct slots with as many plants as fit', () => {
  fc.assert(
    fc.property(
      fc.array(fc.option(fc.nat(11)), { maxLength: 30, size: 'max' }),
      slots => {
        const plants = buildPlants(slots);
        const resolvedSlots = getSlots(resolveSlots(plants).filter(isOnIsland));
        const expectedCount = Math.min(12, plants.filter(isOnIsland).length);

        expect(resolvedSlots).toHaveLength(expectedCount);
        expect(new Set(resolvedSlots).size).toBe(expectedCount);
      },
    ),
    { seed: 5 },
  );
});

test('swaps two slots and leaves the others', () => {
  expect(getSlots(swapSlots(buildPlants([0, 5, 7, null]), 0, 5))).toEqual([
    5,
    0,
    7,
    null,
  ]);
});
