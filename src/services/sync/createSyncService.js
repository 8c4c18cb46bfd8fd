export function createSyncService() {
  return {
    isEnabled: () => false,
    prioritizePhoto() {},
    listConflicts: async () => [],
  };
}
