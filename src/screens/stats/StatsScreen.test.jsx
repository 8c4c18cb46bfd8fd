import { screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderApp } from '../../../dev/testing/renderApp';

const SESSIONS = [
  {
    startedAt: Date.parse('2027-01-05T09:00'),
    focusedSec: 1800,
    label: 'Thesis',
  },
  {
    startedAt: Date.parse('2027-01-12T09:00'),
    focusedSec: 2700,
    label: 'Reading',
  },
];

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

async function openStats(sessions) {
  const services = await createTestServices();
  services.platform.clock.set('2027-01-13T10:00');
  for (const session of sessions) {
    await services.focus.saveSession(session);
  }
  await renderApp(services);
  await press('Focus', 'tab');
  await press('Stats');
}

test('says “No focus yet” before the first session', async () => {
  await openStats([]);

  expect(await screen.findByText('No focus yet')).toBeOnTheScreen();
});

test('shows the previous week after one tap', async () => {
  await openStats(SESSIONS);

  await press('Earlier week');

  expect(await screen.findByText('4–10 January')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday 5: 30 min')).toBeOnTheScreen();
});

test('offers no week after the current one', async () => {
  await openStats(SESSIONS);

  expect(
    await screen.findByRole('button', { name: 'Later week' }),
  ).toBeDisabled();
});

test('opens a day’s sessions from the month’s calendar', async () => {
  await openStats(SESSIONS);
  await press('Month', 'radio');

  await press('Tuesday 12 January: 45 min');

  expect(await screen.findByText('09:00–09:45 · Stopwatch')).toBeOnTheScreen();
});
