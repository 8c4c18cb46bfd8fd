import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createEventChannel } from './createEventChannel';

const PERMISSIONS_BY_STATUS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

const toPermission = settings =>
  PERMISSIONS_BY_STATUS[settings.authorizationStatus];

async function prepareNotification({ id, title, body, data = {}, channel }) {
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // Android reads both texts as HTML.
  const toText = text =>
    Platform.OS === 'android'
      ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
      : text;
  return {
    id,
    title: toText(title),
    body: toText(body),
    data,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Android silently drops an exact alarm that the user has not allowed. */
const getAlarmType = settings =>
  settings.android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;

/** Local alerts. Notifee keeps one background handler, so it is set only here. */
export function createNotificationsAdapter({ waitForServices }) {
  const events = createEventChannel(waitForServices);
  const presses = createEventChannel(waitForServices);
  // Android can report the press that launched the app through two APIs.
  const pressedIds = new Set();

  async function emitPress({ id, data = {} }) {
    if (!pressedIds.has(id)) {
      pressedIds.add(id);
      await presses.emit({ id, data });
    }
  }

  async function handleEvent(event) {
    await events.emit(event);
    if (event.type === EventType.PRESS) {
      await emitPress(event.detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the launching press as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => initial && emitPress(initial.notification))
      .catch(error => console.warn(`Launch press failed: ${error.message}`));
  }

  return {
    subscribeToEvents: events.subscribe,
    subscribeToPress: presses.subscribe,

    getPermission: async () =>
      toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      toPermission(await notifee.requestPermission()),

    async show(notification) {
      const settings = await notifee.getNotificationSettings();
      if (toPermission(settings) === 'granted') {
        pressedIds.delete(notification.id);
        await notifee.displayNotification(
          await prepareNotification(notification),
        );
      }
    },

    async schedule({ timestampMs, ...notification }) {
      const settings = await notifee.getNotificationSettings();
      if (toPermission(settings) === 'granted') {
        pressedIds.delete(notification.id);
        await notifee.createTriggerNotification(
          await prepareNotification(notification),
          {
            type: TriggerType.TIMESTAMP,
            timestamp: timestampMs,
            alarmManager: { type: getAlarmType(settings) },
          },
        );
      }
    },

    cancelScheduled: ids => notifee.cancelTriggerNotifications(ids),
    dismiss: ids => notifee.cancelDisplayedNotifications(ids),
  };
}
