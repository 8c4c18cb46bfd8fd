import { expect, test } from './support/fixtures';
import { openSampleJournal } from './support/journal';

test('tags a selection with a new tag and filters by it', async ({
  openApp,
  page,
}) => {
  const journal = await openSampleJournal(openApp);
  await journal.pressAndHoldCard('Three good things');
  await journal.toggleOption('Harbour at dawn');

  await page.getByRole('toolbar').getByRole('button', { name: 'Tag' }).click();
  await page.getByRole('textbox').fill('Winter');
  await page.getByRole('textbox').press('Enter');
  await journal.getButton('Add 1 tag').click();
  await journal.chooseMenuItem('Tags');
  await journal.getButton('Winter, 2 entries').click();
  await journal.getButton('Show 2 entries').click();

  await expect(journal.getButton('Remove filter Winter')).toBeVisible();
  await expect(journal.cards).toHaveCount(2);
});

test('adds a selection to a collection, and undoes it', async ({
  openApp,
  page,
}) => {
  const journal = await openSampleJournal(openApp);
  const card = journal.getCard('Three good things');
  await journal.pressAndHoldCard('Three good things');

  await journal.getButton('Collection').click();
  await page.getByRole('dialog').getByText('By the sea').click();
  await expect(card.getByLabel('Remove from favourites')).toBeVisible();
  await journal.getButton('Undo').click();

  await expect(card.getByLabel('Add to favourites')).toBeVisible();
});

test('deletes every result, then restores one from Recently deleted', async ({
  openApp,
  page,
}) => {
  const journal = await openSampleJournal(openApp);
  await journal.searchField.fill('tide');
  await journal.chooseMenuItem('Select entries');
  await journal.getButton('Select all').click();
  await journal.getButton('Delete').click();
  await expect(page.getByText('0 results for “tide”')).toBeVisible();

  await journal.chooseMenuItem('Recently deleted');
  await journal.getButton('Restore Harbour at dawn').click();
  await journal.getButton('Back').click();

  await expect(journal.cards).toHaveText([/Harbour at dawn/]);
});

test('merges one tag into another', async ({ openApp, page }) => {
  const journal = await openSampleJournal(openApp);
  const getTagRow = name =>
    page.getByRole('button', { name: new RegExp(`^${name}, \\d+ entr`) });
  await journal.chooseMenuItem('Tags');

  await getTagRow('Sea').click();
  await journal.getButton('Merge into another tag').click();
  await getTagRow('Walks').click();
  await journal.getButton('Merge').click();

  await expect(getTagRow('Walks')).toHaveText(/32 entries/);
  await expect(getTagRow('Sea')).toHaveCount(0);
});
