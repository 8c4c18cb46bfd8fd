import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import {
  createJournalServices,
  openJournalTab,
  pressControl,
  renderJournal,
  waitForCards,
} from '../../../dev/testing/renderJournal';

const LAST_YEAR_ENTRY = { title: 'Snow', createdAt: '2026-01-10T12:00-05:00' };

test('invites the first entry when the journal is empty', async () => {
  await renderJournal([]);

  await pressControl('Start writing');

  expect(await screen.findByText('Blank page')).toBeOnTheScreen();
});

test('shows an entry on its own day, whatever the device zone', async () => {
  await renderJournal([{ title: 'Late', createdAt: '2025-11-03T00:00+01:00' }]);

  expect(
    await screen.findByLabelText('Late, Monday 3 November 2025'),
  ).toBeOnTheScreen();
  expect(screen.getByText('November 2025')).toBeOnTheScreen();
});

test('loads the journal on Retry after a failed read', async () => {
  const { services } = await createJournalServices();
  jest
    .spyOn(services.journal, 'listEntries')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await openJournalTab(services);

  await pressControl('Retry');

  await waitForCards(['Harbour', 'Forest', 'Ferry']);
});

test('hides On this day until tomorrow when it is dismissed', async () => {
  await renderJournal([LAST_YEAR_ENTRY]);
  const banner = await screen.findByText('On this day · 1 year ago');

  await pressControl('Hide for today');

  await waitFor(() => expect(banner).not.toBeOnTheScreen());
});

test('lists the years of On this day when there are several', async () => {
  await renderJournal([
    LAST_YEAR_ENTRY,
    { title: 'Boots', createdAt: '2024-01-10T12:00-05:00' },
  ]);

  await pressControl(/On this day/);

  expect(await screen.findByText('3 years ago')).toBeOnTheScreen();
});

describe('calendar', () => {
  test('shows the entries of the chosen day', async () => {
    await renderJournal();
    await pressControl('Calendar', 'radio');

    await pressControl('Sunday 3 January, 1 entry', 'radio');

    await waitForCards(['Forest']);
  });

  test('sets the month filter when it is paged', async () => {
    await renderJournal();
    await pressControl('Calendar', 'radio');

    await pressControl('Previous month');

    expect(screen.getByLabelText('Remove filter Dec 2026')).toBeOnTheScreen();
  });

  test('opens on the month that has the search results', async () => {
    await renderJournal();
    fireEvent.changeText(await screen.findByRole('searchbox'), 'noir');

    await pressControl('Calendar', 'radio');

    expect(await screen.findByText('Sunday 1 March')).toBeOnTheScreen();
  });

  test('offers no writing on a future day', async () => {
    await renderJournal();

    await pressControl('Calendar', 'radio');

    expect(
      await screen.findByLabelText('Monday 11 January, No entries'),
    ).toBeDisabled();
  });
});

describe('photos', () => {
  test('says so when no entry has a photo', async () => {
    await renderJournal();

    await pressControl('Photos', 'radio');

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  });

  test('shows a placeholder for a photo that fails to load', async () => {
    const { services, entriesByTitle } = await createJournalServices();
    const { journal, platform } = services;
    await platform.files.writeText('/cache/picked.jpg', 'not an image');
    const photo = await journal.importPhoto({
      uri: '/cache/picked.jpg',
      width: 4,
      height: 3,
    });
    await journal.saveEntry({
      id: entriesByTitle.Forest.id,
      photoIds: [photo.id],
    });
    await openJournalTab(services);
    await pressControl('Photos', 'radio');
    const tile = await screen.findByLabelText(/^Photo from Forest/);

    await act(() => tile.findByType(Image).props.onError());

    expect(screen.getByLabelText('Photo unavailable')).toBeOnTheScreen();
  });
});
