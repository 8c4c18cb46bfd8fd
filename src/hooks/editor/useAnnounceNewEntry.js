import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';

/**
 * Returns `announceNewEntry(entryId)`. The screen beneath the editor may not
 * list the entry, so a toast confirms the save and links to it.
 */
export function useAnnounceNewEntry() {
  const { t } = useTranslation();
  const { journal } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();

  return async function announceNewEntry(entryId) {
    // An entry that cannot be read back is not announced as saved.
    const entry = await journal.getEntry(entryId).catch(() => null);
    if (entry?.deletedAt === null) {
      showToast({
        message: t('editor.added.message'),
        actionLabel: t('editor.added.action'),
        onAction: () => navigation.navigate('EntryReader', { entryId }),
      });
    }
  };
}
