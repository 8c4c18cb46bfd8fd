import { useJournalQuery } from './useJournalQuery';

/** Every tag with its `entryCount`, most used first. */
export const useTags = () => useJournalQuery('listTags');
