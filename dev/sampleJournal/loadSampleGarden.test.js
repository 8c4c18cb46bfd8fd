import { createTestServices } from '../testing/createTestServices';
import { loadSampleGarden } from './loadSampleGarden';
import { loadSampleSessions } from './loadSampleSessions';

test('loads nine plants once, five of them collected', async () => {
  const services = await createTestServices();
  services.platform.clock.set('2027-01-10T14:41:00Z');
  await loadSampleSessions(services);

  await loadSampleGarden(services);
  await loadSampleGarden(services);

  const { plants, collectedSpeciesIds } = await services.garden.getGarden();
  expect(plants).toHaveLength(9);
  expect(collectedSpeciesIds).toHaveLength(5);
});
