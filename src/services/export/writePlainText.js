import { buildTextEntry } from '../../domain/export/plainText';
import { listTextHeaderLines } from './exportLabels';

const MAX_BUFFER_LENGTH = 64_000;

export async function writePlainText({ files }, job) {
  const path = `${job.outputDirectory}/${job.fileStem}.txt`;
  await files.writeText(path, `${job.title}\n`);

  let buffer = '';
  await job.forEachEntry(async entry => {
    buffer += buildTextEntry(entry, listTextHeaderLines(entry));
    if (buffer.length > MAX_BUFFER_LENGTH) {
      await files.appendText(path, buffer);
      buffer = '';
    }
  });
  await files.appendText(path, buffer);
  return { path, mimeType: 'text/plain' };
}
