import { AppState } from 'react-native';
import { createAppStateAdapter } from './createAppStateAdapter';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reports the state %s as %s', (nativeState, expectedState) => {
  AppState.currentState = nativeState;

  expect(createAppStateAdapter().getState()).toBe(expectedState);
});

test('passes a change to the listener', () => {
  const listener = jest.fn();
  createAppStateAdapter().subscribe(listener);
  const [eventName, handleChange] = AppState.addEventListener.mock.lastCall;

  handleChange('background');

  expect(eventName).toBe('change');
  expect(listener).toHaveBeenCalledWith('background');
});
