import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/FeedbackContext';

/** Returns `showUndoToast(message, undo)`. */
export function useUndoToast() {
  const { t } = useTranslation();
  const showToast = useToast();
  return (message, undo) =>
    showToast({ message, actionLabel: t('common.undo'), onAction: undo });
}
