import BackgroundFetch from 'react-native-background-fetch';
import { createLocalPush } from './createLocalPush';

const FETCH_CONFIG = {
  // Minutes; the shortest interval that either system allows.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  stopOnTerminate: false,
  startOnBoot: true,
};

/** While the WebSocket is closed, each background fetch counts as a message. */
export function createPushAdapter(platform) {
  const { push, emitMessage } = createLocalPush(platform);
  let isConfigured = false;

  const finishTask = taskId => BackgroundFetch.finish(taskId);

  async function runTask(taskId) {
    try {
      await emitMessage({});
    } catch (error) {
      console.warn(`Background fetch ${taskId} failed: ${error.message}`);
    }
    finishTask(taskId);
  }

  // Android runs this when the app has been terminated.
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );

  return {
    ...push,

    async register(socket) {
      await push.register(socket);
      if (isConfigured) {
        await BackgroundFetch.start();
      } else {
        isConfigured = true;
        await BackgroundFetch.configure(FETCH_CONFIG, runTask, finishTask);
      }
    },

    async unregister() {
      await push.unregister();
      await BackgroundFetch.stop();
    },
  };
}
