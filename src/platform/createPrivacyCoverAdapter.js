import { NativeModules } from 'react-native';

/** Hides the app's content from the app switcher while enabled. */
export function createPrivacyCoverAdapter() {
  return {
    setEnabled(isEnabled) {
      NativeModules.PrivacyCover.setEnabled(isEnabled);
    },
  };
}
