import { strFromU8, unzipSync } from 'fflate';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { readMarkdownZip } from '../../../dev/testing/exportFixtures';
import {
  importTestPhoto,
  saveTitledEntries,
} from '../../../dev/testing/journalFixtures';

let services;
let journal;

beforeEach(async () => {
  services = await createTestServices();
  services.entitlement.setExpiresAt(services.platform.clock.now() + 3_600_000);
  journal = services.journal;
});

async function exportFile(format, range = { type: 'all' }) {
  const request = { format, range, styleId: 'classic' };
  const result = await services.exporter.createExport(request);
  return { ...result, bytes: services.platform.files.readBytes(result.path) };
}

const exportZip = async range =>
  readMarkdownZip((await exportFile('markdown', range)).bytes);
const listZipTitles = async range =>
  (await exportZip(range)).entries.map(entry => entry.fields.title);

describe('ranges', () => {
  test('a date range includes both bounds, by the day of the entry', async () => {
    await saveTitledEntries(journal, {
      Before: { createdAt: '2025-11-02T23:59-08:00' },
      First: { createdAt: '2025-11-03T00:00+01:00' },
      Last: { createdAt: '2025-11-05T23:59-08:00' },
      After: { createdAt: '2025-11-06T00:00+09:00' },
    });
    const range = { type: 'dates', fromDay: '2025-11-03', toDay: '2025-11-05' };

    expect(await listZipTitles(range)).toEqual(['First', 'Last']);
  });

  test('favorites leave out other entries', async () => {
    await saveTitledEntries(journal, { A: {}, B: { favorite: true } });

    expect(await listZipTitles({ type: 'favorites' })).toEqual(['B']);
  });

  test('a collection keeps its own order', async () => {
    const ids = await saveTitledEntries(journal, { A: {}, B: {}, C: {} });
    const { id } = await services.favorites.createCollection('Summer');
    for (const entryId of [ids.C, ids.A]) {
      await services.favorites.addToCollection(id, { entryIds: [entryId] });
    }

    expect(
      await listZipTitles({ type: 'favorites', collectionId: id }),
    ).toEqual(['C', 'A']);
  });

  test('deleted entries are left out', async () => {
    const ids = await saveTitledEntries(journal, { Kept: {}, Deleted: {} });
    await journal.deleteEntries({ entryIds: [ids.Deleted] });

    expect(await listZipTitles()).toEqual(['Kept']);
  });
});

describe('Markdown zip', () => {
  test('seven titles in one minute get portable, unique names', async () => {
    const titles = ['Why?', '3/4 moon', '5" shell', 'Day>1', 'day<1', '', ''];
    for (const [index, title] of titles.entries()) {
      const createdAt = `2026-03-01T07:30:0${index}Z`;
      await journal.saveEntry({ title, body: '<p>Text</p>', createdAt });
    }

    const { entries } = await exportZip();

    expect(entries.map(entry => entry.name)).toEqual([
      '1 2026-03-01 Why.md',
      '2 2026-03-01 3 4 moon.md',
      '3 2026-03-01 5 shell.md',
      '4 2026-03-01 Day 1.md',
      '5 2026-03-01 day 1.md',
      '6 2026-03-01.md',
      '7 2026-03-01.md',
    ]);
    expect(entries.map(entry => entry.fields.title)).toEqual(titles);
  });

  test('a 120-character CJK title keeps its extension and photo', async () => {
    const photo = await importTestPhoto(services);
    await journal.saveEntry({ title: '海'.repeat(120), photoIds: [photo.id] });

    const { entries, bytesByPath } = await exportZip();

    const [{ name, fields, photoLinks }] = entries;
    expect(name).toMatch(/海\.md$/);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    expect(fields.title).toBe('海'.repeat(120));
    expect(bytesByPath[photoLinks[0]].length).toBe(
      await services.platform.files.getSize(journal.getPhotoPath(photo)),
    );
  });
});

test('plain text holds the details and words of an entry', async () => {
  const tag = await journal.createTag('Sea');
  const { id } = await journal.saveEntry({
    title: 'Midnight',
    body: '<p>Low <b>tide</b></p>',
    mood: 4,
    tagIds: [tag.id],
    createdAt: '2025-11-03T00:00+01:00',
  });
  await services.favorites.setNote(id, 'Keep');

  expect(strFromU8((await exportFile('text')).bytes)).toBe(`My journal

────────────────────────────────

Midnight
Monday 3 November 2025 · 0:00 · Favourite
Mood: Good
Tags: Sea
Note: Keep

Low tide
`);
});

describe('with more entries than a page or a volume', () => {
  beforeEach(() =>
    journal.importEntries(
      Array.from({ length: 260 }, (_, index) => ({
        title: `Entry ${index}`,
        body: `<p>${'word '.repeat(60)}</p>`,
      })),
    ),
  );

  test('plain text holds each entry once', async () => {
    const text = strFromU8((await exportFile('text')).bytes);

    const titles = text.match(/^Entry \d+$/gm);
    expect([titles.length, new Set(titles).size]).toEqual([260, 260]);
  });

  test('a styled PDF becomes a zip of volumes', async () => {
    const { bytes, mimeType } = await exportFile('pdf');

    const imprints = Object.values(unzipSync(bytes)).map(
      volumeBytes => /Volume \d · \d+ entries/.exec(strFromU8(volumeBytes))[0],
    );
    expect(mimeType).toBe('application/zip');
    expect(imprints).toEqual([
      'Volume 1 · 250 entries',
      'Volume 2 · 10 entries',
    ]);
  });
});
