import { expect, test } from './support/fixtures';
import {
  addPhotos,
  createTags,
  getBodyInput,
  getButton,
  getEntryCard,
  getSamplePhotoPath,
  getTitleInput,
  listStoredEntries,
  openNewEntry,
  openTemplateChooser,
} from './support/writing';

test('acceptance 1: a new entry tops the list with its mood, tags and photo', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await app.run(({ services }) =>
    services.journal.saveEntry({
      title: 'Last year',
      createdAt: '2020-05-01T09:00Z',
    }),
  );

  await openNewEntry(app);
  await getTitleInput(page).fill('Harbour at dawn');
  await page.getByRole('radio', { name: 'Great' }).click();
  await createTags(page, ['Walks', 'Sea']);
  await addPhotos(page, getSamplePhotoPath('harbour-at-dawn'));
  await getButton(page, 'Done').click();

  const card = getEntryCard(page, 'Harbour at dawn');
  await expect(card).toHaveAccessibleName(/Great/);
  await expect(card).toContainText('Walks');
  await expect(card).toContainText('Sea');
  await expect(card.locator('img')).toHaveCount(1);
  const olderBox = await getEntryCard(page, 'Last year').boundingBox();
  expect((await card.boundingBox()).y).toBeLessThan(olderBox.y);
});

test('acceptance 8: a Pro template opens the Paywall and creates no entry', async ({
  openApp,
  page,
}) => {
  const app = await openApp();

  await openTemplateChooser(app);
  await page.getByRole('button', { name: 'Weekly review' }).click();

  await expect(
    page.getByRole('heading', { name: 'Tideleaf Pro' }),
  ).toBeVisible();
  expect(await listStoredEntries(app)).toEqual([]);
});

test('applies every format, and keeps them through a second edit', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  const input = getBodyInput(page);
  async function toggleFormat(name) {
    await page.getByRole('switch', { name }).click();
    await expect(input).toBeFocused();
  }
  await openNewEntry(app);
  await getTitleInput(page).pressSequentially('Formats\n');
  await expect(input).toBeFocused();

  for (const name of ['Heading', 'Bulleted', 'Numbered', 'Quote']) {
    await toggleFormat(name);
    await input.pressSequentially(`${name}\n`);
  }
  await toggleFormat('Quote');
  for (const name of ['Bold', 'Italic']) {
    await toggleFormat(name);
    await input.pressSequentially(name);
    await toggleFormat(name);
  }
  await getButton(page, 'Done').click();
  await getEntryCard(page, 'Formats').click();
  await getButton(page, 'Edit').click();
  await input.getByText('Heading').click();
  await input.press('End');
  await input.pressSequentially(' <b> & co');
  await getButton(page, 'Done').click();

  await expect(page.getByText('Heading <b> & co').last()).toBeVisible();
  expect((await listStoredEntries(app))[0].body).toBe(
    '<h2>Heading &lt;b&gt; &amp; co</h2><ul><li>Bulleted</li></ul>' +
      '<ol><li>Numbered</li></ol><blockquote><p>Quote</p></blockquote>' +
      '<p><b>Bold</b><i>Italic</i></p>',
  );
});

test('autosaves a template answer while the editor stays open', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await openNewEntry(app, 'Gratitude');

  await getBodyInput(page, 'Who made the day easier?').fill('Theo');

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect((await listStoredEntries(app))[0].body).toContain(
    'Who made the day easier?</h3><p>Theo</p>',
  );
});

test('keeps text when the app is killed in the background', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await openNewEntry(app);
  await getBodyInput(page).fill('Up before the gulls');

  await app.setAppState('background');
  await app.restart();

  await app.openTab('Journal');
  await expect(page.getByText('Up before the gulls')).toBeVisible();
});

test('opening and closing an entry does not change it', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  const entry = await app.run(({ services }) =>
    services.journal.saveEntry({
      title: 'Tide',
      body: '<p>One<br>two <b>three</b></p>',
    }),
  );
  await app.openTab('Journal');
  await getEntryCard(page, 'Tide').click();

  await getButton(page, 'Edit').click();
  await expect(getBodyInput(page)).toContainText('three');
  await getBodyInput(page).click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Edit')).toBeVisible();
  expect(await listStoredEntries(app)).toEqual([entry]);
});

test('a failed save keeps the text, asks before leaving and retries', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await openNewEntry(app);
  await app.setDiskFull(true);
  await getBodyInput(page).fill('Worth keeping');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep writing').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getBodyInput(page)).toHaveText('Worth keeping');
  await app.setDiskFull(false);
  await getButton(page, 'Done').click();

  await expect(getTitleInput(page)).toBeHidden();
  await expect(page.getByText('Worth keeping')).toBeVisible();
});

test('moves an entry to another date and time', async ({ openApp, page }) => {
  const app = await openApp({ now: '2027-01-10T09:41:00Z' });
  await openNewEntry(app);
  await getTitleInput(page).fill('Christmas Eve');

  await page.getByRole('button', { name: 'Sun 10 January' }).click();
  await page.getByLabel('Date', { exact: true }).fill('2026-12-24');
  await page.getByLabel('Time', { exact: true }).fill('21:15');
  await getButton(page.getByRole('dialog'), 'Done').click();
  await getButton(page, 'Back').click();
  await getEntryCard(page, 'Christmas Eve').click();

  await expect(
    page.getByText('Thursday 24 December 2026 · 21:15'),
  ).toBeVisible();
});

test('format buttons are 44 pt wide on the narrowest phone', async ({
  openApp,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openNewEntry(await openApp());

  const { width } = await page
    .getByRole('switch', { name: 'Bold' })
    .boundingBox();

  expect(width).toBeGreaterThanOrEqual(44);
});
