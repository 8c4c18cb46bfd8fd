import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/userActions';
import {
  listStoredEntries,
  openNewEntry,
  TEST_IMAGE,
} from '../../../../dev/testing/writing';

async function addPhotos({ platform }, images, source = 'Choose from library') {
  platform.imagePicker.queuePhotos(images);
  await pressControl('Add photo');
  await pressControl(source);
}

async function waitForStoredPhotoCount(services, expectedCount) {
  await waitFor(async () => {
    const [entry] = await listStoredEntries(services);
    expect(entry.photos).toHaveLength(expectedCount);
  });
}

test.each(['Choose from library', 'Take a photo'])(
  'keeps an entry that has only a photo: %s',
  async source => {
    const services = await openNewEntry();

    await addPhotos(services, [TEST_IMAGE], source);

    expect(await screen.findByLabelText('Open photo 1 of 1')).toBeVisible();
    await waitForStoredPhotoCount(services, 1);
  },
);

test('a photo loads after its temporary file and directory are gone', async () => {
  const services = await openNewEntry();
  const { files } = services.platform;
  await addPhotos(services, [TEST_IMAGE]);
  await waitForStoredPhotoCount(services, 1);

  await files.remove(files.cacheDirectory);
  files.moveDocumentsDirectory('/moved');

  const [{ photos }] = await listStoredEntries(services);
  const path = services.journal.getPhotoPath(photos[0]);
  expect(files.readBytes(path)).toEqual(TEST_IMAGE.bytes);
});

test('adds 10 photos and says how many were left out', async () => {
  const services = await openNewEntry();

  await addPhotos(services, Array(12).fill(TEST_IMAGE));

  expect(await screen.findByText(/the last 2 weren’t added/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  await waitForStoredPhotoCount(services, 10);
});

test('reports an unreadable picture and adds the rest', async () => {
  const services = await openNewEntry();

  await addPhotos(services, [null, TEST_IMAGE]);

  expect(await screen.findByText(/One picture couldn’t/)).toBeVisible();
  await waitForStoredPhotoCount(services, 1);
});

test('Undo puts a removed photo back in its position', async () => {
  const services = await openNewEntry();
  await addPhotos(services, [TEST_IMAGE, TEST_IMAGE]);
  await waitForStoredPhotoCount(services, 2);
  const [{ photoIds }] = await listStoredEntries(services);

  await pressControl('Remove photo 1');
  expect(screen.queryByLabelText('Remove photo 2')).toBeNull();
  await pressControl('Undo');
  await screen.findByText('Saved');

  expect(await listStoredEntries(services)).toMatchObject([{ photoIds }]);
});

test('withdraws Undo for a removed photo when the editor closes', async () => {
  const services = await openNewEntry();
  await addPhotos(services, [TEST_IMAGE, TEST_IMAGE]);
  await pressControl('Remove photo 2');

  await pressControl('Done');

  await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
  expect(screen.queryByText('Photo removed')).toBeNull();
});

test.each([
  ['camera', 'Take a photo', /can’t use the camera/],
  ['imagePicker', 'Choose from library', /can’t see your photos/],
])('links to Settings when %s is denied', async (name, source, notice) => {
  const services = await openNewEntry();
  services.platform[name].setPermissionAnswer('denied');

  await addPhotos(services, [TEST_IMAGE], source);
  expect(await screen.findByText(notice)).toBeVisible();
  await pressControl('Open Settings');

  expect(services.platform.system.openedUrls).toEqual(['app-settings:']);
});
