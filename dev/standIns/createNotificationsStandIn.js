import { createListeners } from './createListeners';

const ANSWER_KEY = 'permission.notifications';
const REQUESTED_KEY = 'notifications.wasPermissionRequested';
const POSTED_KEY = 'notifications.posted';

/** The notification centre. Like the system's, it outlives the app. */
export function createNotificationsStandIn({ state, clock }) {
  const pressListeners = createListeners();
  const getPermissionAnswer = () => state.get(ANSWER_KEY) ?? 'granted';
  const getPermission = async () =>
    state.get(REQUESTED_KEY) ? getPermissionAnswer() : 'undetermined';

  const listPosted = () => state.get(POSTED_KEY) ?? [];
  const isScheduled = ({ timestampMs }) => timestampMs > clock.now();
  const listShown = () => listPosted().filter(posted => !isScheduled(posted));

  function removePosted(shouldRemove) {
    state.set(
      POSTED_KEY,
      listPosted().filter(posted => !shouldRemove(posted)),
    );
  }

  async function postNotification(notification) {
    if ((await getPermission()) === 'granted') {
      removePosted(({ id }) => id === notification.id);
      state.set(POSTED_KEY, [...listPosted(), { data: {}, ...notification }]);
    }
  }

  return {
    getPermission,
    subscribeToPress: pressListeners.subscribe,
    show: postNotification,

    async requestPermission() {
      state.set(REQUESTED_KEY, true);
      return getPermissionAnswer();
    },

    async schedule(notification) {
      if (!isScheduled(notification)) {
        throw new Error(
          `timestampMs ${notification.timestampMs} must be in the future`,
        );
      }
      await postNotification(notification);
    },

    cancelScheduled: async ids =>
      removePosted(posted => ids.includes(posted.id) && isScheduled(posted)),
    dismiss: async ids =>
      removePosted(posted => ids.includes(posted.id) && !isScheduled(posted)),

    getPermissionAnswer,
    setPermissionAnswer: answer => state.set(ANSWER_KEY, answer),
    isAllowed: () =>
      Boolean(state.get(REQUESTED_KEY)) && getPermissionAnswer() === 'granted',
    listShown,
    listScheduled: () => listPosted().filter(isScheduled),

    async press(id) {
      const { data } = listShown().find(shown => shown.id === id);
      removePosted(posted => posted.id === id);
      await Promise.all(pressListeners.notify({ id, data }));
    },
  };
}
