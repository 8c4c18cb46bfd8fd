import { expect, test } from './support/fixtures';
import { openSampleJournal } from './support/journal';
import { getButton, getTitleInput } from './support/writing';

async function expectToastAbove(page, control) {
  const toast = page.getByRole('status');
  await expect(async () => {
    const toastBox = await toast.boundingBox();
    const controlBox = await control.boundingBox();
    expect(toastBox.y + toastBox.height).toBeLessThanOrEqual(controlBox.y);
  }).toPass({ timeout: 6000 });
}

async function writeFromIsland(page, title) {
  await getButton(page, 'Write').click();
  await page.getByRole('button', { name: 'Blank page' }).click();
  await getTitleInput(page).fill(title);
  await getButton(page, 'Done').click();
}

test('an entry written from the island opens from its toast', async ({
  openApp,
  page,
}) => {
  await openApp();
  await writeFromIsland(page, 'First light');

  await expect(page.getByRole('status')).toContainText('Added to your journal');
  await getButton(page, 'Open').click();

  await expect(
    page.getByRole('heading', { name: 'First light' }),
  ).toBeVisible();
});

test('a toast leaves the island’s buttons uncovered', async ({
  openApp,
  page,
}) => {
  await openApp();
  await writeFromIsland(page, 'First light');

  await expectToastAbove(page, getButton(page, 'Write'));
});

test('a toast stays above the plus button during a session', async ({
  openApp,
  page,
}) => {
  const { device, getCard } = await openSampleJournal(openApp);
  await device.openTab('Focus');
  await getButton(page, 'Start').click();
  await getButton(page, 'Minimise').click();
  await device.openTab('Journal');

  await getButton(getCard('Harbour at dawn'), 'Remove from favourites').click();

  await expectToastAbove(page, getButton(page, 'New entry'));
});

test('a toast moves above a sheet that opens', async ({ openApp, page }) => {
  const { getCard } = await openSampleJournal(openApp);
  await getButton(getCard('Harbour at dawn'), 'Remove from favourites').click();

  await getButton(page, 'More').click();

  await expectToastAbove(page, page.getByRole('dialog'));
});
