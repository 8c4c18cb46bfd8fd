import BackgroundFetch from 'react-native-background-fetch';
import { createListeners } from '../../dev/standIns/createListeners';
import { createNotificationsStandIn } from '../../dev/standIns/createNotificationsStandIn';
import { createPushAdapter } from './createPushAdapter';

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(async () => 2),
  start: jest.fn(async () => 2),
  stop: jest.fn(async () => true),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

function createPush(waitForServices = async () => {}) {
  jest.clearAllMocks();
  const notifications = createNotificationsStandIn({
    state: new Map(),
    clock: { now: () => 0 },
  });
  const push = createPushAdapter({ notifications, waitForServices });
  const [runHeadlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  const onMessage = jest.fn();
  push.onMessage(onMessage);
  return {
    push,
    notifications,
    runHeadlessTask,
    onMessage,
    socket: createListeners(),
  };
}

test('turns only an arriving letter into a message, once', async () => {
  const { push, socket, onMessage } = createPush();
  await push.register(socket);
  await push.register(socket);

  socket.notify({ type: 'friendsChanged' });
  socket.notify({ type: 'letterArrived', letterId: 'a' });
  await new Promise(setImmediate);

  expect(onMessage.mock.calls).toEqual([[{ letterId: 'a' }]]);
});

test('schedules a fetch that outlives the app', async () => {
  const { push, socket } = createPush();

  await push.register(socket);

  expect(BackgroundFetch.configure.mock.lastCall[0]).toEqual({
    minimumFetchInterval: 15,
    requiredNetworkType: 1,
    enableHeadless: true,
    stopOnTerminate: false,
    startOnBoot: true,
  });
});

test('finishes a fetch only after its listener', async () => {
  const { push, socket, onMessage } = createPush();
  let finishCountInListener;
  onMessage.mockImplementation(async () => {
    await new Promise(setImmediate);
    finishCountInListener = BackgroundFetch.finish.mock.calls.length;
  });
  await push.register(socket);
  const [, runTask] = BackgroundFetch.configure.mock.lastCall;

  await runTask('task');

  expect(finishCountInListener).toBe(0);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('launches the services for a headless fetch', async () => {
  const waitForServices = jest.fn();
  const { runHeadlessTask, onMessage } = createPush(waitForServices);

  await runHeadlessTask({ taskId: 'task', timeout: false });

  expect(waitForServices).toHaveBeenCalledTimes(1);
  expect(onMessage).toHaveBeenCalledTimes(1);
});

test('finishes at once when the system’s time is up', async () => {
  const { runHeadlessTask, onMessage } = createPush();

  await runHeadlessTask({ taskId: 'task', timeout: true });

  expect(onMessage).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('finishes a fetch whose launch fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { runHeadlessTask } = createPush(() =>
    Promise.reject(new Error('disk is full')),
  );

  await runHeadlessTask({ taskId: 'task', timeout: false });

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('stops fetching while unregistered', async () => {
  const { push, socket } = createPush();
  await push.register(socket);

  await push.unregister();
  await push.register(socket);

  expect(BackgroundFetch.stop).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.start).toHaveBeenCalledTimes(1);
});

test('opens a letter for its own notifications only', async () => {
  const { push, notifications } = createPush();
  const onOpen = jest.fn();
  push.onOpen(onOpen);
  await notifications.requestPermission();
  await notifications.show({ id: 'timer' });
  await push.showNotification({ letterId: 'a' });

  await notifications.press('timer');
  await notifications.press('letter-a');

  expect(onOpen.mock.calls).toEqual([[{ letterId: 'a' }]]);
});
