import { useCallback } from 'react';
import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';

// A new array would recreate the native output.
const OBJECT_TYPES = ['qr'];

/** iOS's own detector. Android has its own file, as ML Kit is linked only there. */
export function useQrOutput({ onScan }) {
  const onObjectsScanned = useCallback(
    objects => {
      const text = objects.find(isScannedCode)?.value;
      if (text) {
        onScan(text);
      }
    },
    [onScan],
  );
  return useObjectOutput({ types: OBJECT_TYPES, onObjectsScanned });
}
