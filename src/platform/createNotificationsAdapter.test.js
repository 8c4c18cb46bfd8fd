import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotificationsAdapter } from './createNotificationsAdapter';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const ALERT = {
  id: 'letter-1',
  title: 'A letter',
  body: 'From <Ana> & Bo',
  data: { letterId: '1' },
  channel: { id: 'letters', name: 'Letters' },
};
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: ALERT } };

const flushPromises = () => new Promise(resolve => setTimeout(resolve, 0));

function createAdapter({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
  initialNotification = null,
} = {}) {
  jest.clearAllMocks();
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  });
  notifee.getInitialNotification.mockResolvedValue(initialNotification);
  const adapter = createNotificationsAdapter({
    waitForServices: async () => {},
  });
  const onPress = jest.fn();
  adapter.subscribeToPress(onPress);
  const [[emitBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;
  return { adapter, onPress, emitBackgroundEvent };
}

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['PROVISIONAL', 'granted'],
])('reports the status %s as %s', async (status, expectedPermission) => {
  const { adapter } = createAdapter({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await adapter.getPermission()).toBe(expectedPermission);
});

test('shows an alert that opens the app, with its text kept literal', async () => {
  await createAdapter().adapter.show(ALERT);

  expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
    body: Platform.select({
      ios: 'From <Ana> & Bo',
      android: 'From &lt;Ana> &amp; Bo',
    }),
    data: { letterId: '1' },
    android: { channelId: 'letters', pressAction: { id: 'default' } },
  });
});

test('shows nothing without permission', async () => {
  const { adapter } = createAdapter({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  await adapter.show(ALERT);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms %s, schedules by %s', async (setting, alarmType) => {
  const { adapter } = createAdapter({
    alarm: AndroidNotificationSetting[setting],
  });

  await adapter.schedule({ ...ALERT, timestampMs: 5000 });

  expect(notifee.createTriggerNotification.mock.calls[0][1]).toMatchObject({
    timestamp: 5000,
    alarmManager: { type: AlarmType[alarmType] },
  });
});

test('delivers the press that launched the app once', async () => {
  const { onPress, emitBackgroundEvent } = createAdapter({
    initialNotification: { notification: ALERT },
  });

  await flushPromises();
  await emitBackgroundEvent(PRESS_EVENT);

  expect(onPress.mock.calls).toEqual([
    [{ id: 'letter-1', data: { letterId: '1' } }],
  ]);
});

test('delivers another press after the alert is shown again', async () => {
  const { adapter, onPress, emitBackgroundEvent } = createAdapter();
  await emitBackgroundEvent(PRESS_EVENT);

  await adapter.show(ALERT);
  await emitBackgroundEvent(PRESS_EVENT);

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('finishes a background event only after its listeners', async () => {
  const { adapter, emitBackgroundEvent } = createAdapter();
  const event = { type: EventType.ACTION_PRESS, detail: {} };
  const handledEvents = [];
  adapter.subscribeToEvents(async receivedEvent => {
    await flushPromises();
    handledEvents.push(receivedEvent);
  });

  await emitBackgroundEvent(event);

  expect(handledEvents).toEqual([event]);
});
