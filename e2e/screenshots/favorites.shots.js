import { openFavorites, startDrag } from '../support/favorites';
import { test } from '../support/fixtures';

const NOW = '2027-01-10T09:41:00Z';

test('favourites and collections', async ({ openApp, capture, page }) => {
  const pressButton = (name, options) =>
    page.getByRole('button', { name }).click(options);
  const closeSheet = () => page.keyboard.press('Escape');
  const device = await openApp({ now: NOW });
  await device.loadSampleJournal();
  await openFavorites(device);
  await capture('favorites');

  await pressButton(/^All favourites/);
  await capture('favorites-all');
  await pressButton(/^Harbour at dawn/, { delay: 900 });
  await capture('favorites-entry-menu');
  await pressButton('Edit note');
  await capture('favorites-note');
  await pressButton('Close');
  await pressButton(/^Harbour at dawn/, { delay: 900 });
  await pressButton('Add to a collection');
  await capture('favorites-collection-picker');
  await closeSheet();
  await pressButton('Back');

  await pressButton('Edit');
  await capture('favorites-arrange-collections');
  await pressButton('Done');

  await pressButton(/^By the sea/);
  await capture('collection');
  await page.getByRole('searchbox').fill('tide');
  await capture('collection-search');
  await page.getByRole('searchbox').fill('volcano');
  await capture('collection-no-match');
  await pressButton('Show all');
  await pressButton(/^Sort/);
  await capture('collection-sort');
  await closeSheet();
  await pressButton('More');
  await capture('collection-menu');
  await pressButton('Change cover');
  await capture('collection-cover');
  await closeSheet();
  await pressButton('Arrange');
  await startDrag(page, 2, startY => startY - 26);
  await capture('collection-dragging');
  await page.mouse.up();
  await pressButton('Done');
  await pressButton('Add entries');
  await page.getByRole('checkbox').first().click();
  await capture('collection-entry-picker');
});

test('favourites before the first one', async ({ openApp, capture, page }) => {
  const pressButton = name => page.getByRole('button', { name }).click();
  const device = await openApp({ now: NOW });
  await device.run(({ services }) =>
    services.journal.saveEntry({ title: 'A first line' }),
  );
  await openFavorites(device);
  await capture('favorites-empty');

  await pressButton('New collection');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Mornings worth waking up for');
  await capture('collection-new');
  await pressButton('Create');
  await capture('collection-empty');
  await pressButton('More');
  await pressButton('Change cover');
  await capture('collection-cover-colors');
  await page.getByRole('radio', { name: 'Colour 2' }).click();
  await pressButton('More');
  await pressButton('Delete collection');
  await capture('collection-delete');
  await pressButton('Cancel');
  await pressButton('Back');
  await capture('favorites-color-cover');
});

test('favourites that cannot be shown', async ({ openApp, capture, page }) => {
  const device = await openApp({ now: NOW });
  await device.loadSampleJournal();
  await openFavorites(device);
  await page.getByRole('button', { name: /^By the sea/ }).click();
  await device.run(async ({ services: { favorites } }) => {
    const collections = await favorites.listCollections();
    const { id } = collections.find(({ name }) => name === 'By the sea');
    await favorites.deleteCollection(id);
  });
  await page.getByText('This collection is gone').waitFor();
  await capture('collection-missing');

  await page.getByRole('button', { name: 'Go back' }).click();
  await device.run(({ services: { favorites, changes } }) => {
    favorites.getOverview = () => Promise.reject(new Error('I/O error'));
    changes.publish('journal', { source: 'device' });
  });
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('favorites-error');
});
