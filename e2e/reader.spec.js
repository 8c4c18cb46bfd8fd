import { expect, test } from './support/fixtures';
import { getButton, getEntryCard } from './support/writing';

const getHeading = (page, name) => page.getByRole('heading', { name });

async function openSampleEntry(openApp, title) {
  const app = await openApp({ now: '2027-01-10T09:41:00Z' });
  await app.loadSampleJournal();
  await app.openTab('Journal');
  await getEntryCard(app.page, title).click();
  await expect(getHeading(app.page, title)).toBeVisible();
}

async function swipe(page, fromX, toX, y) {
  await page.mouse.move(fromX, y);
  await page.mouse.down();
  await page.mouse.move(toX, y, { steps: 8 });
  await page.mouse.up();
}

test('swipes to the next entry and returns by button', async ({
  openApp,
  page,
}) => {
  await openSampleEntry(openApp, 'Harbour at dawn');
  await expect(getButton(page, 'Previous entry')).toBeDisabled();
  await expect(getButton(page, 'Next entry')).toBeEnabled();

  await swipe(page, 340, 80, 380);
  await expect(getHeading(page, 'Three good things')).toBeVisible();
  await getButton(page, 'Previous entry').click();

  await expect(getHeading(page, 'Harbour at dawn')).toBeVisible();
});

test('follows a collection’s order, also after leaving it', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await app.run(async ({ services: { journal, favorites } }) => {
    const collection = await favorites.createCollection('Shore');
    for (const title of ['First', 'Second', 'Outside', 'Third']) {
      const { id } = await journal.saveEntry({ title });
      if (title !== 'Outside') {
        await favorites.addToCollection(collection.id, { entryIds: [id] });
      }
    }
  });
  await app.openTab('Journal');
  await getButton(page, 'Open favourites').click();
  await page.getByRole('button', { name: /^Shore/ }).click();
  await getEntryCard(page, 'First').click();

  await getButton(page, 'Next entry').click();
  await expect(getHeading(page, 'Second')).toBeVisible();
  await getButton(page, 'Remove from favourites').click();
  await expect(getButton(page, 'Open collection Shore')).toBeHidden();
  await getButton(page, 'Next entry').click();

  await expect(getHeading(page, 'Third')).toBeVisible();
});

test('opens a long entry at its highlighted match', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await app.run(({ services }) =>
    services.journal.saveEntry({
      title: 'Long walk',
      body: `${'<p>One more step.</p>'.repeat(80)}<p>The lighthouse.</p>`,
    }),
  );
  await app.openTab('Journal');
  await page.getByRole('searchbox').fill('lighth');
  await expect(page.getByTestId('highlight')).toBeVisible();

  await getEntryCard(page, 'Long walk').click();

  await expect(page.getByTestId('mark')).toHaveText('lighthouse');
  await expect(page.getByTestId('mark')).toBeInViewport();
});

test.describe('the photo viewer', () => {
  test.use({ hasTouch: true });

  async function openViewer(openApp, page) {
    await openSampleEntry(openApp, 'Harbour at dawn');
    await getButton(page, 'Open photo 1 of 3').click();
    return page.getByRole('dialog', { name: 'Photos' });
  }

  async function pinchOut(page) {
    const session = await page.context().newCDPSession(page);
    const sendTouches = (type, offsets) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: offsets.map((dx, id) => ({ x: 195 + dx, y: 420, id })),
      });
    await sendTouches('touchStart', [-30, 30]);
    for (const offset of [40, 50, 60, 80, 100, 130, 160]) {
      await sendTouches('touchMove', [-offset, offset]);
    }
    await sendTouches('touchEnd', []);
  }

  test('pages by swipe', async ({ openApp, page }) => {
    const viewer = await openViewer(openApp, page);

    await swipe(page, 340, 80, 420);

    await expect(viewer.getByText('2 of 3')).toBeVisible();
    await expect(viewer.locator('img').nth(1)).toBeInViewport({ ratio: 0.9 });
  });

  test('zooms by pinch, and then pans instead of paging', async ({
    openApp,
    page,
  }) => {
    const viewer = await openViewer(openApp, page);
    const getImageBox = () => viewer.locator('img').first().boundingBox();

    await pinchOut(page);
    await expect
      .poll(async () => (await getImageBox()).width)
      .toBeGreaterThan(780);
    const { x: zoomedX } = await getImageBox();
    await swipe(page, 340, 80, 420);

    await expect(viewer.getByText('1 of 3')).toBeVisible();
    expect((await getImageBox()).x).toBeLessThan(zoomedX);
  });
});
