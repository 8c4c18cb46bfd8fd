import { importTestPhoto } from '../../../dev/testing/journalFixtures';
import {
  interceptRequests,
  launchDevicePair,
  setOnline,
  syncDevices,
} from '../../../dev/testing/syncFixtures';
import { setUpDevServer } from '../../../dev/testing/setUpDevServer';
import { waitUntil } from '../../../dev/testing/waitUntil';

const server = setUpDevServer();

const failRequest = () =>
  Promise.reject(new TypeError('Network request failed'));
const readPhotoBytes = ({ platform, journal }, photo) =>
  platform.files.readBytes(journal.getPhotoPath(photo));
const waitForDownloads = device =>
  waitUntil(
    async () => (await device.sync.getStatus()).missingPhotoCount === 0,
  );

async function saveEntryWithPhotos(device, photoCount) {
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () => importTestPhoto(device)),
  );
  const { id } = await device.journal.saveEntry({
    photoIds: photos.map(photo => photo.id),
  });
  return { id, photos };
}

/** The second device has an entry whose three photos it could not download. */
async function launchPairWithoutDownloads() {
  const pair = await launchDevicePair(server);
  const restoreNetwork = interceptRequests(
    pair.second,
    '/photos/',
    failRequest,
  );
  const entry = await saveEntryWithPhotos(pair.first, 3);
  await syncDevices(pair.first, pair.second);
  return { ...pair, ...entry, restoreNetwork };
}

test('a photo is a placeholder until the other device has uploaded it', async () => {
  const { first, second } = await launchDevicePair(server);
  const restoreNetwork = interceptRequests(first, '/photos/', failRequest);
  const { id, photos } = await saveEntryWithPhotos(first, 1);
  await syncDevices(first, second);
  expect((await second.journal.getEntry(id)).photos).toEqual([
    { ...photos[0], state: 'remote' },
  ]);

  restoreNetwork();
  await first.sync.syncNow();
  await waitForDownloads(second);

  expect((await second.journal.getEntry(id)).photos).toEqual(photos);
  expect(readPhotoBytes(second, photos[0])).toEqual(
    readPhotoBytes(first, photos[0]),
  );
});

test('a lost photo file is downloaded again after a restart', async () => {
  const { first } = await launchDevicePair(server);
  const { photos } = await saveEntryWithPhotos(first, 1);
  const expectedBytes = readPhotoBytes(first, photos[0]);
  await first.sync.syncNow();
  await first.dispose();
  await first.platform.files.remove(first.journal.getPhotoPath(photos[0]));

  const relaunched = await server.launchGuest(first.platform);
  await relaunched.sync.downloadMissingPhotos();

  expect(readPhotoBytes(relaunched, photos[0])).toEqual(expectedBytes);
});

test('queued uploads survive a restart', async () => {
  const { first } = await launchDevicePair(server);
  const restoreNetwork = interceptRequests(first, '/photos/', failRequest);
  await saveEntryWithPhotos(first, 2);
  expect(await first.sync.syncNow()).toMatchObject({
    pendingCount: 0,
    pendingPhotoCount: 2,
  });
  await first.dispose();
  restoreNetwork();

  const relaunched = await server.launchGuest(first.platform);

  await waitUntil(
    async () => (await relaunched.sync.getStatus()).pendingPhotoCount === 0,
  );
});

test('a refused photo and a lost file do not block the others', async () => {
  const { first, second } = await launchDevicePair(server);
  setOnline(false, first);
  const { id, photos } = await saveEntryWithPhotos(first, 3);
  const { files } = first.platform;
  await files.remove(first.journal.getPhotoPath(photos[1]));
  await files.writeText(first.journal.getPhotoPath(photos[2]), 'not an image');

  await syncDevices(first, second);

  expect(await first.sync.syncNow()).toMatchObject({
    pendingPhotoCount: 0,
    rejectedCount: 1,
    errorCode: 'unsupported_image',
  });
  expect(await second.sync.downloadMissingPhotos()).toEqual({
    missingPhotoCount: 2,
  });
  expect((await second.journal.getEntry(id)).photos[0].state).toBe('ready');
});

test('an edit that brings back a purged entry also brings back its photo', async () => {
  const { first, second } = await launchDevicePair(server);
  const { id, photos } = await saveEntryWithPhotos(first, 1);
  await syncDevices(first, second);
  setOnline(false, first);
  await second.journal.deleteEntries({ entryIds: [id] });
  await second.journal.eraseEntries([id]);
  await second.sync.syncNow();
  await server.purge(31);

  first.platform.clock.advance(2 * 86_400_000);
  await first.journal.saveEntry({ id, title: 'Edited' });
  await syncDevices(first, second);
  await second.sync.downloadMissingPhotos();

  expect((await second.journal.getEntry(id)).photos).toEqual(photos);
});

test('a visible photo downloads first', async () => {
  const { second, photos, restoreNetwork } = await launchPairWithoutDownloads();
  setOnline(false, second);
  await second.sync.downloadMissingPhotos();
  restoreNetwork();
  const { requestedUrls } = second.platform.network;
  requestedUrls.length = 0;

  second.sync.prioritizePhoto(photos[1].id);
  setOnline(true, second);
  await waitForDownloads(second);

  expect(requestedUrls.find(url => url.includes('/photos/'))).toContain(
    photos[1].id,
  );
});

test('says how many photos could not be downloaded', async () => {
  const { second } = await launchPairWithoutDownloads();

  expect(await second.sync.downloadMissingPhotos()).toEqual({
    missingPhotoCount: 3,
  });
});

test('downloads missing photos, with progress, after Pro has lapsed', async () => {
  const { second, email, restoreNetwork } = await launchPairWithoutDownloads();
  await server.setPro(email, false);
  await waitUntil(() => !second.entitlement.isPro());
  const onProgress = jest.fn();
  restoreNetwork();

  expect(await second.sync.downloadMissingPhotos({ onProgress })).toEqual({
    missingPhotoCount: 0,
  });
  expect(onProgress).toHaveBeenLastCalledWith({
    completedCount: 3,
    totalCount: 3,
  });
});
