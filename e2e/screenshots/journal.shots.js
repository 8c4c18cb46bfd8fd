import { test } from '../support/fixtures';
import { getJournalControls, openSampleJournal } from '../support/journal';

test('journal views', async ({ openApp, page, capture }) => {
  const journal = await openSampleJournal(openApp);
  await capture('journal-list');
  await journal.scrollBy(1300);
  await capture('journal-list-scrolled');

  await journal.showView('Photos');
  await capture('journal-photos');

  await journal.showView('Calendar');
  await capture('journal-calendar-today');
  await journal.getButton('Previous month').click();
  await page.getByRole('radio', { name: /^Saturday 19 December/ }).click();
  await capture('journal-calendar');
  await page
    .getByRole('radio', { name: /No entries/ })
    .first()
    .click();
  await journal.scrollBy(400);
  await capture('journal-calendar-empty-day');

  await journal.getButton('More').click();
  await capture('journal-menu');
});

test('journal search and filters', async ({ openApp, page, capture }) => {
  const journal = await openSampleJournal(openApp);
  await journal.searchField.fill('tide');
  await capture('journal-search');
  await journal.searchField.press('Enter');
  await journal.searchField.fill('lighthuose');
  await capture('journal-search-suggestion');
  await journal.getButton('Did you mean lighthouse?').click();
  await journal.searchField.press('Enter');

  await journal.getButton('Month').click();
  await journal.toggleOption('March 2026');
  await journal.showResults();
  await capture('journal-no-results');
  await journal.getButton('Clear all filters').click();
  await journal.searchField.click();
  await capture('journal-recent-searches');
  await journal.searchField.press('Enter');

  await journal.getButton('Tag').click();
  await journal.toggleOption('Walks');
  await journal.toggleOption('Sea');
  await capture('journal-filter-tag');
  await journal.showResults();
  await journal.getButton('Mood').click();
  await journal.toggleOption('Great');
  await capture('journal-filter-mood');
  await journal.showResults();
  await capture('journal-filtered');
  await journal.getButton('Month').click();
  await page.getByRole('button', { name: 'Previous year' }).click();
  await journal.toggleOption('August 2026');
  await capture('journal-filter-month');
});

test('selection, tags and recently deleted', async ({
  openApp,
  page,
  capture,
}) => {
  const journal = await openSampleJournal(openApp);
  await journal.pressAndHoldCard('Harbour at dawn');
  await journal.toggleOption('Missed the last bus');
  await capture('journal-selection');
  await page.getByRole('toolbar').getByRole('button', { name: 'Tag' }).click();
  await capture('journal-selection-tag');
  await page.keyboard.press('Escape');
  await journal.getButton('Collection').click();
  await capture('journal-selection-collection');
  await page.keyboard.press('Escape');
  await journal.getButton('Delete').click();
  await capture('journal-selection-undo');

  await journal.chooseMenuItem('Recently deleted');
  await capture('trash-list');
  await journal.getButton('Delete all').click();
  await capture('trash-confirm');
  await journal.getButton('Delete for good').click();
  await capture('trash-empty');
  await journal.getButton('Back').click();

  await journal.chooseMenuItem('Tags');
  await capture('tags-list');
  await page.getByRole('button', { name: /^Sea,/ }).click();
  await capture('tags-options');
  await journal.getButton('Rename').click();
  await capture('tags-rename');
  await journal.getButton('Close').click();
  await page.getByRole('button', { name: /^Sea,/ }).click();
  await journal.getButton('Merge into another tag').click();
  await capture('tags-merge');
});

test('empty, unusual and failed states', async ({ openApp, page, capture }) => {
  const device = await openApp({ now: '2027-01-10T09:41:00Z' });
  const journal = getJournalControls(page);
  await device.openTab('Journal');
  await capture('journal-empty');
  await journal.chooseMenuItem('Tags');
  await capture('tags-empty');
  await journal.getButton('Back').click();

  await device.run(async ({ services }) => {
    const tags = [];
    for (const name of ['A very long tag name, at most', 'Second', 'Third']) {
      tags.push(await services.journal.createTag(name));
    }
    await services.journal.importEntries([
      {
        title: 'A title that goes on and on '.repeat(4).trim(),
        body: `<p>${'Unbroken'.repeat(40)}</p>`,
        tagIds: tags.map(tag => tag.id),
        createdAt: '2027-01-10T08:00:00Z',
      },
      { mood: 2, createdAt: '2027-01-09T22:30:00Z' },
      { body: '<p>Snow at last.</p>', createdAt: '2026-01-10T15:00:00Z' },
      { title: 'New boots', mood: 4, createdAt: '2024-01-10T15:00:00Z' },
    ]);
  });
  await capture('journal-long-and-untitled');
  await device.run(({ services }) => {
    services.sync.isEnabled = () => true;
    services.changes.publish('sync', { source: 'device' });
  });
  await capture('journal-sync-pending');
  await page.getByRole('button', { name: /^On this day/ }).click();
  await capture('journal-on-this-day');
  await journal.getButton('Close').click();
  await journal.showView('Photos');
  await capture('journal-no-photos');

  await device.run(({ services }) => {
    services.journal.listEntries = () => Promise.reject(new Error('I/O error'));
  });
  await journal.showView('List');
  await capture('journal-error');
});
