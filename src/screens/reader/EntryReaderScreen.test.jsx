import { act, screen, userEvent } from '@testing-library/react-native';
import { importTestPhoto } from '../../../dev/testing/journalFixtures';
import { fillField, pressControl } from '../../../dev/testing/userActions';
import { openJournal } from '../../../dev/testing/writing';

const findHeading = name => screen.findByRole('heading', { name });
const getButton = name => screen.getByRole('button', { name });

/** Opens an entry with the fields that `getFields(services)` resolves to. */
async function openEntry(getFields) {
  const services = await openJournal(async launchedServices =>
    launchedServices.journal.saveEntry({
      id: 'entry',
      title: 'Tide',
      ...(await getFields?.(launchedServices)),
    }),
  );
  await pressControl(/^Tide/);
  await findHeading('Tide');
  return services;
}

/** Opens the second of three favourites that have other entries between them. */
async function openMiddleFavorite() {
  await openJournal(({ journal }) =>
    journal.importEntries(
      [1, 2, 3, 4, 5].map(day => ({
        title: `Day ${day}`,
        favorite: day % 2 === 1,
        createdAt: `2026-03-0${day}T09:00Z`,
      })),
    ),
  );
  await userEvent.press(await screen.findByText('Favourites'));
  await pressControl(/^Day 3/);
  await findHeading('Day 3');
}

test('shows the date, mood and answered prompts only', async () => {
  await openEntry(() => ({
    mood: 5,
    createdAt: '2025-11-03T00:00+01:00',
    body: '<h3 data-prompt="">Asked?</h3><p>Answered</p><h3 data-prompt="">Skipped?</h3>',
  }));

  expect(screen.getByText('Monday 3 November 2025 · 0:00')).toBeVisible();
  expect(screen.getByText('Great')).toBeVisible();
  expect(screen.getByText('Asked?')).toBeVisible();
  expect(screen.queryByText('Skipped?')).toBeNull();
});

test('highlights the search match in the text', async () => {
  await openJournal(({ journal }) =>
    journal.saveEntry({ title: 'Tide', body: '<p>Un café noir</p>' }),
  );
  await fillField('Search your journal', 'cafe');
  await screen.findByTestId('highlight');

  await pressControl(/^Tide/);

  expect(await screen.findByTestId('mark')).toHaveTextContent('café');
});

test('moves within the filtered results and stops at their end', async () => {
  await openMiddleFavorite();

  await pressControl('Next entry');

  expect(await findHeading('Day 1')).toBeVisible();
  expect(getButton('Next entry')).toBeDisabled();
});

test('still moves on after the open entry leaves the results', async () => {
  await openMiddleFavorite();

  await pressControl('Remove from favourites');
  await pressControl('Previous entry');

  expect(await findHeading('Day 5')).toBeVisible();
});

test('a tag filters the Journal', async () => {
  await openEntry(async ({ journal }) => {
    await journal.saveEntry({ title: 'Untagged' });
    return { tagIds: [(await journal.createTag('Sea')).id] };
  });

  await pressControl('Show entries tagged Sea');

  expect(await screen.findByRole('button', { name: /^Tide/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Untagged/ })).toBeNull();
});

test('pages through photos full screen, and Back closes the viewer', async () => {
  const { platform } = await openEntry(async services => ({
    photoIds: [
      (await importTestPhoto(services)).id,
      (await importTestPhoto(services)).id,
    ],
  }));

  await pressControl('Open photo 1 of 2');
  await pressControl('Next photo');
  expect(screen.getByText('2 of 2')).toBeVisible();
  await act(async () => platform.system.pressBack());

  expect(await findHeading('Tide')).toBeVisible();
});

test('adding to a collection shows it and sets the heart', async () => {
  await openEntry(async ({ favorites }) => {
    await favorites.createCollection('By the sea');
  });

  await pressControl('Add to collection');
  await userEvent.press(await screen.findByRole('checkbox'));
  await pressControl('Close');

  expect(
    await screen.findByLabelText('Open collection By the sea'),
  ).toBeVisible();
  expect(getButton('Remove from favourites')).toBeVisible();
});

test('offers to restore an entry deleted while it is open', async () => {
  const { journal } = await openEntry();

  await act(() => journal.deleteEntries({ entryIds: ['entry'] }));
  await pressControl('Restore entry');

  expect(await findHeading('Tide')).toBeVisible();
});

test('explains an entry erased while it is open', async () => {
  const { journal } = await openEntry();

  await act(async () => {
    await journal.deleteEntries({ entryIds: ['entry'] });
    await journal.eraseEntries(['entry']);
  });

  expect(await findHeading('This entry isn’t here')).toBeVisible();
});

test('marks an entry that is waiting to sync', async () => {
  await openEntry(({ sync }) => {
    jest.spyOn(sync, 'isEnabled').mockReturnValue(true);
  });

  expect(screen.getByText('Waiting to sync')).toBeVisible();
});

describe('an entry edited on two devices', () => {
  async function openOtherVersion() {
    const services = await openEntry(async ({ journal }) => {
      const { revision } = await journal.saveEntry({
        id: 'entry',
        title: 'On the tablet',
        body: '<p>Other words</p>',
      });
      return { body: '<p>These words</p>', baseRevision: revision - 1 };
    });
    await pressControl('Show the other version');
    return services;
  }

  test('shows and restores the other version', async () => {
    await openOtherVersion();
    expect(screen.getByText('Other words')).toBeVisible();

    await pressControl('Restore this version');

    expect(await findHeading('On the tablet')).toBeVisible();
  });

  test('discards the other version only after confirmation', async () => {
    const { sync } = await openOtherVersion();

    await pressControl('Discard this version');
    expect(await sync.listConflicts('entry')).toHaveLength(1);
    await pressControl('Discard');

    expect(await findHeading('Tide')).toBeVisible();
    expect(await sync.listConflicts('entry')).toEqual([]);
  });
});
