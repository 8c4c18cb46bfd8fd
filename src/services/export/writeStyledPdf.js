import sumBy from 'lodash/sumBy';
import { PDF_PALETTES } from '../../constants/export';
import { buildBookHtml } from '../../domain/export/book/buildBookHtml';
import {
  addEntry,
  createVolume,
  hasCapacity,
} from '../../domain/export/book/volumes';
import { getCoverLabels, getEntryLabels } from './exportLabels';
import { writeZipFile } from './writeZipFile';

/** A book in one volume is shared as a PDF, and a longer one as a zip of PDFs. */
export async function writeStyledPdf(platform, job) {
  const { files, pdf } = platform;
  const { styleId, title, fileStem } = job;
  const volumeDirectory = `${job.outputDirectory}/volumes`;
  const volumePaths = [];
  let volume = createVolume();

  async function printVolume({ isOnlyVolume }) {
    const { entries } = volume;
    const volumeNumber = isOnlyVolume ? null : volumePaths.length + 1;
    const suffix = isOnlyVolume ? '' : ` (${volumeNumber})`;
    const path = `${volumeDirectory}/${fileStem}${suffix}.pdf`;
    const cover = getCoverLabels({ title, entries, volumeNumber });
    job.reportProgress('printing', job.report.entryCount / job.totalCount);
    await pdf.printHtml({
      html: buildBookHtml({ styleId, cover, entries }),
      palette: PDF_PALETTES[styleId],
      path,
    });
    job.throwIfCancelled();
    volumePaths.push(path);
    volume = createVolume();
  }

  await files.makeDirectory(volumeDirectory);
  await job.forEachEntry(async entry => {
    const photos = await job.mapPhotos(entry, async (photo, path) => ({
      ...photo,
      byteCount: await files.getSize(path),
      source: await pdf.getImageSource(path),
    }));
    const size = {
      entryCount: 1,
      textLength: entry.body.length,
      photoBytes: sumBy(photos, 'byteCount'),
    };
    if (!hasCapacity(volume, size)) {
      await printVolume({ isOnlyVolume: false });
    }
    addEntry(volume, { ...entry, ...getEntryLabels(entry), photos }, size);
  });
  await printVolume({ isOnlyVolume: volumePaths.length === 0 });

  const file =
    volumePaths.length === 1
      ? { path: volumePaths[0], mimeType: 'application/pdf' }
      : await writeZipFile(platform, job, volumeDirectory);
  return { ...file, volumePaths };
}
