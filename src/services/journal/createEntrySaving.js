import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import { v4 as createUuid } from 'uuid';
import {
  buildEntryWrites,
  getEntryRecords,
} from '../../database/journal/entryRecords';
import { buildIndexMerge } from '../../database/journal/searchIndex';
import { MAX_BATCH_SIZE } from '../../database/journal/sortKeyAllocation';
import { listTagRecords } from '../../database/journal/tags';
import { createTimestamp } from '../../domain/journal/entryDate';
import {
  EMPTY_ENTRY_FIELDS,
  isBlankEntry,
  parseEntryFields,
} from '../../domain/journal/entryFields';
import { applyTagSelection } from '../../domain/journal/tagAliases';
import { planFavoriteChange } from './planFavoriteChange';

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

  /** Returns the record to store, or null when `fields` change nothing. */
  function applyInput({ id, fields, baseRevision }, previous, tags) {
    const base = previous ?? createRecord(id);
    const record = { ...base, ...fields };
    if (fields.tagIds) {
      record.tagIds = applyTagSelection(base.tagIds, fields.tagIds, tags);
    }
    if (isEqual(record, previous)) {
      return null;
    }
    // The caller has not seen the stored text. Without a base version, the
    // server treats this save as concurrent and keeps that text as a conflict.
    if (baseRevision !== undefined && baseRevision !== base.revision) {
      record.baseVersion = 0;
    }
    return writer.markChanged({ ...record, deletedAt: null });
  }

  async function planSave(inputs, nowMs, { skipsBlankEntries }) {
    const previousRecords = await getEntryRecords(
      database,
      inputs.map(({ id }) => id),
    );
    const tags = inputs.some(({ fields }) => fields.tagIds)
      ? await listTagRecords(database)
      : [];
    const savedInputs = inputs.filter(
      ({ id, fields }) =>
        !skipsBlankEntries ||
        previousRecords.has(id) ||
        !isBlankEntry({ ...EMPTY_ENTRY_FIELDS, ...fields }),
    );
    const records = savedInputs
      .map(input => applyInput(input, previousRecords.get(input.id), tags))
      .filter(Boolean);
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
        ...favoritePlans.flatMap(plan => plan.statements),
      ],
      entryIds: [
        ...records.map(({ id }) => id),
        ...favoritePlans.flatMap(plan => plan.entryIds),
      ],
      result: previousRecords,
    };
  }

  async function saveInput(rawInput, options) {
    const input = parseInput(rawInput);
    const previousRecords = await writer.commit(nowMs =>
      planSave([input], nowMs, options),
    );
    const entry = await reading.getEntry(input.id, { includeDeleted: true });
    // Sync may already have replaced the text again, unseen by the caller.
    const revision = previousRecords.get(input.id)?.revision ?? 0;
    return entry && { ...entry, revision };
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
      for (const batch of chunk(inputs, MAX_BATCH_SIZE)) {
        await writer.commit(nowMs =>
          planSave(batch.map(parseInput), nowMs, { skipsBlankEntries: false }),
        );
      }
      await writer.commit(() => ({ statements: [buildIndexMerge()] }));
    },
  };
}
