import path from 'node:path';
import { expect } from '@playwright/test';

export const getSamplePhotoPath = name =>
  path.join(__dirname, '../../dev/sampleJournal/photos', `${name}.jpg`);

export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const getTitleInput = page =>
  page.getByRole('textbox', { name: 'Title' });

export const getBodyInput = (page, label = 'Entry text') =>
  page.getByRole('group', { name: label }).locator('[contenteditable]');

export const getEntryCard = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) });

export async function openTemplateChooser(app) {
  await app.openTab('Journal');
  await app.page
    .getByRole('button', { name: /^(New entry|Start writing)$/ })
    .first()
    .click();
}

export async function openNewEntry(app, templateName = 'Blank page') {
  await openTemplateChooser(app);
  await app.page.getByRole('button', { name: templateName }).click();
  await expect(getTitleInput(app.page)).toBeVisible();
}

/** `files` are paths or Playwright file payloads. */
export async function addPhotos(page, files) {
  await getButton(page, 'Add photo').click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await chooser).setFiles(files);
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
}

export async function createTags(page, names) {
  await getButton(page, 'Add tag').click();
  for (const name of names) {
    await page.getByLabel('Find or create a tag').fill(name);
    await getButton(page, `Create “${name}”`).click();
    await expect(page.getByRole('checkbox', { name })).toBeChecked();
  }
  await getButton(page.getByRole('dialog'), 'Done').click();
}

export const listStoredEntries = app =>
  app.run(
    async ({ services }) =>
      (await services.journal.listFullEntries({})).entries,
  );
