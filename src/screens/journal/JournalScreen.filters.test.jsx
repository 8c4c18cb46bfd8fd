import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  pressControl,
  renderJournal,
  waitForCards,
} from '../../../dev/testing/renderJournal';

const ALL_TITLES = ['Harbour', 'Forest', 'Ferry'];

async function typeQuery(query) {
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
}

/** Holds back the results for `query`, and returns the function that ends it. */
function delayQuery(journal, query) {
  const { listEntries } = journal;
  let resolveDelay;
  const delay = new Promise(resolve => {
    resolveDelay = resolve;
  });
  journal.listEntries = async (filter, cursor) => {
    const page = await listEntries(filter, cursor);
    if (filter.query === query) {
      await delay;
    }
    return page;
  };
  return () => act(async () => resolveDelay());
}

describe('search', () => {
  test('highlights the whole accented word', async () => {
    await renderJournal();

    await typeQuery('cafe');

    expect(await screen.findByTestId('highlight')).toHaveTextContent('café');
  });

  test('keeps the previous rows while a query runs', async () => {
    const { services } = await renderJournal();
    await waitForCards(ALL_TITLES);
    delayQuery(services.journal, 'fog');

    await typeQuery('fog');

    await screen.findByText('1 result');
    await waitForCards(ALL_TITLES);
  });

  test('ignores an older query that finishes after a newer one', async () => {
    const { services } = await renderJournal();
    const finishOlderQuery = delayQuery(services.journal, 'fog');
    await typeQuery('fog');
    await typeQuery('noir');
    await waitForCards(['Ferry']);

    await finishOlderQuery();

    await waitForCards(['Ferry']);
  });

  test('searches for the suggested spelling', async () => {
    await renderJournal();
    await typeQuery('lighthuose');

    await pressControl('Did you mean lighthouse?');

    await waitForCards(['Harbour']);
  });

  test('reuses a recent search', async () => {
    await renderJournal();
    await typeQuery('fog');
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
    await typeQuery('');
    fireEvent(screen.getByRole('searchbox'), 'focus');

    await pressControl('fog');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('fog');
  });

  test('clears the recent searches', async () => {
    const { services } = await renderJournal();
    act(() => services.journal.addRecentSearch('fog'));
    fireEvent(await screen.findByRole('searchbox'), 'focus');

    await pressControl('Clear recent searches');

    expect(screen.queryByText('Recent searches')).toBeNull();
  });
});

describe('filters', () => {
  test('requires every tag when All is chosen', async () => {
    await renderJournal();
    await pressControl('Tag');
    await pressControl(/^Sea,/, 'checkbox');
    await pressControl(/^Walks,/, 'checkbox');

    await pressControl('All', 'radio');
    await pressControl('Show 1 entry');

    await waitForCards(['Harbour']);
  });

  test('counts each option with the other filters applied', async () => {
    await renderJournal();
    await typeQuery('tide');

    await pressControl('Mood');

    expect(await screen.findByLabelText('Great, 1 entry')).toBeOnTheScreen();
    expect(screen.getByLabelText('Good, 0 entries')).toBeOnTheScreen();
  });

  test('drops the month in one tap when it has no results', async () => {
    await renderJournal();
    await typeQuery('tide');
    await pressControl('Month');
    await pressControl(/^February 2027/, 'checkbox');
    await pressControl('No entries match');
    await screen.findByText('Nothing in February');

    await pressControl('2 in other months');

    await waitForCards(['Harbour', 'Ferry']);
  });

  test('removes only the filter whose chip is pressed', async () => {
    await renderJournal();
    await typeQuery('tide');
    await pressControl('Favourites');
    await waitForCards(['Harbour']);

    await pressControl('Remove filter Favourites');

    await waitForCards(['Harbour', 'Ferry']);
  });

  test('drops a tag from the filter when the tag is deleted', async () => {
    const { services, entriesByTitle } = await renderJournal();
    await pressControl('Tag');
    await pressControl(/^Sea,/, 'checkbox');
    await pressControl('Show 2 entries');

    await act(() => services.journal.deleteTag(entriesByTitle.Ferry.tagIds[0]));

    await waitForCards(ALL_TITLES);
  });
});
