import { VisionCamera } from 'react-native-vision-camera';

export function createCameraAdapter() {
  const hasPermission = () =>
    VisionCamera.cameraPermissionStatus === 'authorized';

  return {
    hasPermission,

    /** The system prompts only while the status is 'not-determined'. */
    requestPermission: async () =>
      VisionCamera.cameraPermissionStatus === 'not-determined'
        ? VisionCamera.requestCameraPermission()
        : hasPermission(),
  };
}
