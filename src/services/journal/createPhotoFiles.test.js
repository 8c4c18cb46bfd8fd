import { createTestServices } from '../../../dev/testing/createTestServices';
import { importTestPhoto } from '../../../dev/testing/journalFixtures';

async function createEntryWithPhoto() {
  const services = await createTestServices();
  const photo = await importTestPhoto(services);
  const { id } = await services.journal.saveEntry({ photoIds: [photo.id] });
  return { ...services, photo, id };
}

test('a photo loads after the documents directory moves', async () => {
  const { journal, platform, photo, id } = await createEntryWithPhoto();

  platform.files.moveDocumentsDirectory('/moved');

  const { photos } = await journal.getEntry(id);
  expect(journal.getPhotoUri(photos[0])).toBe(
    `file:///moved/photos/${photo.id}.jpg`,
  );
});

test('reports a photo whose file is gone as missing', async () => {
  const { journal, platform, photo, id } = await createEntryWithPhoto();

  await platform.files.remove(journal.getPhotoPath(photo));

  expect((await journal.getEntry(id)).photos).toEqual([
    { ...photo, state: 'missing' },
  ]);
});

test('reports a picker file that cannot be read', async () => {
  const { journal } = await createTestServices();

  await expect(
    journal.importPhoto({ uri: 'file:///cache/none.jpg', width: 1, height: 1 }),
  ).rejects.toMatchObject({ code: 'photoImportFailed' });
});

test('the next launch removes only the photos that no entry uses', async () => {
  const firstLaunch = await createEntryWithPhoto();
  await importTestPhoto(firstLaunch);
  await firstLaunch.dispose();

  const { platform, dispose } = await createTestServices(firstLaunch.platform);
  await dispose();

  expect(await platform.files.listDirectory('/documents/photos')).toEqual([
    `${firstLaunch.photo.id}.jpg`,
  ]);
});

test('erasing an entry keeps a photo that an open draft has just imported', async () => {
  const services = await createEntryWithPhoto();
  const { journal, platform, id } = services;
  const draftPhoto = await importTestPhoto(services);
  await journal.deleteEntries({ entryIds: [id] });

  await journal.eraseDeletedEntries();

  expect(await platform.files.listDirectory('/documents/photos')).toEqual([
    `${draftPhoto.id}.jpg`,
  ]);
});
