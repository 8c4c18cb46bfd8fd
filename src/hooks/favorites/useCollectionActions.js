import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';
import { BULK_WRITE_KEY } from '../journal/useBulkActions';
import { useUndoToast } from '../journal/useUndoToast';

/** Collection writes with their confirmation, Undo and error messages. */
export function useCollectionActions() {
  const { t } = useTranslation();
  const { favorites } = useServices();
  const confirm = useConfirm();
  const showUndoToast = useUndoToast();
  const { mutate, isPending } = useMutation({
    mutationKey: BULK_WRITE_KEY,
    mutationFn: write => write(),
  });

  return {
    isPending,

    updateCollection: ({ id }, changes) =>
      mutate(() => favorites.updateCollection(id, changes)),

    addEntries: ({ id, name }, selection, onAdded) =>
      mutate(async () => {
        const { entryCount, undo } = await favorites.addToCollection(
          id,
          selection,
        );
        showUndoToast(
          t('collections.added', { count: entryCount, name }),
          undo,
        );
        onAdded?.();
      }),

    removeEntries: ({ id, name }, selection) =>
      mutate(async () => {
        const { undo } = await favorites.removeFromCollection(id, selection);
        showUndoToast(t('collections.removed', { name }), undo);
      }),

    async deleteCollection({ id, name }, onDeleted) {
      const isConfirmed = await confirm({
        title: t('collections.deleteTitle', { name }),
        message: t('collections.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        mutate(async () => {
          const { undo } = await favorites.deleteCollection(id);
          showUndoToast(t('collections.deleted'), undo);
          onDeleted?.();
        });
      }
    },
  };
}
