import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { ToastContext, useToast } from '../../context/FeedbackContext';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import { getErrorMessage } from '../../localization/getErrorMessage';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
const PLUS_BUTTON_CLEARANCE = 140;
const KEYBOARD_TOOLBAR_CLEARANCE = 84;

const CurrentToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timeout = setTimeout(
        () => setToast(null),
        toast.onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
      );
      return () => clearTimeout(timeout);
    }
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastContext>
  );
}

/** Draws the current toast. It is separate so that the Lock Gate covers it. */
export function ToastOutlet() {
  const toast = useContext(CurrentToastContext);
  const showToast = useToast();
  const { elevation } = useTheme();
  const bottomInset = useBottomInset();
  const keyboardInset = useKeyboardInset();

  async function runAction() {
    showToast(null);
    try {
      await toast.onAction();
    } catch (error) {
      showToast({ ...toast, message: getErrorMessage(error) });
    }
  }

  if (!toast) {
    return null;
  }
  return (
    <View
      role="status"
      className="absolute inset-x-4 min-h-[52px] flex-row items-center rounded-input bg-text pl-4"
      style={[
        elevation.floating,
        {
          bottom: Math.max(
            bottomInset + PLUS_BUTTON_CLEARANCE,
            keyboardInset + KEYBOARD_TOOLBAR_CLEARANCE,
          ),
          pointerEvents: toast.onAction ? 'auto' : 'none',
        },
      ]}
    >
      <AppText color="background" className="flex-1 py-3 pr-4">
        {toast.message}
      </AppText>
      {toast.onAction && (
        <Touchable
          className="justify-center self-stretch px-4"
          onPress={runAction}
        >
          <AppText weight="bold" color="background" className="underline">
            {toast.actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
