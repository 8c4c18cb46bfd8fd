import { v4 as createUuid } from 'uuid';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];

/** Imports a small JPEG as if from the picker, which then deletes its file. */
export async function importTestPhoto({ platform: { files }, journal }) {
  const path = `${files.cacheDirectory}/${createUuid()}.jpg`;
  files.writeBytes(path, Uint8Array.from([...JPEG_SIGNATURE, 1, 2, 3, 4]));
  const photo = await journal.importPhoto({
    uri: `file://${path}`,
    width: 400,
    height: 300,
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
