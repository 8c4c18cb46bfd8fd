import { test } from '../support/fixtures';
import { enterPin, leaveApp } from '../support/lock';

test('settings and about', async ({ openApp, capture, page }) => {
  const pressButton = name => page.getByRole('button', { name }).click();
  const device = await openApp();
  await device.openTab('Settings');
  await capture('settings');
  await pressButton('Appearance');
  await capture('settings-appearance');
  await pressButton('Close');
  await pressButton('About');
  await capture('about');
  for (const name of ['Privacy', 'Terms']) {
    await pressButton(name);
    await capture(`about-${name.toLowerCase()}`);
    await pressButton('Back');
  }
  await pressButton('Licences');
  await capture('about-licenses');
  await pressButton('Reddit Sans');
  await capture('about-license-text');
});

test('privacy lock', async ({ openApp, capture, page }) => {
  const pressButton = name =>
    page.getByRole('button', { name, exact: true }).click();
  const device = await openApp();
  await device.openTab('Settings');
  await page.getByRole('switch', { name: 'Privacy lock' }).click();
  await enterPin(page, '2468');
  await capture('lock-choose-pin');
  await pressButton('Continue');
  await enterPin(page, '2468');
  await pressButton('Lock options');
  await capture('lock-options');

  await leaveApp(device, 120_000);
  await enterPin(page, '11');
  await capture('lock-gate');
  await pressButton('1');
  await pressButton('1');
  await capture('lock-wrong-pin');
  for (let attemptIndex = 1; attemptIndex < 5; attemptIndex++) {
    await enterPin(page, '1111');
  }
  await capture('lock-blocked');
  await device.run(({ platform }) =>
    platform.biometrics.setOptions({ hasPasscode: false }),
  );
  await pressButton('Forgotten your PIN?');
  await capture('lock-forgotten-pin');
  await pressButton('Use phone passcode');
  await capture('lock-no-passcode');

  await device.run(({ platform }) => platform.secureStorage.remove('pin'));
  await device.restart();
  await capture('lock-restored-phone');
});

test('launch with a database from a newer version', async ({
  openApp,
  capture,
}) => {
  const device = await openApp();
  await device.run(({ services }) =>
    services.database.executeBatch([['PRAGMA user_version = 999', []]]),
  );
  await device.kill();
  await device.run(({ launch }) => launch());
  await capture('launch-error');
});
