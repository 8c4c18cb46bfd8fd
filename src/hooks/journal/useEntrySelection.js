import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

/**
 * Selection among the results of `filter`. `selectedIds` is a Set, or null
 * outside selection mode. A new filter empties it, so that an action never
 * reaches entries that are no longer shown.
 */
export function useEntrySelection(filter) {
  const { journal } = useServices();
  const [selectedIds, setSelectedIds] = useState(null);
  const [selectionFilter, setSelectionFilter] = useState(filter);
  if (selectionFilter !== filter) {
    setSelectionFilter(filter);
    setSelectedIds(selectedIds && new Set());
  }

  const allIds = useMutation({
    mutationFn: () => journal.listEntryIds(filter),
  });

  const toggleEntry = useCallback(({ id }) => {
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) {
        nextIds.add(id);
      }
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    isSelecting: selectedIds !== null,
    toggleEntry,
    selectNone: () => setSelectedIds(new Set()),
    stopSelecting: () => setSelectedIds(null),
    selectAll: () =>
      allIds.mutate(undefined, {
        onSuccess: ids => setSelectedIds(current => current && new Set(ids)),
      }),
  };
}
