import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { createPhotoLibraryAdapter } from './createPhotoLibraryAdapter';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));

const photoLibrary = createPhotoLibraryAdapter({
  files: { getUri: path => `file://${path}` },
});

test('saves a file URI as a photo, with no album', async () => {
  CameraRoll.saveAsset.mockResolvedValue({});

  await photoLibrary.saveImage('/documents/a.jpg');

  expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///documents/a.jpg', {
    type: 'photo',
  });
});

test.each([
  ['E_PHOTO_LIBRARY_AUTH_DENIED', 'photoSaveDenied'],
  ['E_PHOTO_LIBRARY_AUTH_RESTRICTED', 'photoSaveDenied'],
  ['E_UNABLE_TO_SAVE', 'E_UNABLE_TO_SAVE'],
])('rejects %s as %s', async (code, expectedCode) => {
  CameraRoll.saveAsset.mockRejectedValue(
    Object.assign(new Error('Not saved'), { code }),
  );

  await expect(
    photoLibrary.saveImage('/documents/a.jpg'),
  ).rejects.toMatchObject({ code: expectedCode });
});
