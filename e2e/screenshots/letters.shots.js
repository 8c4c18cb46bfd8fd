import { readFile } from 'node:fs/promises';
import { answerDialog, clickButton } from '../support/accountSteps';
import {
  attachNewPostcard,
  createCorrespondent,
  enterIslandCode,
  expectText,
  fillLetter,
  openFriends,
  openLetters,
  scanQrText,
} from '../support/letters';
import { test } from '../support/server';
import { getSamplePhotoPath } from '../support/writing';

const EARLIER_LETTERS = [
  ['Amara', 'sunset', 'You were right about the ending.'],
  ['Jonas', 'aurora', 'Happy new year from a snowy Bergen!'],
  ['Dad', 'autumn', 'Boat’s painted. Come and see it.'],
];
const NEWEST_LETTER =
  'The cherry tree finally bloomed, after five whole hours of revision. Same walk next Sunday? I’ll bring the flask.';

const selectMailbox = (page, name) => page.getByRole('radio', { name }).click();

async function addCorrespondent(server, device, displayName, themeId) {
  const correspondent = await createCorrespondent(server, {
    displayName,
    themeId,
  });
  await correspondent.addFriend(device);
  return correspondent;
}

const markAllRead = device =>
  device.run(async ({ services: { letters } }) => {
    await letters.refresh();
    for (const { id } of (await letters.listLetters('received')).letters) {
      await letters.markRead(id);
    }
  });

async function readSavedPostcard(device) {
  const base64 = await device.run(async ({ services, platform }) => {
    const [postcard] = await services.postcards.listPostcards();
    return platform.files.readBase64(postcard.path);
  });
  return Buffer.from(base64, 'base64');
}

test('introduction and empty mailboxes', async ({
  openApp,
  signIn,
  server,
  page,
  capture,
}) => {
  const device = await openApp({ apiUrl: server.url });
  await openLetters(device);
  await expectText(device, 'Letters between islands');
  await capture('letters-intro');

  await device.run(({ platform }) =>
    platform.notifications.setPermissionAnswer('denied'),
  );
  await device.setOnline(false);
  await signIn(device, { isPro: true });
  await expectText(device, 'Your letters are out at sea');
  await capture('letters-not-loaded');
  await device.setOnline(true);
  await expectText(device, 'No letters yet');
  await capture('letters-empty-notifications-denied');
  await selectMailbox(page, 'Sent');
  await capture('letters-sent-empty');
  await device.run(({ platform }) => platform.push.fireOpen('unknown'));
  await capture('letters-reader-missing');
});

test('writing and reading', async ({
  openSignedInApp,
  server,
  page,
  capture,
}) => {
  test.slow();
  const device = await openSignedInApp({ isPro: true });
  for (const [name, themeId, body] of EARLIER_LETTERS) {
    const friend = await addCorrespondent(server, device, name, themeId);
    await friend.sendLetter(device, body);
  }
  const priya = await addCorrespondent(server, device, 'Priya', 'blossom');
  await openLetters(device);
  await expectText(device, 'Inbox · 3 new');
  await capture('letters-inbox-unread');
  await markAllRead(device);

  await clickButton(page, 'Write a letter');
  await capture('letters-compose-empty');
  await clickButton(page, 'Choose a friend');
  await capture('letters-compose-friends');
  await page.getByRole('radio', { name: 'Priya' }).click();
  await fillLetter(device, 'Waves. '.repeat(290));
  await capture('letters-compose-too-long');
  await fillLetter(device, 'Sunday it is. I’ll meet you at the lighthouse.');
  await attachNewPostcard(device);
  await capture('letters-compose');
  await clickButton(page, 'Remove postcard');
  await clickButton(page, 'Add a postcard');
  await capture('letters-compose-postcards');
  await clickButton(page, 'Close');
  await clickButton(page, 'Back');

  await priya.sendLetter(
    device,
    NEWEST_LETTER,
    await readSavedPostcard(device),
  );
  await page.getByRole('img', { name: 'Postcard' }).first().waitFor();
  await capture('letters-inbox');
  await clickButton(page, /^Postcard.*Priya/);
  await capture('letters-reader');

  await device.setOnline(false);
  await clickButton(page, 'Reply');
  await clickButton(page, 'Send');
  await clickButton(page, 'Back');
  await selectMailbox(page, 'Sent');
  await expectText(device, 'Waiting');
  await capture('letters-sent-waiting');
  await clickButton(page, /Waiting/);
  await capture('letters-reader-waiting');
  await priya.removeFriend(device);
  await device.setOnline(true);
  await expectText(device, 'no longer friends');
  await capture('letters-reader-rejected');
  await clickButton(page, 'Back');
  await capture('letters-sent-rejected');

  await server.setPro(device.email, false);
  await selectMailbox(page, /Inbox/);
  await expectText(device, 'Writing needs Tideleaf Pro.');
  await capture('letters-lapsed');
  await clickButton(page, 'Friends');
  await capture('friends-lapsed');
});

test('server and postcard unavailable', async ({
  openSignedInApp,
  server,
  page,
  capture,
}) => {
  const device = await openSignedInApp({ isPro: true });
  const priya = await addCorrespondent(server, device, 'Priya', 'blossom');
  await page.route(`${server.url}/postcards/**`, route => route.abort());
  await priya.sendLetter(
    device,
    NEWEST_LETTER,
    await readFile(getSamplePhotoPath('coffee-on-window-sill')),
  );
  await openLetters(device);
  await clickButton(page, /Priya/);
  await expectText(device, 'The postcard is on its way');
  await capture('letters-reader-postcard-remote');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');

  await page.route(`${server.url}/letters*`, route => route.abort());
  await openLetters(device);
  await priya.sendLetter(device, 'A second letter, which starts a fetch.');
  await expectText(device, 'We can’t reach the post office');
  await capture('letters-unreachable');
});

test('friends', async ({ openSignedInApp, server, page, capture }) => {
  test.slow();
  const device = await openSignedInApp({ isPro: true });
  await openFriends(device);
  await expectText(device, 'No friends yet');
  await capture('friends-empty');
  for (const [name, themeId, body] of EARLIER_LETTERS) {
    const friend = await addCorrespondent(server, device, name, themeId);
    await friend.sendLetter(device, body);
  }
  await addCorrespondent(
    server,
    device,
    'Wilhelmina Featherstonehaugh-W',
    'blossom',
  );
  await expectText(device, '4 friends');
  await capture('friends');
  await enterIslandCode(device, device.account.islandCode);
  await expectText(device, 'That’s your own code.');
  await capture('friends-own-code');
  await page.getByRole('textbox').clear();

  await clickButton(page, 'Scan');
  await capture('friends-scanner');
  await scanQrText(device, 'https://example.com');
  await capture('friends-scanner-foreign');
  await clickButton(page, 'Simulate a camera error');
  await expectText(device, 'The camera won’t start');
  await capture('friends-scanner-failed');
  await clickButton(page, 'Back');
  await device.run(({ platform }) =>
    platform.camera.setPermissionAnswer('denied'),
  );
  await clickButton(page, 'Scan');
  await expectText(device, 'The camera is off');
  await capture('friends-scanner-denied');
  await clickButton(page, 'Back');

  await clickButton(page, 'Blocked');
  await capture('friends-blocked-empty');
  await clickButton(page, 'Back');
  await clickButton(page, 'More for Amara');
  await capture('friends-menu');
  await clickButton(page, 'Block');
  await capture('friends-block-dialog');
  await answerDialog(page, 'Block');
  await clickButton(page, 'Blocked');
  await capture('friends-blocked');
});
