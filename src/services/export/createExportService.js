import { Mutex } from 'async-mutex';
import { AppError } from '../../domain/AppError';
import { createFileStem } from '../../domain/export/fileNames';
import { getRangeFilter } from '../../domain/export/range';
import { getLocalDay } from '../../domain/journal/entryDate';
import { i18n } from '../../localization/i18n';
import { createExportDirectories } from './createExportDirectories';
import { createExportJob } from './createExportJob';
import { writeMarkdownZip } from './writeMarkdownZip';
import { writePlainText } from './writePlainText';
import { writeStyledPdf } from './writeStyledPdf';

const WRITERS = {
  markdown: writeMarkdownZip,
  text: writePlainText,
  pdf: writeStyledPdf,
};

export function createExportService({
  platform,
  journal,
  favorites,
  entitlement,
}) {
  const { files, clock, pdf, share, appState } = platform;
  const directories = createExportDirectories(platform);
  // The native PDF converter runs one job at a time and cannot be cancelled.
  const mutex = new Mutex();
  let unsubscribe = null;

  /** Never rejects: a file that cannot be removed now is retried next time. */
  async function removeTemporaryFiles() {
    await Promise.allSettled([
      directories.removeUnused(),
      pdf.removeTemporaryFiles(),
    ]);
  }

  const scheduleCleanup = () => mutex.runExclusive(removeTemporaryFiles);

  async function getNames({ collectionId, favorite }) {
    const collection =
      collectionId && (await favorites.getCollection(collectionId));
    const title =
      collection?.name ??
      i18n.t(`export.file.${favorite ? 'favoritesTitle' : 'journalTitle'}`);
    const day = getLocalDay(clock.now());
    return { title, fileStem: createFileStem(`Tideleaf ${day} ${title}`) };
  }

  async function writeExport({ range, format, styleId }, options) {
    if (format === 'pdf' && !entitlement.isPro()) {
      throw new AppError('exportProRequired', "format 'pdf' requires Pro");
    }
    const filter = getRangeFilter(range);
    const totalCount = await journal.countEntries(filter);
    if (totalCount === 0) {
      throw new AppError('exportEmpty', 'range matches no entries');
    }

    const id = directories.acquire();
    const job = {
      ...createExportJob({ journal, files, filter, totalCount, ...options }),
      ...(await getNames(filter)),
      styleId,
      outputDirectory: directories.getPath(id),
    };
    try {
      await files.makeDirectory(job.outputDirectory);
      const file = await WRITERS[format](platform, job);
      job.throwIfCancelled();
      return { id, name: file.path.split('/').at(-1), ...file, ...job.report };
    } catch (error) {
      directories.release(id);
      job.throwIfCancelled();
      throw error;
    } finally {
      await removeTemporaryFiles();
    }
  }

  return {
    async countRange(range) {
      const filter = getRangeFilter(range);
      return {
        entryCount: await journal.countEntries(filter),
        photoCount: await journal.countPhotos(filter),
      };
    },

    /**
     * `request` is `{ range, format: 'markdown' | 'text' | 'pdf', styleId }` and
     * `options` is `{ signal, onProgress }`. Resolves with the file and a report
     * of skipped photos. Pass the result to `discardExport` when done with it.
     */
    createExport: (request, options) =>
      mutex.runExclusive(() => writeExport(request, options)),

    async shareExport({ id, path, mimeType }) {
      if (!(await files.exists(path))) {
        throw new AppError('exportExpired', `The system removed ${path}`);
      }
      await directories.markShared(id);
      await share.shareFile({ path, mimeType });
    },

    discardExport({ id }) {
      directories.release(id);
      return scheduleCleanup();
    },

    onLaunch() {
      scheduleCleanup();
      unsubscribe = appState.subscribe(state => {
        if (state === 'active') {
          scheduleCleanup();
        }
      });
    },

    onDispose() {
      unsubscribe?.();
    },
  };
}
