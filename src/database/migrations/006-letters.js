// Every row names its account, and every query filters by it.
export const LETTERS_SCHEMA = [
  `CREATE TABLE friends (
    account_id TEXT NOT NULL,
    user_id TEXT NOT NULL,
    display_name TEXT NOT NULL,
    theme_id TEXT NOT NULL,
    status TEXT NOT NULL,
    position INTEGER NOT NULL,
    PRIMARY KEY (account_id, user_id)
  )`,

  // state is 'draft', 'waiting', 'rejected', 'sent' or 'received'. Until the
  // server has the letter, sent_at is the time of its last edit.
  // postcard_state is 'local', 'remote' or 'missing'.
  `CREATE TABLE letters (
    account_id TEXT NOT NULL,
    id TEXT NOT NULL,
    state TEXT NOT NULL,
    correspondent_id TEXT,
    correspondent_name TEXT,
    correspondent_theme_id TEXT,
    body TEXT NOT NULL,
    postcard_id TEXT,
    postcard_state TEXT,
    sent_at INTEGER NOT NULL,
    read_at INTEGER,
    is_read_pending INTEGER NOT NULL DEFAULT 0,
    error_code TEXT,
    PRIMARY KEY (account_id, id)
  )`,
  'CREATE INDEX letters_by_state ON letters (account_id, state, sent_at, id)',
  `CREATE INDEX letters_by_correspondent
    ON letters (account_id, correspondent_id, state, sent_at)`,
  `CREATE INDEX letters_unread ON letters (account_id, state, read_at)
    WHERE read_at IS NULL`,

  `CREATE TABLE letter_cursors (
    account_id TEXT PRIMARY KEY NOT NULL,
    cursor TEXT NOT NULL
  )`,
];
