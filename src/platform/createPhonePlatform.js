import { createClockAdapter } from './createClockAdapter';
import { createStorageAdapter } from './createStorageAdapter';
import { createSecureStorageAdapter } from './createSecureStorageAdapter';
import { createAppStateAdapter } from './createAppStateAdapter';
import { createNetworkAdapter } from './createNetworkAdapter';
import { createDatabaseAdapter } from './createDatabaseAdapter';
import { createFilesAdapter } from './createFilesAdapter';
import { createShareAdapter } from './createShareAdapter';
import { createSystemAdapter } from './createSystemAdapter';
import { createImagePickerAdapter } from './createImagePickerAdapter';
import { createCameraAdapter } from './createCameraAdapter';
import { createNotificationsAdapter } from './createNotificationsAdapter';
import { createTimerNotificationAdapter } from './createTimerNotificationAdapter';
import { createViewCaptureAdapter } from './createViewCaptureAdapter';
import { createPhotoLibraryAdapter } from './createPhotoLibraryAdapter';
import { createBiometricsAdapter } from './createBiometricsAdapter';
import { createPrivacyCoverAdapter } from './createPrivacyCoverAdapter';
import { createArchiveAdapter } from './createArchiveAdapter';
import { createPdfAdapter } from './createPdfAdapter';
import { createIdentityAdapter } from './createIdentityAdapter';
import { createClipboardAdapter } from './createClipboardAdapter';
import { createBillingAdapter } from './createBillingAdapter';
import { createPushAdapter } from './createPushAdapter';
import { PHONE_VIEWS } from './views';

// Each factory receives the options of createPhonePlatform and every adapter
// listed above it.
const ADAPTER_FACTORIES = {
  clock: createClockAdapter,
  storage: createStorageAdapter,
  secureStorage: createSecureStorageAdapter,
  appState: createAppStateAdapter,
  network: createNetworkAdapter,
  database: createDatabaseAdapter,
  files: createFilesAdapter,
  share: createShareAdapter,
  system: createSystemAdapter,
  imagePicker: createImagePickerAdapter,
  camera: createCameraAdapter,
  notifications: createNotificationsAdapter,
  timerNotification: createTimerNotificationAdapter,
  viewCapture: createViewCaptureAdapter,
  photoLibrary: createPhotoLibraryAdapter,
  biometrics: createBiometricsAdapter,
  privacyCover: createPrivacyCoverAdapter,
  archive: createArchiveAdapter,
  pdf: createPdfAdapter,
  identity: createIdentityAdapter,
  clipboard: createClipboardAdapter,
  billing: createBillingAdapter,
  push: createPushAdapter,
};

/**
 * `options` holds `apiUrl`, `appLinkHost` and `waitForServices`.
 * `factoryOverrides` replaces adapters by name; only dev entries pass it.
 */
export function createPhonePlatform({ factoryOverrides, ...options }) {
  const factories = { ...ADAPTER_FACTORIES, ...factoryOverrides };
  const platform = { ...options, views: PHONE_VIEWS };
  for (const [name, createAdapter] of Object.entries(factories)) {
    platform[name] = createAdapter(platform);
  }
  return platform;
}
