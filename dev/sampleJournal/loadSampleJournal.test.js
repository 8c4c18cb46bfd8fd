import { readFile } from 'node:fs/promises';
import { createTestServices } from '../testing/createTestServices';
import { loadGeneratedJournal } from './loadGeneratedJournal';
import { loadSampleJournal } from './loadSampleJournal';

const readPhotoBytes = fileName => readFile(`${__dirname}/photos/${fileName}`);

test('loads a journal with an entry today, memories and collections', async () => {
  const services = await createTestServices();
  services.platform.clock.set('2027-01-10T09:41:00-05:00');

  await loadSampleJournal(services, { readPhotoBytes });

  const { journal, favorites } = services;
  const { entries } = await journal.listEntries();
  expect(entries[0]).toMatchObject({
    title: 'Harbour at dawn',
    day: '2027-01-10',
    photoCount: 3,
    favorite: true,
  });
  expect(await journal.countEntries()).toBeGreaterThan(140);
  expect((await journal.listOnThisDay())[0].title).toBe('Cold camp, clear sky');
  expect(await favorites.listCollections()).toHaveLength(4);
});

test('loads the requested number of generated entries', async () => {
  const services = await createTestServices();

  await loadGeneratedJournal(services, { entryCount: 600 });

  expect(await services.journal.countEntries()).toBe(600);
});
