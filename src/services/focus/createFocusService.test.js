import { createTestPlatform } from '../../../dev/createTestPlatform';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { restartServices } from '../../../dev/testing/restartServices';
import { UNSEEN_SESSION_SETTING } from '../../constants/focus';

const MINUTE_MS = 60_000;
const COUNTDOWN = { mode: 'countdown', durationMin: 25 };
const POMODORO = {
  mode: 'pomodoro',
  pomodoro: { workMin: 25, shortMin: 5, longMin: 15, rounds: 2 },
};

async function startSession(options) {
  const platform = await createTestPlatform();
  platform.clock.set('2027-01-11T10:00-05:00');
  const services = await createTestServices(platform);
  await services.focus.start(options);
  return { ...services, ...platform, services };
}

const listRows = ({ platform }) =>
  platform.database
    .open()
    .then(({ query }) => query('SELECT * FROM focus_sessions'));

describe('timer', () => {
  test('reads the time from the clock without any timer callback', async () => {
    const { focus, clock } = await startSession(COUNTDOWN);

    clock.advance(10 * MINUTE_MS);

    expect(focus.getProgress().clockSec).toBe(15 * 60);
  });

  test('completes a session that ended while the app was killed', async () => {
    const { services, clock } = await startSession(COUNTDOWN);
    clock.advance(10 * MINUTE_MS);

    const relaunched = await restartServices(services, 30 * MINUTE_MS);

    expect(await listRows(relaunched)).toMatchObject([
      {
        state: 'completed',
        focused_sec: 1500,
        ended_at: Date.parse('2027-01-11T10:25-05:00'),
      },
    ]);
    expect(relaunched.focus.getActiveSession()).toBeNull();
  });

  test('counts a session once if the app is killed while finishing', async () => {
    const { services, focus, clock, storage } = await startSession(COUNTDOWN);
    const activeSessionJson = storage.getString('focus.activeSession');
    clock.advance(25 * MINUTE_MS);
    await focus.refresh();
    storage.setString('focus.activeSession', activeSessionJson);

    const { stats } = await restartServices(services);

    expect(await stats.getTodayMin()).toBe(25);
  });

  test('stores one session for concurrent stops', async () => {
    const { services, focus, clock } = await startSession(COUNTDOWN);
    clock.advance(5 * MINUTE_MS);

    await Promise.all([focus.stop(), focus.stop()]);

    expect(await listRows(services)).toHaveLength(1);
  });

  test('refuses a second session', async () => {
    const { focus } = await startSession(COUNTDOWN);

    await expect(focus.start(COUNTDOWN)).rejects.toMatchObject({
      code: 'sessionActive',
    });
  });

  test('keeps its time and runs on when the clock is set back', async () => {
    const { focus, clock } = await startSession(COUNTDOWN);
    clock.advance(10 * MINUTE_MS);
    await focus.refresh();

    clock.advance(-60 * MINUTE_MS);
    await focus.refresh();
    clock.advance(5 * MINUTE_MS);

    expect(focus.getProgress().clockSec).toBe(10 * 60);
  });

  test('ends a Pomodoro when its long break is skipped', async () => {
    const { services, focus, clock } = await startSession(POMODORO);
    clock.advance(56 * MINUTE_MS);

    await focus.skipBreak();

    expect(await listRows(services)).toMatchObject([{ focused_sec: 3000 }]);
  });

  test('offers no completion screen for an abandoned session', async () => {
    const { focus, clock, settings } = await startSession(COUNTDOWN);
    clock.advance(59_999);

    expect(await focus.stop()).toMatchObject({ state: 'abandoned' });
    expect(settings.get(UNSEEN_SESSION_SETTING)).toBeNull();
  });

  test('saves an ended session once the disk has space again', async () => {
    const { focus, stats, clock, disk } = await startSession(COUNTDOWN);
    disk.isFull = true;
    clock.advance(30 * MINUTE_MS);
    await focus.refresh();
    expect(focus.getActiveSession().saveError.message).toMatch('disk is full');

    disk.isFull = false;
    await focus.refresh();

    expect(await stats.getTodayMin()).toBe(25);
  });

  test('does not stop a stopwatch of over 12 hours without keptMin', async () => {
    const { focus, clock } = await startSession({ mode: 'stopwatch' });
    clock.advance(721 * MINUTE_MS);

    await expect(focus.stop()).rejects.toThrow('keptMin');
    expect(focus.getActiveSession().needsReview).toBe(true);
  });

  test('keeps no more than 24 hours of a stopwatch', async () => {
    const { focus, clock } = await startSession({ mode: 'stopwatch' });
    clock.advance(5000 * MINUTE_MS);

    await expect(focus.stop({ keptMin: 1441 })).rejects.toThrow('0 to 1440');
  });

  test('keeps the first keptMin minutes of a stopwatch', async () => {
    const { focus, clock } = await startSession({ mode: 'stopwatch' });
    clock.advance(721 * MINUTE_MS);

    expect(await focus.stop({ keptMin: 90 })).toMatchObject({
      focusedSec: 5400,
      endedAt: Date.parse('2027-01-11T11:30-05:00'),
    });
  });
});

