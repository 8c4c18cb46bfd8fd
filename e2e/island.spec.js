import { expect, test } from './support/fixtures';
import { addFocus, dragOver, plantSeeds } from './support/garden';

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });
const getSlot = (page, number) =>
  page.getByRole('checkbox', { name: `Spot ${number}:` });

test('acceptance 5: a 30-minute session takes a plant to stage 1', async ({
  openApp,
  page,
}) => {
  const app = await openApp({ showsWelcome: true });
  await getButton(page, 'Get started').click();
  await getButton(page, 'Plant your first seed').click();
  await page.getByRole('radio', { name: 'Sunflower' }).click();
  await getButton(page, 'Plant sunflower').click();
  await expect(getButton(page, 'Sunflower, Sprout')).toBeVisible();

  await app.openTab('Focus');
  for (let pressCount = 0; pressCount < 5; pressCount++) {
    await getButton(page, 'Longer').click();
  }
  await getButton(page, 'Start').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await app.advanceClock(30 * 60_000);

  await expect(
    page.getByText('Your sunflower grew into a seedling.'),
  ).toBeVisible();
  await getButton(page, 'Done').click();
  await app.openTab('Garden');
  await expect(getButton(page, 'Spot 10: Sunflower, Seedling')).toBeVisible();
});

test('remembers the welcome, name, theme and waves after a restart', async ({
  openApp,
  page,
}) => {
  const app = await openApp({ showsWelcome: true });
  const waves = page.getByRole('switch', { name: 'Wave sounds' });
  await getButton(page, 'Get started').click();
  await expect(waves).not.toBeChecked();
  await waves.click();
  await getButton(page, 'Rename My island').click();
  await page.getByLabel('Island name').fill('Gull Rock');
  await getButton(page, 'Save').click();
  await getButton(page, 'Themes').click();
  await page.getByRole('radio', { name: 'Sunset' }).click();

  await app.restart();

  await expect(waves).toBeChecked();
  await expect(getButton(page, 'Rename Gull Rock')).toBeVisible();
  await getButton(page, 'Themes').click();
  await expect(page.getByRole('radio', { name: 'Sunset' })).toBeChecked();
});

test('leads from Welcome to sign-in, and back to the island', async ({
  openApp,
  page,
}) => {
  await openApp({ showsWelcome: true });

  await getButton(page, 'I already have an account').click();
  await expect(page.getByRole('textbox', { name: /email/i })).toBeVisible();
  await page.getByRole('button', { name: /^(Back|Close)$/ }).click();

  await expect(getButton(page, 'Plant your first seed')).toBeVisible();
});

test('opens the Paywall from the preview of a Pro theme', async ({
  openApp,
  page,
}) => {
  await openApp();
  await getButton(page, 'Themes').click();
  await page.getByRole('radio', { name: 'Autumn' }).click();

  await getButton(page, 'Unlock with Pro').click();

  await expect(page.getByRole('button', { name: /Restore/ })).toBeVisible();
});

test('leads from an empty slot to Focus when no seed is left', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await plantSeeds(app, ['agave', 'agave', 'agave']);
  await app.openTab('Garden');

  await getButton(page, 'Spot 4: empty').click();
  await getButton(page, 'Go to Focus').click();

  await expect(getButton(page, 'Start')).toBeVisible();
});

test('deletes a kept postcard after confirmation', async ({
  openApp,
  page,
}) => {
  await openApp();
  await getButton(page, 'Postcard').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Saved to your photos.')).toBeVisible();
  await getButton(page, 'Your postcards').click();

  await page.getByRole('button', { name: /Greetings from my island/ }).click();
  await getButton(page, 'Delete postcard').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No postcards yet')).toBeVisible();
});

test('swaps two plants by dragging', async ({ openApp, page }) => {
  const app = await openApp();
  await plantSeeds(app, { 0: 'agave', 6: 'hibiscus' });
  await app.openTab('Garden');
  await getButton(page, 'Arrange').click();
  const expectedBox = await getSlot(page, 1).boundingBox();

  await dragOver(page, getSlot(page, 1), getSlot(page, 7));
  await page.mouse.up();

  await expect(getSlot(page, 7)).toHaveAccessibleName(/Agave/);
  await expect(getSlot(page, 1)).toHaveAccessibleName(/Hibiscus/);
  await expect(getSlot(page, 1)).not.toBeChecked();
  await expect.poll(() => getSlot(page, 1).boundingBox()).toEqual(expectedBox);
});

test('stores a grown plant and puts it back', async ({ openApp, page }) => {
  const app = await openApp();
  await plantSeeds(app, { 4: 'agave' });
  await addFocus(app, 300);
  await app.openTab('Garden');

  await getButton(page, 'Spot 5: Agave, Fully grown').click();
  await getButton(page, 'Store plant').click();
  await expect(getButton(page, 'Spot 5: empty')).toBeVisible();
  await getButton(page, 'Put back agave').click();

  await expect(getButton(page, 'Spot 1: Agave, Fully grown')).toBeVisible();
});

test('shows Lagoon while Pro has lapsed, then the chosen theme again', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await app.setPro(true);
  await getButton(page, 'Themes').click();
  await page.getByRole('radio', { name: 'Aurora' }).click();

  await app.setPro(false);
  await expect(page.getByRole('radio', { name: 'Lagoon' })).toBeChecked();

  await app.setPro(true);
  await expect(page.getByRole('radio', { name: 'Aurora' })).toBeChecked();
});

test('saves a postcard 1,500 px wide on Retry after a failure', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await getButton(page, 'Postcard').click();
  await app.setDiskFull(true);
  await getButton(page, 'Save').click();
  await expect(page.getByText(/out of space/)).toBeVisible();

  await app.setDiskFull(false);
  await getButton(page, 'Retry').click();

  await expect(page.getByText('Saved to your photos.')).toBeVisible();
  const widthPx = await app.run(async ({ platform }) => {
    const [{ bytes }] = platform.photoLibrary.savedImages;
    return (await window.createImageBitmap(new Blob([bytes]))).width;
  });
  expect(widthPx).toBe(1500);
});

test('asks before a typed caption is lost', async ({ openApp, page }) => {
  await openApp();
  await getButton(page, 'Postcard').click();
  await page.getByLabel('Caption').fill('Wish you were here');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Caption')).toHaveValue('Wish you were here');
});
