import { readFile } from 'node:fs/promises';
import { getButton } from './writing';

export const chooseOption = (page, name) =>
  page.getByRole('radio', { name }).click();

export const submitExport = page =>
  page.getByRole('button', { name: /^Export [\d,]+ entr/ }).click();

export async function openExport(app) {
  await app.openTab('Settings');
  await app.page.getByRole('button', { name: /^Export/ }).click();
}

/** Submits the form, and returns the file that reaches the share sheet. */
export async function downloadExport(page) {
  const downloading = page.waitForEvent('download');
  await submitExport(page);
  const download = await downloading;
  const bytes = await readFile(await download.path());
  return { name: download.suggestedFilename(), bytes };
}

export async function previewBook(page, styleName) {
  await chooseOption(page, 'Styled PDF');
  await chooseOption(page, styleName);
  await submitExport(page);
  await getButton(page, 'Share PDF').waitFor();
}

/** Suspends exports at packing until the app restarts or `resumePacking`. */
export const suspendPacking = app =>
  app.run(device => {
    const { archive } = device.platform;
    const { zipDirectory } = archive;
    const resumed = new Promise(resolve => (device.resumePacking = resolve));
    archive.zipDirectory = options => resumed.then(() => zipDirectory(options));
  });

export const resumePacking = app => app.run(device => device.resumePacking());
