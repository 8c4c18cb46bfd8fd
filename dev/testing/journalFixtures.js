import { readFileSync } from 'node:fs';
import { v4 as createUuid } from 'uuid';

const PHOTO_BYTES = Uint8Array.from(
  readFileSync(`${__dirname}/../sampleJournal/photos/tide-pools.jpg`),
);

/** Imports a JPEG as if from the picker, which then deletes its file. */
export async function importTestPhoto({ platform: { files }, journal }) {
  const path = `${files.cacheDirectory}/${createUuid()}.jpg`;
  files.writeBytes(path, PHOTO_BYTES);
  const photo = await journal.importPhoto({
    uri: `file://${path}`,
    width: 1200,
    height: 900,
  });
  await files.remove(path);
  return photo;
}

/** Saves `{ [title]: fields }`, a day apart in March 2026. Returns IDs by title. */
export async function saveTitledEntries(journal, fieldsByTitle) {
  const ids = {};
  for (const [index, title] of Object.keys(fieldsByTitle).entries()) {
    const createdAt = `2026-03-${10 + index}T12:00Z`;
    const entry = await journal.saveEntry({
      title,
      createdAt,
      ...fieldsByTitle[title],
    });
    ids[title] = entry.id;
  }
  return ids;
}

export async function listTitles(journal, filter) {
  const { entries } = await journal.listEntries(filter);
  return entries.map(entry => entry.title);
}
