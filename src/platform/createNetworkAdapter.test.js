import NetInfo from '@react-native-community/netinfo';
import { createNetworkAdapter } from './createNetworkAdapter';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const emitConnection = isConnected =>
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

test("disables NetInfo's reachability requests", () => {
  createNetworkAdapter();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expectedIsOnline) => {
  const network = createNetworkAdapter();

  emitConnection(isConnected);

  expect(network.isOnline()).toBe(expectedIsOnline);
});

test('notifies only when connectivity changes', () => {
  const listener = jest.fn();
  createNetworkAdapter().subscribe(listener);

  [true, false, false, true].forEach(emitConnection);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
