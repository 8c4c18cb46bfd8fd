import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../dev/testing/userActions';
import { openJournal } from '../../../dev/testing/writing';

test('a locked template opens the Paywall and creates nothing', async () => {
  const { journal } = await openJournal();

  await pressControl('Start writing');
  await pressControl('Travel log, Places and people, Pro');

  expect(
    await screen.findByRole('heading', { name: 'Tideleaf Pro' }),
  ).toBeVisible();
  expect(await journal.countEntries({})).toBe(0);
});

test('a Pro template opens with its prompts for a subscriber', async () => {
  await openJournal(({ entitlement, platform }) =>
    entitlement.setExpiresAt(platform.clock.now() + 3_600_000),
  );

  await pressControl('Start writing');
  await pressControl('Travel log, Places and people');

  expect(await screen.findByText('Who did you meet?')).toBeVisible();
});
