import { expect, test } from './support/fixtures';
import { openSampleJournal } from './support/journal';
import { enterPin, leaveApp, setPin } from './support/lock';

const PIN = '2468';
const TWO_MINUTES_MS = 120_000;

const getGate = page => page.getByRole('heading', { name: 'Welcome back' });

test('acceptance 7: the Lock Gate appears after 2 min away, and 5 wrong PINs block entry for 30 s', async ({
  openApp,
  page,
}) => {
  const device = await openApp();
  await device.openTab('Settings');
  await page.getByRole('switch', { name: 'Privacy lock' }).click();
  await enterPin(page, PIN);
  await page.getByRole('button', { name: 'Continue' }).click();
  await enterPin(page, PIN);
  await expect(
    page.getByRole('switch', { name: 'Privacy lock' }),
  ).toBeChecked();

  await leaveApp(device, TWO_MINUTES_MS);
  await expect(getGate(page)).toBeVisible();
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await enterPin(page, '1111');
  }
  await expect(page.getByRole('alert')).toHaveText(/Try again in (30|2\d) s/);
  await expect(
    page.getByRole('button', { name: '2', exact: true }),
  ).toBeDisabled();

  await device.advanceClock(30_000);
  await enterPin(page, PIN);
  await expect(
    page.getByRole('tab', { name: 'Settings', selected: true }),
  ).toBeVisible();
});

test('keeps a typed paragraph behind the gate', async ({ openApp, page }) => {
  const device = await openApp();
  await setPin(device, PIN);
  await device.openTab('Journal');
  await page.getByRole('button', { name: 'Start writing' }).click();
  await page.getByRole('button', { name: 'Blank page' }).click();
  await page.locator('[contenteditable]').pressSequentially('Still here');

  await leaveApp(device, TWO_MINUTES_MS);
  await enterPin(page, '1111');
  await enterPin(page, PIN);

  await expect(getGate(page)).toBeHidden();
  await expect(page.locator('[contenteditable]')).toHaveText('Still here');
});

test('hides an open sheet from sight, touch and screen readers', async ({
  openApp,
  page,
}) => {
  const device = await openApp();
  await setPin(device, PIN);
  await device.openTab('Journal');
  await page.getByRole('button', { name: 'Start writing' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await leaveApp(device, TWO_MINUTES_MS);

  await expect(page.getByRole('heading')).toHaveText(['Welcome back']);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByTestId('lock-content')).toHaveCSS('opacity', '0');
  await expect(page.getByTestId('lock-content')).toHaveCSS(
    'pointer-events',
    'none',
  );
});

test('the Lock Gate covers the photo viewer, which returns after the PIN', async ({
  openApp,
  page,
}) => {
  const { device } = await openSampleJournal(openApp);
  await setPin(device, PIN);
  await page.getByRole('button', { name: /^Harbour at dawn/ }).click();
  await page.getByRole('button', { name: 'Open photo 1 of 3' }).click();
  const nextPhotoButton = page.getByRole('button', { name: 'Next photo' });
  await expect(nextPhotoButton).toBeVisible();

  await leaveApp(device, TWO_MINUTES_MS);

  await expect(page.getByRole('heading')).toHaveText(['Welcome back']);
  await expect(nextPhotoButton).toHaveCount(0);
  await expect(page.getByTestId('lock-content')).toHaveCSS('opacity', '0');
  await enterPin(page, PIN);
  await expect(nextPhotoButton).toBeVisible();
});

test('turns the lock off through the phone passcode when the PIN is forgotten', async ({
  openApp,
  page,
}) => {
  const device = await openApp();
  await setPin(device, PIN);
  await device.restart();
  await page.getByRole('button', { name: 'Forgotten your PIN?' }).click();
  await device.run(({ platform }) =>
    platform.biometrics.setOptions({ isRecognized: true }),
  );

  await page.getByRole('button', { name: 'Use phone passcode' }).click();
  await device.openTab('Settings');

  await expect(
    page.getByRole('switch', { name: 'Privacy lock' }),
  ).not.toBeChecked();
});
