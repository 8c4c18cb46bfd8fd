import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  buildDraft,
  fetchBodies,
  getUserId,
  launchFriends,
  sendLetter,
  waitForLetter,
} from '../../../dev/testing/letterFixtures';
import { restartServices } from '../../../dev/testing/restartServices';
import { setUpDevServer } from '../../../dev/testing/setUpDevServer';
import { waitUntil } from '../../../dev/testing/waitUntil';

const server = setUpDevServer();

const getEmail = ({ account }) => account.getAccount().email;
const listShown = ({ platform }) => platform.notifications.listShown();
const waitForNotification = device => waitUntil(() => listShown(device)[0]);
const listImages = ({ platform }) =>
  platform.files
    .listDescendants('/documents/letters')
    .filter(path => path.endsWith('.jpg'));

describe('receiving', () => {
  test('notifies an open app without the letter’s text', async () => {
    const { maya, theo } = await launchFriends(server);

    const letterId = await sendLetter(maya, theo, 'A secret');

    expect(await waitForNotification(theo)).toEqual({
      id: `letter-${letterId}`,
      title: 'A letter has arrived',
      body: 'From Maya',
      data: { letterId },
      channel: { id: 'letters', name: 'Letters' },
    });
  });

  test('omits the sender’s name while the lock is on', async () => {
    const { maya, theo } = await launchFriends(server);
    await theo.lock.setPin('2468');

    await sendLetter(maya, theo, 'A secret');

    expect((await waitForNotification(theo)).body).toBe(
      'Open Tideleaf to read it.',
    );
  });

  test('notifies once across background fetches', async () => {
    const { maya, theo } = await launchFriends(server);
    await theo.platform.appState.setState('background');
    const letterId = await sendLetter(maya, theo, 'Hello');

    await theo.platform.push.fireMessage();
    await theo.platform.notifications.press(`letter-${letterId}`);
    await theo.platform.push.fireMessage();

    expect(theo.letters.getOpenedLetterId()).toBe(letterId);
    expect(listShown(theo)).toEqual([]);
  });

  test('catches up on opening when notifications are denied', async () => {
    const { maya, theo } = await launchFriends(server);
    theo.platform.notifications.setPermissionAnswer('denied');
    await theo.platform.appState.setState('background');
    const letterId = await sendLetter(maya, theo, 'Hello');

    await theo.platform.appState.setState('active');

    expect((await waitForLetter(theo, letterId)).isUnread).toBe(true);
  });

  test('pages through a long history on a new device without notifying', async () => {
    const { maya, theo } = await launchFriends(server);
    for (let index = 0; index < 55; index += 1) {
      await maya.letters.sendLetter(await buildDraft(maya, theo, `${index}`));
    }
    await maya.letters.refresh();
    const platform = await server.createPlatform();
    await platform.notifications.requestPermission();

    const device = await server.launchDevice({
      platform,
      email: getEmail(theo),
    });
    await device.letters.refresh();

    const first = await device.letters.listLetters('received');
    const second = await device.letters.listLetters(
      'received',
      first.nextCursor,
    );
    const bodies = [...first.letters, ...second.letters].map(
      ({ body }) => body,
    );
    expect(bodies).toHaveLength(55);
    expect(new Set(bodies).size).toBe(55);
    expect(second.nextCursor).toBeNull();
    expect(listShown(device)).toEqual([]);
  });

  test('keeps a letter and its postcard readable offline', async () => {
    const { maya, theo } = await launchFriends(server);
    const letterId = await sendLetter(maya, theo, 'Hi', { hasPostcard: true });
    await theo.letters.refresh();
    theo.platform.network.setOnline(false);

    const { letters } = await restartServices(theo);

    const letter = await letters.getLetter(letterId);
    expect(letter).toMatchObject({ body: 'Hi', postcardState: 'local' });
    expect(listImages(theo).map(path => `file://${path}`)).toEqual([
      letters.getPostcardUri(letter),
    ]);
  });

  test('carries a read mark made offline to the server', async () => {
    const { maya, theo } = await launchFriends(server);
    const letterId = await sendLetter(maya, theo, 'Hello');
    await theo.letters.refresh();
    theo.platform.network.setOnline(false);

    await theo.letters.markRead(letterId);
    expect(listShown(theo)).toEqual([]);
    theo.platform.network.setOnline(true);
    await theo.letters.refresh();

    const device = await server.launchDevice({ email: getEmail(theo) });
    expect((await waitForLetter(device, letterId)).isUnread).toBe(false);
  });

  test('is read-only after Pro lapses', async () => {
    const { maya, theo } = await launchFriends(server);
    await sendLetter(maya, theo, 'Hello');

    await server.setPro(getEmail(theo), false);
    await theo.account.refresh();

    expect(await fetchBodies(theo)).toEqual(['Hello']);
    await expect(sendLetter(theo, maya, 'Reply')).rejects.toMatchObject({
      code: 'pro_required',
    });
  });
});

describe('accounts', () => {
  test('a guest makes no request', async () => {
    const { letters, platform } = await createTestServices();

    await letters.refresh();

    expect(platform.network.requestedUrls).toEqual([]);
  });

  test('signing out erases received letters, images and notifications', async () => {
    const { maya, theo } = await launchFriends(server);
    await sendLetter(maya, theo, 'Hello', { hasPostcard: true });
    await theo.letters.refresh();

    await theo.account.signOut();

    await waitUntil(() => listImages(theo).length === 0);
    expect(await theo.database.query('SELECT * FROM letters')).toEqual([]);
    expect(await theo.database.query('SELECT * FROM friends')).toEqual([]);
    expect(listShown(theo)).toEqual([]);
  });

  test('keeps a waiting letter for its own account only', async () => {
    const { maya, theo } = await launchFriends(server);
    const mayaEmail = getEmail(maya);
    const mayaId = getUserId(maya);
    const device = maya;
    device.platform.network.setOnline(false);
    const letterId = await sendLetter(device, theo, 'Mine', {
      hasPostcard: true,
    });

    await device.account.startSession(await server.logIn({ isPro: true }));
    device.platform.network.setOnline(true);
    await device.friends.addFriend(theo.account.getAccount().islandCode);
    await device.letters.refresh();

    expect(await device.letters.getLetter(letterId)).toBeNull();
    expect(await fetchBodies(theo)).toEqual([]);

    await device.account.startSession(await server.logIn({ email: mayaEmail }));

    expect((await waitForLetter(theo, letterId)).correspondent.userId).toBe(
      mayaId,
    );
  });
});
