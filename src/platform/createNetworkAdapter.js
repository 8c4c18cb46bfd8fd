import NetInfo from '@react-native-community/netinfo';
import EventEmitter from 'eventemitter3';

export function createNetworkAdapter() {
  const emitter = new EventEmitter();
  let isOnline = true;

  // By default NetInfo polls a Google server. A guest makes no request at all.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    // null means unknown, in which case a request is worth trying.
    const nextIsOnline = isConnected !== false;
    if (nextIsOnline !== isOnline) {
      isOnline = nextIsOnline;
      emitter.emit('change', isOnline);
    }
  });

  return {
    isOnline: () => isOnline,
    fetch: (input, options) => fetch(input, options),
    openSocket: url => new WebSocket(url),

    subscribe(listener) {
      emitter.on('change', listener);
      return () => emitter.off('change', listener);
    },
  };
}
