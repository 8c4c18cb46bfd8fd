import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import intersectionBy from 'lodash/intersectionBy';
import uniqBy from 'lodash/uniqBy';
import { loadGeneratedJournal } from '../../../dev/sampleJournal/loadGeneratedJournal';
import {
  createJournalServices,
  openJournalTab,
  pressControl,
  renderJournal,
} from '../../../dev/testing/renderJournal';
import * as entryTitles from '../../localization/getEntryTitle';

const LARGE_JOURNAL_TIMEOUT_MS = 180_000;

afterEach(() => jest.restoreAllMocks());

test('fills the heart before the write finishes', async () => {
  const { services } = await renderJournal([{ title: 'Forest' }]);
  services.favorites.setFavorite = () => new Promise(() => {});

  await pressControl('Add to favourites');

  expect(screen.getByLabelText('Remove from favourites')).toBeOnTheScreen();
});

test('empties the heart again when the write fails', async () => {
  const { services } = await renderJournal([{ title: 'Forest' }]);
  services.platform.disk.isFull = true;

  await pressControl('Add to favourites');

  expect(await screen.findByText(/space/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Add to favourites')).toBeOnTheScreen();
});

test('brings back the note that went with the heart on Undo', async () => {
  const { services, entriesByTitle } = await createJournalServices();
  await services.favorites.setNote(entriesByTitle.Harbour.id, 'Pink sky');
  await openJournalTab(services);
  await pressControl('Remove from favourites');
  await waitFor(() => expect(screen.queryByText('Pink sky')).toBeNull());

  await pressControl('Undo');

  expect(await screen.findByText('Pink sky')).toBeOnTheScreen();
});

test('says that removing the heart also left a collection', async () => {
  const { services, entriesByTitle } = await createJournalServices();
  const collection = await services.favorites.createCollection('Coast');
  await services.favorites.addToCollection(collection.id, {
    entryIds: [entriesByTitle.Harbour.id],
  });
  await openJournalTab(services);

  await pressControl('Remove from favourites');

  expect(
    await screen.findByText('Removed from favourites and its collection'),
  ).toBeOnTheScreen();
});

test('asks sync for a photo that is not downloaded yet', async () => {
  const { services } = await createJournalServices([{ title: 'Forest' }]);
  const { entries } = await services.journal.listEntries({});
  const photo = { id: 'photo1', path: 'photos/photo1.jpg', state: 'remote' };
  services.journal.listEntries = async () => ({
    entries: [{ ...entries[0], photo, photoCount: 1 }],
    nextCursor: null,
  });
  const prioritizePhoto = jest.spyOn(services.sync, 'prioritizePhoto');

  await openJournalTab(services);

  await screen.findByLabelText('Photo not downloaded yet');
  expect(prioritizePhoto).toHaveBeenCalledWith('photo1');
});

test.each([
  [true, 1],
  [false, 0],
])('with sync enabled %s, shows %i pending marks', async (isEnabled, count) => {
  const { services } = await createJournalServices([{ title: 'Forest' }]);
  services.sync.isEnabled = () => isEnabled;

  await openJournalTab(services);

  await screen.findByText('Forest');
  expect(screen.queryAllByLabelText('Pending')).toHaveLength(count);
});

test(
  'renders one of 10,000 rows again when its heart is toggled',
  async () => {
    const { services } = await createJournalServices([]);
    await loadGeneratedJournal(services, { entryCount: 10_000 });
    // Every render of a card asks for its entry's title.
    const getEntryTitle = jest.spyOn(entryTitles, 'getEntryTitle');
    const listRenderedCards = () =>
      getEntryTitle.mock.calls
        .map(([entry]) => entry)
        .filter(entry => !entry.yearsAgo);
    await openJournalTab(services);
    const [heart] = await screen.findAllByLabelText('Add to favourites');
    const mountedCards = listRenderedCards();
    const { id } = mountedCards.find(entry => !entry.favorite);
    getEntryTitle.mockClear();

    fireEvent.press(heart);

    await waitFor(() =>
      expect(listRenderedCards()).toContainEqual(
        expect.objectContaining({ id, favorite: true }),
      ),
    );
    // FlashList is still mounting rows below the fold; those are first renders.
    const repeatedCards = intersectionBy(
      mountedCards,
      listRenderedCards(),
      'id',
    );
    expect(uniqBy(mountedCards, 'id').length).toBeGreaterThan(1);
    expect(repeatedCards.map(entry => entry.id)).toEqual([id]);
  },
  LARGE_JOURNAL_TIMEOUT_MS,
);
