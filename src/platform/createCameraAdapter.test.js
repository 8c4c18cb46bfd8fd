import { VisionCamera } from 'react-native-vision-camera';
import { createCameraAdapter } from './createCameraAdapter';

jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));

function setPermission(status, promptAnswer) {
  VisionCamera.cameraPermissionStatus = status;
  VisionCamera.requestCameraPermission = jest.fn(async () => promptAnswer);
}

test.each([true, false])('returns the prompt’s answer: %s', async answer => {
  setPermission('not-determined', answer);

  expect(await createCameraAdapter().requestPermission()).toBe(answer);
});

test.each([
  ['authorized', true],
  ['denied', false],
  ['restricted', false],
])('answers without a prompt when the status is %s', async (status, answer) => {
  setPermission(status);
  const camera = createCameraAdapter();

  expect(await camera.requestPermission()).toBe(answer);
  expect(camera.hasPermission()).toBe(answer);
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});
