import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import { buildForIds, buildForRows, queryByIds, queryIds } from './sql';

export const PHOTO_FIELDS = `photos.id, path, width, height,
  CASE WHEN is_downloaded THEN 'ready' ELSE 'remote' END AS state`;

/** Returns `{ [ownerId]: Photo[] }`, each list in display order. */
export async function listPhotosByOwner(database, ownerIds) {
  const rows = await queryByIds(
    database,
    ownerIds,
    list => `SELECT owner_id AS ownerId, ${PHOTO_FIELDS}
      FROM photo_references CROSS JOIN photos ON photos.id = photo_id
      WHERE owner_id IN (${list}) ORDER BY owner_id, position`,
  );
  return mapValues(groupBy(rows, 'ownerId'), ownerRows =>
    ownerRows.map(({ ownerId, ...photo }) => photo),
  );
}

export function filterStoredPhotoIds(database, ids) {
  return queryIds(
    database,
    ids,
    list => `SELECT id FROM photos WHERE id IN (${list})`,
  );
}

/** Adds the photos that are not stored yet. A 'remote' one has no file here. */
export function buildPhotoInserts(photos) {
  return buildForRows(
    photos.map(({ id, path, width, height, state }) => [
      id,
      path,
      width,
      height,
      ...(state === 'remote' ? [0, 'uploaded'] : [1, 'pending']),
    ]),
    values => `INSERT OR IGNORE INTO photos
      (id, path, width, height, is_downloaded, upload_state) VALUES ${values}`,
  );
}

export function buildPhotoRemovals(ownerIds) {
  return buildForIds(
    ownerIds,
    list => `DELETE FROM photo_references WHERE owner_id IN (${list})`,
  );
}

/** Replaces the photo list of each `{ id, photoIds }`. */
export function buildPhotoReferences(owners) {
  return [
    ...buildPhotoRemovals(owners.map(({ id }) => id)),
    ...buildForRows(
      owners.flatMap(({ id, photoIds }) =>
        photoIds.map((photoId, position) => [id, position, photoId]),
      ),
      values =>
        `INSERT INTO photo_references (owner_id, position, photo_id) VALUES ${values}`,
    ),
  ];
}

export function listUnreferencedPhotos(database) {
  return database.query(
    `SELECT id, path FROM photos
    WHERE NOT EXISTS (SELECT 1 FROM photo_references WHERE photo_id = photos.id)`,
  );
}

export function buildPhotoDeletes(ids) {
  return buildForIds(ids, list => `DELETE FROM photos WHERE id IN (${list})`);
}
