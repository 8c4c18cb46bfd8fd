import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderApp } from '../../../dev/testing/renderApp';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Two entries in the collection Walks, one outside, and an empty Meals. */
async function openFavorites() {
  const services = await createTestServices();
  const { journal, favorites } = services;
  const cliffs = await journal.saveEntry({ title: 'Cliffs' });
  const dunes = await journal.saveEntry({ title: 'Dunes' });
  await journal.saveEntry({ title: 'Soup' });
  const walks = await favorites.createCollection('Walks');
  await favorites.createCollection('Meals');
  await favorites.addToCollection(walks.id, {
    entryIds: [cliffs.id, dunes.id],
  });

  await renderApp(services);
  fireEvent.press(await screen.findByRole('tab', { name: 'Journal' }));
  await pressButton('Open favourites');

  async function listWalkTitles() {
    const { entries } = await journal.listEntries({
      collectionId: walks.id,
      sort: 'manual',
    });
    return entries.map(entry => entry.title);
  }
  return { ...services, listWalkTitles };
}

test('lists only favourites under All favourites', async () => {
  await openFavorites();

  await pressButton(/All favourites/);

  expect(await screen.findByRole('button', { name: /^Dunes/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Soup/ })).toBeNull();
});

test('keeps the typed name and explains when it is taken, ignoring case', async () => {
  await openFavorites();
  await pressButton('New collection');

  fireEvent.changeText(await screen.findByLabelText('Name'), ' WALKS ');
  await pressButton('Create');

  expect(await screen.findByText(/already/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(' WALKS ');
});

test('moves an entry without dragging', async () => {
  const { listWalkTitles } = await openFavorites();
  await pressButton(/^Walks/);
  await pressButton('Arrange');

  await pressButton(/^Dunes/);
  await pressButton('Move up');

  await waitFor(async () =>
    expect(await listWalkTitles()).toEqual(['Dunes', 'Cliffs']),
  );
});

test('moves a collection', async () => {
  const { favorites } = await openFavorites();
  await pressButton('Edit');

  await pressButton(/^Walks/);
  await pressButton('Move down');

  await waitFor(async () =>
    expect(await favorites.listCollections()).toMatchObject([
      { name: 'Meals' },
      { name: 'Walks' },
    ]),
  );
});

test('offers only entries outside the collection in the picker', async () => {
  await openFavorites();
  await pressButton(/^Walks/);

  await pressButton('Add entries');

  expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
  expect(screen.getByRole('checkbox', { name: /^Soup/ })).toBeVisible();
});

test('keeps the favourites of a deleted collection', async () => {
  const { journal } = await openFavorites();
  await pressButton('Edit');

  await pressButton('Delete Walks');
  await pressButton('Delete');

  expect(await screen.findByText('Collection deleted')).toBeVisible();
  expect(await journal.countEntries({ favorite: true })).toBe(2);
});
