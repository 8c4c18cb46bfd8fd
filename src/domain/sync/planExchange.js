/** The sync fields of `local` after the server's `result` for `sent`. */
function applyResult(local, sent, result, serverTime) {
  const isUnchanged = local.updatedAt === sent.updatedAt;
  if (result.status === 'accepted') {
    const syncState = isUnchanged ? 'synced' : 'pending';
    return { ...local, syncState, baseVersion: result.version };
  }
  if (result.code === 'clock_ahead') {
    return {
      ...local,
      updatedAt: Math.min(local.updatedAt, serverTime),
      deletedAt: local.deletedAt && Math.min(local.deletedAt, serverTime),
    };
  }
  // A record that changed during the request is sent again. Its old base
  // version tells the server that it has not seen the stored record.
  return result.status === 'rejected' && isUnchanged
    ? { ...local, syncState: 'rejected' }
    : local;
}

/**
 * Decides what one response means for the records of one type.
 *
 * `pushes` is `[{ sent, result }]`, and `localStates` maps an ID to its current
 * `{ id, updatedAt, deletedAt, syncState, baseVersion }`. Returns the states to
 * update and the server's records to adopt; no ID is in both.
 */
export function planExchange({ pushes, changes, serverTime }, localStates) {
  const updatedStates = new Map();
  const adoptedRecords = new Map();

  for (const { sent, result } of pushes) {
    const local = localStates.get(sent.id);
    if (result.status === 'superseded' && local.updatedAt === sent.updatedAt) {
      adoptedRecords.set(sent.id, result.record);
    } else {
      updatedStates.set(sent.id, applyResult(local, sent, result, serverTime));
    }
  }

  // An unsent local change is never overwritten. Its push settles the matter,
  // and the server keeps whichever text loses.
  for (const change of changes) {
    const state = updatedStates.get(change.id) ?? localStates.get(change.id);
    const isSettled =
      adoptedRecords.has(change.id) || state?.syncState === 'synced';
    if (!state || isSettled) {
      updatedStates.delete(change.id);
      adoptedRecords.set(change.id, change);
    }
  }

  return {
    updatedStates: [...updatedStates.values()],
    adoptedRecords: [...adoptedRecords.values()],
  };
}

export function listExchangeIds({ pushes, changes }) {
  return [...pushes.map(({ sent }) => sent.id), ...changes.map(({ id }) => id)];
}

/** The sync fields of a local row that holds the server's `record`. */
export function getAdoptedState(record) {
  return {
    id: record.id,
    updatedAt: record.updatedAt,
    deletedAt: record.deletedAt ?? null,
    syncState: 'synced',
    baseVersion: record.version,
  };
}
