import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// A new array would recreate the native output.
const BARCODE_FORMATS = ['qr-code'];

/** Google's ML Kit detector. Importing its package on iOS throws. */
export function useQrOutput({ onScan, onError }) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) {
        onScan(barcode.rawValue);
      }
    },
    onError,
  });
}
