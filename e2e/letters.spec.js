import { answerDialog, clickButton } from './support/accountSteps';
import {
  attachNewPostcard,
  createCorrespondent,
  enterIslandCode,
  expectText,
  fillLetter,
  getText,
  listNotifications,
  openFriends,
  openLetters,
  pressNotification,
  scanQrText,
} from './support/letters';
import { enterPin, setPin } from './support/lock';
import { expect, test } from './support/server';

async function writeTo(device, name, text) {
  await clickButton(device.page, `Write to ${name}`);
  await fillLetter(device, text);
  await clickButton(device.page, 'Send');
}

async function waitForNotification(device) {
  await expect.poll(() => listNotifications(device)).toHaveLength(1);
  return (await listNotifications(device))[0];
}

const countSentLetters = device =>
  device.run(
    async ({ services }) =>
      (await services.letters.listLetters('sent')).letters.length,
  );

test('acceptance 10: a letter arrives with a notification, and none after a block', async ({
  openSignedInApp,
}) => {
  test.slow();
  const maya = await openSignedInApp({ displayName: 'Maya', isPro: true });
  const theo = await openSignedInApp({ displayName: 'Theo', isPro: true });
  await openLetters(theo);
  await expectText(theo, 'No letters yet');
  await openFriends(maya);
  await enterIslandCode(maya, theo.account.islandCode.toLowerCase());

  await writeTo(maya, 'Theo', 'The tide is out 🌊');

  const notification = await waitForNotification(theo);
  expect(notification).toMatchObject({
    title: 'A letter has arrived',
    body: 'From Maya',
  });
  await expectText(theo, 'Inbox · 1 new');
  await expectText(theo, 'The tide is out 🌊');
  await pressNotification(theo, notification);
  await expect(
    theo.page.getByRole('heading', { name: 'From Maya' }),
  ).toBeVisible();

  await clickButton(theo.page, 'More');
  await clickButton(theo.page, 'Block');
  await answerDialog(theo.page, 'Block');
  await expectText(theo, 'You’ve blocked Maya.');
  await writeTo(maya, 'Theo', 'Are you there?');
  await expect.poll(() => countSentLetters(maya)).toBe(2);

  await theo.run(({ platform }) => platform.push.fireMessage());
  await clickButton(theo.page, 'Back');
  await expectText(theo, 'The tide is out 🌊');
  await expect(getText(theo, 'Are you there?')).toHaveCount(0);
  expect(await listNotifications(theo)).toEqual([]);
});

test('a letter written offline waits through a restart and arrives once, with its postcard', async ({
  openSignedInApp,
  server,
  page,
}) => {
  test.slow();
  const maya = await openSignedInApp({ isPro: true });
  const theo = await createCorrespondent(server, { displayName: 'Theo' });
  await theo.addFriend(maya);
  await openFriends(maya);
  await expectText(maya, '1 friend');

  await maya.setOnline(false);
  await clickButton(page, 'Write to Theo');
  await fillLetter(maya, 'Written on the ferry');
  await attachNewPostcard(maya);
  await clickButton(page, 'Send');
  await expectText(maya, 'It will be sent as soon as it can.');
  await maya.kill();
  await maya.setOnline(false);
  await maya.launch();
  await openLetters(maya);
  await page.getByRole('radio', { name: 'Sent' }).click();
  await expectText(maya, 'Waiting');

  await maya.setOnline(true);

  await expect(getText(maya, 'Waiting')).toHaveCount(0);
  expect(await theo.listLetters()).toMatchObject([
    { body: 'Written on the ferry', postcardId: expect.any(String) },
  ]);
});

test('a notification tapped at a locked launch opens its letter after the PIN', async ({
  openSignedInApp,
  server,
  page,
}) => {
  const maya = await openSignedInApp({ isPro: true });
  const theo = await createCorrespondent(server, { displayName: 'Theo' });
  await theo.addFriend(maya);
  await openLetters(maya);
  await expectText(maya, 'No letters yet');
  await setPin(maya, '2468');
  await maya.run(({ services }) =>
    services.settings.set({ key: 'lockUsesBiometrics' }, false),
  );
  await maya.kill();
  await theo.sendLetter(maya, 'For your eyes only');
  await maya.run(async device => {
    await device.loadServices();
    await device.platform.push.fireMessage();
  });
  const notification = await waitForNotification(maya);

  await maya.launch();
  await pressNotification(maya, notification);
  await expect(page.getByText('For your eyes only')).toHaveCount(0);
  await enterPin(page, '2468');

  await expectText(maya, 'For your eyes only');
});

test('scanning adds a friend after refusing another kind of QR code', async ({
  openSignedInApp,
  server,
  page,
}) => {
  const maya = await openSignedInApp({ isPro: true });
  const theo = await createCorrespondent(server, { displayName: 'Theo' });
  await openFriends(maya);
  await clickButton(page, 'Scan');

  await scanQrText(maya, 'https://example.com/menu');
  await expectText(maya, 'That QR code isn’t a Tideleaf island code.');
  await scanQrText(maya, `Tideleaf island ${theo.account.islandCode}`);

  await expectText(maya, '1 friend');
});
