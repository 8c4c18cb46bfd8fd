import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { RETENTION_DAYS } from '../../constants/journal';
import { useConfirm, useToast } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';

/** Returns the function that asks, deletes the entry and offers Undo. */
export function useDeleteEntry(entryId, { beforeDelete, onDeleted }) {
  const { t } = useTranslation();
  const { journal } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();

  const deletion = useMutation({
    async mutationFn() {
      await beforeDelete?.();
      return journal.deleteEntries({ entryIds: [entryId] });
    },
    async onSuccess({ entryCount, undo }) {
      await onDeleted();
      if (entryCount > 0) {
        showToast({
          message: t('deleteEntry.done'),
          actionLabel: t('common.undo'),
          onAction: undo,
        });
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
