import partition from 'lodash/partition';
import { hasSameWriting } from '../../domain/journal/entryFields';
import {
  parseConflictPayload,
  parseEntryPayload,
  toConflictPayload,
  toEntryPayload,
} from '../../domain/sync/entryPayload';
import { buildConflictWrites, listConflictRecords } from '../journal/conflicts';
import {
  buildEntryErasure,
  buildEntryWrites,
  getEntryRecords,
} from '../journal/entryRecords';
import { buildNoteErasure } from '../journal/favorites';
import { buildPhotoInserts } from '../journal/photos';

const getIds = records => records.map(({ id }) => id);
const buildReceivedPhotos = records =>
  buildPhotoInserts(records.flatMap(record => record.photos));

function buildTombstoneState({ id, updatedAt, deletedAt, baseVersion }) {
  return [
    `UPDATE entries SET updated_at = ?, deleted_at = ?, base_version = ?,
      sync_state = 'synced' WHERE id = ?`,
    [updatedAt, deletedAt, baseVersion, id],
  ];
}

/** A new revision tells an open editor that its text is no longer the latest. */
function getRevision(record, previous) {
  if (!previous) {
    return 0;
  }
  return previous.revision + (hasSameWriting(previous, record) ? 0 : 1);
}

export const ENTRY_TYPE = {
  type: 'entry',
  table: 'entries',
  topic: 'journal',

  async loadPayloads(database, rows) {
    const records = await getEntryRecords(database, getIds(rows));
    return rows.map(({ id }) => toEntryPayload(records.get(id)));
  },

  parsePayload: payload =>
    payload === null ? { isErased: true } : parseEntryPayload(payload),

  async planAdoption(database, records, nowMs) {
    const [erasedRecords, keptRecords] = partition(records, 'isErased');
    const previousRecords = await getEntryRecords(
      database,
      getIds(keptRecords),
    );
    const revisedRecords = keptRecords.map(record => ({
      ...record,
      revision: getRevision(record, previousRecords.get(record.id)),
    }));
    return {
      entryIds: getIds(records),
      statements: [
        ...buildReceivedPhotos(keptRecords),
        ...(await buildEntryWrites(database, revisedRecords, previousRecords)),
        ...buildEntryErasure(getIds(erasedRecords)),
        ...buildNoteErasure(getIds(erasedRecords), nowMs),
        ...erasedRecords.map(buildTombstoneState),
      ],
    };
  },
};

export const CONFLICT_TYPE = {
  type: 'entryConflict',
  table: 'entry_conflicts',
  topic: 'journal',

  async loadPayloads(database, rows) {
    const records = await listConflictRecords(database, getIds(rows));
    return rows.map(({ id }) =>
      toConflictPayload(records.find(record => record.id === id)),
    );
  },

  parsePayload: payload => parseConflictPayload(payload ?? { entryId: '' }),

  planAdoption: (_, records) => ({
    statements: [
      ...buildReceivedPhotos(records),
      ...buildConflictWrites(records),
    ],
  }),
};
