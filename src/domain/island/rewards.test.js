import { addFocus } from '../../../dev/testing/addFocus';
import { createTestServices } from '../../../dev/testing/createTestServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
  services.platform.clock.set('2027-01-10T09:00:00Z');
});

const plantSeed = speciesId => services.garden.plantSeed({ speciesId });

async function getRewardsAfterFocus(durationMin) {
  const { id } = await addFocus(services, durationMin * 60);
  return services.garden.getSessionRewards(id);
}

test('features a newly collected species and lists every plant that grew', async () => {
  await plantSeed('agave');
  await addFocus(services, 280 * 60);
  await plantSeed('hibiscus');

  expect(await getRewardsAfterFocus(25)).toMatchObject({
    growthMin: 25,
    featuredPlant: { speciesId: 'agave' },
    grownPlants: [{ outcome: 'collected' }, { outcome: 'grew' }],
  });
});

test('features a plant that reached a stage over an older one that did not', async () => {
  await plantSeed('agave');
  await addFocus(services, 40 * 60);
  await plantSeed('hibiscus');

  const { featuredPlant } = await getRewardsAfterFocus(30);

  expect(featuredPlant).toMatchObject({
    speciesId: 'hibiscus',
    outcome: 'advanced',
  });
});

test('collects a species only once', async () => {
  await plantSeed('agave');
  await addFocus(services, 300 * 60);
  await plantSeed('agave');

  const { grownPlants } = await getRewardsAfterFocus(300);

  expect(grownPlants).toMatchObject([{ stage: 3, outcome: 'advanced' }]);
});

test('credits a seed to the session that completes the hour', async () => {
  expect((await getRewardsAfterFocus(45)).earnedSeedCount).toBe(0);
  expect((await getRewardsAfterFocus(15)).earnedSeedCount).toBe(1);
});

test('is unchanged by later sessions and planting', async () => {
  await plantSeed('agave');
  const { id } = await addFocus(services, 60 * 60);
  const expectedRewards = await services.garden.getSessionRewards(id);

  await plantSeed('hibiscus');
  await addFocus(services, 200 * 60);

  expect(await services.garden.getSessionRewards(id)).toEqual(expectedRewards);
});
