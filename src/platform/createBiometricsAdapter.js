import ReactNativeBiometrics from 'react-native-biometrics';

const createClient = allowDeviceCredentials =>
  new ReactNativeBiometrics({ allowDeviceCredentials });

export function createBiometricsAdapter() {
  return {
    /** 'FaceID', 'TouchID', 'Biometrics' (Android), or null without any. */
    async getBiometryType() {
      const sensor = await createClient(false).isSensorAvailable();
      return sensor.available ? sensor.biometryType : null;
    },

    // Both systems require a passcode before biometrics can be enrolled.
    hasDevicePasscode: async () =>
      (await createClient(true).isSensorAvailable()).available,

    async authenticate({ message, cancelLabel, allowsPasscode = false }) {
      try {
        const { success } = await createClient(allowsPasscode).simplePrompt({
          promptMessage: message,
          cancelButtonText: cancelLabel,
        });
        return success;
      } catch {
        // The library rejects on a mismatch or lockout, which the system's own
        // prompt has already explained.
        return false;
      }
    },
  };
}
