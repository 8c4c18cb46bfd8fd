import notifee, { EventType } from '@notifee/react-native';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { createEventChannel } from './createEventChannel';

// Must equal TASK_NAME in TimerTaskService.kt.
const HEADLESS_TASK_NAME = 'TimerNotificationAction';
const IOS_NOTIFICATION_ID = 'timer';

/** Notifee's actions need an unlock on Android 12+, so our module posts it. */
function createAndroidNotification({ emit }) {
  AppRegistry.registerHeadlessTask(
    HEADLESS_TASK_NAME,
    () =>
      ({ actionId }) =>
        emit({ actionId }),
  );

  return {
    show: ({ title, body, chronometer, action, ...options }) =>
      NativeModules.TimerNotification.show({
        title,
        body,
        channelName: options.channelName,
        actionId: action.id,
        actionTitle: action.title,
        chronometerMs: chronometer?.timestampMs ?? null,
        isCountdown: chronometer?.direction === 'down',
        hasSound: Boolean(options.hasSound),
        refreshAtMs: options.refreshAtMs ?? null,
      }),
    cancel: () => NativeModules.TimerNotification.cancel(),
  };
}

function createIosNotification({ emit, notifications }) {
  notifications.subscribeToEvents(async ({ type, detail }) => {
    if (
      type === EventType.ACTION_PRESS &&
      detail.notification?.id === IOS_NOTIFICATION_ID
    ) {
      await emit({ actionId: detail.pressAction.id });
    }
  });

  return {
    async show({ title, body, staticBody, action }) {
      const categoryId = `timer-${action.id}`;
      // By default an action neither needs an unlock nor opens the app.
      await notifee.setNotificationCategories([
        { id: categoryId, actions: [{ id: action.id, title: action.title }] },
      ]);
      await notifee.displayNotification({
        id: IOS_NOTIFICATION_ID,
        title,
        body: staticBody ?? body,
        ios: {
          categoryId,
          foregroundPresentationOptions: {
            alert: false,
            badge: false,
            banner: false,
            list: true,
            sound: false,
          },
        },
      });
    },
    cancel: () => notifee.cancelNotification(IOS_NOTIFICATION_ID),
  };
}

/** The one notification of a running focus session (docs/phone.md). */
export function createTimerNotificationAdapter({
  notifications,
  waitForServices,
}) {
  const { subscribe, emit } = createEventChannel(waitForServices);
  const createNotification = Platform.select({
    android: createAndroidNotification,
    ios: createIosNotification,
  });
  return { ...createNotification({ emit, notifications }), subscribe };
}
