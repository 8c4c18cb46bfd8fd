import { faArrowDownShortWide } from '@fortawesome/free-solid-svg-icons/faArrowDownShortWide';
import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { TabHeader } from '../../../components/TabHeader';

export function JournalHeader({ hasEntries, sort, onSortChange, onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const otherSort = sort === 'newest' ? 'oldest' : 'newest';

  const actions = [
    hasEntries && {
      title: t(`journal.menu.${otherSort}`),
      icon: faArrowDownShortWide,
      onPress: () => onSortChange(otherSort),
    },
    hasEntries && {
      title: t('journal.menu.select'),
      icon: faCircleCheck,
      onPress: onSelect,
    },
    {
      title: t('tagManager.title'),
      icon: faTag,
      onPress: () => navigation.navigate('Tags'),
    },
    {
      title: t('trash.title'),
      icon: faTrashCan,
      onPress: () => navigation.navigate('RecentlyDeleted'),
    },
    hasEntries && {
      title: t('journal.menu.export'),
      icon: faArrowUpFromBracket,
      onPress: () => navigation.navigate('Export'),
    },
  ].filter(Boolean);

  return (
    <TabHeader title={t('journal.title')}>
      {hasEntries && (
        <IconButton
          icon={faHeart}
          variant="surface"
          color="favorite"
          label={t('journal.openFavorites')}
          onPress={() => navigation.navigate('Favorites')}
        />
      )}
      <IconButton
        icon={faEllipsis}
        variant="surface"
        label={t('common.more')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={t('journal.title')}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </TabHeader>
  );
}
