import { createListeners } from './createListeners';

/** The real network behind an airplane-mode switch, with a request log. */
export function createNetworkStandIn({ WebSocketClass }) {
  const listeners = createListeners();
  const openSockets = new Set();
  const requestedUrls = [];
  let isOnline = true;

  function recordRequest(url) {
    requestedUrls.push(url);
    if (!isOnline) {
      throw new TypeError('Network request failed');
    }
  }

  return {
    isOnline: () => isOnline,
    subscribe: listeners.subscribe,

    async fetch(input, options) {
      recordRequest(input.url ?? input);
      return fetch(input, options);
    },

    openSocket(url) {
      recordRequest(url);
      const socket = new WebSocketClass(url);
      openSockets.add(socket);
      socket.addEventListener('close', () => openSockets.delete(socket));
      return socket;
    },

    requestedUrls,

    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      if (!isOnline) {
        openSockets.forEach(socket => socket.close());
      }
      listeners.notify(isOnline);
    },
  };
}
