import { expect, test } from './support/fixtures';
import { getJournalControls, openSampleJournal } from './support/journal';

test('acceptance 2: the Favourites filter shows only the entry with a heart', async ({
  openApp,
  page,
}) => {
  const device = await openApp();
  await device.run(({ services }) =>
    services.journal.importEntries([{ title: 'Harbour' }, { title: 'Forest' }]),
  );
  await device.openTab('Journal');
  const journal = getJournalControls(page);

  await journal
    .getCard('Harbour')
    .getByRole('button', { name: 'Add to favourites' })
    .click();
  await journal.getButton('Favourites').click();

  await expect(journal.cards).toHaveText([/Harbour/]);
});

test('combines a search with tag, mood and month filters', async ({
  openApp,
  page,
}) => {
  const journal = await openSampleJournal(openApp);

  await journal.searchField.pressSequentially('TIDE');
  await journal.getButton('Tag').click();
  await journal.toggleOption('Walks');
  await journal.showResults();
  await journal.getButton('Mood').click();
  await journal.toggleOption('Great');
  await journal.toggleOption('Good');
  await journal.showResults();
  await journal.getButton('Month').click();
  await journal.toggleOption('January 2027');
  await journal.showResults();

  await expect(page.getByText('1 result for “TIDE”')).toBeVisible();
  await expect(journal.cards).toHaveText([/Harbour at dawn/]);
  await expect(journal.cards.getByTestId('highlight')).toHaveText(['tide']);
});

test('sorts oldest first, also after a restart', async ({ openApp }) => {
  const journal = await openSampleJournal(openApp);

  await journal.chooseMenuItem('Show oldest first');
  await journal.device.restart();
  await journal.device.openTab('Journal');

  await expect(journal.getCard('First page')).toBeInViewport();
});

test('keeps the current month’s header in view while scrolling', async ({
  openApp,
  page,
}) => {
  const journal = await openSampleJournal(openApp);
  await expect(journal.getCard('Harbour at dawn')).toBeVisible();

  await journal.scrollBy(1600);

  await expect(page.getByTestId('sticky-month')).toContainText('December 2026');
});

test('restores the filters and the scroll position after an entry', async ({
  openApp,
  page,
}) => {
  const journal = await openSampleJournal(openApp);
  await journal.getButton('Favourites').click();
  await expect(journal.getCard('Three good things')).toHaveCount(0);
  const card = journal.getCard('Lunch on the cliffs');
  await expect(async () => {
    await journal.scrollBy(250);
    await expect(card).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ intervals: [0] });
  const title = card.getByText('Lunch on the cliffs');
  await title.hover();
  const { y: expectedY } = await card.boundingBox();

  await title.click();
  await expect(
    page.getByRole('heading', { name: 'Lunch on the cliffs' }),
  ).toBeVisible();
  await journal.getButton('Back').click();

  await expect(journal.getButton('Remove filter Favourites')).toBeVisible();
  await expect
    .poll(async () => (await card.boundingBox()).y)
    .toBeCloseTo(expectedY, -1);
});

test('writes about an empty past day from the calendar', async ({
  openApp,
  page,
}) => {
  const journal = await openSampleJournal(openApp);
  await journal.showView('Calendar');
  await page.getByRole('radio', { name: /^Monday 4 January, No/ }).click();

  await journal.getButton('Write about this day').click();
  await page.getByRole('button', { name: /Blank page/ }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Caught up');
  await journal.getButton('Done').click();

  await expect(
    page.getByRole('button', { name: /^Caught up, Monday 4 January 2027/ }),
  ).toBeVisible();
});

test('shows the month filter in the calendar and the photos', async ({
  openApp,
  page,
}) => {
  const journal = await openSampleJournal(openApp);
  await journal.getButton('Month').click();
  await journal.getButton('Previous year').click();
  await journal.toggleOption('August 2026');
  await journal.showResults();

  await journal.showView('Calendar');
  await expect(
    page.getByRole('radio', { name: 'Saturday 15 August, 1 entry' }),
  ).toBeVisible();
  await journal.showView('Photos');
  await page
    .getByRole('button', { name: /^Photo from Lunch on the cliffs/ })
    .first()
    .click();

  await expect(
    page.getByRole('heading', { name: 'Lunch on the cliffs' }),
  ).toBeVisible();
});
