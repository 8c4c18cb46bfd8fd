import { expect, test } from '../support/fixtures';
import {
  addFocus,
  dragOver,
  plantAllSpecies,
  plantSeeds,
} from '../support/garden';

const NOW = '2027-01-10T09:41:00Z';
const THEME_NAMES = [
  'Lagoon',
  'Sunset',
  'Blossom',
  'Autumn',
  'Moonlight',
  'Aurora',
];
const LONGEST_CAPTION =
  'The lemons are out, the maple is nearly there, and I have finally found the bench with the best view. Wish you were here';

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });
const closeSheet = page => getButton(page, 'Close').click();

async function openSampleIsland(openApp) {
  const app = await openApp({ now: NOW });
  await app.loadSampleJournal();
  await expect(getButton(app.page, 'Lemon tree, Fully grown')).toBeVisible();
  return app;
}

test('first run', async ({ openApp, capture, page }) => {
  const app = await openApp({ now: NOW, showsWelcome: true });
  await capture('island-welcome');
  await getButton(page, 'Get started').click();
  await capture('island-first-run');
  await app.openTab('Garden');
  await capture('garden-empty');
  await getButton(page, 'Plant').click();
  await capture('garden-planting');
  await page.getByRole('radio', { name: 'Snow pine' }).click();
  await capture('garden-planting-pro');
  await closeSheet(page);

  await plantSeeds(app, { 1: 'hibiscus', 6: 'coconut-palm', 9: 'sunflower' });
  await getButton(page, 'Spot 1: empty').click();
  await capture('garden-no-seeds');
  await closeSheet(page);
  await app.openTab('Island');
  await capture('island-sprouts');
  await getButton(page, 'Sunflower, Sprout').click();
  await capture('island-plant-sprout');
});

test('island and garden', async ({ openApp, capture, page }) => {
  const app = await openSampleIsland(openApp);
  await page.getByRole('switch', { name: 'Wave sounds' }).click();
  await capture('island-home');
  await page.getByRole('button', { name: /^Rename/ }).click();
  await page.getByLabel('Island name').fill('Wonderful Windward Willow Isle');
  await capture('island-rename');
  await getButton(page, 'Save').click();
  await capture('island-long-name');

  await app.openTab('Garden');
  await capture('garden-home');
  await getButton(page, 'Arrange').click();
  await page.getByRole('checkbox', { name: /^Spot 6:/ }).click();
  await capture('garden-arrange');
  await page.getByRole('checkbox', { name: /^Spot 6:/ }).click();
  await dragOver(
    page,
    page.getByRole('checkbox', { name: /^Spot 1:/ }),
    page.getByRole('checkbox', { name: /^Spot 7:/ }),
  );
  await capture('garden-dragging');
  await page.mouse.up();
  await getButton(page, 'Done').click();

  await page.getByRole('button', { name: /^Spot 9:/ }).click();
  await capture('garden-plant-grown');
  await getButton(page, 'Store plant').click();
  await getButton(page, 'Lavender, collected').click();
  await capture('garden-species-collected');
  await getButton(page, 'Back').click();
  await getButton(page, 'Snow pine, not collected yet').click();
  await capture('garden-species-uncollected');
  await getButton(page, 'Back').click();
  await getButton(page, 'Lavender, collected').hover();
  await page.mouse.wheel(0, 800);
  await capture('garden-stored');
});

test('themes', async ({ openApp, capture, page }) => {
  const app = await openApp({ now: NOW });
  await plantAllSpecies(app);
  await addFocus(app, 300);
  await app.openTab('Garden');
  await getButton(page, 'Plant').click();
  await capture('garden-full');
  await closeSheet(page);
  await app.openTab('Island');

  for (const name of THEME_NAMES) {
    await getButton(page, 'Themes').click();
    await page.getByRole('radio', { name }).click();
    await getButton(page, 'Back').click();
    await capture(`island-theme-${name.toLowerCase()}`);
  }

  await app.setPro(false);
  await getButton(page, 'Themes').click();
  await capture('island-themes-lapsed');
  await page.getByRole('radio', { name: 'Lagoon' }).click();
  await capture('island-themes');
  await page.getByRole('radio', { name: 'Moonlight' }).click();
  await capture('island-theme-preview');
});

test('postcards', async ({ openApp, capture, page }, { project }) => {
  const app = await openSampleIsland(openApp);
  await getButton(page, 'Postcard').click();
  await getButton(page, 'Your postcards').click();
  await capture('postcard-list-empty');
  await getButton(page, 'Make a postcard').click();

  await page.getByLabel('Caption').fill(`${LONGEST_CAPTION} too!`);
  await capture('postcard-too-long');
  await page
    .getByLabel('Caption')
    .fill('Wish you were here. The lemons are out!');
  await capture('postcard-editor');

  await app.setDiskFull(true);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('postcard-failed');
  await app.setDiskFull(false);
  await app.run(({ platform }) =>
    platform.photoLibrary.setPermissionAnswer('denied'),
  );
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await capture('postcard-denied');

  await page.getByLabel('Caption').fill(LONGEST_CAPTION);
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  await (
    await download
  ).saveAs(`${project.name.replace('-', '/')}/postcard-image.jpg`);

  await getButton(page, 'Your postcards').click();
  await capture('postcard-list');
  await page.getByRole('button', { name: /The lemons are out!/ }).click();
  await capture('postcard-saved');
  await getButton(page, 'Delete postcard').click();
  await capture('postcard-delete');
});

test('rewards', async ({ openApp, capture, page }) => {
  const app = await openApp({ now: NOW });
  async function completeSession() {
    await app.openTab('Focus');
    await getButton(page, 'Start').click();
    await expect(getButton(page, 'Pause')).toBeVisible();
    await app.advanceClock(25 * 60_000);
    await expect(getButton(page, 'Plant')).toBeVisible();
  }

  await completeSession();
  await capture('rewards-no-plants');
  await getButton(page, 'Done').click();
  await addFocus(app, 25);

  await plantSeeds(app, { 0: 'hibiscus' });
  await addFocus(app, 180);
  await plantSeeds(app, { 1: 'sunflower' });
  await addFocus(app, 100);
  await plantSeeds(app, { 2: 'agave', 3: 'lemon-tree' });
  await addFocus(app, 10);
  await completeSession();
  await capture('rewards-collected');
});
