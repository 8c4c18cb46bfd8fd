import { useServices } from '../../context/ServicesContext';
import { usePagedQuery } from '../journal/usePagedQuery';

/** The entries that match `filter` and are not yet in the collection. */
export function useCandidateEntries(collectionId, filter) {
  const { journal } = useServices();

  async function loadPage(firstCursor) {
    const memberIds = new Set(await journal.listEntryIds({ collectionId }));
    let page = { entries: [], nextCursor: firstCursor };
    // An empty page would end the list's scrolling before the last result.
    do {
      const { entries, nextCursor } = await journal.listEntries(
        filter,
        page.nextCursor,
      );
      page = {
        entries: entries.filter(({ id }) => !memberIds.has(id)),
        nextCursor,
      };
    } while (page.entries.length === 0 && page.nextCursor);
    return page;
  }

  const { items, ...query } = usePagedQuery({
    queryKey: ['journal', 'candidateEntries', collectionId, filter],
    loadPage,
  });
  return { entries: items, ...query };
}
