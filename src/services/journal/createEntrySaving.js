import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import { v4 as createUuid } from 'uuid';
import { buildConflictWrites } from '../../database/journal/conflicts';
import {
  buildEntryWrites,
  getEntryRecords,
} from '../../database/journal/entryRecords';
import { filterStoredPhotoIds } from '../../database/journal/photos';
import { buildIndexMerge } from '../../database/journal/searchIndex';
import { listTagRecords } from '../../database/journal/tags';
import { createTimestamp } from '../../domain/journal/entryDate';
import {
  EMPTY_ENTRY_FIELDS,
  hasSameWriting,
  isBlankEntry,
  parseEntryFields,
} from '../../domain/journal/entryFields';
import { applyTagSelection } from '../../domain/journal/tagAliases';
import { planFavoriteChange } from './planFavoriteChange';

const IMPORT_BATCH_SIZE = 500;

function parseInput(input) {
  return {
    id: input.id ?? createUuid(),
    favorite: input.favorite,
    baseRevision: input.baseRevision,
    fields: parseEntryFields(input),
  };
}

export function createEntrySaving({ platform, database, writer, reading }) {
  function createRecord(id) {
    const createdAt = createTimestamp(platform.clock.now());
    return {
      ...EMPTY_ENTRY_FIELDS,
      ...parseEntryFields({ createdAt }),
      id,
      revision: 0,
    };
  }

  function createConflict({
    id,
    title,
    body,
    templateId,
    photoIds,
    updatedAt,
  }) {
    return writer.markChanged({
      id: createUuid(),
      entryId: id,
      title,
      body,
      templateId,
      photoIds,
      editedAt: updatedAt,
    });
  }

  /**
   * Returns `{ record, conflict }` to store, or null when `fields` change
   * nothing. Writing that the caller replaces unseen is kept as the conflict.
   */
  function applyInput(
    { id, fields, baseRevision },
    previous,
    { tags, storedPhotoIds },
  ) {
    const base = previous ?? createRecord(id);
    const record = { ...base, ...fields };
    if (fields.tagIds) {
      record.tagIds = applyTagSelection(base.tagIds, fields.tagIds, tags);
    }
    if (fields.photoIds) {
      record.photoIds = fields.photoIds.filter(photoId =>
        storedPhotoIds.has(photoId),
      );
    }
    if (isEqual(record, previous)) {
      return null;
    }
    const replacesUnseenWriting =
      (baseRevision ?? base.revision) !== base.revision &&
      !isBlankEntry(base) &&
      !hasSameWriting(base, record);
    return {
      record: writer.markChanged({
        ...record,
        revision: base.revision + (replacesUnseenWriting ? 1 : 0),
        deletedAt: null,
      }),
      conflict: replacesUnseenWriting ? createConflict(base) : null,
    };
  }

  /** The stored tags and photos. A save ignores an ID that is not among them. */
  async function loadReferences(inputs) {
    const photoIds = inputs.flatMap(({ fields }) => fields.photoIds ?? []);
    return {
      tags: inputs.some(({ fields }) => fields.tagIds)
        ? await listTagRecords(database)
        : [],
      storedPhotoIds: new Set(await filterStoredPhotoIds(database, photoIds)),
    };
  }

  async function planSave(inputs, nowMs, { skipsBlankEntries }) {
    const previousRecords = await getEntryRecords(
      database,
      inputs.map(({ id }) => id),
    );
    const references = await loadReferences(inputs);
    const savedInputs = inputs.filter(
      ({ id, fields }) =>
        !skipsBlankEntries ||
        previousRecords.has(id) ||
        !isBlankEntry({ ...EMPTY_ENTRY_FIELDS, ...fields }),
    );
    const outcomes = savedInputs
      .map(input =>
        applyInput(input, previousRecords.get(input.id), references),
      )
      .filter(Boolean);
    const records = outcomes.map(({ record }) => record);
    const favoritePlans = await Promise.all(
      [true, false].map(isFavorite =>
        planFavoriteChange(database, {
          entryIds: savedInputs
            .filter(({ favorite }) => favorite === isFavorite)
            .map(({ id }) => id),
          isFavorite,
          nowMs,
        }),
      ),
    );
    return {
      statements: [
        ...(await buildEntryWrites(database, records, previousRecords)),
        ...buildConflictWrites(
          outcomes.flatMap(({ conflict }) => conflict ?? []),
        ),
        ...favoritePlans.flatMap(plan => plan.statements),
      ],
      entryIds: [
        ...records.map(({ id }) => id),
        ...favoritePlans.flatMap(plan => plan.entryIds),
      ],
      result: [...records, ...previousRecords.values()],
    };
  }

  async function saveInput(rawInput, options) {
    const input = parseInput(rawInput);
    const [savedRecord] = await writer.commit(nowMs =>
      planSave([input], nowMs, options),
    );
    const entry = await reading.getEntry(input.id, { includeDeleted: true });
    // Sync may already have replaced the text again, unseen by the caller.
    return savedRecord && entry
      ? { ...entry, revision: savedRecord.revision }
      : entry;
  }

  return {
    /**
     * Creates or updates an entry; undefined fields keep their value. A save
     * that changes a deleted entry restores it. An editor passes the `revision`
     * that it last saw as `baseRevision`.
     */
    saveEntry: (input = {}) => saveInput(input, { skipsBlankEntries: false }),

    /** Like `saveEntry`, but returns null instead of creating a blank entry. */
    saveDraft: input => saveInput(input, { skipsBlankEntries: true }),

    /** Saves many entries, one transaction a batch. */
    async importEntries(inputs) {
      for (const batch of chunk(inputs, IMPORT_BATCH_SIZE)) {
        await writer.commit(nowMs =>
          planSave(batch.map(parseInput), nowMs, { skipsBlankEntries: false }),
        );
      }
      await writer.commit(() => ({ statements: [buildIndexMerge()] }));
    },
  };
}
