import { addFocus } from '../../../dev/testing/addFocus';
import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  buildSaveReceivedPlant,
  toPlantPayload,
} from '../../database/island/plantRecords';

const HOUR_SEC = 3600;
let services;
let garden;

beforeEach(async () => {
  services = await createTestServices();
  services.platform.clock.set('2027-01-10T09:00:00Z');
  ({ garden } = services);
});

const listPlants = async () => (await garden.getGarden()).plants;
const getSeedCount = async () => (await garden.getGarden()).seedCount;
const getSlotsBySpecies = async () =>
  Object.fromEntries(
    (await listPlants()).map(plant => [plant.speciesId, plant.slot]),
  );

async function growPlant(speciesId, slot) {
  await garden.plantSeed({ speciesId, slot });
  await addFocus(services, 5 * HOUR_SEC);
  return (await listPlants()).at(-1);
}

describe('planting', () => {
  test('spends one of three initial seeds on the first empty slot', async () => {
    await garden.plantSeed({ speciesId: 'agave' });

    expect(await garden.getGarden()).toMatchObject({
      seedCount: 2,
      plants: [{ speciesId: 'agave', slot: 0, stage: 0 }],
    });
  });

  test('spends no more seeds than exist when calls overlap', async () => {
    const results = await Promise.allSettled(
      Array.from({ length: 4 }, () => garden.plantSeed({ speciesId: 'agave' })),
    );

    expect(results.at(-1).reason.code).toBe('noSeeds');
    expect(await listPlants()).toHaveLength(3);
  });

  test('refuses an occupied slot', async () => {
    await garden.plantSeed({ speciesId: 'agave', slot: 4 });

    await expect(
      garden.plantSeed({ speciesId: 'hibiscus', slot: 4 }),
    ).rejects.toMatchObject({ code: 'slotUnavailable' });
  });

  test('refuses a thirteenth plant', async () => {
    await addFocus(services, 10 * HOUR_SEC);
    await Promise.all(
      Array.from({ length: 12 }, () =>
        garden.plantSeed({ speciesId: 'agave' }),
      ),
    );

    await expect(
      garden.plantSeed({ speciesId: 'agave' }),
    ).rejects.toMatchObject({ code: 'noEmptySlot' });
  });

  test('keeps the seed when the write fails', async () => {
    services.platform.disk.isFull = true;

    await expect(garden.plantSeed({ speciesId: 'agave' })).rejects.toThrow(
      'disk is full',
    );
    expect(await getSeedCount()).toBe(3);
  });

  test('refuses a Pro species without Pro', async () => {
    await expect(
      garden.plantSeed({ speciesId: 'snow-pine' }),
    ).rejects.toMatchObject({ code: 'proSpecies' });
  });

  test('keeps growing a Pro species after Pro lapses', async () => {
    services.entitlement.setExpiresAt(services.platform.clock.now() + 1000);

    expect(await growPlant('snow-pine')).toMatchObject({ slot: 0, stage: 3 });
  });
});

describe('growth and seeds', () => {
  test('grows each plant only by the sessions after its planting', async () => {
    await garden.plantSeed({ speciesId: 'agave' });
    await addFocus(services, 100 * 60);
    await garden.plantSeed({ speciesId: 'hibiscus' });
    await addFocus(services, 30 * 60);

    expect(await listPlants()).toMatchObject([
      { growthMin: 130, stage: 2 },
      { growthMin: 30, stage: 1 },
    ]);
  });

  test('earns a seed across several short sessions', async () => {
    await addFocus(services, 1230);
    await addFocus(services, 1230);
    expect(await getSeedCount()).toBe(3);

    await addFocus(services, 1140);
    expect(await getSeedCount()).toBe(4);
  });

  test('counts nothing for an abandoned session', async () => {
    await addFocus(services, HOUR_SEC - 30);
    await addFocus(services, 59);

    expect(await getSeedCount()).toBe(3);
  });

  test('collects a species at the end of its 300th one-minute session', async () => {
    await garden.plantSeed({ speciesId: 'agave' });
    for (let index = 0; index < 305; index++) {
      await addFocus(services, 60);
    }

    expect((await garden.getGarden()).collectedSpeciesIds).toEqual(['agave']);
    expect(await garden.getCollectedAt('agave')).toBe(
      Date.parse('2027-01-10T14:00:00Z'),
    );
  });

  test('has no collection date while the plant is growing', async () => {
    await garden.plantSeed({ speciesId: 'agave' });
    await addFocus(services, 299 * 60);

    expect(await garden.getCollectedAt('agave')).toBeNull();
  });

  test('publishes a garden change when a session is stored', async () => {
    const listener = jest.fn();
    services.changes.subscribe(listener);

    await addFocus(services, 60);

    expect(listener).toHaveBeenCalledWith({
      topic: 'garden',
      source: 'device',
    });
  });
});

