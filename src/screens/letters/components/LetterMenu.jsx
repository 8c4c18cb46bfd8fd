import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { useToast } from '../../../context/FeedbackContext';
import { usePlatform } from '../../../context/ServicesContext';
import { useFriendActions } from '../../../hooks/letters/useFriends';
import {
  useConfirmDiscard,
  useLetterDiscard,
} from '../../../hooks/letters/useLetters';

export function LetterMenu({ letter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clipboard } = usePlatform();
  const showToast = useToast();
  const { blockFriend } = useFriendActions();
  const confirmDiscard = useConfirmDiscard();
  const discard = useLetterDiscard(() => navigation.goBack());
  const [isOpen, setIsOpen] = useState(false);

  const actions = [
    letter.body !== '' && {
      title: t('letters.reader.copy'),
      icon: faCopy,
      onPress() {
        clipboard.setText(letter.body);
        showToast({ message: t('letters.reader.copied') });
      },
    },
    letter.state === 'received' &&
      letter.friendStatus !== 'blocked' && {
        title: t('friends.block.action'),
        icon: faBan,
        tone: 'danger',
        onPress: () => blockFriend(letter.correspondent),
      },
    ['draft', 'rejected'].includes(letter.state) && {
      title: t('letters.discard.label'),
      icon: faTrash,
      tone: 'danger',
      onPress: async () => (await confirmDiscard()) && discard.mutate(letter),
    },
  ].filter(Boolean);

  return actions.length === 0 ? null : (
    <>
      <IconButton
        icon={faEllipsis}
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={t('letters.reader.title')}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
