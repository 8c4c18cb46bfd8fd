import {
  fetchBodies,
  getIslandCode,
  getUserId,
  launchFriends,
  sendLetter,
} from '../../../dev/testing/letterFixtures';
import { restartServices } from '../../../dev/testing/restartServices';
import { setUpDevServer } from '../../../dev/testing/setUpDevServer';
import { waitUntil } from '../../../dev/testing/waitUntil';

const server = setUpDevServer();

const listNames = async ({ friends }) =>
  (await friends.listFriends()).map(({ displayName }) => displayName);

test('shows a new friend on the other open device', async () => {
  const maya = await server.launchDevice({ displayName: 'Maya', isPro: true });
  const theo = await server.launchDevice({ isPro: true });

  await maya.friends.addFriend(` ${getIslandCode(theo).toLowerCase()} `);

  await waitUntil(async () => (await listNames(theo)).length > 0);
  expect(await theo.friends.listFriends()).toEqual([
    {
      userId: getUserId(maya),
      displayName: 'Maya',
      themeId: 'lagoon',
      lastWroteAt: null,
    },
  ]);
});

test.each([
  ['own_island_code', ({ maya }) => getIslandCode(maya)],
  ['already_friends', ({ theo }) => getIslandCode(theo)],
  ['island_code_not_found', () => '2222-2222'],
  ['invalid_island_code', () => 'hello'],
])('rejects with %s', async (code, getInput) => {
  const devices = await launchFriends(server);

  await expect(
    devices.maya.friends.addFriend(getInput(devices)),
  ).rejects.toMatchObject({ code });
});

test('lists friends offline after a restart', async () => {
  const { maya } = await launchFriends(server);
  maya.platform.network.setOnline(false);

  expect(await listNames(await restartServices(maya))).toEqual(['Theo']);
});

test('removes a friend on both sides', async () => {
  const { maya, theo } = await launchFriends(server);

  await maya.friends.removeFriend(getUserId(theo));
  await theo.friends.refresh();

  expect([await listNames(maya), await listNames(theo)]).toEqual([[], []]);
});

test('hides a block from the blocked sender', async () => {
  const { maya, theo } = await launchFriends(server);

  await theo.friends.blockFriend(getUserId(maya));
  await sendLetter(maya, theo, 'Dropped');
  await maya.friends.refresh();

  expect(await theo.friends.listBlocked()).toMatchObject([
    { displayName: 'Maya' },
  ]);
  expect(await fetchBodies(theo)).toEqual([]);
  expect(await fetchBodies(maya, 'sent')).toEqual(['Dropped']);
  expect(await listNames(maya)).toEqual(['Theo']);
});

test('delivers again after an unblock', async () => {
  const { maya, theo } = await launchFriends(server);
  await theo.friends.blockFriend(getUserId(maya));

  await theo.friends.unblockFriend(getUserId(maya));
  await sendLetter(maya, theo, 'Delivered');

  expect(await fetchBodies(theo)).toEqual(['Delivered']);
});