describe('arranging', () => {
  test.each([
    ['moves to an empty slot', 11, { agave: 11, hibiscus: 1 }],
    ['swaps with an occupied slot', 1, { agave: 1, hibiscus: 0 }],
  ])('%s', async (_name, targetSlot, expectedSlots) => {
    await garden.plantSeed({ speciesId: 'agave' });
    await garden.plantSeed({ speciesId: 'hibiscus' });

    await garden.movePlant({ sourceSlot: 0, targetSlot });

    expect(await getSlotsBySpecies()).toEqual(expectedSlots);
  });

  test('rejects a slot out of range', async () => {
    await expect(
      garden.movePlant({ sourceSlot: 0, targetSlot: 12 }),
    ).rejects.toThrow(RangeError);
  });

  test('stores a grown plant without a refund or a loss from the collection', async () => {
    const { id } = await growPlant('agave');

    await garden.storePlant(id);

    expect(await garden.getGarden()).toMatchObject({
      plants: [{ slot: null }],
      seedCount: 7,
      collectedSpeciesIds: ['agave'],
    });
  });

  test('puts a stored plant back in the first empty slot', async () => {
    const { id } = await growPlant('agave');
    await garden.storePlant(id);
    await garden.plantSeed({ speciesId: 'hibiscus' });

    await garden.restorePlant(id);

    expect(await getSlotsBySpecies()).toEqual({ hibiscus: 0, agave: 1 });
  });

  test('refuses to store a growing plant', async () => {
    await garden.plantSeed({ speciesId: 'agave' });
    const [{ id }] = await listPlants();

    await expect(garden.storePlant(id)).rejects.toMatchObject({
      code: 'plantNotGrown',
    });
  });
});

describe('synced plants', () => {
  const receivePlant = (id, payload) =>
    services.database.executeBatch([
      buildSaveReceivedPlant({ id, payload, updatedAt: 9e12, baseVersion: 7 }),
    ]);
  const getRow = async id =>
    (
      await services.database.query('SELECT * FROM plants WHERE id = ?', [id])
    )[0];

  test('round-trips a payload', async () => {
    const payload = { speciesId: 'agave', slot: null, plantedAt: 1000 };

    await receivePlant('a', payload);

    expect(toPlantPayload(await getRow('a'))).toEqual(payload);
  });

  test('marks only a moved plant pending, with a later updated_at', async () => {
    await receivePlant('a', { speciesId: 'agave', slot: 0, plantedAt: 1 });
    await receivePlant('b', { speciesId: 'hibiscus', slot: 1, plantedAt: 2 });

    await garden.movePlant({ sourceSlot: 0, targetSlot: 5 });

    expect(await getRow('a')).toMatchObject({
      sync_state: 'pending',
      updated_at: 9e12 + 1,
      base_version: 7,
    });
    expect(await getRow('b')).toMatchObject({ sync_state: 'synced' });
  });

  test('leaves a displaced plant in position when its rival moves', async () => {
    await receivePlant('a', { speciesId: 'agave', slot: 5, plantedAt: 1 });
    await receivePlant('b', { speciesId: 'hibiscus', slot: 5, plantedAt: 2 });

    await garden.movePlant({ sourceSlot: 5, targetSlot: 9 });

    expect(await getSlotsBySpecies()).toEqual({ agave: 9, hibiscus: 0 });
  });
});
