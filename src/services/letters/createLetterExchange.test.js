import {
  fetchBodies,
  getUserId,
  launchFriends,
  sendLetter,
  waitForLetter,
} from '../../../dev/testing/letterFixtures';
import { restartServices } from '../../../dev/testing/restartServices';
import { setUpDevServer } from '../../../dev/testing/setUpDevServer';

const server = setUpDevServer();

/** The server gets the next letter, and the phone goes offline before the reply. */
function dropNextSendResponse({ platform: { network } }) {
  const sendRequest = network.fetch;
  network.fetch = async (request, options) => {
    const response = await sendRequest(request, options);
    if (request.method === 'POST' && request.url.endsWith('/letters')) {
      network.fetch = sendRequest;
      network.setOnline(false);
      throw new TypeError('Network request failed');
    }
    return response;
  };
}

async function reconnect({ platform, letters }) {
  platform.network.setOnline(true);
  await letters.refresh();
}

test('delivers 2,000 emoji unchanged', async () => {
  const { maya, theo } = await launchFriends(server);

  await sendLetter(maya, theo, '🌊'.repeat(2000));

  expect(await fetchBodies(theo)).toEqual(['🌊'.repeat(2000)]);
});

test('sends a waiting letter after a restart, though its saved postcard is deleted', async () => {
  const { maya, theo } = await launchFriends(server);
  maya.platform.network.setOnline(false);
  const letterId = await sendLetter(maya, theo, 'Hi', { hasPostcard: true });
  const [saved] = await maya.postcards.listPostcards();
  await maya.postcards.deletePostcard(saved.id);

  const restarted = await restartServices(maya);
  expect((await restarted.letters.getLetter(letterId)).state).toBe('waiting');
  await reconnect(restarted);
  await theo.letters.refresh();

  expect(await theo.letters.getLetter(letterId)).toMatchObject({
    body: 'Hi',
    postcardState: 'local',
  });
});

test('retries by itself once the server is back', async () => {
  const { maya, theo } = await launchFriends(server);
  await server.stop();
  const letterId = await sendLetter(maya, theo, 'Hello');
  expect(maya.letters.getSyncError().code).toBe('unavailable');

  await server.start();

  expect((await waitForLetter(theo, letterId)).body).toBe('Hello');
});

test('delivers once when the response is lost', async () => {
  const { maya, theo } = await launchFriends(server);
  dropNextSendResponse(maya);
  const letterId = await sendLetter(maya, theo, 'Once');
  expect((await maya.letters.getLetter(letterId)).state).toBe('waiting');

  await reconnect(maya);

  expect(await fetchBodies(theo)).toEqual(['Once']);
  expect(await fetchBodies(maya, 'sent')).toEqual(['Once']);
});

test('shows a delivered letter as sent when Pro lapses before the retry', async () => {
  const { maya, theo } = await launchFriends(server);
  dropNextSendResponse(maya);
  const letterId = await sendLetter(maya, theo, 'Once');
  await server.setPro(maya.account.getAccount().email, false);

  await reconnect(maya);

  expect((await maya.letters.getLetter(letterId)).state).toBe('sent');
});

test.each([
  [
    'not_friends',
    ({ maya, theo }) => theo.friends.removeFriend(getUserId(maya)),
  ],
  [
    'pro_required',
    ({ maya }) => server.setPro(maya.account.getAccount().email, false),
  ],
  [
    'file_missing',
    ({ maya }) => maya.platform.files.remove('/documents/letters'),
  ],
])(
  'keeps the text of a letter rejected with %s',
  async (errorCode, causeRejection) => {
    const { maya, theo } = await launchFriends(server);
    maya.platform.network.setOnline(false);
    await sendLetter(maya, theo, 'Kept', { hasPostcard: true });
    await causeRejection({ maya, theo });

    await reconnect(maya);

    expect(await maya.letters.listUnsent()).toMatchObject([
      { state: 'rejected', body: 'Kept', errorCode },
    ]);
  },
);

test('sends the letters queued behind a rejected one', async () => {
  const { maya, theo } = await launchFriends(server);
  maya.platform.network.setOnline(false);
  await sendLetter(maya, theo, 'First', { hasPostcard: true });
  await sendLetter(maya, theo, 'Second');
  await maya.platform.files.remove('/documents/letters');

  await reconnect(maya);

  expect(await fetchBodies(theo)).toEqual(['Second']);
});
