import notifee, { EventType } from '@notifee/react-native';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { createTimerNotificationAdapter } from './createTimerNotificationAdapter';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const RUNNING = {
  title: 'Focus',
  body: 'Round 1 of 4',
  staticBody: 'Ends at 14:25',
  chronometer: { direction: 'down', timestampMs: 5000 },
  action: { id: 'pause', title: 'Pause' },
  channelName: 'Running timer',
  hasSound: true,
  refreshAtMs: 5000,
};

const notifications = { subscribeToEvents: jest.fn() };

/** The listener subscribes only once the services launch, as in a killed app. */
function createHeadlessAdapter(platformName) {
  jest
    .spyOn(Platform, 'select')
    .mockImplementationOnce(all => all[platformName]);
  const listener = jest.fn();
  const adapter = createTimerNotificationAdapter({
    notifications,
    waitForServices: async () => adapter.subscribe(listener),
  });
  return { adapter, listener };
}

describe('Android', () => {
  beforeEach(() => {
    NativeModules.TimerNotification = { show: jest.fn(), cancel: jest.fn() };
    jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  });

  test('posts a countdown chronometer', async () => {
    await createHeadlessAdapter('android').adapter.show(RUNNING);

    expect(NativeModules.TimerNotification.show).toHaveBeenCalledWith({
      title: 'Focus',
      body: 'Round 1 of 4',
      channelName: 'Running timer',
      actionId: 'pause',
      actionTitle: 'Pause',
      chronometerMs: 5000,
      isCountdown: true,
      hasSound: true,
      refreshAtMs: 5000,
    });
  });

  test('passes absent values as null', async () => {
    const paused = { ...RUNNING, chronometer: null, refreshAtMs: undefined };

    await createHeadlessAdapter('android').adapter.show(paused);

    expect(NativeModules.TimerNotification.show.mock.lastCall[0]).toMatchObject(
      {
        chronometerMs: null,
        refreshAtMs: null,
      },
    );
  });

  test('cancels the notification', async () => {
    await createHeadlessAdapter('android').adapter.cancel();

    expect(NativeModules.TimerNotification.cancel).toHaveBeenCalledTimes(1);
  });

  test("delivers the headless task's action", async () => {
    const { listener } = createHeadlessAdapter('android');
    const [name, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;

    await getTask()({ actionId: 'pause' });

    expect(name).toBe('TimerNotificationAction');
    expect(listener).toHaveBeenCalledWith({ actionId: 'pause' });
  });
});

describe('iOS', () => {
  const emitEvent = (type, notificationId) =>
    notifications.subscribeToEvents.mock.lastCall[0]({
      type,
      detail: {
        notification: { id: notificationId },
        pressAction: { id: 'resume' },
      },
    });

  test('shows the static text with an action that needs no unlock', async () => {
    await createHeadlessAdapter('ios').adapter.show(RUNNING);

    expect(notifee.setNotificationCategories).toHaveBeenLastCalledWith([
      { id: 'timer-pause', actions: [{ id: 'pause', title: 'Pause' }] },
    ]);
    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      id: 'timer',
      body: 'Ends at 14:25',
      ios: { categoryId: 'timer-pause' },
    });
  });

  test('cancels the notification', async () => {
    await createHeadlessAdapter('ios').adapter.cancel();

    expect(notifee.cancelNotification).toHaveBeenCalledWith('timer');
  });

  test('delivers a pressed action', async () => {
    const { listener } = createHeadlessAdapter('ios');

    await emitEvent(EventType.ACTION_PRESS, 'timer');

    expect(listener).toHaveBeenCalledWith({ actionId: 'resume' });
  });

  test.each([
    ['a press on the body', EventType.PRESS, 'timer'],
    ["another notification's action", EventType.ACTION_PRESS, 'letter'],
  ])('ignores %s', async (_, type, notificationId) => {
    const { listener } = createHeadlessAdapter('ios');

    await emitEvent(type, notificationId);

    expect(listener).not.toHaveBeenCalled();
  });
});
