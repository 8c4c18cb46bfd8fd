import { createFakeBilling } from '../fakeBilling';
import { createFakePush } from '../fakePush';
import { createAppStateStandIn } from './createAppStateStandIn';
import { createClockStandIn } from './createClockStandIn';
import { createDatabaseStandIn } from './createDatabaseStandIn';
import { createFilesStandIn } from './createFilesStandIn';
import { createNetworkStandIn } from './createNetworkStandIn';
import { createShareStandIn } from './createShareStandIn';
import {
  createSecureStorageStandIn,
  createStorageStandIn,
} from './createStorageStandIn';
import { createSystemStandIn } from './createSystemStandIn';
import { createImagePickerStandIn } from './createImagePickerStandIn';
import { createCameraStandIn } from './createCameraStandIn';
import { createNotificationsStandIn } from './createNotificationsStandIn';
import { createTimerNotificationStandIn } from './createTimerNotificationStandIn';
import { createViewCaptureStandIn } from './createViewCaptureStandIn';
import { createPhotoLibraryStandIn } from './createPhotoLibraryStandIn';
import { createBiometricsStandIn } from './createBiometricsStandIn';
import { createPrivacyCoverStandIn } from './createPrivacyCoverStandIn';
import { createArchiveStandIn } from './createArchiveStandIn';
import { createPdfStandIn } from './createPdfStandIn';
import { createIdentityStandIn } from './createIdentityStandIn';
import { createClipboardStandIn } from './createClipboardStandIn';

// Each factory receives the host's options and every stand-in listed above it.
const STAND_IN_FACTORIES = {
  clock: ({ state }) => createClockStandIn(state),
  storage: ({ storageValues }) => createStorageStandIn(storageValues),
  secureStorage: ({ secrets }) => createSecureStorageStandIn(secrets),
  appState: createAppStateStandIn,
  network: createNetworkStandIn,
  database: createDatabaseStandIn,
  files: createFilesStandIn,
  share: createShareStandIn,
  system: createSystemStandIn,
  imagePicker: createImagePickerStandIn,
  camera: createCameraStandIn,
  notifications: createNotificationsStandIn,
  timerNotification: createTimerNotificationStandIn,
  viewCapture: createViewCaptureStandIn,
  photoLibrary: createPhotoLibraryStandIn,
  biometrics: createBiometricsStandIn,
  privacyCover: createPrivacyCoverStandIn,
  archive: createArchiveStandIn,
  pdf: createPdfStandIn,
  identity: createIdentityStandIn,
  clipboard: createClipboardStandIn,
  billing: createFakeBilling,
  push: createFakePush,
};

/**
 * Builds a platform from stand-ins. `host` holds what differs between Node and
 * the browser; `host.state` is a Map for what the simulated device remembers,
 * such as permissions.
 */
export function createStandIns(host) {
  const platform = { apiUrl: host.apiUrl, disk: { isFull: false } };
  for (const [name, createStandIn] of Object.entries(STAND_IN_FACTORIES)) {
    platform[name] = createStandIn({ ...host, ...platform });
  }
  return platform;
}
