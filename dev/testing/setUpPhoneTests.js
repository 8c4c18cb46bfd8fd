import '@shopify/flash-list/jestSetup';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// A screen's first render also loads its modules, which takes seconds.
configure({ asyncUtilTimeout: 20_000 });

// Query results arrive after the event that caused them, outside its act().
notifyManager.setNotifyFunction(notify => act(notify));

// React Query's five-minute cache timers must not keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: timeout => clearTimeout(timeout),
  clearInterval: interval => clearInterval(interval),
});

// Screens run over real services, timers and servers, whose updates no act()
// can enclose. Tests wait for the visible result instead.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
