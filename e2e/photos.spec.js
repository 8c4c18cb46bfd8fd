import { expect, test } from './support/fixtures';
import { createRotatedJpeg } from './support/rotatedJpeg';
import {
  addPhotos,
  getButton,
  getEntryCard,
  getSamplePhotoPath,
  getTitleInput,
  listStoredEntries,
  openNewEntry,
} from './support/writing';

async function writeEntryWithPhotos(app, files) {
  await openNewEntry(app);
  await getTitleInput(app.page).fill('Tide');
  await addPhotos(app.page, files);
  await getButton(app.page, 'Done').click();
  await expect(getEntryCard(app.page, 'Tide')).toBeVisible();
}

async function expectImageSize(container, width, height) {
  const image = container.locator('img').first();
  await expect(image).toHaveJSProperty('naturalWidth', width);
  await expect(image).toHaveJSProperty('naturalHeight', height);
}

test('a photo with EXIF orientation 6 is upright in list and viewer', async ({
  openApp,
  page,
}) => {
  const app = await openApp();

  await writeEntryWithPhotos(app, await createRotatedJpeg(page, 400, 300));

  await expectImageSize(getEntryCard(page, 'Tide'), 300, 400);
  await getEntryCard(page, 'Tide').click();
  await getButton(page, 'Open photo 1 of 1').click();
  await expectImageSize(page.getByRole('dialog'), 300, 400);
});

test('a large photo is stored at 2,048 px without its metadata', async ({
  openApp,
  page,
}) => {
  const app = await openApp();

  await writeEntryWithPhotos(app, await createRotatedJpeg(page, 4000, 3000));

  const [{ photos }] = await listStoredEntries(app);
  const base64 = await app.run(
    ({ services, platform }, photo) =>
      platform.files.readBase64(services.journal.getPhotoPath(photo)),
    photos[0],
  );
  expect(photos).toMatchObject([{ width: 1536, height: 2048 }]);
  expect(Buffer.from(base64, 'base64').includes('Exif')).toBe(false);
});

test('an entry and its photos survive a restart', async ({ openApp, page }) => {
  const app = await openApp();
  await writeEntryWithPhotos(
    app,
    ['tide-pools', 'mountain-lake'].map(getSamplePhotoPath),
  );
  const [{ photos }] = await listStoredEntries(app);

  await app.run(({ platform: { files } }) =>
    files.remove(files.cacheDirectory),
  );
  await app.restart();

  await app.openTab('Journal');
  await getEntryCard(page, 'Tide').click();
  for (const [index, { width, height }] of photos.entries()) {
    const button = getButton(page, `Open photo ${index + 1} of 2`);
    await expectImageSize(button, width, height);
  }
  expect(photos).toHaveLength(2);
});
