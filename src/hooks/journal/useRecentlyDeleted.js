import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';
import { usePagedQuery } from './usePagedQuery';
import { useUndoToast } from './useUndoToast';

export function useRecentlyDeleted() {
  const { t } = useTranslation();
  const { journal } = useServices();
  const confirm = useConfirm();
  const showUndoToast = useUndoToast();
  const { mutate } = useMutation({ mutationFn: runAction => runAction() });
  const { items, ...query } = usePagedQuery({
    queryKey: ['journal', 'listDeletedEntries'],
    loadPage: cursor => journal.listDeletedEntries(cursor),
  });

  const confirmErase = count =>
    confirm({
      title: t('trash.purgeConfirmTitle', { count }),
      message: t('trash.purgeConfirmMessage'),
      confirmLabel: t('trash.purge'),
      isDestructive: true,
    });

  return {
    ...query,
    entries: items,

    restoreEntry: ({ id }) =>
      mutate(async () => {
        const { undo } = await journal.restoreEntries({ entryIds: [id] });
        showUndoToast(t('trash.restored'), undo);
      }),

    eraseEntry: ({ id }) =>
      mutate(async () => {
        if (await confirmErase(1)) {
          await journal.eraseEntries([id]);
        }
      }),

    eraseAllEntries: () =>
      mutate(async () => {
        if (await confirmErase(await journal.countDeletedEntries())) {
          await journal.eraseDeletedEntries();
        }
      }),
  };
}
