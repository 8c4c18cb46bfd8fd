import { fireEvent, screen } from '@testing-library/react-native';
import {
  getIslandCode,
  getUserId,
  launchFriends,
} from '../../../dev/testing/letterFixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { setUpDevServer } from '../../../dev/testing/setUpDevServer';
import { fillField, pressControl } from '../../../dev/testing/userActions';

const server = setUpDevServer();

async function openFriends(services) {
  const device = services ?? (await server.launchDevice({ isPro: true }));
  await renderApp(device);
  await pressControl('Letters');
  await pressControl('Friends');
  return device;
}

test('copies and shares the island code', async () => {
  const device = await openFriends();
  const { clipboard, share } = device.platform;

  await pressControl('Copy');
  await pressControl('Share');

  expect(clipboard.getText().replace(' ', '')).toBe(getIslandCode(device));
  expect(share.sharedItems).toEqual([
    { text: expect.stringContaining(clipboard.getText()) },
  ]);
});

test('replaces the island code after asking', async () => {
  const device = await openFriends();
  const oldCode = getIslandCode(device);

  await pressControl('Replace my code');
  await pressControl('Replace');

  await screen.findByText('You have a new code');
  expect(getIslandCode(device)).not.toBe(oldCode);
});

test('explains an unknown code and keeps it in the field', async () => {
  await openFriends();

  await fillField('Enter a friend’s code', '2222 2222');
  await pressControl('Add');

  expect(await screen.findByText(/No island has that code/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('2222 2222')).toBeOnTheScreen();
});

test('looks a code up once, however many frames show it', async () => {
  const theo = await server.launchDevice({ displayName: 'Theo' });
  const { friends } = await openFriends();
  const addFriend = jest.spyOn(friends, 'addFriend');
  const scan = {
    nativeEvent: { text: `Tideleaf island ${getIslandCode(theo)}` },
  };
  await pressControl('Scan');

  const camera = await screen.findByLabelText('QR code text');
  fireEvent(camera, 'submitEditing', scan);
  fireEvent(camera, 'submitEditing', scan);

  await screen.findByText('You and Theo are now friends');
  expect(addFriend).toHaveBeenCalledTimes(1);
});

test('links to Settings when the camera is denied', async () => {
  const { platform } = await openFriends();
  platform.camera.setPermissionAnswer('denied');

  await pressControl('Scan');
  await pressControl('Open Settings');

  expect(platform.system.openedUrls).toEqual(['app-settings:']);
});

test('unblocks from the Blocked list', async () => {
  const { maya, theo } = await launchFriends(server);
  await maya.friends.blockFriend(getUserId(theo));
  await openFriends(maya);

  await pressControl('Blocked');
  await pressControl('Unblock Theo');
  await pressControl('Unblock');

  expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
});
