export function createJournalService() {
  return {};
}
