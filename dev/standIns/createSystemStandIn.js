/** Records what the app asked the system to open, and simulates Android Back. */
export function createSystemStandIn({ appState }) {
  const openedUrls = [];
  const backHandlers = new Set();

  return {
    async openUrl(url) {
      openedUrls.push(url);
    },
    async openSettings() {
      openedUrls.push('app-settings:');
    },
    hideSplash: async () => {},
    leaveApp: () => appState.setState('background'),
    subscribeToBack(handler) {
      backHandlers.add(handler);
      return () => backHandlers.delete(handler);
    },

    openedUrls,

    /** Returns whether a handler consumed the press. The latest goes first. */
    pressBack: () => [...backHandlers].reverse().some(handler => handler()),
  };
}
