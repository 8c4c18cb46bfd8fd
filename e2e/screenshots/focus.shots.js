import { expect, test } from '../support/fixtures';

const MINUTE_MS = 60_000;
const NOW = '2027-01-10T09:41:00Z';

function createControls(page) {
  const clickRole = role => name =>
    page.getByRole(role, { name, exact: true }).click();
  return { press: clickRole('button'), choose: clickRole('radio') };
}

async function scrollToEnd(page) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 3000);
}

test('setting up and running a session', async ({ openApp, page, capture }) => {
  const app = await openApp({ now: NOW });
  const { press, choose } = createControls(page);
  await app.loadSampleJournal();
  await app.openTab('Focus');
  await press('Label: No label');
  await capture('focus-label');
  await press('Thesis');
  await capture('focus-countdown');
  await choose('Stopwatch');
  await capture('focus-stopwatch');
  await choose('Pomodoro');
  await capture('focus-pomodoro');

  await press('Start');
  await press('Stop');
  await capture('focus-stop-short');
  await press('Keep going');
  await app.advanceClock(26 * MINUTE_MS);
  await expect(page.getByRole('button', { name: 'Skip break' })).toBeVisible();
  await capture('focus-break');
  await press('Skip break');
  await app.advanceClock(6.5 * MINUTE_MS);
  await capture('focus-running');
  await press('Sound: Waves');
  await capture('focus-sound-sheet');
  await press('Close');
  await press('Pause');
  await capture('focus-paused');
  await app.run(({ services }) =>
    services.settings.set({ key: 'islandThemeId' }, 'sunset'),
  );
  await press('Resume');
  await capture('focus-running-sunset');
  await press('Minimise');
  await capture('focus-minimised');
  await app.openTab('Journal');
  await capture('focus-bar');
  await app.advanceClock(120 * MINUTE_MS);
  await expect(page.getByText('well spent')).toBeVisible();
  await capture('focus-complete');
});

test('notices and the long stopwatch', async ({ openApp, page, capture }) => {
  const app = await openApp({ now: NOW });
  const { press, choose } = createControls(page);
  await app.run(({ platform }) =>
    platform.notifications.setPermissionAnswer('denied'),
  );
  await app.openTab('Focus');
  await press('Stats');
  await capture('stats-empty');
  await press('Start focusing');
  await press('Label: No label');
  await page
    .getByRole('textbox')
    .fill('Wrestling with the methodology chapter, again');
  await capture('focus-label-too-long');
  await page
    .getByRole('textbox')
    .fill('Wrestling with the methodology chapter 2');
  await press('Done');
  await press('Start');
  await capture('focus-permission-denied');
  await app.setDiskFull(true);
  await app.advanceClock(25 * MINUTE_MS);
  await expect(
    page.getByRole('alert').getByText(/not saved yet/),
  ).toBeVisible();
  await capture('focus-save-failed');
  await app.setDiskFull(false);
  await expect(page.getByText('well spent')).toBeVisible();
  await capture('focus-complete-first');
  await press('Done');

  await choose('Stopwatch');
  await press('Start');
  await press('Dismiss');
  await app.advanceClock(13.5 * 60 * MINUTE_MS);
  await expect(page.getByText('How much should we keep?')).toBeVisible();
  await capture('focus-long-stopwatch');
});

test('stats', async ({ openApp, page, capture }) => {
  const app = await openApp({ now: NOW });
  const { press, choose } = createControls(page);
  await app.loadSampleJournal();
  await app.openTab('Focus');
  await press('Stats');
  await capture('stats-week');
  await choose('Month');
  await press('Earlier month');
  await capture('stats-month');
  await scrollToEnd(page);
  await capture('stats-month-calendar');
  await page.getByRole('button', { name: /^Wednesday 30 December/ }).click();
  await capture('stats-day');
  await scrollToEnd(page);
  await capture('stats-day-sessions');
  await press('Earlier day');
  await press('Earlier day');
  await capture('stats-day-empty');
});

test('stats that cannot be read', async ({ openApp, page, capture }) => {
  const app = await openApp({ now: NOW });
  await app.openTab('Focus');
  await app.run(({ services }) => {
    services.stats.getStats = () => Promise.reject(new Error('I/O error'));
  });
  await createControls(page).press('Stats');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('stats-error');
});

test('sound and Pomodoro settings', async ({ openApp, page, capture }) => {
  const app = await openApp({ now: NOW });
  const { press } = createControls(page);
  await app.openTab('Settings');
  await page.getByRole('button', { name: /^Sounds/ }).click();
  await capture('settings-sounds');
  await press('Back');
  await page.getByRole('button', { name: /^Pomodoro/ }).click();
  await capture('settings-pomodoro');
});
