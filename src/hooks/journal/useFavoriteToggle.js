import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useUndoToast } from './useUndoToast';

/**
 * Shows the new state at once, until `entry` catches up or the write fails.
 * Offers Undo when a note or collection items go with the heart.
 */
export function useFavoriteToggle(entry) {
  const { t } = useTranslation();
  const { favorites } = useServices();
  const showUndoToast = useUndoToast();
  const [change, setChange] = useState(null);

  const mutation = useMutation({
    mutationFn: ({ entryId, isFavorite }) =>
      favorites.setFavorite({ entryIds: [entryId] }, isFavorite),
    onSuccess({ collectionItemCount: count, undo }, { isFavorite, note }) {
      if (count > 0) {
        showUndoToast(t('heart.removedFromCollections', { count }), undo);
      } else if (!isFavorite && note) {
        showUndoToast(t('heart.removedWithNote'), undo);
      }
    },
    onError: () => setChange(null),
  });

  const isRecycled = change?.entryId !== entry.id;
  const isApplied =
    change?.isFavorite === entry.favorite && !mutation.isPending;
  if (change && (isRecycled || isApplied)) {
    setChange(null);
  }
  const isFavorite = change?.isFavorite ?? entry.favorite;

  function toggleFavorite() {
    const nextChange = {
      entryId: entry.id,
      isFavorite: !isFavorite,
      note: entry.note,
    };
    setChange(nextChange);
    mutation.mutate(nextChange);
  }

  return { isFavorite, toggleFavorite };
}
