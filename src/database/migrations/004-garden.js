export const GARDEN_SCHEMA = [
  // A null slot is a stored plant. Slots are not unique, because two devices
  // can fill the same one. Growth is derived from focus_sessions.
  `CREATE TABLE plants (
    id TEXT PRIMARY KEY NOT NULL,
    species_id TEXT NOT NULL,
    slot INTEGER,
    planted_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    sync_state TEXT NOT NULL DEFAULT 'pending',
    base_version INTEGER NOT NULL DEFAULT 0
  )`,

  // Postcards stay on the device. The image file is named after the ID.
  `CREATE TABLE postcards (
    id TEXT PRIMARY KEY NOT NULL,
    caption TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  )`,
];
