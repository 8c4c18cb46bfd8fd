const TABLES_TO_INDEX = [
  'entries',
  'entry_conflicts',
  'tags',
  'favorites',
  'collections',
  'collection_items',
  'plants',
];

export const SYNC_SCHEMA = [
  // One row. owner_id is the account that this journal was last uploaded to.
  `CREATE TABLE sync_checkpoint (
    owner_id TEXT,
    cursor TEXT,
    last_synced_at INTEGER
  )`,
  'INSERT INTO sync_checkpoint DEFAULT VALUES',

  // A version of an entry's text that a concurrent edit replaced.
  `CREATE TABLE entry_conflicts (
    id TEXT PRIMARY KEY,
    entry_id TEXT NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    template_id TEXT,
    edited_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    sync_state TEXT NOT NULL DEFAULT 'pending',
    base_version INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX entry_conflicts_by_entry ON entry_conflicts (entry_id)',

  // These keep the cost of an idle sync independent of the journal's size.
  ...TABLES_TO_INDEX.map(
    table => `CREATE INDEX ${table}_by_sync_state ON ${table} (sync_state)`,
  ),
  'CREATE INDEX photos_by_upload_state ON photos (upload_state)',
  'CREATE INDEX photos_by_download_state ON photos (is_downloaded)',
];
