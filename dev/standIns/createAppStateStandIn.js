import { createListeners } from './createListeners';

export function createAppStateStandIn() {
  const listeners = createListeners();
  let state = 'active';

  return {
    getState: () => state,
    subscribe: listeners.subscribe,

    /** `nextState` is 'active', 'inactive' or 'background'. */
    setState(nextState) {
      state = nextState;
      return Promise.all(listeners.notify(nextState));
    },
  };
}
