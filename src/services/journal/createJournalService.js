import { createBrowsing } from './createBrowsing';
import { createEntryDeletion } from './createEntryDeletion';
import { createEntryReading } from './createEntryReading';
import { createEntrySaving } from './createEntrySaving';
import { createJournalWriter } from './createJournalWriter';
import { createOnThisDay } from './createOnThisDay';
import { createPhotoFiles } from './createPhotoFiles';
import { createSearchSuggestions } from './createSearchSuggestions';
import { createTagging } from './createTagging';

export function createJournalService(services) {
  const writer = createJournalWriter(services);
  const photoFiles = createPhotoFiles(services);
  const reading = createEntryReading({ ...services, photoFiles });
  const dependencies = { ...services, writer, photoFiles, reading };
  const { purgeExpiredEntries, ...deletion } =
    createEntryDeletion(dependencies);

  let cleanUp = Promise.resolve();
  let unsubscribe;

  // A failed clean-up, as on a full disk, loses nothing and runs again later.
  function startCleanUp(tasks) {
    cleanUp = Promise.allSettled([cleanUp, ...tasks]);
    return cleanUp;
  }

  return {
    ...reading,
    ...deletion,
    ...createEntrySaving(dependencies),
    ...createBrowsing(dependencies),
    ...createSearchSuggestions(dependencies),
    ...createOnThisDay(dependencies),
    ...createTagging(dependencies),
    importPhoto: photoFiles.importPhoto,
    getPhotoUri: photoFiles.getPhotoUri,
    getPhotoPath: photoFiles.getPhotoPath,

    onLaunch() {
      startCleanUp([
        purgeExpiredEntries(),
        photoFiles.removeUnreferencedPhotos(),
      ]);
      unsubscribe = services.platform.appState.subscribe(
        state => state === 'active' && startCleanUp([purgeExpiredEntries()]),
      );
    },

    async onDispose() {
      unsubscribe();
      await cleanUp;
    },
  };
}
