import { expect, test } from '../support/fixtures';
import { getButton, getEntryCard } from '../support/writing';

const NOW = '2027-01-10T09:41:00Z';

test('reading the sample journal', async ({ openApp, page, capture }) => {
  const app = await openApp({ now: NOW });
  await app.loadSampleJournal();
  await app.openTab('Journal');
  await getEntryCard(page, 'Harbour at dawn').click();
  await capture('reader-photos');

  await getButton(page, 'Open photo 1 of 3').click();
  await capture('reader-photo-viewer');
  await getButton(page, 'Close').click();
  await page.getByText('Bring gloves next time').last().hover();
  await page.mouse.wheel(0, 2000);
  await capture('reader-scrolled');
  await getButton(page, 'More').click();
  await capture('reader-menu');
  await getButton(page, 'Edit note').click();
  await capture('reader-note');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add to collection').click();
  await capture('reader-collections');
  await getButton(page, 'Close').click();

  await getButton(page, 'Next entry').click();
  await capture('reader-template');

  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').fill('tide');
  await getEntryCard(page, 'Low tide with Theo').click();
  await expect(page.getByTestId('mark')).toBeVisible();
  await capture('reader-highlights');
});

test('an untitled entry and its states', async ({ openApp, page, capture }) => {
  const app = await openApp({ now: NOW });
  await app.run(async ({ services: { journal } }) => {
    const { revision } = await journal.saveEntry({
      id: 'entry',
      title: 'Rainy morning',
      body: '<p>Rain on the skylight. <b>Made <i>pancakes</i></b>.</p><ol><li>Eggs</li><li>Flour</li></ol>',
    });
    await journal.saveEntry({
      id: 'entry',
      title: '',
      mood: 3,
      body: '<p>Rain on the skylight, and nowhere to be.</p>',
      baseRevision: revision - 1,
    });
  });
  await app.openTab('Journal');
  await page.getByText('Rain on the skylight').click();
  await capture('reader-untitled-conflict');

  await getButton(page, 'Show the other version').click();
  await capture('reader-other-version');
  await getButton(page, 'Close').click();

  await app.run(async ({ services }) => {
    await services.journal.deleteEntries({ entryIds: ['entry'] });
  });
  await capture('reader-deleted');
  await app.run(({ services }) => services.journal.eraseEntries(['entry']));
  await capture('reader-missing');
});
