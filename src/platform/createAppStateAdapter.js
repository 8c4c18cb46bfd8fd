import { AppState } from 'react-native';

// iOS also reports 'unknown', early in a launch.
const normalizeState = state =>
  state === 'active' || state === 'background' ? state : 'inactive';

export function createAppStateAdapter() {
  return {
    getState: () => normalizeState(AppState.currentState),

    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state =>
        listener(normalizeState(state)),
      );
      return () => subscription.remove();
    },
  };
}
