import { format, subDays, subYears } from 'date-fns';
import { v4 as createUuid } from 'uuid';
import { createTimestamp } from '../../src/domain/journal/entryDate';
import { findByName } from '../../src/domain/journal/names';
import { joinSections } from '../../src/domain/journal/sections';
import texts from '../../src/localization/en.json';
import { EVERYDAY_ENTRIES } from './everydayEntries';
import { FEATURED_ENTRIES } from './featuredEntries';

const PHOTO_FILE_NAMES = {
  city: 'rainy-city-evening.jpg',
  coffee: 'coffee-on-window-sill.jpg',
  forest: 'misty-forest-trail.jpg',
  harbour: 'harbour-at-dawn.jpg',
  lake: 'mountain-lake.jpg',
  picnic: 'picnic-in-the-meadow.jpg',
  pools: 'tide-pools.jpg',
  tent: 'night-sky-tent.jpg',
};
const PORTRAIT_PHOTO_NAMES = ['city', 'forest', 'tent'];
// In the order of the tag palette.
const TAG_NAMES = [
  'Walks',
  'Sea',
  'Work',
  'Reading',
  'Family',
  'Friends',
  'Gratitude',
  'Home',
  'Health',
  'Travel',
  'Food',
];
const COLLECTION_NAMES = [
  'By the sea',
  'Big days out',
  'Slow mornings',
  'For hard days',
];
const COLLECTIONS_BY_PHOTO = {
  coffee: ['Slow mornings'],
  harbour: ['By the sea'],
  lake: ['Big days out'],
  picnic: ['Big days out'],
};
const EVERYDAY_TIMES = ['21:15', '19:40', '08:05', '22:20', '17:50', '20:35'];

const getPhotoSize = name =>
  PORTRAIT_PHOTO_NAMES.includes(name)
    ? { width: 900, height: 1200 }
    : { width: 1200, height: 900 };

/** Spreads the everyday entries over two years, closer together lately. */
function scheduleEverydayEntry(entry, index) {
  const fraction = index / EVERYDAY_ENTRIES.length;
  return {
    ...entry,
    daysAgo: 10 + index + Math.round(580 * fraction ** 1.4),
    time: EVERYDAY_TIMES[index % EVERYDAY_TIMES.length],
    collections: entry.note
      ? (COLLECTIONS_BY_PHOTO[entry.photos[0]] ?? [])
      : undefined,
  };
}

function getCreatedAt({ daysAgo = 0, yearsAgo = 0, time }, nowMs) {
  const day = format(subDays(subYears(nowMs, yearsAgo), daysAgo), 'yyyy-MM-dd');
  // Always in the past, so that an entry written next is listed first.
  return createTimestamp(Math.min(new Date(`${day}T${time}`), nowMs - 1));
}

function getBody({ body, templateId, answers }) {
  return (
    body ??
    joinSections(
      texts.templates[templateId].prompts.map((prompt, index) => ({
        prompt,
        html: `<p>${answers[index]}</p>`,
      })),
    )
  );
}

async function mapInOrder(items, mapItem) {
  const results = [];
  for (const item of items) {
    results.push(await mapItem(item));
  }
  return results;
}

/** Adds two years of entries that end at the clock's now. */
export async function loadSampleJournal(
  { platform: { clock, files }, journal, favorites },
  { readPhotoBytes },
) {
  const getSourcePath = name => `${files.cacheDirectory}/sample-${name}.jpg`;
  const photoNames = Object.keys(PHOTO_FILE_NAMES);
  await mapInOrder(photoNames, async name =>
    files.writeBytes(
      getSourcePath(name),
      await readPhotoBytes(PHOTO_FILE_NAMES[name]),
    ),
  );
  const tags = await mapInOrder(TAG_NAMES, journal.createTag);

  async function toEntry(sample) {
    const photos = await mapInOrder(sample.photos ?? [], name =>
      journal.importPhoto({ uri: getSourcePath(name), ...getPhotoSize(name) }),
    );
    return {
      ...sample,
      id: createUuid(),
      body: getBody(sample),
      createdAt: getCreatedAt(sample, clock.now()),
      tagIds: (sample.tags ?? []).map(name => tags[TAG_NAMES.indexOf(name)].id),
      photoIds: photos.map(photo => photo.id),
    };
  }

  const entries = await mapInOrder(
    [...FEATURED_ENTRIES, ...EVERYDAY_ENTRIES.map(scheduleEverydayEntry)],
    toEntry,
  );
  await journal.importEntries(entries);
  await mapInOrder(photoNames, name => files.remove(getSourcePath(name)));

  await mapInOrder(
    entries.filter(entry => entry.note),
    entry => favorites.setNote(entry.id, entry.note),
  );
  const existingCollections = await favorites.listCollections();
  await mapInOrder(COLLECTION_NAMES, async name => {
    const collection =
      findByName(existingCollections, name) ??
      (await favorites.createCollection(name));
    await favorites.addToCollection(collection.id, {
      entryIds: entries
        .filter(entry => entry.collections?.includes(name))
        .map(entry => entry.id),
    });
  });
}
