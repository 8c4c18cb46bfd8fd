import {
  chooseOption,
  openExport,
  previewBook,
  resumePacking,
  submitExport,
  suspendPacking,
} from '../support/export';
import { test } from '../support/fixtures';
import { getButton } from '../support/writing';

const NOW = '2027-01-10T09:41:00Z';

test('options and preview', async ({ openApp, page, capture }) => {
  const app = await openApp({ now: NOW });
  await app.loadSampleJournal();
  await openExport(app);
  await capture('export-free');

  await chooseOption(page, 'Favourites');
  await page.getByRole('button', { name: /^Collection,/ }).click();
  await capture('export-collection-sheet');
  await page.getByRole('dialog').getByRole('radio').nth(1).click();
  await capture('export-collection');

  await chooseOption(page, 'Date range');
  await page.getByRole('button', { name: /^From,/ }).click();
  await capture('export-day-sheet');
  await getButton(page, 'Wednesday 2 December 2026').click();
  await app.setPro(true);
  await chooseOption(page, 'Styled PDF');
  await chooseOption(page, 'Seaside');
  await capture('export-pdf');

  await previewBook(page, 'Seaside');
  await capture('export-preview-cover');
  await getButton(page, 'Next page').click();
  await capture('export-preview-page');
  await getButton(page, 'Back').click();
  await capture('export-ready-pdf');

  await app.run(({ platform }) => platform.files.remove('/cache/exports'));
  await getButton(page, 'Preview').click();
  await capture('export-preview-error');
});

test('empty, running, failed and large', async ({ openApp, page, capture }) => {
  const app = await openApp({ now: NOW });
  await openExport(app);
  await capture('export-empty');

  await app.run(({ services }) => services.journal.saveEntry({ title: 'A' }));
  await chooseOption(page, 'Favourites');
  await capture('export-empty-range');
  await chooseOption(page, 'All');

  await app.setDiskFull(true);
  await submitExport(page);
  await capture('export-failed');
  await app.setDiskFull(false);
  await suspendPacking(app);
  await getButton(page, 'Retry').click();
  await capture('export-progress');
  await resumePacking(app);
  await capture('export-ready');
  await getButton(page, 'Done').click();

  await app.run(async device => {
    await device.loadGeneratedJournal(1500);
    const { files } = device.platform;
    await files.remove(files.listDescendants('/documents/photos')[0]);
  });
  await app.setPro(true);
  await chooseOption(page, 'Styled PDF');
  await submitExport(page);
  await capture('export-size-warning');
  await getButton(page, 'Export anyway').click();
  await getButton(page, 'Preview').waitFor({ timeout: 90_000 });
  await capture('export-missing-photo');
  await getButton(page, 'Preview').click();
  await getButton(page, 'Choose a volume').click();
  await capture('export-volumes');
});
