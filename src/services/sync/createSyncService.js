import { countPhotoTransfers } from '../../database/sync/photoTransfers';
import { subscribeToResume } from '../subscribeToResume';
import { createBackgroundTask } from './createBackgroundTask';
import { createConflicts } from './createConflicts';
import { createPhotoSync } from './createPhotoSync';
import { createRecordSync } from './createRecordSync';
import { createReplica } from './createReplica';
import { createSyncAccess } from './createSyncAccess';

// Lets a burst of changes share one request.
const CHANGE_DELAY_MS = 1000;
const TRIGGER_EVENT_TYPES = ['ready', 'recordsChanged'];

/** Decides when to sync, and reports on it. docs/sync.md has the rules. */
export async function createSyncService(services) {
  const { platform, database, changes, account, realtime } = services;
  const { network, appState } = platform;
  const onChange = () => changes.publish('sync', { source: 'sync' });
  const replica = await createReplica(services);
  const dependencies = { ...services, replica, onChange };
  const access = createSyncAccess(dependencies);
  const recordSync = createRecordSync(dependencies);
  const photoSync = createPhotoSync(dependencies);
  const { purgeExpiredConflicts, ...conflicts } = createConflicts(services);

  const isEnabled = () => access.getBlockedState() === null;
  const createTask = (isAllowed, work) =>
    createBackgroundTask({
      canRun: () => isAllowed() && network.isOnline(),
      work,
      onChange,
    });
  // Separate tasks, so that a long photo transfer never delays text.
  const uploadTask = createTask(
    () => isEnabled() && access.isOwner(),
    photoSync.uploadPhotos,
  );
  const downloadTask = createTask(access.isOwner, photoSync.downloadPhotos);
  const recordTask = createTask(isEnabled, async shouldContinue => {
    await recordSync.syncRecords(shouldContinue);
    uploadTask.schedule(0);
    downloadTask.schedule(0);
  });
  const tasks = [recordTask, uploadTask, downloadTask];
  let unsubscribers = [];
  let launchWork;

  function getState() {
    if (!isEnabled()) {
      return access.getBlockedState();
    }
    if (!network.isOnline()) {
      return 'offline';
    }
    if (recordTask.isRunning() || uploadTask.isRunning()) {
      return 'syncing';
    }
    return recordTask.getError() || uploadTask.getError() ? 'retrying' : 'idle';
  }

  async function getStatus() {
    const [
      pendingCount,
      rejectedRecordCount,
      { rejectedPhotoCount, ...photoCounts },
    ] = await Promise.all([
      replica.countByState('pending'),
      replica.countByState('rejected'),
      countPhotoTransfers(database),
    ]);
    const rejectedCount = rejectedRecordCount + rejectedPhotoCount;
    const rejectionCode =
      recordSync.getRejectionCode() ?? photoSync.getRejectionCode();
    const error = recordTask.getError() ?? uploadTask.getError();
    return {
      state: getState(),
      pendingCount,
      rejectedCount,
      ...photoCounts,
      progress: recordSync.getProgress(),
      lastSyncedAt: access.isOwner()
        ? replica.getCheckpoint().lastSyncedAt
        : null,
      errorCode: error?.code ?? (rejectedCount > 0 ? rejectionCode : null),
    };
  }

  function startTasks() {
    recordTask.runNow();
    downloadTask.runNow();
  }

  /** Also sends again what the server refused: space may be free by now. */
  async function uploadEverything() {
    if (isEnabled()) {
      // If this write fails so does the run, which reports it.
      await Promise.allSettled([replica.retryRejected()]);
      await recordTask.runNow();
      await uploadTask.runNow();
    }
  }

  function handleChange({ topic, source }) {
    if (topic === 'account' || topic === 'entitlement') {
      onChange();
      startTasks();
    } else if (source === 'local' && isEnabled()) {
      onChange();
      // Timers may not fire once the app has left the foreground.
      if (appState.getState() === 'active') {
        recordTask.schedule(CHANGE_DELAY_MS);
      } else {
        recordTask.runNow();
      }
    }
  }

  return {
    ...conflicts,
    isEnabled,
    getStatus,
    declineAccountSwitch: access.declineAccountSwitch,

    /** Resolves with the status once records and photos are uploaded or failed. */
    async syncNow() {
      await uploadEverything();
      return getStatus();
    },

    /** Lets this phone's journal be uploaded to the signed-in account. */
    async acceptAccountSwitch() {
      const accountId = account.getAccount().id;
      await recordTask.runBetweenRuns(() =>
        uploadTask.runBetweenRuns(() => replica.reset(accountId)),
      );
      onChange();
      startTasks();
    },

    /** Moves a photo whose placeholder is on screen to the front of the queue. */
    prioritizePhoto(photoId) {
      photoSync.markVisible(photoId);
      downloadTask.schedule(0);
    },

    /** Resolves with the number of photos that are still only on the server. */
    async downloadMissingPhotos({ onProgress } = {}) {
      const { missingPhotoCount: totalCount } =
        await countPhotoTransfers(database);
      let completedCount = 0;
      const unsubscribe = photoSync.subscribeToDownloads(() => {
        completedCount = Math.min(completedCount + 1, totalCount);
        onProgress?.({ completedCount, totalCount });
      });
      await downloadTask.runNow();
      unsubscribe();
      const { missingPhotoCount } = await countPhotoTransfers(database);
      return { missingPhotoCount };
    },

    onLaunch() {
      unsubscribers = [
        changes.subscribe(handleChange),
        network.subscribe(onChange),
        subscribeToResume(platform, startTasks),
        realtime.subscribe(({ type }) => {
          if (TRIGGER_EVENT_TYPES.includes(type)) {
            startTasks();
          }
        }),
      ];
      launchWork = Promise.allSettled([
        purgeExpiredConflicts(),
        uploadEverything(),
      ]);
      downloadTask.runNow();
    },

    async onDispose() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      await Promise.all([...tasks.map(task => task.stop()), launchWork]);
    },
  };
}
