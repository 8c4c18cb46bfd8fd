export const JOURNAL_SCHEMA = [];
