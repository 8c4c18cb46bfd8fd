/**
 * Delivers native events to services. An event can arrive before any service
 * exists, on a headless start, so `emit` first waits for the services to launch
 * and subscribe. It resolves when every listener has finished, because the
 * system may stop the process as soon as the native handler returns.
 */
export function createEventChannel(waitForServices) {
  const listeners = new Set();

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async emit(event) {
      await waitForServices();
      await Promise.all([...listeners].map(listener => listener(event)));
    },
  };
}
