import { createListeners } from './createListeners';

const SHOWN_KEY = 'timerNotification.shown';

/** The lock-screen timer. It stays posted when the app is killed. */
export function createTimerNotificationStandIn({ state, notifications }) {
  const listeners = createListeners();
  const getShown = () => state.get(SHOWN_KEY) ?? null;
  const emitAction = actionId => Promise.all(listeners.notify({ actionId }));

  return {
    subscribe: listeners.subscribe,

    async show(notification) {
      state.set(SHOWN_KEY, notifications.isAllowed() ? notification : null);
    },

    async cancel() {
      state.set(SHOWN_KEY, null);
    },

    getShown,
    emitAction,

    /** Presses the button. iOS dismisses a notification whose action was used. */
    async pressAction() {
      const { action } = getShown();
      state.set(SHOWN_KEY, null);
      await emitAction(action.id);
    },
  };
}
