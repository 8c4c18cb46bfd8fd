import { buildPhotoInserts } from '../../src/database/journal/photos';
import {
  createPhotoPath,
  PHOTO_DIRECTORY,
} from '../../src/domain/journal/photoPath';
import { generateCorpus } from './generateCorpus.mjs';

// A 4 × 3 pixel seascape, small enough to store thousands of times.
const PHOTO_BYTES = Uint8Array.from(
  atob(
    'iVBORw0KGgoAAAANSUhEUgAAAAQAAAADCAIAAAA7ljmRAAAAGUlEQVR4nGP4fm0LHDFU7DsBRwxaTQvgCAAA1xctVNoqaAAAAABJRU5ErkJggg==',
  ),
  character => character.charCodeAt(0),
);

function createPhotos({ id: entryId, photoCount }) {
  return Array.from({ length: photoCount }, (_, index) => {
    const id = `${entryId}-${index}`;
    const path = createPhotoPath(id, 'generated.png');
    return { id, path, width: 4, height: 3, state: 'ready' };
  });
}

/** Adds the benchmark corpus to the journal, and returns it. */
export async function loadGeneratedJournal(
  { platform: { files }, database, journal },
  { entryCount },
) {
  const corpus = generateCorpus({ entryCount });
  const tagIdsByName = new Map();
  for (const name of new Set(corpus.flatMap(entry => entry.tags))) {
    tagIdsByName.set(name, (await journal.createTag(name)).id);
  }
  const photos = corpus.flatMap(createPhotos);
  await files.makeDirectory(journal.getPhotoPath({ path: PHOTO_DIRECTORY }));
  photos.forEach(photo =>
    files.writeBytes(journal.getPhotoPath(photo), PHOTO_BYTES),
  );
  await database.runExclusive(() =>
    database.executeBatch(buildPhotoInserts(photos)),
  );
  await journal.importEntries(
    corpus.map(entry => ({
      ...entry,
      tagIds: entry.tags.map(name => tagIdsByName.get(name)),
      photoIds: createPhotos(entry).map(photo => photo.id),
    })),
  );
  return corpus;
}
