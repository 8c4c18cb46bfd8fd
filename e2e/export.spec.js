import { readMarkdownZip } from '../dev/testing/exportFixtures';
import {
  chooseOption,
  downloadExport,
  openExport,
  previewBook,
  submitExport,
  suspendPacking,
} from './support/export';
import { openFavorites } from './support/favorites';
import { expect, test } from './support/fixtures';
import { createRotatedJpeg } from './support/rotatedJpeg';
import {
  addPhotos,
  getBodyInput,
  getButton,
  getEntryCard,
  getSamplePhotoPath,
  getTitleInput,
  openNewEntry,
} from './support/writing';

const NOW = '2027-01-10T09:41:00Z';

async function writeEntry(app, { title, text, photos }) {
  await openNewEntry(app);
  await getTitleInput(app.page).fill(title);
  await getBodyInput(app.page).fill(text);
  if (photos) {
    await addPhotos(app.page, photos);
  }
  await getButton(app.page, 'Done').click();
  await expect(getEntryCard(app.page, title)).toBeVisible();
}

test('acceptance 12: a free user’s Markdown zip holds 3 .md files plus photos', async ({
  openApp,
  page,
}) => {
  const app = await openApp({ now: NOW });
  const photos = ['tide-pools', 'mountain-lake'].map(getSamplePhotoPath);
  await writeEntry(app, { title: 'Tide', text: 'Two crabs', photos });
  await writeEntry(app, { title: 'Moon', text: '#1 *bright* <3' });
  await writeEntry(app, { title: 'Rain', text: 'All day' });
  await openExport(app);
  await expect(getButton(page, 'Export 3 entries')).toBeVisible();

  const { name, bytes } = await downloadExport(page);

  const { entries, bytesByPath } = readMarkdownZip(bytes);
  expect(name).toBe('Tideleaf 2027-01-10 My journal.zip');
  expect(Object.keys(bytesByPath).sort()).toEqual([
    '1 2027-01-10 Tide.md',
    '2 2027-01-10 Moon.md',
    '3 2027-01-10 Rain.md',
    'photos/1-1.jpg',
    'photos/1-2.jpg',
  ]);
  expect(entries[0].photoLinks).toEqual(['photos/1-1.jpg', 'photos/1-2.jpg']);
  expect(entries[1].content).toBe('# Moon\n\n\\#1 \\*bright\\* \\<3');
});

test('downloads a date range as plain text', async ({ openApp, page }) => {
  const app = await openApp({ now: NOW });
  await app.run(({ services }) =>
    services.journal.importEntries([
      { title: 'Too early', createdAt: '2026-12-14T23:59Z' },
      { title: 'Море', createdAt: '2026-12-15T00:00+09:00' },
    ]),
  );
  await openExport(app);
  await chooseOption(page, 'Date range');
  await getButton(page, 'From, 1 Dec 2026').click();
  await getButton(page, 'Tuesday 15 December 2026').click();
  await chooseOption(page, 'Plain text');
  await expect(getButton(page, 'Export 1 entry')).toBeVisible();

  const { name, bytes } = await downloadExport(page);

  expect(name).toBe('Tideleaf 2027-01-10 My journal.txt');
  expect(bytes.toString()).toContain('Море\nTuesday 15 December 2026 · 0:00');
  expect(bytes.toString()).not.toContain('Too early');
});

test('exports a collection from its menu', async ({ openApp, page }) => {
  const app = await openApp({ now: NOW });
  await app.run(async ({ services: { journal, favorites } }) => {
    await journal.saveEntry({ title: 'Outside', favorite: true });
    const entry = await journal.saveEntry({ title: 'Inside' });
    const { id } = await favorites.createCollection('Summer');
    await favorites.addToCollection(id, { entryIds: [entry.id] });
  });
  await openFavorites(app);
  await page.getByRole('button', { name: /^Summer/ }).click();
  await getButton(page, 'More').click();
  await page.getByRole('button', { name: /^Export/ }).click();

  const { name, bytes } = await downloadExport(page);

  expect(name).toBe('Tideleaf 2027-01-10 Summer.zip');
  expect(readMarkdownZip(bytes).entries).toMatchObject([
    { fields: { title: 'Inside', collections: ['Summer'] } },
  ]);
});

test('a photo with EXIF orientation 6 is upright in the zip and the book', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await app.setPro(true);
  const photos = await createRotatedJpeg(page, 400, 300);
  await writeEntry(app, { title: 'Tide', text: 'Tall', photos });
  await openExport(app);

  const { bytesByPath } = readMarkdownZip((await downloadExport(page)).bytes);
  const zippedSize = await page.evaluate(
    async bytes => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      return [image.width, image.height];
    },
    [...bytesByPath['photos/1-1.jpg']],
  );
  await getButton(page, 'Done').click();
  await previewBook(page, 'Classic');
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  const box = await page.frameLocator('iframe').locator('img').boundingBox();

  expect(zippedSize).toEqual([300, 400]);
  expect(box.width / box.height).toBeCloseTo(3 / 4);
});

test('a launch removes the files of an export that was killed', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  const countFiles = () =>
    app.run(
      ({ platform }) => platform.files.listDescendants('/cache/exports').length,
    );
  await app.run(({ services }) => services.journal.saveEntry({ title: 'A' }));
  await suspendPacking(app);
  await openExport(app);
  await submitExport(page);
  await expect(page.getByText('Packing everything up…')).toBeVisible();
  await app.kill();
  expect(await countFiles()).toBeGreaterThan(0);

  await app.launch();

  await expect.poll(countFiles).toBe(0);
});
