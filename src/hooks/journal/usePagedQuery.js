import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useBrowsingOptions } from './useJournalQuery';

/**
 * Joins the pages of `loadPage(cursor)`, which resolves to
 * `{ [itemsKey], nextCursor }`. Results are stored by key, so a slow older
 * query cannot replace a newer one.
 */
export function usePagedQuery({
  queryKey,
  loadPage,
  itemsKey = 'entries',
  enabled,
}) {
  const { data, error, isPending, isPlaceholderData, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam }) => loadPage(pageParam),
      initialPageParam: null,
      getNextPageParam: page => page.nextCursor,
      ...useBrowsingOptions(enabled),
    });

  const items = useMemo(
    () => data?.pages.flatMap(page => page[itemsKey]) ?? [],
    [data, itemsKey],
  );

  const hasNextPage = Boolean(data?.pages.at(-1).nextCursor);
  const loadMore = useCallback(async () => {
    if (hasNextPage) {
      // The first call joins a refetch in progress rather than cancelling it.
      const result = await fetchNextPage({ cancelRefetch: false });
      if (result.data?.pages.length === data.pages.length) {
        await fetchNextPage({ cancelRefetch: false });
      }
    }
  }, [data, fetchNextPage, hasNextPage]);

  return {
    items,
    loadMore,
    isPending,
    isPlaceholderData,
    error,
    refetch,
  };
}
