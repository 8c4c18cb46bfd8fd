import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { CodeScanner } from './CodeScanner';

// Each mocked output is the options that created it.
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  useObjectOutput: options => options,
  isScannedCode: object => 'value' in object,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => {
  if (require('react-native').Platform.OS === 'ios') {
    throw new Error('The barcode scanner is not linked on iOS');
  }
  return { useBarcodeScannerOutput: options => options };
});

const DETECTORS = {
  ios: {
    options: { types: ['qr'] },
    detect: (output, values) =>
      output.onObjectsScanned(values.map(value => ({ value }))),
  },
  android: {
    options: { barcodeFormats: ['qr-code'] },
    detect: (output, values) =>
      output.onBarcodeScanned(values.map(rawValue => ({ rawValue }))),
  },
};
const detector = DETECTORS[Platform.OS];

function renderScanner(device) {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  useCameraDevice.mockReturnValue(device);
  render(<CodeScanner isActive {...handlers} />);
  return handlers;
}

afterEach(() => jest.useRealTimers());

test('looks for QR codes with the back camera', () => {
  renderScanner({ id: 'back' });

  expect(useCameraDevice).toHaveBeenCalledWith('back');
  expect(Camera.mock.lastCall[0]).toMatchObject({
    device: { id: 'back' },
    isActive: true,
    outputs: [detector.options],
  });
});

test('reports readable codes only', () => {
  const { onScan } = renderScanner({ id: 'back' });
  const [output] = Camera.mock.lastCall[0].outputs;

  detector.detect(output, []);
  detector.detect(output, [undefined]);
  detector.detect(output, ['text']);

  expect(onScan.mock.calls).toEqual([['text']]);
});

test('reports a phone without a back camera', () => {
  jest.useFakeTimers();
  const { onError } = renderScanner(undefined);

  jest.advanceTimersByTime(5000);

  expect(onError).toHaveBeenCalledTimes(1);
});
