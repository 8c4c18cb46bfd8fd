import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { setUpDevServer } from '../../../dev/testing/setUpDevServer';
import {
  fillField,
  pressControl,
  pressSettingsRow,
} from '../../../dev/testing/userActions';

const server = setUpDevServer();

async function openSignIn() {
  const services = await server.launchGuest();
  await renderApp(services);
  await pressSettingsRow(/Account/);
  return services;
}

async function requestCode(email) {
  await fillField('Email', email);
  await pressControl('Email me a code');
  await screen.findByText('Check your email');
  return server.readCode(email);
}

test('refuses an incomplete address without a request', async () => {
  const { platform } = await openSignIn();

  await fillField('Email', 'maya@example');
  await pressControl('Email me a code');

  expect(await screen.findByText(/Enter your email address/)).toBeVisible();
  expect(platform.network.requestedUrls).toEqual([]);
});

test('signs in with the second code after asking for a new one', async () => {
  await openSignIn();
  const email = server.createEmail();
  await requestCode(email);

  await pressControl('Send a new code');
  await screen.findByText(/A new code is on its way/);
  await fillField('6-digit code', await server.readCode(email));

  expect(await screen.findByText('Islander')).toBeVisible();
});

test('keeps the code while offline, for another try', async () => {
  const { platform } = await openSignIn();
  const code = await requestCode(server.createEmail());
  await act(async () => platform.network.setOnline(false));
  await fillField('6-digit code', code);
  await screen.findByText(/You’re offline/);

  await act(async () => platform.network.setOnline(true));
  await pressControl('Sign in');

  expect(await screen.findByText('Islander')).toBeVisible();
});

test('returns from the code to the typed address on Android Back', async () => {
  const { platform } = await openSignIn();
  const email = server.createEmail();
  await requestCode(email);

  await act(async () => platform.system.pressBack());

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(email);
});

test('signs in with Apple', async () => {
  const { platform } = await openSignIn();
  platform.identity.setProviderEmail(server.createEmail());

  await pressControl('Continue with Apple');

  expect(await screen.findByText('Islander')).toBeVisible();
});
