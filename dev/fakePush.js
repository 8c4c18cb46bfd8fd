import { createLocalPush } from '../src/platform/createLocalPush';

/** Push over the real WebSocket, with background events fired by hand. */
export function createFakePush({
  notifications,
  waitForServices = async () => {},
}) {
  const { push, emitMessage, emitOpen } = createLocalPush({
    notifications,
    waitForServices,
  });

  return {
    ...push,

    /** Wakes the app as a background fetch does, and waits for its work. */
    fireMessage: () => emitMessage({}),

    /** Acts as a tap on the notification of `letterId`. */
    fireOpen: letterId => emitOpen({ letterId }),
  };
}
