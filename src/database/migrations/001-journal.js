const SYNC_COLUMNS = `
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER,
  sync_state TEXT NOT NULL DEFAULT 'pending',
  base_version INTEGER NOT NULL DEFAULT 0`;

export const JOURNAL_SCHEMA = [
  // An erased entry has lost its content and remains only as a tombstone.
  // revision counts the times that another version replaced this device's text.
  `CREATE TABLE entries (
    sort_key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    template_id TEXT,
    mood INTEGER,
    created_at TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL,
    photo_count INTEGER NOT NULL,
    revision INTEGER NOT NULL DEFAULT 0,
    is_erased INTEGER NOT NULL DEFAULT 0,
    ${SYNC_COLUMNS}
  )`,
  'CREATE INDEX entries_by_time ON entries (created_at_ms, id)',
  `CREATE INDEX entries_recently_deleted ON entries (deleted_at, id)
    WHERE deleted_at IS NOT NULL AND is_erased = 0`,

  // Apart from entries, so that scanning entries reads no bodies.
  `CREATE TABLE entry_bodies (
    entry_id TEXT PRIMARY KEY,
    text TEXT NOT NULL,
    search_terms TEXT NOT NULL,
    html TEXT NOT NULL
  )`,

  // canonical_id is derived: the tag that this one is shown as after merges,
  // or NULL when it is deleted.
  `CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    merged_into_id TEXT,
    canonical_id TEXT,
    search_terms TEXT NOT NULL,
    ${SYNC_COLUMNS}
  )`,
  `CREATE TABLE entry_tags (
    entry_id TEXT NOT NULL,
    tag_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    PRIMARY KEY (entry_id, tag_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX entry_tags_by_tag ON entry_tags (tag_id)',
  `CREATE VIEW visible_entry_tags AS
    SELECT entry_id, position, shown.id, shown.name, shown.color, shown.search_terms
    FROM entry_tags
    CROSS JOIN tags AS stored ON stored.id = tag_id
    CROSS JOIN tags AS shown ON shown.id = stored.canonical_id`,

  // path is relative to the documents directory. upload_state is 'pending',
  // 'uploaded', 'rejected' (by the server) or 'missing' (no file to upload).
  `CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    path TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    is_downloaded INTEGER NOT NULL,
    upload_state TEXT NOT NULL
  )`,
  // owner_id is an entry or an entry conflict.
  `CREATE TABLE photo_references (
    owner_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    photo_id TEXT NOT NULL,
    PRIMARY KEY (owner_id, position)
  ) WITHOUT ROWID`,
  'CREATE INDEX photo_references_by_photo ON photo_references (photo_id)',

  // See ../journal/searchIndex.js.
  `CREATE VIRTUAL TABLE entry_search_index
    USING fts4(terms, order=DESC, prefix="1,2,3", matchinfo=fts3)`,
  "INSERT INTO entry_search_index (entry_search_index) VALUES ('automerge=4')",
  'CREATE VIRTUAL TABLE entry_search_vocabulary USING fts4aux(entry_search_index)',
];
