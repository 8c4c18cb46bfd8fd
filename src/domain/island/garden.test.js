import { buildGarden, getFeaturedPlant, groupStoredPlants } from './garden';

const buildPlant = (id, stage, slot) => ({
  id,
  speciesId: 'agave',
  stage,
  slot,
});

test('hides an unknown species but counts its seed', () => {
  const plants = [{ id: 'a', speciesId: 'baobab', slot: 0, plantedAt: 1 }];

  expect(
    buildGarden({ plants, sessions: [], totalFocusedSec: 0 }),
  ).toMatchObject({ plants: [], seedCount: 2 });
});

test('features the oldest plant that is still growing', () => {
  const plants = [
    buildPlant('a', 3, 0),
    buildPlant('b', 2, 1),
    buildPlant('c', 0, 2),
  ];

  expect(getFeaturedPlant(plants).id).toBe('b');
});

test('features no stored plant', () => {
  expect(getFeaturedPlant([buildPlant('a', 3, null)])).toBeNull();
});

test('groups stored plants of one species and stage', () => {
  const plants = [
    buildPlant('a', 3, null),
    buildPlant('b', 3, null),
    buildPlant('c', 3, 4),
  ];

  expect(groupStoredPlants(plants)).toEqual([{ plant: plants[1], count: 2 }]);
});
