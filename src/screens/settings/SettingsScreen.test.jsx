import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderApp } from '../../../dev/testing/renderApp';
import { LOCK_DELAY_SETTING } from '../../constants/lock';
import { APPEARANCE_SETTING } from '../../constants/theme';

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function enterPin(pin) {
  for (const digit of pin) {
    await pressControl('button', digit);
  }
}

async function openSettings({ pin } = {}) {
  const services = await createTestServices();
  if (pin) {
    await services.lock.setPin(pin);
  }
  await renderApp(services);
  await pressControl('tab', 'Settings');
  return services;
}

test('stores the chosen appearance', async () => {
  const { settings } = await openSettings();

  await pressControl('button', /Appearance/);
  await pressControl('radio', 'Dark');

  expect(settings.get(APPEARANCE_SETTING)).toBe('dark');
});

test('sets no PIN when the repeat differs', async () => {
  const { lock } = await openSettings();
  await pressControl('switch', 'Privacy lock');
  await enterPin('1234');
  await pressControl('button', 'Continue');
  await screen.findByText('Once more');

  await enterPin('1235');

  expect(await screen.findByText(/didn’t match/)).toBeVisible();
  expect(await lock.getPinLength()).toBeNull();
});

test('asks for the current PIN before changing it', async () => {
  await openSettings({ pin: '2468' });

  await pressControl('button', 'Lock options');
  await pressControl('button', 'Change PIN');

  expect(await screen.findByText('The one you use now')).toBeVisible();
});

test('stores the chosen lock delay', async () => {
  const { settings } = await openSettings({ pin: '2468' });

  await pressControl('button', 'Lock options');
  await pressControl('radio', 'After 5 minutes');

  expect(settings.get(LOCK_DELAY_SETTING)).toBe(300);
});

test.each([
  ['Privacy', /never used for advertising or tracking/],
  ['Terms', /What you write is yours/],
  ['Licences', 'Reddit Sans'],
])('opens %s from About', async (name, expectedText) => {
  await openSettings();

  await pressControl('button', 'About');
  await pressControl('button', name);

  expect(await screen.findByText(expectedText)).toBeVisible();
});
