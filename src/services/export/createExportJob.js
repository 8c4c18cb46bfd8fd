import { AppError } from '../../domain/AppError';

const PAGE_SIZE = 50;
const MAX_REPORTED_ENTRY_COUNT = 3;

/** What every format needs: paged reads, progress, cancelling and the report. */
export function createExportJob({
  journal,
  files,
  filter,
  totalCount,
  signal,
  onProgress,
}) {
  const report = {
    entryCount: 0,
    photoCount: 0,
    missingPhotoCount: 0,
    remotePhotoCount: 0,
    // The first few entries that lack a photo, as `{ id, title, createdAt }`.
    incompleteEntries: [],
  };

  function throwIfCancelled() {
    if (signal?.aborted) {
      throw new AppError('exportCancelled', 'The export signal was aborted');
    }
  }

  function reportProgress(phase, phaseFraction) {
    const completedCount = report.entryCount;
    onProgress?.({ phase, phaseFraction, completedCount, totalCount });
  }

  function reportSkippedPhoto({ id, title, createdAt }, photo) {
    const { incompleteEntries } = report;
    report[
      photo.state === 'remote' ? 'remotePhotoCount' : 'missingPhotoCount'
    ]++;
    if (
      incompleteEntries.length < MAX_REPORTED_ENTRY_COUNT &&
      incompleteEntries.at(-1)?.id !== id
    ) {
      incompleteEntries.push({ id, title, createdAt });
    }
  }

  return {
    report,
    signal,
    totalCount,
    throwIfCancelled,
    reportProgress,

    /** Awaits `visitEntry(entry, index)` for each entry, holding one page. */
    async forEachEntry(visitEntry) {
      let cursor = null;
      do {
        const page = await journal.listFullEntries(filter, cursor, {
          pageSize: PAGE_SIZE,
        });
        for (const entry of page.entries) {
          throwIfCancelled();
          await visitEntry(entry, report.entryCount);
          report.entryCount += 1;
          reportProgress('writing', report.entryCount / totalCount);
        }
        cursor = page.nextCursor;
      } while (cursor);
      throwIfCancelled();
    },

    /**
     * Returns the results of `readPhoto(photo, path, index)`. A photo without a
     * file is reported and skipped; any other failure stops the export.
     */
    async mapPhotos(entry, readPhoto) {
      const results = [];
      for (const [index, photo] of entry.photos.entries()) {
        if (photo.state !== 'ready') {
          reportSkippedPhoto(entry, photo);
          continue;
        }
        const path = journal.getPhotoPath(photo);
        try {
          results.push(await readPhoto(photo, path, index));
          report.photoCount += 1;
        } catch (error) {
          if (await files.exists(path)) {
            throw error;
          }
          reportSkippedPhoto(entry, photo);
        }
      }
      return results;
    },
  };
}
