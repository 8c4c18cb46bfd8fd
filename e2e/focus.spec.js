import { expect, test } from './support/fixtures';

const MINUTE_MS = 60_000;
// A Wednesday.
const NOW = '2027-01-13T09:00:00Z';

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

async function openFocusTab(openApp) {
  const app = await openApp({ now: NOW });
  await app.openTab('Focus');
  return app;
}

async function startSession(page) {
  await getButton(page, 'Start').click();
  await expect(getButton(page, 'Minimise')).toBeVisible();
}

const getLockScreenTimer = app =>
  app.run(({ platform }) => platform.timerNotification.getShown());

const pressLockScreenAction = app =>
  app.run(async device => {
    await device.loadServices();
    await device.platform.timerNotification.pressAction();
  });

const listSessionRows = app =>
  app.run(({ services }) =>
    services.database.query('SELECT * FROM focus_sessions'),
  );

test('acceptance 3: a countdown paused on the lock screen ends with 60 focused seconds', async ({
  openApp,
  page,
}) => {
  const app = await openFocusTab(openApp);
  await page.getByRole('slider').click({ position: { x: 1, y: 20 } });
  await expect(page.getByText('01:00', { exact: true })).toBeVisible();
  await startSession(page);

  await app.setAppState('background');
  expect((await getLockScreenTimer(app)).action.title).toBe('Pause');
  await pressLockScreenAction(app);
  const pausedTimer = await getLockScreenTimer(app);
  await app.advanceClock(30_000);
  expect(pausedTimer.action.title).toBe('Resume');
  await pressLockScreenAction(app);
  await app.advanceClock(MINUTE_MS);
  await app.setAppState('active');

  await expect(page.getByText('1 minute, well spent')).toBeVisible();
  const [session] = await listSessionRows(app);
  expect(session.focused_sec).toBe(60);
  expect(session.ended_at - session.started_at).toBeGreaterThanOrEqual(90_000);
  expect(await getLockScreenTimer(app)).toBeNull();
});

test('acceptance 4: a long break follows the second of two rounds', async ({
  openApp,
  page,
}) => {
  const app = await openFocusTab(openApp);
  await page.getByRole('radio', { name: 'Pomodoro' }).click();
  await getButton(page, 'Decrease Rounds').click();
  await getButton(page, 'Decrease Rounds').click();
  await startSession(page);
  const getStatus = text =>
    page.getByText(text, { exact: true }).filter({ visible: true });
  await expect(getStatus('Round 1 of 2')).toBeVisible();

  await app.advanceClock(25 * MINUTE_MS);
  await expect(getStatus('Short break')).toBeVisible();
  await getButton(page, 'Skip break').click();
  await expect(getStatus('Round 2 of 2')).toBeVisible();
  await app.advanceClock(25 * MINUTE_MS);

  await expect(getStatus('Long break')).toBeVisible();
  await app.advanceClock(15 * MINUTE_MS);
  await expect(page.getByText('50 minutes, well spent')).toBeVisible();
});

test('acceptance 6: the week’s bars show each day and add up to the total', async ({
  openApp,
  page,
}) => {
  const app = await openFocusTab(openApp);
  await startSession(page);
  await app.advanceClock(24 * 60 * MINUTE_MS);
  await getButton(page, 'Done').click();
  await page.getByRole('radio', { name: 'Stopwatch' }).click();
  await startSession(page);
  await app.advanceClock(40 * MINUTE_MS);
  await getButton(page, 'Stop').click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Stats').click();
  await page.getByRole('radio', { name: 'Week' }).click();

  const chart = page.getByRole('img', {
    name: 'Wednesday 13: 25 min, Thursday 14: 40 min',
  });
  await expect(chart.getByText('25', { exact: true })).toBeVisible();
  await expect(chart.getByText('40', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: '1 h 5 min' })).toBeVisible();
});

test('the lock screen pauses a session after the app was killed', async ({
  openApp,
  page,
}) => {
  const app = await openFocusTab(openApp);
  await startSession(page);
  await app.kill();
  await app.advanceClock(10 * MINUTE_MS + 1000);

  await pressLockScreenAction(app);
  await app.advanceClock(60 * MINUTE_MS);
  await app.launch();

  await expect(
    page.getByRole('button', { name: /^Paused 14:\d\d/ }),
  ).toBeVisible();
});

test('a session that ended while the app was killed completes at launch', async ({
  openApp,
  page,
}) => {
  const app = await openFocusTab(openApp);
  await startSession(page);
  await app.kill();
  await app.advanceClock(40 * MINUTE_MS);

  await app.launch();

  await expect(page.getByText('25 minutes, well spent')).toBeVisible();
});

test('the last choices are remembered after a restart', async ({
  openApp,
  page,
}) => {
  const app = await openFocusTab(openApp);
  await getButton(page, 'Longer').click();
  await page.getByRole('radio', { name: 'Rain' }).click();
  await getButton(page, 'Label: No label').click();
  await page.getByRole('textbox').fill(' Thesis ');
  await getButton(page, 'Done').click();

  await app.restart();
  await app.openTab('Focus');

  await expect(page.getByText('26:00')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Rain' })).toBeChecked();
  await expect(getButton(page, 'Label: Thesis')).toBeVisible();
});
