const SUMMARIES_BY_STATE = {
  off: 'needsPro',
  proRequired: 'needsPro',
  unauthorized: 'needsSignIn',
  needsConsent: 'needsConsent',
  declined: 'needsConsent',
  syncing: 'syncing',
  offline: 'offline',
  retrying: 'retrying',
};

/** Reduces the sync status to the one thing that the user should be told. */
export function getSyncSummary(status, accountState) {
  if (accountState === 'expired') {
    return 'needsSignIn';
  }
  if (status.state !== 'idle') {
    return SUMMARIES_BY_STATE[status.state];
  }
  if (status.rejectedCount > 0) {
    return 'incomplete';
  }
  const waitingCount =
    status.pendingCount + status.pendingPhotoCount + status.missingPhotoCount;
  return waitingCount > 0 ? 'waiting' : 'upToDate';
}
