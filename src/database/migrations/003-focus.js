export const FOCUS_SCHEMA = [
  // Finished sessions. They never change, apart from the sync columns.
  `CREATE TABLE focus_sessions (
    id TEXT PRIMARY KEY NOT NULL,
    mode TEXT NOT NULL,
    label TEXT,
    planned_sec INTEGER,
    focused_sec INTEGER NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER NOT NULL,
    state TEXT NOT NULL,
    sound_id TEXT NOT NULL,
    rounds INTEGER,
    intervals TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    sync_state TEXT NOT NULL DEFAULT 'pending',
    base_version INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE INDEX focus_sessions_by_end
    ON focus_sessions (state, ended_at, focused_sec)`,
  `CREATE INDEX focus_sessions_by_sync_state ON focus_sessions (sync_state)`,

  // Derived from focus_sessions. A day is a local date, in days since 1970.
  `CREATE TABLE focus_hours (
    day INTEGER NOT NULL,
    hour INTEGER NOT NULL,
    session_id TEXT NOT NULL,
    focused_min INTEGER NOT NULL,
    PRIMARY KEY (day, hour, session_id)
  ) WITHOUT ROWID`,

  // Derived from focus_hours: each run of consecutive days.
  `CREATE TABLE focus_streaks (
    first_day INTEGER PRIMARY KEY,
    last_day INTEGER NOT NULL
  )`,
  `CREATE INDEX focus_streaks_by_length ON focus_streaks (last_day - first_day)`,
];
