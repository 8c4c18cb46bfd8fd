import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ConfirmProvider } from '../../components/overlays/ConfirmProvider';
import { OverlayHost } from '../../components/overlays/Overlay';
import { Screen } from '../../components/Screen';
import { useLockState } from '../../hooks/lock/useLock';
import { LockScreen } from './LockScreen';

/**
 * Hides `children` unless the app is unlocked. They first mount after the
 * first unlock and then stay mounted, so that an open editor keeps its text.
 */
export function LockGate({ children }) {
  const state = useLockState();
  const isHidden = state !== 'unlocked';
  const [wasUnlocked, setWasUnlocked] = useState(!isHidden);
  if (!isHidden && !wasUnlocked) {
    setWasUnlocked(true);
  }

  useEffect(() => {
    if (state === 'locked') {
      Keyboard.dismiss();
    }
  }, [state]);

  return (
    <>
      {/* Opacity, because `display: none` would destroy the native editor. */}
      <View
        testID="lock-content"
        collapsable={false}
        aria-hidden={isHidden}
        className="flex-1"
        style={{
          opacity: isHidden ? 0 : 1,
          pointerEvents: isHidden ? 'none' : 'auto',
        }}
      >
        {wasUnlocked && children}
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          <OverlayHost>
            <ConfirmProvider>
              {state === 'locked' ? <LockScreen /> : <Screen />}
            </ConfirmProvider>
          </OverlayHost>
        </View>
      )}
    </>
  );
}
