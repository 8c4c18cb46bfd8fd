export async function getCheckpoint(database) {
  const [checkpoint] = await database.query(
    'SELECT owner_id AS ownerId, cursor, last_synced_at AS lastSyncedAt FROM sync_checkpoint',
  );
  return checkpoint;
}

export function buildCheckpointWrite({ ownerId, cursor, lastSyncedAt }) {
  return [
    'UPDATE sync_checkpoint SET owner_id = ?, cursor = ?, last_synced_at = ?',
    [ownerId, cursor, lastSyncedAt],
  ];
}
