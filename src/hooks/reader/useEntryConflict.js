import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';

/** The newest version of the entry that lost to an edit on another device. */
export function useEntryConflict(entryId, { onResolved }) {
  const { t } = useTranslation();
  const { sync } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();

  const { data: [conflict] = [] } = useQuery({
    queryKey: ['journal', 'conflicts', entryId],
    queryFn: () => sync.listConflicts(entryId),
  });

  const restoration = useMutation({
    mutationFn: () => sync.restoreConflict(conflict.id),
    onSuccess() {
      onResolved();
      showToast({ message: t('reader.conflict.restored') });
    },
  });

  const dismissal = useMutation({
    mutationFn: () => sync.dismissConflict(conflict.id),
    onSuccess: () => onResolved(),
  });

  async function discardConflict() {
    const isConfirmed = await confirm({
      title: t('reader.conflict.discardTitle'),
      message: t('reader.conflict.discardMessage'),
      confirmLabel: t('reader.conflict.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dismissal.mutate();
    }
  }

  return {
    conflict,
    isRestoring: restoration.isPending,
    restoreConflict: () => restoration.mutate(),
    discardConflict,
  };
}
