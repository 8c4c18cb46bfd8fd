import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import {
  SetToastClearancesContext,
  ToastContext,
  useToast,
} from '../../context/FeedbackContext';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import { getErrorMessage } from '../../localization/getErrorMessage';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
// Toasts always leave room for one toolbar or footer button.
const TOOLBAR_HEIGHT = 68;
const GAP = 8;

const CurrentToastContext = createContext(null);
const ClearancesContext = createContext({});

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [clearances, setClearances] = useState({});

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
      <SetToastClearancesContext value={setClearances}>
        <ClearancesContext value={clearances}>
          <CurrentToastContext value={toast}>{children}</CurrentToastContext>
        </ClearancesContext>
      </SetToastClearancesContext>
    </ToastContext>
  );
}

/** Draws the current toast. It is separate so that the Lock Gate covers it. */
export function ToastOutlet() {
  const toast = useContext(CurrentToastContext);
  const clearances = useContext(ClearancesContext);
  const showToast = useToast();
  const { elevation } = useTheme();
  const bottomInset = useBottomInset();
  const keyboardInset = useKeyboardInset();
  const clearance = Math.max(
    Math.max(bottomInset, keyboardInset + GAP) + TOOLBAR_HEIGHT,
    ...Object.values(clearances),
  );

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
          bottom: clearance + GAP,
          pointerEvents: toast.onAction ? 'auto' : 'none',
        },
      ]}
    >
      <AppText
        color="background"
        maxFontSizeMultiplier={1.6}
        className="flex-1 py-3 pr-4"
      >
        {toast.message}
      </AppText>
      {toast.onAction && (
        <Touchable
          className="justify-center self-stretch px-4"
          onPress={runAction}
        >
          <AppText
            weight="bold"
            color="background"
            maxFontSizeMultiplier={1.6}
            className="underline"
          >
            {toast.actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
