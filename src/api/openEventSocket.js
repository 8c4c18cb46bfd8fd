const UNAUTHORIZED_CLOSE_CODE = 4401;
const READY_TIMEOUT_MS = 15_000;

/**
 * Opens and authenticates the WebSocket. `onClose` is called once, unless the
 * caller ends the connection with the returned function.
 *
 * @param {{
 *   onEvent: (event: import('./schema').components['schemas']['SocketEvent']) => void,
 * }} options
 */
export function openEventSocket(
  { apiUrl, network },
  { token, deviceId, onEvent, onClose },
) {
  const socket = network.openSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
  const readyTimeout = setTimeout(() => reportClose({}), READY_TIMEOUT_MS);

  function closeSocket() {
    clearTimeout(readyTimeout);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function reportClose({ code }) {
    closeSocket();
    onClose({ isUnauthorized: code === UNAUTHORIZED_CLOSE_CODE });
  }

  socket.onopen = () =>
    socket.send(JSON.stringify({ type: 'authenticate', token, deviceId }));
  socket.onmessage = ({ data }) => {
    clearTimeout(readyTimeout);
    onEvent(JSON.parse(data));
  };
  // A close event follows every error.
  socket.onerror = () => {};
  socket.onclose = reportClose;

  return closeSocket;
}
