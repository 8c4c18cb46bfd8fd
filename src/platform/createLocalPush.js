import { createEventChannel } from './createEventChannel';

const CHANNEL_ID = 'letters';

const toNotificationId = letterId => `letter-${letterId}`;

/**
 * The Push interface without a vendor: messages come from the WebSocket, and
 * the app posts its own notification. A message only says "fetch letters now".
 * `emitMessage` and `emitOpen` are for further sources of events.
 */
export function createLocalPush({ notifications, waitForServices }) {
  const messages = createEventChannel(waitForServices);
  const opens = createEventChannel(waitForServices);
  let unsubscribeFromSocket = null;

  notifications.subscribeToPress(async ({ data: { letterId } }) => {
    if (letterId) {
      await opens.emit({ letterId });
    }
  });

  const push = {
    onMessage: messages.subscribe,
    onOpen: opens.subscribe,

    /** `socket.subscribe` delivers the server's events. Idempotent. */
    async register(socket) {
      unsubscribeFromSocket?.();
      unsubscribeFromSocket = socket.subscribe(({ type, letterId }) => {
        if (type === 'letterArrived') {
          messages.emit({ letterId });
        }
      });
    },

    async unregister() {
      unsubscribeFromSocket?.();
    },

    showNotification: ({ letterId, title, body, channelName }) =>
      notifications.show({
        id: toNotificationId(letterId),
        title,
        body,
        data: { letterId },
        channel: { id: CHANNEL_ID, name: channelName },
      }),

    dismissNotifications: letterIds =>
      notifications.dismiss(letterIds.map(toNotificationId)),
  };

  return { push, emitMessage: messages.emit, emitOpen: opens.emit };
}
