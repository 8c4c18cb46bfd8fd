import { NativeModules } from 'react-native';
import { createBiometricsAdapter } from './createBiometricsAdapter';

jest.mock('react-native-biometrics', () => {
  require('react-native').NativeModules.ReactNativeBiometrics = {
    isSensorAvailable: jest.fn(),
    simplePrompt: jest.fn(),
  };
  return jest.requireActual('react-native-biometrics');
});

const { isSensorAvailable, simplePrompt } = NativeModules.ReactNativeBiometrics;
const biometrics = createBiometricsAdapter();
const PROMPT = { message: 'Unlock', cancelLabel: 'Use PIN' };

test('reports no biometry type when none is enrolled', async () => {
  isSensorAvailable.mockResolvedValue({ available: false, error: 'NONE' });

  expect(await biometrics.getBiometryType()).toBeNull();
});

test('counts device credentials when it checks for a passcode', async () => {
  isSensorAvailable.mockImplementation(async ({ allowDeviceCredentials }) => ({
    available: allowDeviceCredentials,
  }));

  expect(await biometrics.hasDevicePasscode()).toBe(true);
});

test('does not accept the device passcode by default', async () => {
  simplePrompt.mockResolvedValue({ success: true });

  await biometrics.authenticate(PROMPT);

  expect(simplePrompt).toHaveBeenLastCalledWith(
    expect.objectContaining({
      promptMessage: 'Unlock',
      allowDeviceCredentials: false,
    }),
  );
});

test('resolves to false when the library rejects', async () => {
  simplePrompt.mockRejectedValue(new Error('biometric_error'));

  expect(await biometrics.authenticate(PROMPT)).toBe(false);
});
