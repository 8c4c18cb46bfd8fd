import { NativeModules } from 'react-native';
import { createPrivacyCoverAdapter } from './createPrivacyCoverAdapter';

test.each([true, false])('passes isEnabled %s to the module', isEnabled => {
  NativeModules.PrivacyCover = { setEnabled: jest.fn() };

  createPrivacyCoverAdapter().setEnabled(isEnabled);

  expect(NativeModules.PrivacyCover.setEnabled).toHaveBeenCalledWith(isEnabled);
});
