import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useKeyboardInset } from './useKeyboardInset';

const INSETS = { top: 24, right: 0, bottom: 48, left: 0 };
const EXPECTED_INSET = Platform.select({ android: 348, ios: 300 });

const InsetsProvider = props => (
  <SafeAreaInsetsContext value={INSETS} {...props} />
);
const renderKeyboardInset = () =>
  renderHook(useKeyboardInset, { wrapper: InsetsProvider }).result;
const emitKeyboardEvent = eventName =>
  act(() =>
    DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300 } }),
  );

beforeEach(() => {
  // The module subscribes to the native events when it is first read.
  Keyboard.isVisible();
  emitKeyboardEvent('keyboardDidHide');
});

test('reaches from the bottom of the window to the top of the keyboard', () => {
  const result = renderKeyboardInset();

  emitKeyboardEvent('keyboardDidShow');

  expect(result.current).toBe(EXPECTED_INSET);
});

test('includes a keyboard that opened before mount', () => {
  emitKeyboardEvent('keyboardDidShow');

  expect(renderKeyboardInset().current).toBe(EXPECTED_INSET);
});

test('is 0 after the keyboard closes', () => {
  emitKeyboardEvent('keyboardDidShow');
  const result = renderKeyboardInset();

  emitKeyboardEvent('keyboardDidHide');

  expect(result.current).toBe(0);
});
