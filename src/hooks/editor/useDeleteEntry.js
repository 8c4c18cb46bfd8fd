import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { RETENTION_DAYS } from '../../constants/journal';
import { useConfirm } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';
import { useUndoToast } from '../journal/useUndoToast';

/** Returns the function that asks, deletes the entry and offers Undo. */
export function useDeleteEntry(entryId, { beforeDelete, onDeleted }) {
  const { t } = useTranslation();
  const { journal } = useServices();
  const confirm = useConfirm();
  const showUndoToast = useUndoToast();

  const deletion = useMutation({
    async mutationFn() {
      await beforeDelete?.();
      return journal.deleteEntries({ entryIds: [entryId] });
    },
    async onSuccess({ entryCount, undo }) {
      await onDeleted();
      if (entryCount > 0) {
        showUndoToast(t('deleteEntry.done'), undo);
      }
    },
  });

  return async () => {
    const isConfirmed = await confirm({
      title: t('deleteEntry.title'),
      message: t('deleteEntry.message', { dayCount: RETENTION_DAYS }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  };
}
