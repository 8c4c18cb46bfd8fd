import {
  createEntryFileName,
  createPhotoLink,
  formatSequenceNumber,
  PHOTO_DIRECTORY_NAME,
} from '../../domain/export/fileNames';
import { buildMarkdownEntry } from '../../domain/export/markdown';
import { writeZipFile } from './writeZipFile';

export async function writeMarkdownZip(platform, job) {
  const { files } = platform;
  const stagingDirectory = `${job.outputDirectory}/staging`;
  // One root directory: Android rewrites the zip's index for each root item.
  const rootDirectory = `${stagingDirectory}/${job.fileStem}`;
  await files.makeDirectory(`${rootDirectory}/${PHOTO_DIRECTORY_NAME}`);

  await job.forEachEntry(async (entry, index) => {
    const sequenceNumber = formatSequenceNumber(index, job.totalCount);
    const photoLinks = await job.mapPhotos(
      entry,
      async (photo, path, photoIndex) => {
        const link = createPhotoLink(photo, sequenceNumber, photoIndex);
        await files.copyFile(path, `${rootDirectory}/${link}`);
        return link;
      },
    );
    await files.writeText(
      `${rootDirectory}/${createEntryFileName(entry, sequenceNumber)}`,
      buildMarkdownEntry(entry, photoLinks),
    );
  });

  const file = await writeZipFile(platform, job, stagingDirectory);
  await files.remove(stagingDirectory);
  return file;
}
