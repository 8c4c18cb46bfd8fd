import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { useQrOutput } from './useQrOutput';

// The library reports no device both while it loads and when there is none.
const DEVICE_TIMEOUT_MS = 5000;

/** Fills its parent. `onScan(text)` repeats for as long as a code is in view. */
export function CodeScanner({ isActive, onScan, onError }) {
  const device = useCameraDevice('back');
  const output = useQrOutput({ onScan, onError });
  const reportNoDevice = useEffectEvent(() =>
    onError(new Error(`No back camera after ${DEVICE_TIMEOUT_MS} ms`)),
  );

  useEffect(() => {
    if (!device) {
      const timeout = setTimeout(() => reportNoDevice(), DEVICE_TIMEOUT_MS);
      return () => clearTimeout(timeout);
    }
  }, [device]);

  return device ? (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[output]}
      onError={onError}
    />
  ) : null;
}
