const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./e2e/support/findChromium');

const VIEWPORTS = {
  390: { width: 390, height: 844 },
  320: { width: 320, height: 568 },
};

const screenshotProjects = Object.entries(VIEWPORTS).flatMap(
  ([width, viewport]) =>
    ['light', 'dark'].map(colorScheme => ({
      name: `screenshots-${colorScheme}-${width}`,
      testMatch: 'screenshots/*.shots.js',
      timeout: 240_000,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
);

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/servePreview.js',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: VIEWPORTS[390],
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Looping animations would keep the processor busy; a test can opt out.
    contextOptions: { reducedMotion: 'reduce' },
    // Emulating a GPU is slower than drawing without one.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [{ name: 'e2e', testMatch: '*.spec.js' }, ...screenshotProjects],
});
