import conformsTo from 'lodash/conformsTo';
import isString from 'lodash/isString';
import { TAG_COLORS } from '../../constants/journal';
import {
  buildSessionStatements,
  toSessionPayload,
} from '../focus/sessionRecords';
import { buildSaveReceivedPlant, toPlantPayload } from '../island/plantRecords';
import { buildCollectionWrites, buildItemWrites } from '../journal/collections';
import { buildFavoriteWrites } from '../journal/favorites';
import { buildTagWrites, listTagRecords } from '../journal/tags';
import { CONFLICT_TYPE, ENTRY_TYPE } from './entryRecordTypes';

const FIRST_POSITION = 'a0';

const mapRows = toPayload => (_, rows) => rows.map(toPayload);

/** Throws unless each field of `payload` passes its predicate in `shape`. */
function checkPayload(payload, shape) {
  if (!conformsTo(payload, shape)) {
    throw new Error(`payload needs valid fields ${Object.keys(shape)}`);
  }
  return payload;
}

// A purged deletion arrives without a payload and is stored with blank fields.
const TAG_TYPE = {
  type: 'tag',
  table: 'tags',
  topic: 'journal',
  loadPayloads: mapRows(row => ({
    name: row.name,
    color: row.color,
    mergedIntoId: row.merged_into_id,
  })),
  parsePayload: payload => ({
    mergedIntoId: null,
    ...checkPayload(payload ?? { name: '', color: TAG_COLORS[0] }, {
      name: isString,
      color: isString,
    }),
  }),
  planAdoption: async (database, records) =>
    buildTagWrites(database, await listTagRecords(database), records),
};

const FAVORITE_TYPE = {
  type: 'favorite',
  table: 'favorites',
  topic: 'journal',
  loadPayloads: mapRows(({ note }) => ({ note })),
  parsePayload: payload =>
    checkPayload(payload ?? { note: '' }, { note: isString }),
  planAdoption: (_, records) => ({
    entryIds: records.map(({ id }) => id),
    statements: buildFavoriteWrites(records),
  }),
};

const COLLECTION_TYPE = {
  type: 'collection',
  table: 'collections',
  topic: 'journal',
  loadPayloads: mapRows(row => ({
    name: row.name,
    color: row.color,
    coverPhotoId: row.cover_photo_id,
    position: row.position,
  })),
  parsePayload: payload => ({
    coverPhotoId: null,
    ...checkPayload(
      payload ?? { name: '', color: TAG_COLORS[0], position: FIRST_POSITION },
      { name: isString, color: isString, position: isString },
    ),
  }),
  planAdoption: (_, records) => ({
    statements: buildCollectionWrites(records),
  }),
};

const COLLECTION_ITEM_TYPE = {
  type: 'collectionItem',
  table: 'collection_items',
  topic: 'journal',
  loadPayloads: mapRows(({ position }) => ({ position })),
  parsePayload(payload, id) {
    const [collectionId, entryId] = id.split(':');
    const { position } = payload ?? { position: FIRST_POSITION };
    return checkPayload(
      { collectionId, entryId, position },
      { entryId: isString, position: isString },
    );
  },
  planAdoption: (_, records) => ({
    entryIds: records.map(({ entryId }) => entryId),
    statements: buildItemWrites(records),
  }),
};

// Plants and focus sessions are never deleted, so they always have a payload.
const PLANT_TYPE = {
  type: 'plant',
  table: 'plants',
  topic: 'garden',
  loadPayloads: mapRows(toPlantPayload),
  parsePayload: payload => ({
    payload: checkPayload(payload, {
      speciesId: isString,
      plantedAt: Number.isFinite,
    }),
  }),
  planAdoption: (_, records) => ({
    statements: records.map(buildSaveReceivedPlant),
  }),
};

const FOCUS_SESSION_TYPE = {
  type: 'focusSession',
  table: 'focus_sessions',
  topic: 'focus',
  loadPayloads: mapRows(toSessionPayload),
  parsePayload: payload => ({
    payload: checkPayload(payload, {
      mode: isString,
      state: isString,
      soundId: isString,
      focusedSec: Number.isFinite,
      startedAt: Number.isFinite,
      endedAt: Number.isFinite,
      intervals: Array.isArray,
    }),
  }),
  planAdoption: (_, records) => ({
    statements: records.flatMap(buildSessionStatements),
  }),
};

/** In upload order. What arrives before its entry costs no reindexing. */
export const RECORD_TYPES = [
  TAG_TYPE,
  FAVORITE_TYPE,
  COLLECTION_TYPE,
  COLLECTION_ITEM_TYPE,
  ENTRY_TYPE,
  CONFLICT_TYPE,
  PLANT_TYPE,
  FOCUS_SESSION_TYPE,
];
