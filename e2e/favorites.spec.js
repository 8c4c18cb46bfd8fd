import { openFavorites, startDrag } from './support/favorites';
import { expect, test } from './support/fixtures';

const ROW_PITCH = 80;

const getButton = (page, name) => page.getByRole('button', { name });

/** Stores one entry a day, oldest first, in a collection named Walks. */
function createWalks(device, titles) {
  return device.run(
    async ({ services: { journal, favorites } }, entryTitles) => {
      const entryIds = [];
      for (const [index, title] of entryTitles.entries()) {
        const createdAt = new Date(
          Date.UTC(2026, 0, index + 1, 12),
        ).toISOString();
        entryIds.push((await journal.saveEntry({ title, createdAt })).id);
      }
      const { id } = await favorites.createCollection('Walks');
      await favorites.addToCollection(id, { entryIds });
    },
    titles,
  );
}

function listStoredTitles(device) {
  return device.run(async ({ services: { journal, favorites } }) => {
    const [{ id }] = await favorites.listCollections();
    const { entries } = await journal.listEntries({
      collectionId: id,
      sort: 'manual',
    });
    return entries.map(entry => entry.title);
  });
}

async function openWalks(openApp, titles = ['Cliffs', 'Dunes', 'Marsh']) {
  const device = await openApp();
  await createWalks(device, titles);
  await openFavorites(device);
  await getButton(device.page, /^Walks/).click();
  return device;
}

const getCards = page =>
  page.getByTestId('entry-card').filter({ visible: true });

test('creates a collection, fills it from the picker and keeps it after a restart', async ({
  openApp,
  page,
}) => {
  const device = await openApp();
  await device.run(({ services }) =>
    services.journal.saveEntry({ title: 'Night swim' }),
  );
  await openFavorites(device);

  await getButton(page, 'New collection').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('By the sea');
  await getButton(page, 'Create').click();
  await getButton(page, 'Add entries').click();
  await page.getByRole('checkbox', { name: /^Night swim/ }).click();
  await getButton(page, 'Add 1 entry').click();
  await expect(getButton(page, /^Night swim/)).toBeVisible();
  await device.restart();
  await openFavorites(device);

  await expect(getButton(page, 'By the sea 1 entry')).toBeVisible();
  await expect(getButton(page, 'All favourites 1 entry')).toBeVisible();
});

test('reorders a collection by dragging', async ({ openApp, page }) => {
  const device = await openWalks(openApp);
  await getButton(page, 'Arrange').click();

  await startDrag(page, 0, startY => startY + 2 * ROW_PITCH);
  await page.mouse.up();

  await expect
    .poll(() => listStoredTitles(device))
    .toEqual(['Dunes', 'Marsh', 'Cliffs']);
});

test('scrolls while a row is dragged past the bottom edge', async ({
  openApp,
  page,
}) => {
  const titles = Array.from({ length: 20 }, (_, index) => `Walk ${index + 1}`);
  const device = await openWalks(openApp, titles);
  await getButton(page, 'Arrange').click();

  await startDrag(page, 0, () => 835);
  await expect(getButton(page, /^Walk 20/)).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect
    .poll(async () => (await listStoredTitles(device)).at(-1))
    .toBe('Walk 1');
});

test('sorts a collection by date without changing its own order', async ({
  openApp,
  page,
}) => {
  const device = await openWalks(openApp);

  await getButton(page, 'Sort: My order').click();
  await page.getByRole('radio', { name: 'Newest first' }).click();
  await getButton(page, /^Marsh/).click();

  await expect(getButton(page, 'Previous entry')).toBeDisabled();
  expect(await listStoredTitles(device)).toEqual(['Cliffs', 'Dunes', 'Marsh']);
});

test('puts an entry back in its position when removing the heart is undone', async ({
  openApp,
  page,
}) => {
  const device = await openWalks(openApp);

  await getCards(page)
    .filter({ hasText: 'Dunes' })
    .getByRole('button', { name: 'Remove from favourites' })
    .click();
  await expect(getButton(page, /^Dunes/)).toBeHidden();
  await getButton(page, 'Undo').click();

  await expect(getButton(page, /^Dunes/)).toBeVisible();
  expect(await listStoredTitles(device)).toEqual(['Cliffs', 'Dunes', 'Marsh']);
});

test('finds a favourite by its note', async ({ openApp, page }) => {
  await openWalks(openApp);
  await getButton(page, /^Dunes/).click({ delay: 900 });
  await getButton(page, 'Add a note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Skylarks overhead');
  await getButton(page, 'Save').click();

  await page
    .getByRole('searchbox', { name: 'Search this collection' })
    .fill('skylark');

  await expect(getButton(page, /^Cliffs/)).toBeHidden();
  await expect(getButton(page, /^Dunes/)).toBeVisible();
});
