import '@shopify/flash-list/jestSetup';
import { notifyManager } from '@tanstack/react-query';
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
