import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  fetchBodies,
  getUserId,
  launchFriends,
  sendLetter,
} from '../../../dev/testing/letterFixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { setUpDevServer } from '../../../dev/testing/setUpDevServer';
import { fillField, pressControl } from '../../../dev/testing/userActions';
import { BIOMETRICS_SETTING } from '../../constants/lock';

const server = setUpDevServer();

async function openLetters(services) {
  await renderApp(services);
  await pressControl(/^Letters/);
}

/** Theo's device, holding one unread letter from Maya. */
async function receiveLetter() {
  const { maya, theo } = await launchFriends(server);
  const letterId = await sendLetter(maya, theo, 'Hello', { hasPostcard: true });
  await theo.letters.refresh();
  return { maya, theo, letterId };
}

test('leads a guest to the Paywall', async () => {
  await openLetters(await createTestServices());

  await pressControl('Get Tideleaf Pro');

  expect(
    await screen.findByRole('heading', { name: 'Tideleaf Pro' }),
  ).toBeOnTheScreen();
});

test('reads an unread letter and replies', async () => {
  const { maya, theo } = await receiveLetter();
  await renderApp(theo);

  await pressControl('Letters, 1 unread');
  await pressControl(/Hello/);
  await pressControl('Reply');
  await fillField('Your letter', 'Hello back');
  await pressControl('Send');
  await screen.findByText('Your letter to Maya is on its way');
  await act(() => theo.letters.refresh());

  expect(await fetchBodies(maya)).toEqual(['Hello back']);
  expect((await theo.letters.getSummary()).unreadCount).toBe(0);
});

test('keeps a draft after leaving', async () => {
  const { maya } = await launchFriends(server);
  await openLetters(maya);
  await pressControl('Write a letter');
  await fillField('Your letter', 'Half a thought');

  await pressControl('Back');
  await pressControl('Sent', 'radio');
  await pressControl(/Half a thought/);

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('keeps typed text across a trip to the background', async () => {
  const { maya } = await launchFriends(server);
  await openLetters(maya);
  await pressControl('Write a letter');
  await fillField('Your letter', 'Half a thought');

  await act(() => maya.platform.appState.setState('background'));
  await act(() => maya.platform.appState.setState('active'));

  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  expect(await maya.letters.listUnsent()).toMatchObject([
    { body: 'Half a thought' },
  ]);
});

test('says why a letter was rejected', async () => {
  const { maya, theo } = await launchFriends(server);
  maya.platform.network.setOnline(false);
  await sendLetter(maya, theo, 'Too late');
  await theo.friends.removeFriend(getUserId(maya));
  maya.platform.network.setOnline(true);
  await maya.letters.refresh();
  await openLetters(maya);

  await pressControl('Sent', 'radio');
  await pressControl(/Too late/);

  expect(
    await screen.findByText(/you and Theo are no longer friends/),
  ).toBeOnTheScreen();
});

test('offers no Reply after Pro lapses', async () => {
  const { theo } = await receiveLetter();
  await server.setPro(theo.account.getAccount().email, false);
  await theo.account.refresh();
  await openLetters(theo);

  await pressControl(/Hello/);

  await screen.findByRole('heading', { name: 'From Maya' });
  expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
});

test('opens a tapped letter only after unlocking', async () => {
  const { theo, letterId } = await receiveLetter();
  const { appState, clock, push } = theo.platform;
  await theo.lock.setPin('2468');
  theo.settings.set(BIOMETRICS_SETTING, false);
  await renderApp(theo);
  await act(async () => {
    await appState.setState('background');
    clock.advance(120_000);
    await push.fireOpen(letterId);
    await appState.setState('active');
  });
  expect(
    screen.queryByText('Hello', { includeHiddenElements: true }),
  ).toBeNull();

  await act(() => theo.lock.unlockWithPin('2468'));

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});
