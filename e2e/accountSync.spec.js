import {
  answerDialog,
  clickButton,
  clickSettingsRow,
  openAccount,
  openPaywall,
  signInWithCode,
  skipWelcome,
} from './support/accountSteps';
import { expect, test } from './support/server';
import { getEntryCard, getTitleInput, openNewEntry } from './support/writing';

const expectSyncMark = (page, title, mark) =>
  expect(getEntryCard(page, title)).toHaveAccessibleName(new RegExp(mark));

async function addEntry(device, title) {
  await device.run(
    ({ services }, fields) => services.journal.saveEntry(fields),
    { title },
  );
  await device.openTab('Journal');
}

async function addSyncedEntry(device, title) {
  await addEntry(device, title);
  await expectSyncMark(device.page, title, 'Synced');
}

test('acceptance 9: after a reinstall, sign-in and Restore bring back Pro and the entries', async ({
  openApp,
  server,
  page,
}) => {
  const device = await openApp({ apiUrl: server.url });
  const email = server.createEmail();
  await openPaywall(device);
  await clickButton(page, /^Buy Pro for/);
  await signInWithCode(device, server, email);
  await clickButton(page, 'Done');
  await addSyncedEntry(device, 'Low tide');

  await device.reinstall();
  await skipWelcome(device);
  await device.openTab('Journal');
  await expect(page.getByText('Write your first entry')).toBeVisible();
  await openAccount(device);
  await signInWithCode(device, server, email);
  await clickSettingsRow(device, 'Restore purchases');

  await expect(page.getByRole('status')).toContainText('Pro is restored');
  await device.openTab('Journal');
  await expectSyncMark(page, 'Low tide', 'Synced');
  await openNewEntry(device, 'Weekly review');
  await expect(getTitleInput(page)).toBeVisible();
});

test('acceptance 11: an entry edited in airplane mode is pending, then synced', async ({
  openSignedInApp,
  page,
}) => {
  const device = await openSignedInApp({ isPro: true });
  await addSyncedEntry(device, 'Low tide');
  await device.setOnline(false);

  await getEntryCard(page, 'Low tide').click();
  await clickButton(page, 'Edit');
  await getTitleInput(page).fill('High tide');
  await clickButton(page, 'Done');
  await clickButton(page, 'Back');
  await expectSyncMark(page, 'High tide', 'Pending');

  await device.setOnline(true);
  await expectSyncMark(page, 'High tide', 'Synced');
  const other = await openSignedInApp({ email: device.email });
  await other.openTab('Journal');
  await expect(getEntryCard(other.page, 'High tide')).toBeVisible();
});

for (const label of ['Sign out', 'Delete account']) {
  test(`${label} keeps the journal`, async ({ openSignedInApp, page }) => {
    const device = await openSignedInApp({ isPro: true });
    await addSyncedEntry(device, 'Low tide');
    await openAccount(device);
    await expect(page.getByText('Up to date')).toBeVisible();

    await clickButton(page, label);
    await answerDialog(page, label);

    await expect(page.getByText('You’re not signed in')).toBeVisible();
    await clickButton(page, 'Back');
    await device.openTab('Journal');
    await expect(getEntryCard(page, 'Low tide')).toBeVisible();
  });
}

test('uploads the journal to a different account only with consent', async ({
  openSignedInApp,
  signIn,
  page,
}) => {
  const device = await openSignedInApp({ isPro: true });
  await addSyncedEntry(device, 'Low tide');
  await device.run(({ services }) => services.account.signOut());
  const other = await openSignedInApp({ isPro: true });
  await other.openTab('Journal');

  await signIn(device, { email: other.email });
  await answerDialog(page, 'Keep sync off');
  await openAccount(device);
  await expect(page.getByText('Sync is off')).toBeVisible();
  await other.run(({ services }) => services.sync.syncNow());
  await expect(other.page.getByText('Write your first entry')).toBeVisible();

  await clickButton(page, 'Turn on sync');
  await answerDialog(page, 'Upload and sync');
  await expect(getEntryCard(other.page, 'Low tide')).toBeVisible();
});
