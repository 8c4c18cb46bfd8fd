/** Calls `listener` when the app returns to the foreground or reconnects. */
export function subscribeToResume({ appState, network }, listener) {
  const unsubscribers = [
    appState.subscribe(state => {
      if (state === 'active') {
        listener();
      }
    }),
    network.subscribe(isOnline => {
      if (isOnline) {
        listener();
      }
    }),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
