import { createApiClient } from '../../src/api/createApiClient';
import { clickButton } from './accountSteps';
import { expect } from './fixtures';

export const openLetters = ({ page }) => clickButton(page, /^Letters/);

export async function openFriends(device) {
  await openLetters(device);
  await clickButton(device.page, 'Friends');
}

export const getText = ({ page }, text) =>
  page.getByText(text).filter({ visible: true });

export const expectText = (device, text) =>
  expect(getText(device, text).first()).toBeVisible();

export const fillLetter = ({ page }, text) =>
  page.getByRole('textbox', { name: 'Your letter' }).fill(text);

export async function enterIslandCode({ page }, code) {
  await page.getByRole('textbox', { name: 'Enter a friend’s code' }).fill(code);
  await clickButton(page, 'Add');
}

export async function scanQrText({ page }, text) {
  const field = page.getByRole('textbox', { name: 'QR code text' });
  await field.fill(text);
  await field.press('Enter');
}

export async function attachNewPostcard({ page }) {
  await clickButton(page, 'Add a postcard');
  await clickButton(page, 'Make a new postcard');
  await clickButton(page, 'Add to letter');
  await expectText({ page }, 'Postcard added');
}

export const listNotifications = device =>
  device.run(({ platform }) => platform.notifications.listShown());

export const pressNotification = (device, { id }) =>
  device.run(
    ({ platform }, pressedId) => platform.notifications.press(pressedId),
    id,
  );

/** A Pro user without a device, who acts through the HTTP API. */
export async function createCorrespondent(server, { displayName, themeId }) {
  const { token, account } = await server.logIn({ displayName, isPro: true });
  const api = createApiClient({
    platform: { apiUrl: server.url, network: { isOnline: () => true, fetch } },
    getToken: async () => token,
  });
  if (themeId) {
    await api.patch('/account', { body: { themeId } });
  }

  return {
    account,
    addFriend: ({ account: { islandCode } }) =>
      api.post('/friends', { body: { islandCode } }),
    removeFriend: ({ account: { id } }) =>
      api.delete('/friends/{userId}', { params: { path: { userId: id } } }),
    listLetters: async () => (await api.get('/letters')).letters,

    async sendLetter(recipient, body, postcardBytes) {
      const id = crypto.randomUUID();
      if (postcardBytes) {
        await fetch(`${server.url}/postcards/${id}`, {
          method: 'PUT',
          headers: { Authorization: `Bearer ${token}` },
          body: postcardBytes,
        });
      }
      const postcardId = postcardBytes ? id : null;
      await api.post('/letters', {
        body: { id, toUserId: recipient.account.id, body, postcardId },
      });
    },
  };
}
