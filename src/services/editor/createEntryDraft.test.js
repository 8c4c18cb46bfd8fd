import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  createDraftFields,
  getDraftFields,
} from '../../domain/editor/draftFields';
import { createEntryDraft } from './createEntryDraft';

const CREATED_AT = '2025-11-03T00:00:00.000+01:00';

/** Opens a draft of a stored entry with `storedFields`, or of a new entry. */
async function openDraft({ storedFields, prompts } = {}) {
  const services = await createTestServices();
  const { journal, platform } = services;
  const entry = storedFields && (await journal.saveEntry(storedFields));
  const draft = createEntryDraft({
    journal,
    appState: platform.appState,
    entry,
    initialFields: entry
      ? getDraftFields(entry)
      : createDraftFields({ createdAt: CREATED_AT, prompts }),
  });
  const getStoredEntry = () => journal.getEntry(draft.id);
  return { ...services, draft, getStoredEntry };
}

test('creates nothing from untouched template prompts', async () => {
  const { draft, journal } = await openDraft({ prompts: ['Why?', 'How?'] });

  draft.setSectionHtml(0, '<html><br></html>');
  await draft.flush();

  expect(await journal.countEntries({})).toBe(0);
});

test('keeps a new entry that has only a mood', async () => {
  const { draft, getStoredEntry } = await openDraft();

  draft.setFields({ mood: 2 });
  await draft.flush();

  expect(await getStoredEntry()).toMatchObject({
    mood: 2,
    createdAt: CREATED_AT,
  });
});

test('stores a heart and date chosen while the entry was blank', async () => {
  const { draft, getStoredEntry } = await openDraft();
  const createdAt = '2024-02-29T08:00:00.000+01:00';
  draft.setFields({ favorite: true, createdAt });
  await draft.flush();

  draft.setFields({ title: 'Leap day' });
  await draft.flush();

  expect(await getStoredEntry()).toMatchObject({ favorite: true, createdAt });
});

test('stores each answer under its prompt', async () => {
  const { draft, getStoredEntry } = await openDraft({ prompts: ['A?', 'B?'] });

  draft.setSectionHtml(1, '<html><p>Fog</p></html>');
  await draft.flush();

  expect((await getStoredEntry()).body).toBe(
    '<h3 data-prompt="">A?</h3><h3 data-prompt="">B?</h3><p>Fog</p>',
  );
});

test('keeps the date of an old entry that is edited', async () => {
  const { draft, getStoredEntry } = await openDraft({
    storedFields: { title: 'Old', createdAt: CREATED_AT },
  });

  draft.setFields({ title: 'Older' });
  await draft.flush();

  expect((await getStoredEntry()).createdAt).toBe(CREATED_AT);
});

test('keeps a mood and heart changed elsewhere when text is saved', async () => {
  const { draft, journal, getStoredEntry } = await openDraft({
    storedFields: { title: 'one', mood: 1 },
  });
  await journal.saveEntry({ id: draft.id, mood: 5, favorite: true });

  draft.setFields({ title: 'one two' });
  await draft.flush();

  expect(await getStoredEntry()).toMatchObject({
    title: 'one two',
    mood: 5,
    favorite: true,
  });
});

test('keeps text changed elsewhere when only the mood is saved', async () => {
  const { draft, journal, getStoredEntry } = await openDraft({
    storedFields: { title: 'Here' },
  });
  await journal.saveEntry({ id: draft.id, title: 'Elsewhere' });

  draft.setFields({ mood: 3 });
  await draft.flush();

  expect(await getStoredEntry()).toMatchObject({ title: 'Elsewhere', mood: 3 });
});

test('does not take baseRevision from a write without content', async () => {
  const { draft, journal } = await openDraft({ storedFields: { title: 'A' } });
  const saveDraft = jest
    .spyOn(journal, 'saveDraft')
    .mockResolvedValue({ revision: 7 });
  draft.setFields({ mood: 3 });
  await draft.flush();

  draft.setFields({ title: 'B' });
  await draft.flush();

  expect(saveDraft.mock.lastCall[0].baseRevision).toBe(0);
});

test('keeps another device’s text as a conflict when typed over', async () => {
  const { draft, journal, sync, getStoredEntry } = await openDraft({
    storedFields: { title: 'one' },
  });
  await journal.saveEntry({ id: draft.id, title: 'remote', baseRevision: -1 });

  draft.setFields({ title: 'one two' });
  await draft.flush();

  expect((await getStoredEntry()).title).toBe('one two');
  expect(await sync.listConflicts(draft.id)).toContainEqual(
    expect.objectContaining({ title: 'remote' }),
  );
});

test('saves the text while the title is too long, and cuts nothing', async () => {
  const { draft, getStoredEntry } = await openDraft({
    storedFields: { title: 'Short' },
  });

  draft.setFields({ title: '海'.repeat(121) });
  draft.setSectionHtml(0, '<p>Fog</p>');

  expect(await draft.flush()).toBe(false);
  expect(draft.getState().fieldErrors.title.code).toBe('titleTooLong');
  expect(await getStoredEntry()).toMatchObject({
    title: 'Short',
    body: '<p>Fog</p>',
  });
});

test.each([
  [100_000, true],
  [100_001, false],
])('text of %i characters is saved: %s', async (length, isSaved) => {
  const { draft } = await openDraft();

  draft.setSectionHtml(0, `<p>${'a'.repeat(length)}</p>`);

  expect(await draft.flush()).toBe(isSaved);
});

test('erases a new entry that was autosaved and then emptied', async () => {
  const { draft, journal } = await openDraft();
  const endSession = draft.start();
  draft.setFields({ title: 'T' });
  await draft.flush();

  draft.setFields({ title: '' });
  await endSession();

  expect(await journal.countEntries({})).toBe(0);
  expect(await journal.countDeletedEntries()).toBe(0);
});

test('keeps an existing entry that was emptied', async () => {
  const { draft, journal } = await openDraft({ storedFields: { title: 'T' } });
  const endSession = draft.start();

  draft.setFields({ title: '' });
  await endSession();

  expect(await journal.countEntries({})).toBe(1);
});
