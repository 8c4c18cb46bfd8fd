import {
  buildDraft,
  getUserId,
  launchFriends,
} from '../../../dev/testing/letterFixtures';
import { restartServices } from '../../../dev/testing/restartServices';
import { setUpDevServer } from '../../../dev/testing/setUpDevServer';

const server = setUpDevServer();

test('resumes a friend’s draft after a restart', async () => {
  const { maya, theo } = await launchFriends(server);
  await maya.letters.saveDraft(await buildDraft(maya, theo, 'Dear Theo'));

  const { letters } = await restartServices(maya);

  expect((await letters.openDraft({ friendId: getUserId(theo) })).body).toBe(
    'Dear Theo',
  );
});

test('deletes a draft that was emptied, with its image', async () => {
  const { maya, theo } = await launchFriends(server);
  const draft = await buildDraft(maya, theo, 'Hi', { hasPostcard: true });
  await maya.letters.saveDraft(draft);

  await maya.letters.saveDraft({ ...draft, body: '', postcardId: null });

  expect(await maya.letters.listUnsent()).toEqual([]);
  expect(
    await maya.platform.files.listDirectory(
      `/documents/letters/${getUserId(maya)}`,
    ),
  ).toEqual([]);
});

test('ignores an autosave that arrives after Send', async () => {
  const { maya, theo } = await launchFriends(server);
  maya.platform.network.setOnline(false);
  const draft = await buildDraft(maya, theo, 'Final');
  await maya.letters.sendLetter(draft);

  await maya.letters.saveDraft({ ...draft, body: 'Stale' });

  expect(await maya.letters.listUnsent()).toMatchObject([
    { state: 'waiting', body: 'Final' },
  ]);
});

test('keeps an oversized draft but refuses to send it', async () => {
  const { maya, theo } = await launchFriends(server);
  const draft = await buildDraft(maya, theo, 'a'.repeat(2001));
  await maya.letters.saveDraft(draft);

  await expect(maya.letters.sendLetter(draft)).rejects.toMatchObject({
    code: 'letter_too_long',
  });
  expect((await maya.letters.openDraft()).body).toHaveLength(2001);
});

test('refuses to send a draft begun under another account', async () => {
  const { maya, theo } = await launchFriends(server);
  const draft = await buildDraft(maya, theo, 'Hello');

  await maya.account.startSession(await server.logIn({ isPro: true }));

  await expect(maya.letters.sendLetter(draft)).rejects.toMatchObject({
    code: 'session_changed',
  });
});
