import { expect, test } from '../support/fixtures';
import {
  addPhotos,
  createTags,
  getBodyInput,
  getButton,
  getEntryCard,
  getSamplePhotoPath,
  getTitleInput,
  openNewEntry,
  openTemplateChooser,
} from '../support/writing';

const NOW = '2027-01-10T09:41:00Z';

test('writing from a template', async ({ openApp, page, capture }) => {
  const app = await openApp({ now: NOW });
  await openTemplateChooser(app);
  await capture('editor-template-chooser');

  await page.getByRole('button', { name: 'Daily check-in' }).click();
  await getTitleInput(page).fill('A quiet Sunday');
  await page.getByRole('radio', { name: 'Good' }).click();
  await getBodyInput(page, 'How did the day begin?').fill(
    'Coffee by the window, then the long way round through the woods. No phone, just fog and wet bracken.',
  );
  await getBodyInput(page, 'What is on your mind?').fill(
    'Whether to say yes to the Leeds job. I think I already know',
  );
  await createTags(page, ['Home', 'Walks']);
  await addPhotos(
    page,
    ['coffee-on-window-sill', 'misty-forest-trail', 'tide-pools'].map(
      getSamplePhotoPath,
    ),
  );
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await getTitleInput(page).scrollIntoViewIfNeeded();
  await capture('editor-template');
  await getButton(page, 'Add photo').scrollIntoViewIfNeeded();
  await capture('editor-photos');

  await page.getByRole('button', { name: 'Sun 10 Jan' }).click();
  await capture('editor-date');
  await getButton(page, 'Close').click();
  await getButton(page, 'More').click();
  await capture('editor-menu');
  await getButton(page, 'Delete entry').click();
  await capture('editor-delete');
});

test('a blank page and its problems', async ({ openApp, page, capture }) => {
  const app = await openApp({ now: NOW });
  await openNewEntry(app);
  await capture('editor-blank');

  await getButton(page, 'Add tag').click();
  await capture('editor-tags-empty');
  await getButton(page, 'Close').click();

  await app.run(({ platform }) =>
    platform.camera.setPermissionAnswer('denied'),
  );
  await getButton(page, 'Add photo').click();
  await capture('editor-photo-sources');
  await getButton(page, 'Take a photo').click();
  await getTitleInput(page).fill('The long way round, '.repeat(7));
  await capture('editor-denied-and-long-title');

  await getTitleInput(page).fill('The long way round');
  await app.setDiskFull(true);
  await getBodyInput(page).fill('Fog, wet bracken and no signal.');
  await getButton(page, 'Back').click();
  await capture('editor-leave');
  await getButton(page, 'Keep writing').click();
  await capture('editor-save-failed');

  await app.setDiskFull(false);
  await getBodyInput(page).fill('Fog and bracken. '.repeat(5900));
  await expect(page.getByText('too long to save')).toBeVisible();
  await capture('editor-text-too-long');
});

test('editing formatted text', async ({ openApp, page, capture }) => {
  const app = await openApp({ now: NOW });
  await app.loadSampleJournal();
  await app.openTab('Journal');
  await getEntryCard(page, 'Harbour at dawn').click();
  await getButton(page, 'Edit').click();
  await getBodyInput(page).getByText('Bring gloves').click();
  await capture('editor-formatted');

  await getButton(page, 'Add tag').click();
  await capture('editor-tags');
  await page.getByLabel('Find or create a tag').fill('Wo');
  await capture('editor-tags-typed');
});
