import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';
import { useUndoToast } from './useUndoToast';

/** `createTag` and `renameTag` reject, so that their form can show the error. */
export function useTagActions() {
  const { t } = useTranslation();
  const { journal } = useServices();
  const confirm = useConfirm();
  const showUndoToast = useUndoToast();
  const { mutate } = useMutation({ mutationFn: runAction => runAction() });

  async function confirmMerge(source, target) {
    const names = { source: source.name, target: target.name };
    const isConfirmed = await confirm({
      title: t('tagManager.mergeConfirmTitle', names),
      message: t('tagManager.mergeConfirmMessage', names),
      confirmLabel: t('tagManager.mergeAction'),
    });
    if (isConfirmed) {
      const { undo } = await journal.mergeTags(source.id, target.id);
      showUndoToast(t('tagManager.merged', { name: target.name }), undo);
    }
    return isConfirmed;
  }

  return {
    createTag: name => journal.createTag(name),

    /** Taking another tag's name offers to merge the two. */
    async renameTag(tag, name) {
      try {
        await journal.updateTag(tag.id, { name });
      } catch (error) {
        const isMerged =
          error.code === 'tagNameTaken' &&
          (await confirmMerge(tag, {
            id: error.details.tagId,
            name: error.details.name,
          }));
        if (!isMerged) {
          throw error;
        }
      }
    },

    setTagColor: (tag, color) =>
      mutate(() => journal.updateTag(tag.id, { color })),

    mergeTags: (source, target) => mutate(() => confirmMerge(source, target)),

    deleteTag: tag =>
      mutate(async () => {
        const { undo } = await journal.deleteTag(tag.id);
        showUndoToast(t('tagManager.deleted', { name: tag.name }), undo);
      }),
  };
}
