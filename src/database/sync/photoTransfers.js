const IS_REFERENCED =
  'EXISTS (SELECT 1 FROM photo_references WHERE photo_id = photos.id)';

// The server keeps a photo only while a record that it holds lists it.
const HAS_SYNCED_OWNER = `EXISTS (SELECT 1 FROM photo_references
  LEFT JOIN entries ON entries.id = owner_id
  LEFT JOIN entry_conflicts ON entry_conflicts.id = owner_id
  WHERE photo_id = photos.id
    AND 'synced' IN (entries.sync_state, entry_conflicts.sync_state))`;

/** The most recently added photo that is ready to upload, or undefined. */
export async function getNextUpload(database) {
  const [photo] = await database.query(
    `SELECT id, path FROM photos
    WHERE upload_state = 'pending' AND ${HAS_SYNCED_OWNER}
    ORDER BY rowid DESC LIMIT 1`,
  );
  return photo;
}

/** The photos that are only on the server, most recently received first. */
export function listDownloads(database) {
  return database.query(
    `SELECT id, path FROM photos WHERE is_downloaded = 0 AND ${IS_REFERENCED}
    ORDER BY rowid DESC`,
  );
}

/** The photos that should be both on this device and on the server. */
export function listMirroredPhotos(database) {
  return database.query(
    "SELECT id, path FROM photos WHERE is_downloaded = 1 AND upload_state = 'uploaded'",
  );
}

export async function countPhotoTransfers(database) {
  const countWhere = condition =>
    `(SELECT count(*) FROM photos WHERE ${condition} AND ${IS_REFERENCED})`;
  const [counts] = await database.query(
    `SELECT ${countWhere("upload_state = 'pending'")} AS pendingPhotoCount,
      ${countWhere("upload_state = 'rejected'")} AS rejectedPhotoCount,
      ${countWhere('is_downloaded = 0')} AS missingPhotoCount`,
  );
  return counts;
}

export const buildUploadState = (id, state) => [
  'UPDATE photos SET upload_state = ? WHERE id = ?',
  [state, id],
];

export const buildDownloadState = (id, isDownloaded) => [
  'UPDATE photos SET is_downloaded = ? WHERE id = ?',
  [isDownloaded, id],
];

export const buildUploadReset = () => [
  "UPDATE photos SET upload_state = 'pending' WHERE is_downloaded = 1",
  [],
];

export const buildUploadOfEditedEntries = () => [
  `UPDATE photos SET upload_state = 'pending' WHERE is_downloaded = 1 AND id IN (
    SELECT photo_id FROM entries CROSS JOIN photo_references ON owner_id = entries.id
    WHERE sync_state = 'pending' AND deleted_at IS NULL)`,
  [],
];

export const buildUploadRetry = () => [
  "UPDATE photos SET upload_state = 'pending' WHERE upload_state = 'rejected'",
  [],
];
