import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { openDevice } from './openDevice';

// Logged by react-native-modal in a browser, and by Chromium itself for
// requests that a test makes fail.
const EXPECTED_ERRORS =
  /BackHandler is not supported|Failed to load resource|WebSocket connection to/;

const SETTLE_DELAY_MS = 400;

function collectErrors(page, errors) {
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => {
    if (message.type() === 'error' && !EXPECTED_ERRORS.test(message.text())) {
      errors.push(message.text());
    }
  });
}

async function listAccessibilityFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // Keyboard focus behind a sheet exists only in a browser.
    .options({
      resultTypes: ['violations'],
      rules: { 'aria-hidden-focus': { enabled: false } },
    })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

export const test = base.extend({
  /**
   * `openApp(options)` opens a device: the first in `page`, each further one
   * in its own browser context. A logged error fails the test.
   */
  async openApp({ page, browser }, provideFixture) {
    const errors = [];
    const extraPages = [];
    let deviceCount = 0;

    await provideFixture(async options => {
      deviceCount += 1;
      const devicePage =
        deviceCount === 1 ? page : await (await browser.newContext()).newPage();
      if (devicePage !== page) {
        extraPages.push(devicePage);
      }
      collectErrors(devicePage, errors);
      return openDevice(devicePage, options);
    });

    await Promise.all(extraPages.map(extraPage => extraPage.context().close()));
    expect(errors).toEqual([]);
  },

  /** `capture(name)` saves a screenshot and scans it for accessibility faults. */
  async capture({ page }, provideFixture, { project }) {
    const directory = project.name.replace('screenshots-', 'screenshots/');
    await provideFixture(async (name, targetPage = page) => {
      await targetPage.waitForTimeout(SETTLE_DELAY_MS);
      await targetPage.screenshot({ path: `${directory}/${name}.png` });
      expect.soft(await listAccessibilityFaults(targetPage), name).toEqual([]);
    });
  },
});

export { expect };
