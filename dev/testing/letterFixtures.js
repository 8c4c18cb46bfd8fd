import { readFileSync } from 'node:fs';
import { waitUntil } from './waitUntil';

// The server refuses the empty JPEG that a capture yields in Node.
const POSTCARD_BYTES = readFileSync(
  `${__dirname}/../sampleJournal/photos/tide-pools.jpg`,
);

export const getUserId = ({ account }) => account.getAccount().id;
export const getIslandCode = ({ account }) => account.getAccount().islandCode;

/** Two Pro devices whose users are friends, with notifications allowed. */
export async function launchFriends(server) {
  const maya = await server.launchDevice({ displayName: 'Maya', isPro: true });
  const theo = await server.launchDevice({ displayName: 'Theo', isPro: true });
  await maya.friends.addFriend(getIslandCode(theo));
  for (const { friends, letters } of [maya, theo]) {
    await friends.refresh();
    await letters.refresh();
    await letters.requestNotificationPermission();
  }
  return { maya, theo };
}

export async function buildDraft(
  sender,
  recipient,
  body,
  { hasPostcard } = {},
) {
  const { letters, postcards } = sender;
  const draft = await letters.openDraft({ friendId: getUserId(recipient) });
  if (!hasPostcard) {
    return { ...draft, body };
  }
  const saved = await postcards.createPostcard({ view: {}, caption: '' });
  sender.platform.files.writeBytes(saved.path, POSTCARD_BYTES);
  const postcardId = await letters.attachPostcard(draft, saved.id);
  return { ...draft, body, postcardId };
}

/** Resolves with the letter's ID after the sender has tried the server once. */
export async function sendLetter(sender, ...draftArguments) {
  const draft = await buildDraft(sender, ...draftArguments);
  await sender.letters.sendLetter(draft);
  await sender.letters.refresh();
  return draft.id;
}

export const waitForLetter = ({ letters }, id) =>
  waitUntil(() => letters.getLetter(id));

/** Pulls from the server, then lists the first page's texts. */
export async function fetchBodies({ letters }, state = 'received') {
  await letters.refresh();
  return (await letters.listLetters(state)).letters.map(({ body }) => body);
}
