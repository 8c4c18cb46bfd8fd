import { act, screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { setUpDevServer } from '../../../dev/testing/setUpDevServer';
import {
  pressControl,
  pressSettingsRow,
} from '../../../dev/testing/userActions';

const server = setUpDevServer();

/** The sync engine has its own tests; here its answers are the input. */
async function renderWithSync(statusFields, { missingPhotoCount = 0 } = {}) {
  const services = await server.launchDevice({ isPro: true });
  const status = {
    state: 'idle',
    pendingCount: 0,
    rejectedCount: 0,
    pendingPhotoCount: 0,
    missingPhotoCount,
    progress: null,
    lastSyncedAt: null,
    errorCode: null,
    ...statusFields,
  };
  Object.assign(services.sync, {
    getStatus: async () => status,
    syncNow: jest.fn(async () => status),
    downloadMissingPhotos: async () => ({ missingPhotoCount }),
    acceptAccountSwitch: jest.fn(),
    declineAccountSwitch: jest.fn(),
  });
  await renderApp(services);
  return services;
}

async function openAccount(...options) {
  const services = await renderWithSync(...options);
  await pressSettingsRow(/Account/);
  return services;
}

/** Presses the row, then the button of the same name in its dialog. */
async function confirmAction(label) {
  await pressControl(label);
  await screen.findByRole('button', { name: 'Cancel' });
  await userEvent.press(screen.getAllByRole('button', { name: label }).at(-1));
}

test('syncs on Sync now', async () => {
  const { sync } = await openAccount({});

  await pressControl('Sync now');

  expect(sync.syncNow).toHaveBeenCalledTimes(1);
});

test.each([
  [{ state: 'offline', pendingCount: 2 }, '2 changes waiting to upload'],
  [
    { state: 'syncing', progress: { completedCount: 500, totalCount: 1200 } },
    '500 of 1,200',
  ],
  [{ rejectedCount: 1, errorCode: 'quota_exceeded' }, /storage is full/],
  [{ rejectedCount: 2, errorCode: 'invalid_record' }, /couldn’t be uploaded/],
])('describes the status %j', async (statusFields, text) => {
  await openAccount(statusFields);

  expect(await screen.findByText(text)).toBeVisible();
});

test('signs out after one question when no photo is missing', async () => {
  await openAccount({});

  await confirmAction('Sign out');

  expect(await screen.findByText(/Signed out/)).toBeVisible();
  expect(screen.getByText('You’re not signed in')).toBeVisible();
});

test('keeps the account when the user declines to lose photos', async () => {
  const { account } = await openAccount({}, { missingPhotoCount: 3 });

  await confirmAction('Delete account');
  await screen.findByText('3 photos aren’t on this phone');
  await pressControl('Cancel');

  await act(() => account.refresh());
  expect(account.getState()).toBe('signedIn');
});

test('deletes the account when the user accepts missing photos', async () => {
  const { account } = await openAccount({}, { missingPhotoCount: 1 });

  await confirmAction('Delete account');
  await pressControl('Delete anyway');

  expect(await screen.findByText(/Account deleted/)).toBeVisible();
  expect(account.getState()).toBe('signedOut');
});

test('leaves sync off when the account switch is declined', async () => {
  const { sync } = await renderWithSync({ state: 'needsConsent' });

  await pressControl('Keep sync off');

  expect(sync.declineAccountSwitch).toHaveBeenCalledTimes(1);
  expect(sync.acceptAccountSwitch).not.toHaveBeenCalled();
});

test('offers sign-in on any screen when the session expires', async () => {
  const { account } = await renderWithSync({});

  await act(async () => account.expireSession());
  await pressControl('Sign in again');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(
    account.getAccount().email,
  );
});
