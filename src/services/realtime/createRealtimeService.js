import EventEmitter from 'eventemitter3';
import { ignoreAppError } from '../../api/apiErrors';
import { openEventSocket } from '../../api/openEventSocket';
import { getBackoffMs } from '../../domain/getBackoffMs';

/**
 * The one WebSocket. It is open while the user is signed in, the phone is
 * online and the app is not in the background.
 */
export function createRealtimeService({ platform, changes, account }) {
  const { appState, network } = platform;
  const emitter = new EventEmitter();
  let unsubscribers = [];
  // `{ deviceId, closeSocket, retryTimeout }`, also while waiting to reconnect.
  let connection = null;
  let failureCount = 0;

  function handleEvent(event) {
    if (event.type === 'ready') {
      failureCount = 0;
    }
    if (event.type === 'ready' || event.type === 'accountChanged') {
      account.refresh().catch(ignoreAppError);
    }
    emitter.emit('event', event);
  }

  function scheduleReconnect() {
    failureCount += 1;
    connection.retryTimeout = setTimeout(() => {
      disconnect();
      updateConnection();
    }, getBackoffMs(failureCount));
  }

  async function connect(deviceId) {
    const attempt = { deviceId };
    connection = attempt;
    const token = await account.getToken().catch(ignoreAppError);
    if (connection !== attempt) {
      return;
    }
    if (!token) {
      scheduleReconnect();
      return;
    }
    attempt.closeSocket = openEventSocket(platform, {
      token,
      deviceId,
      onEvent: handleEvent,
      onClose({ isUnauthorized }) {
        scheduleReconnect();
        if (isUnauthorized) {
          account.expireSession();
        }
      },
    });
  }

  function disconnect() {
    clearTimeout(connection?.retryTimeout);
    connection?.closeSocket?.();
    connection = null;
  }

  function updateConnection() {
    const shouldConnect =
      account.isSignedIn() &&
      network.isOnline() &&
      appState.getState() !== 'background';
    if (!shouldConnect) {
      disconnect();
      failureCount = 0;
    } else if (connection?.deviceId !== account.getDeviceId()) {
      disconnect();
      connect(account.getDeviceId());
    }
  }

  return {
    /** After a `ready` event, a listener catches up on what it missed. */
    subscribe(listener) {
      emitter.on('event', listener);
      return () => emitter.off('event', listener);
    },

    onLaunch() {
      unsubscribers = [
        appState.subscribe(updateConnection),
        network.subscribe(updateConnection),
        changes.subscribe(({ topic }) => {
          if (topic === 'account') {
            updateConnection();
          }
        }),
      ];
      updateConnection();
    },

    onDispose() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      disconnect();
    },
  };
}
