import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  importTestPhoto,
  listTitles,
  saveTitledEntries,
} from '../../../dev/testing/journalFixtures';
import { joinSections } from '../../domain/journal/sections';

test('lists a new entry first, with its mood, tags and photo', async () => {
  const services = await createTestServices();
  const { journal } = services;
  await saveTitledEntries(journal, { Older: {} });
  const tags = [
    await journal.createTag('Walks'),
    await journal.createTag('Sea'),
  ];
  const photo = await importTestPhoto(services);

  await journal.saveEntry({
    title: 'New',
    mood: 5,
    tagIds: tags.map(tag => tag.id),
    photoIds: [photo.id],
  });

  const { entries } = await journal.listEntries();
  expect(entries[0]).toMatchObject({
    title: 'New',
    mood: 5,
    tags,
    photo,
    syncState: 'pending',
  });
});

test('an update leaves the omitted fields alone', async () => {
  const { journal } = await createTestServices();
  const tag = await journal.createTag('Sea');
  const fields = {
    body: '<p>Text</p>',
    mood: 2,
    tagIds: [tag.id],
    favorite: true,
    createdAt: '2025-11-03T00:00+01:00',
  };
  const { id } = await journal.saveEntry({ title: 'Before', ...fields });

  const entry = await journal.saveEntry({ id, title: 'After' });

  expect(entry).toMatchObject({ ...fields, title: 'After', day: '2025-11-03' });
});

test('an unchanged save stamps and publishes nothing', async () => {
  const { journal, changes, platform } = await createTestServices();
  const entry = await journal.saveEntry({
    title: 'Same',
    body: '<p>a</p>',
    favorite: true,
  });
  const listener = jest.fn();
  changes.subscribe(listener);
  platform.clock.advance(5000);

  expect(await journal.saveEntry(entry)).toEqual(entry);
  expect(listener).not.toHaveBeenCalled();
});

test('editing or favoriting an old entry keeps its position', async () => {
  const { journal } = await createTestServices();
  const ids = await saveTitledEntries(journal, { Old: {}, New: {} });

  await journal.saveEntry({
    id: ids.Old,
    body: '<p>Edited</p>',
    favorite: true,
  });

  expect(await listTitles(journal)).toEqual(['New', 'Old']);
});

test('changing the date moves the entry and its month', async () => {
  const { journal } = await createTestServices();
  const ids = await saveTitledEntries(journal, { A: {}, B: {} });

  await journal.saveEntry({ id: ids.A, createdAt: '2026-04-01T07:30+08:00' });

  expect(await listTitles(journal)).toEqual(['A', 'B']);
  expect(await listTitles(journal, { month: '2026-04' })).toEqual(['A']);
});

test('overlapping saves of one draft create one entry', async () => {
  const { journal } = await createTestServices();

  await Promise.all(
    ['T', 'Ti', 'Tide'].map(title => journal.saveDraft({ id: 'draft', title })),
  );

  expect(await listTitles(journal)).toEqual(['Tide']);
});

test('an untouched template draft creates nothing', async () => {
  const { journal } = await createTestServices();
  const body = joinSections([{ prompt: 'Why?', html: '<p><br></p>' }]);

  expect(
    await journal.saveDraft({ title: ' ', body, templateId: 'gratitude' }),
  ).toBeNull();
  expect(await journal.countEntries()).toBe(0);
});

test('keeps a draft with only a mood or only a photo', async () => {
  const services = await createTestServices();
  const photo = await importTestPhoto(services);

  await services.journal.saveDraft({ mood: 3 });
  await services.journal.saveDraft({ photoIds: [photo.id] });

  expect(await services.journal.countEntries()).toBe(2);
});

test('accepts a title and a body at their limits, in code points', async () => {
  const { journal } = await createTestServices();
  const fields = {
    title: '🌊'.repeat(120),
    body: `<p>${'海'.repeat(100_000)}</p>`,
  };

  expect(await journal.saveEntry(fields)).toMatchObject(fields);
});

test.each([
  ['titleTooLong', { title: 'a'.repeat(121) }],
  ['bodyTooLong', { body: 'a'.repeat(100_001) }],
  ['bodyTooLong', { body: '<p></p>'.repeat(200_000) }],
  ['tooManyPhotos', { photoIds: [...'abcdefghijk'] }],
  ['invalidMood', { mood: 6 }],
  ['invalidDate', { createdAt: '2026-03-01T07:30' }],
])('rejects with %s and keeps the stored entry', async (code, fields) => {
  const { journal } = await createTestServices();
  const entry = await journal.saveEntry({ title: 'Kept' });

  await expect(
    journal.saveEntry({ id: entry.id, ...fields }),
  ).rejects.toMatchObject({ code });
  expect(await journal.getEntry(entry.id)).toEqual(entry);
});

test('reports a full disk, and saves on retry', async () => {
  const { journal, platform } = await createTestServices();
  platform.disk.isFull = true;

  await expect(journal.saveEntry({ title: 'A' })).rejects.toMatchObject({
    code: 'storageFailed',
  });
  platform.disk.isFull = false;
  await journal.saveEntry({ title: 'A' });

  expect(await listTitles(journal)).toEqual(['A']);
});

test('writing in an entry that was deleted meanwhile restores it', async () => {
  const { journal } = await createTestServices();
  const { id } = await journal.saveEntry({ title: 'One' });
  await journal.deleteEntries({ entryIds: [id] });

  await journal.saveDraft({ id, title: 'One two' });

  expect(await listTitles(journal)).toEqual(['One two']);
});

test('counts a decomposed accent as one character of the title', async () => {
  const { journal } = await createTestServices();
  const title = 'e\u0301'.repeat(120);

  expect(await journal.saveEntry({ title })).toMatchObject({ title });
});

test('does not count a photo ID that is not stored', async () => {
  const { journal } = await createTestServices();

  await journal.saveEntry({ photoIds: ['unknown'] });

  expect(await journal.countPhotos()).toBe(0);
});
