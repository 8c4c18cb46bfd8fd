import { BackHandler, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';

export function createSystemAdapter() {
  return {
    openUrl: url => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
    hideSplash: () => BootSplash.hide({ fade: true }),
    // On Android this finishes the activity, as Back does on the first screen.
    leaveApp: () => BackHandler.exitApp(),

    /** `handler` returns true when it has consumed the Android Back press. */
    subscribeToBack(handler) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        handler,
      );
      return () => subscription.remove();
    },
  };
}
