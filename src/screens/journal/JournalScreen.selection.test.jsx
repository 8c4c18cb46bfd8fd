import { act, fireEvent, screen } from '@testing-library/react-native';
import { loadGeneratedJournal } from '../../../dev/sampleJournal/loadGeneratedJournal';
import {
  chooseMenuItem,
  createJournalServices,
  openJournalTab,
  pressControl,
  renderJournal,
  waitForCards,
} from '../../../dev/testing/renderJournal';

async function selectEntries(firstTitle, ...otherTitles) {
  const card = await screen.findByLabelText(new RegExp(`^${firstTitle},`));
  fireEvent(card, 'longPress');
  for (const title of otherTitles) {
    await pressControl(new RegExp(`^${title},`), 'checkbox');
  }
}

test('restores deleted entries on Undo', async () => {
  await renderJournal();
  await selectEntries('Harbour', 'Ferry');
  await pressControl('Delete');
  await waitForCards(['Forest']);

  await pressControl('Undo');

  await waitForCards(['Harbour', 'Forest', 'Ferry']);
});

test('covers results that are not loaded with Select all', async () => {
  const { services } = await createJournalServices([]);
  await loadGeneratedJournal(services, { entryCount: 200 });
  await openJournalTab(services);
  await screen.findByRole('searchbox');
  await chooseMenuItem('Select entries');
  await pressControl('Select all');
  await screen.findByText('200 selected');

  await pressControl('Favourite');

  await screen.findByText(/added to favourites/);
  expect(await services.journal.countEntries({ favorite: true })).toBe(200);
});

test('removes the hearts when every selected entry has one', async () => {
  await renderJournal();
  await selectEntries('Harbour');

  await pressControl('Unfavourite');

  expect(
    await screen.findByText('1 entry removed from favourites'),
  ).toBeOnTheScreen();
});

test('empties the selection when the filter changes', async () => {
  await renderJournal();
  await selectEntries('Forest');

  await pressControl('Favourites');

  await waitForCards(['Harbour']);
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('keeps the selection when the action fails', async () => {
  const { services } = await renderJournal();
  await selectEntries('Forest');
  services.platform.disk.isFull = true;

  await pressControl('Delete');

  expect(await screen.findByText(/space/)).toBeOnTheScreen();
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('leaves selection and shows the tabs again on Android Back', async () => {
  const { services } = await renderJournal();
  await selectEntries('Forest');
  expect(screen.queryByRole('tab', { name: 'Journal' })).toBeNull();

  act(() => {
    services.platform.system.pressBack();
  });

  expect(await screen.findByRole('tab', { name: 'Journal' })).toBeSelected();
});

test('shows that it is busy until a bulk action ends', async () => {
  const { services } = await createJournalServices();
  await openJournalTab(services);
  await selectEntries('Harbour');
  let releaseDatabase;
  services.database.runExclusive(
    () => new Promise(resolve => (releaseDatabase = resolve)),
  );

  await pressControl('Delete');

  expect(await screen.findByText('Updating your entries…')).toBeVisible();
  releaseDatabase();
  await waitForCards(['Forest', 'Ferry']);
});
