import { captureRef } from 'react-native-view-shot';
import { createViewCaptureAdapter } from './createViewCaptureAdapter';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const SIZE_PX = { width: 1500, height: 1860 };

test('requests a JPEG sized in pixels on every platform', async () => {
  const view = {};
  captureRef.mockResolvedValue('/tmp/capture.jpg');

  await createViewCaptureAdapter().captureJpeg(view, SIZE_PX);

  expect(captureRef).toHaveBeenCalledWith(view, {
    format: 'jpg',
    quality: 0.92,
    width: 1500,
    height: 1860,
    sizeUnit: 'px',
  });
});

test.each(['/cache/capture.jpg', 'file:///cache/capture.jpg'])(
  'returns a path for the result %s',
  async result => {
    captureRef.mockResolvedValue(result);

    expect(await createViewCaptureAdapter().captureJpeg({}, SIZE_PX)).toBe(
      '/cache/capture.jpg',
    );
  },
);
