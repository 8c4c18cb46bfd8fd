import { screen } from '@testing-library/react-native';
import {
  chooseMenuItem,
  createJournalServices,
  openJournalTab,
  pressControl,
  waitForCards,
} from '../../../dev/testing/renderJournal';

const DAY_MS = 24 * 60 * 60 * 1000;

async function renderDeletedEntries(titles, { daysAgo = 0 } = {}) {
  const { services, entriesByTitle } = await createJournalServices();
  await services.journal.deleteEntries({
    entryIds: titles.map(title => entriesByTitle[title].id),
  });
  services.platform.clock.advance(daysAgo * DAY_MS);
  await openJournalTab(services);
  await chooseMenuItem('Recently deleted');
  return services;
}

test('shows how long an entry has left', async () => {
  await renderDeletedEntries(['Forest'], { daysAgo: 10 });

  expect(await screen.findByText('20 days left')).toBeOnTheScreen();
});

test('returns a restored entry to the Journal', async () => {
  await renderDeletedEntries(['Forest', 'Ferry']);

  await pressControl('Restore Forest');
  await screen.findByText('Entry restored');
  await pressControl('Back');

  await waitForCards(['Harbour', 'Forest']);
});

test('erases an entry after confirmation', async () => {
  await renderDeletedEntries(['Forest']);
  await pressControl('Delete Forest for good');

  await pressControl('Delete for good');

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

test('erases nothing when Delete all is cancelled', async () => {
  const { journal } = await renderDeletedEntries(['Forest', 'Ferry']);
  await pressControl('Delete all');
  await screen.findByText('Delete 2 entries for good?');

  await pressControl('Cancel');

  await screen.findByLabelText('Restore Forest');
  expect(await journal.countDeletedEntries()).toBe(2);
});
