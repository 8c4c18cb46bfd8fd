import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createImagePickerAdapter } from './createImagePickerAdapter';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const imagePicker = createImagePickerAdapter();
const ASSET = {
  uri: 'file:///tmp/sea%20wall.jpg',
  type: 'image/jpeg',
  width: 1536,
  height: 2048,
};
const PHOTO = { path: '/tmp/sea wall.jpg', width: 1536, height: 2048 };
const RESIZE_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
};

test('requests re-encoded library photos up to selectionLimit', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });

  const result = await imagePicker.pickFromLibrary({ selectionLimit: 7 });

  expect(result).toEqual({ photos: [PHOTO], skippedCount: 0 });
  expect(launchImageLibrary).toHaveBeenCalledWith({
    ...RESIZE_OPTIONS,
    selectionLimit: 7,
  });
});

test('requests a re-encoded camera photo', async () => {
  launchCamera.mockResolvedValue({ assets: [ASSET] });

  expect((await imagePicker.takePhoto()).photos).toEqual([PHOTO]);
  expect(launchCamera).toHaveBeenCalledWith(RESIZE_OPTIONS);
});

test('returns no photos when cancelled', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.takePhoto()).toEqual({
    photos: [],
    skippedCount: 0,
  });
});

test.each([
  ['an oversized original', { height: 4032 }],
  ['an undecodable file', { width: -1, height: -1 }],
  ['a GIF', { type: 'image/gif' }],
])('skips %s and keeps the other photos', async (_name, overrides) => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ ...ASSET, ...overrides }, ASSET],
  });

  expect(await imagePicker.pickFromLibrary({ selectionLimit: 2 })).toEqual({
    photos: [PHOTO],
    skippedCount: 1,
  });
});

test.each([
  ['permission', 'photoAccessDenied'],
  ['camera_unavailable', 'cameraUnavailable'],
  ['others', 'photoPickerFailed'],
])('rejects errorCode %s as %s', async (errorCode, code) => {
  launchCamera.mockResolvedValue({ errorCode });

  await expect(imagePicker.takePhoto()).rejects.toMatchObject({ code });
});
