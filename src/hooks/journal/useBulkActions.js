import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useJournalQuery } from './useJournalQuery';
import { useUndoToast } from './useUndoToast';

export const BULK_WRITE_KEY = ['bulkWrite'];

/** Atomic actions on the `selectedIds` Set. Each offers Undo, then `onDone`. */
export function useBulkActions(selectedIds, onDone) {
  const { t } = useTranslation();
  const { journal, favorites } = useServices();
  const showUndoToast = useUndoToast();
  const selection = useMemo(
    () => ({ entryIds: [...selectedIds] }),
    [selectedIds],
  );

  const { data: favoriteIds } = useJournalQuery('listEntryIds', {
    favorite: true,
  });
  const areAllFavorites = useMemo(() => {
    const selectedFavoriteIds = favoriteIds?.filter(id => selectedIds.has(id));
    return (
      selectedIds.size > 0 && selectedFavoriteIds?.length === selectedIds.size
    );
  }, [favoriteIds, selectedIds]);

  // Also true while the collection picker adds the selection.
  const isPending = useIsMutating({ mutationKey: BULK_WRITE_KEY }) > 0;
  const { mutate } = useMutation({
    mutationKey: BULK_WRITE_KEY,
    mutationFn: ({ runAction }) => runAction(),
    onSuccess({ entryCount, undo }, { messageKey }) {
      showUndoToast(t(messageKey, { count: entryCount }), undo);
      onDone();
    },
  });

  return {
    selection,
    areAllFavorites,
    isPending,
    toggleFavorites: () =>
      mutate({
        runAction: () => favorites.setFavorite(selection, !areAllFavorites),
        messageKey: areAllFavorites
          ? 'selection.unfavorited'
          : 'selection.favorited',
      }),
    addTags: tagIds =>
      mutate({
        runAction: () => journal.addTags(selection, tagIds),
        messageKey: 'selection.tagged',
      }),
    deleteEntries: () =>
      mutate({
        runAction: () => journal.deleteEntries(selection),
        messageKey: 'selection.deleted',
      }),
  };
}
