import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Only iOS sends the `Will` events, which precede its keyboard animation.
const SHOW_EVENTS = ['keyboardWillShow', 'keyboardDidShow'];
const HIDE_EVENTS = ['keyboardWillHide', 'keyboardDidHide'];

/**
 * The height at the bottom of the window that the keyboard covers, or 0.
 * Unlike KeyboardAvoidingView, it includes a keyboard that opened before mount.
 */
export function useKeyboardInset() {
  const { bottom } = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().height : 0,
  );

  useEffect(() => {
    const subscriptions = [
      ...SHOW_EVENTS.map(eventName =>
        Keyboard.addListener(eventName, ({ endCoordinates }) =>
          setKeyboardHeight(endCoordinates.height),
        ),
      ),
      ...HIDE_EVENTS.map(eventName =>
        Keyboard.addListener(eventName, () => setKeyboardHeight(0)),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Android subtracts the navigation bar from the keyboard's height.
  return keyboardHeight > 0 && Platform.OS === 'android'
    ? keyboardHeight + bottom
    : keyboardHeight;
}
