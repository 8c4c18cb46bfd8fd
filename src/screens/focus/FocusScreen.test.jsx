import { act, screen, userEvent } from '@testing-library/react-native';
import { AudioPlayer } from '../../../dev/standIns/views/AudioPlayer';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderApp } from '../../../dev/testing/renderApp';
import * as textModule from '../../components/AppText';
import { POMODORO_SETTING } from '../../constants/focus';
import { FocusScreen } from './FocusScreen';

const MINUTE_MS = 60_000;

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));
const getPlayerProps = () => screen.UNSAFE_getByType(AudioPlayer).props;

function openRoute(name) {
  const { navigation } = screen.UNSAFE_getByType(FocusScreen).props;
  act(() => navigation.navigate(name));
}

async function openFocusTab() {
  const services = await createTestServices();
  services.platform.clock.set('2027-01-11T10:00');
  await renderApp(services);
  await press('Focus', 'tab');

  const advanceClock = durationMs =>
    act(async () => {
      services.platform.clock.advance(durationMs);
      await services.focus.refresh();
    });
  return { ...services, advanceClock };
}

afterEach(() => jest.restoreAllMocks());

test('renders only the clock on a tick', async () => {
  const renderText = jest.spyOn(textModule, 'AppText');
  const { advanceClock } = await openFocusTab();
  await press('Start');
  await advanceClock(1000);
  await screen.findByText('24:59');
  renderText.mockClear();

  await advanceClock(1000);
  await screen.findByText('24:58');

  expect(renderText.mock.calls.map(([props]) => props.children)).toEqual([
    '24:58',
  ]);
});

test('says that a session under a minute will not count before it stops', async () => {
  const { focus } = await openFocusTab();
  await press('Start');

  await press('Stop');
  expect(
    await screen.findByText(/under a minute don’t count/),
  ).toBeOnTheScreen();
  expect(focus.getActiveSession()).not.toBeNull();

  await press('Stop anyway');
  expect(
    await screen.findByRole('button', { name: 'Start' }),
  ).toBeOnTheScreen();
});

test('pauses a minimised session from another tab', async () => {
  const { focus } = await openFocusTab();
  await press('Start');
  await press('Minimise');
  await press('Garden', 'tab');

  await press('Pause');

  expect(focus.getActiveSession().state).toBe('paused');
});

test('pauses the sound with the session', async () => {
  await openFocusTab();
  await press('Start');
  expect(getPlayerProps().isPlaying).toBe(true);

  await press('Pause');

  expect(getPlayerProps().isPlaying).toBe(false);
});

test('stops a sound’s preview on leaving the tab', async () => {
  const { sounds } = await openFocusTab();
  await press('Birds', 'radio');
  expect(sounds.getAudibleSoundId()).toBe('birds');

  await press('Garden', 'tab');

  expect(getPlayerProps().isPlaying).toBe(false);
});

test('links to Settings when notifications are denied', async () => {
  const { platform } = await openFocusTab();
  platform.notifications.setPermissionAnswer('denied');
  await press('Start');

  await press('Open Settings');

  expect(platform.system.openedUrls).toEqual(['app-settings:']);
});

test('asks how much to keep of a stopwatch that ran for over 12 hours', async () => {
  const { advanceClock } = await openFocusTab();
  await press('Stopwatch', 'radio');
  await press('Start');
  await press('Minimise');
  await advanceClock(13 * 60 * MINUTE_MS);

  await press('Shorter');
  await press('Keep 59 min');

  expect(await screen.findByText('59 minutes, well spent')).toBeOnTheScreen();
});

test('shows the completion screen only once the user is back on the tabs', async () => {
  const { focus, advanceClock } = await openFocusTab();
  await act(() => focus.start());
  await press('Stats');
  await advanceClock(25 * MINUTE_MS);
  await screen.findByText('Longest streak');
  expect(screen.queryByText(/well spent/)).toBeNull();

  await press('Back');

  expect(await screen.findByText('25 minutes, well spent')).toBeOnTheScreen();
});

test('opens the editor with a title for the session', async () => {
  const { focus, advanceClock } = await openFocusTab();
  await act(() => focus.start({ label: 'Thesis' }));
  await advanceClock(25 * MINUTE_MS);

  await press('Write about it');

  expect(
    await screen.findByDisplayValue('Thesis: 25 min of focus'),
  ).toBeOnTheScreen();
});

test('stores changed Pomodoro defaults as a synced setting', async () => {
  const { settings } = await openFocusTab();
  openRoute('PomodoroSettings');

  await press('Increase Rounds');

  expect(settings.listSyncedRecords()).toMatchObject([
    { key: POMODORO_SETTING.key, value: { rounds: 5 } },
  ]);
});

test('plays the island waves from the sound settings', async () => {
  await openFocusTab();
  openRoute('SoundSettings');

  await press(/^Island waves/, 'switch');

  expect(getPlayerProps()).toMatchObject({ isPlaying: true, volume: 0.8 });
});
