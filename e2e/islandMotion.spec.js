import { expect, test } from './support/fixtures';
import { addFocus, plantAllSpecies } from './support/garden';

const IDLE_DURATION_MS = 2000;

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

// Clouds, foam, waves and twelve plants.
const ANIMATION_COUNT = 15;

const countRunningAnimations = page =>
  page.evaluate(
    () =>
      document
        .getAnimations()
        .filter(({ playState }) => playState === 'running').length,
  );

async function openGrownIsland(openApp) {
  const app = await openApp();
  await plantAllSpecies(app);
  await addFocus(app, 300);
  await expect(
    app.page.getByRole('button', { name: /Fully grown$/ }),
  ).toHaveCount(12);
  await expect
    .poll(() => countRunningAnimations(app.page))
    .toBe(ANIMATION_COUNT);
  return app;
}

test('the idle island causes no React renders', async ({ openApp, page }) => {
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => (window.commitCount += 1),
    };
  });
  await openGrownIsland(openApp);
  await page.waitForTimeout(IDLE_DURATION_MS);
  const getCommitCount = () => page.evaluate(() => window.commitCount);
  const initialCount = await getCommitCount();

  await page.waitForTimeout(IDLE_DURATION_MS);

  expect(initialCount).toBeGreaterThan(0);
  expect(await getCommitCount()).toBe(initialCount);
});

test('the animation stops while the tab is hidden', async ({
  openApp,
  page,
}) => {
  const app = await openGrownIsland(openApp);

  await app.openTab('Garden');
  await expect.poll(() => countRunningAnimations(page)).toBe(0);

  await app.openTab('Island');
  await expect.poll(() => countRunningAnimations(page)).toBe(ANIMATION_COUNT);
});

test('the animation stops when Reduce Motion is turned on', async ({
  openApp,
  page,
}) => {
  await openGrownIsland(openApp);

  await page.emulateMedia({ reducedMotion: 'reduce' });

  await expect.poll(() => countRunningAnimations(page)).toBe(0);
});