describe('notifications', () => {
  test('shows the end time and Pause, but not the label', async () => {
    const { timerNotification } = await startSession({
      ...COUNTDOWN,
      label: 'Therapy notes',
    });

    const shown = timerNotification.getShown();

    expect(shown).toMatchObject({
      body: 'Ends at 10:25',
      chronometer: {
        direction: 'down',
        timestampMs: Date.parse('2027-01-11T10:25-05:00'),
      },
      action: { id: 'pause' },
    });
    expect(JSON.stringify(shown)).not.toMatch('Therapy');
  });

  test('pauses from the lock screen after a kill', async () => {
    const { services, timerNotification } = await startSession(COUNTDOWN);
    await restartServices(services, 10 * MINUTE_MS);

    await timerNotification.pressAction();

    expect(timerNotification.getShown()).toMatchObject({
      body: 'Paused · 15:00 left',
      chronometer: null,
      action: { id: 'resume' },
    });
  });

  test('completes the session when Pause is pressed after its end', async () => {
    const { stats, clock, timerNotification } = await startSession(COUNTDOWN);
    clock.advance(26 * MINUTE_MS);

    await timerNotification.pressAction();

    expect(await stats.getTodayMin()).toBe(25);
    expect(timerNotification.getShown()).toBeNull();
  });

  test('moves to the next phase on a refresh event', async () => {
    const { clock, timerNotification } = await startSession(POMODORO);
    clock.advance(26 * MINUTE_MS);

    await timerNotification.emitAction('refresh');

    expect(timerNotification.getShown()).toMatchObject({
      title: 'Short break',
      body: 'Ends at 10:30',
    });
  });

  test('schedules an alert for every phase end', async () => {
    const { notifications, clock } = await startSession(POMODORO);

    const alerts = notifications
      .listScheduled()
      .map(alert => [
        (alert.timestampMs - clock.now()) / MINUTE_MS,
        alert.title,
      ]);

    expect(alerts).toEqual([
      [25, 'Time for a short break'],
      [30, 'Back to focus'],
      [55, 'Time for a long break'],
      [70, 'Session complete'],
    ]);
  });

  test.each(['pause', 'stop'])('cancels the alerts on %s', async command => {
    const { focus, notifications } = await startSession(POMODORO);

    await focus[command]();

    expect(notifications.listScheduled()).toEqual([]);
  });

  test('leaves the final alert when the session ends by itself', async () => {
    const { focus, clock, notifications } = await startSession(COUNTDOWN);
    clock.advance(25 * MINUTE_MS);

    await focus.refresh();

    expect(notifications.listShown()).toMatchObject([
      { title: 'Session complete' },
    ]);
  });

  test('asks for permission at the first start only', async () => {
    const { focus, platform } = await createTestServices();
    const request = jest.spyOn(platform.notifications, 'requestPermission');

    await focus.start();
    await focus.stop();
    await focus.start();

    expect(request).toHaveBeenCalledTimes(1);
  });

  test('posts the timer once permission is granted in Settings', async () => {
    const { focus, platform } = await createTestServices();
    platform.notifications.setPermissionAnswer('denied');
    await focus.start();
    expect(platform.timerNotification.getShown()).toBeNull();

    platform.notifications.setPermissionAnswer('granted');
    await platform.appState.setState('active');

    expect(platform.timerNotification.getShown().title).toBe('Focus');
  });

  test('runs the timer when the system refuses the notification', async () => {
    const { focus, platform } = await createTestServices();
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    platform.timerNotification.show = () => Promise.reject(new Error('no'));

    await focus.start();

    expect(focus.getActiveSession().state).toBe('running');
    warn.mockRestore();
  });
});

test('lists recent labels once each, newest first', async () => {
  const { focus } = await createTestServices();
  const labels = ['Résumé', 'Thesis', null, '  resume '];
  for (const [index, label] of labels.entries()) {
    const startedAt = Date.parse('2027-01-04T09:00Z') + index * 5 * MINUTE_MS;
    await focus.saveSession({ startedAt, focusedSec: 60, label });
  }

  expect(await focus.listRecentLabels()).toEqual(['resume', 'Thesis']);
});
