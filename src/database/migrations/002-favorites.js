const SYNC_COLUMNS = `
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER,
  sync_state TEXT NOT NULL DEFAULT 'pending',
  base_version INTEGER NOT NULL DEFAULT 0`;

// These records are separate from the entry, so organizing favorites never
// conflicts with its text. A favorite's id is its entry's id, and an item's id
// is '<collection_id>:<entry_id>', so two devices make the same record.
export const FAVORITES_SCHEMA = [
  `CREATE TABLE favorites (
    id TEXT PRIMARY KEY,
    note TEXT NOT NULL DEFAULT '',
    search_terms TEXT NOT NULL DEFAULT '',
    ${SYNC_COLUMNS}
  )`,
  `CREATE TABLE collections (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    cover_photo_id TEXT,
    position TEXT NOT NULL,
    ${SYNC_COLUMNS}
  )`,
  `CREATE TABLE collection_items (
    id TEXT PRIMARY KEY,
    collection_id TEXT NOT NULL,
    entry_id TEXT NOT NULL,
    position TEXT NOT NULL,
    ${SYNC_COLUMNS}
  )`,
  `CREATE INDEX collection_items_by_position
    ON collection_items (collection_id, position, entry_id)`,
  'CREATE INDEX collection_items_by_entry ON collection_items (entry_id)',
  `CREATE VIEW visible_collection_items AS
    SELECT collection_id, entry_id, items.position, sort_key
    FROM collection_items AS items
    CROSS JOIN favorites ON favorites.id = entry_id
    CROSS JOIN entries ON entries.id = entry_id
    WHERE items.deleted_at IS NULL
      AND favorites.deleted_at IS NULL
      AND entries.deleted_at IS NULL`,
];
