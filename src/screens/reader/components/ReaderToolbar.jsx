import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faFolderPlus } from '@fortawesome/free-solid-svg-icons/faFolderPlus';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { FloatingBar } from '../../../components/FloatingBar';
import { IconButton } from '../../../components/IconButton';
import { HeartButton } from '../../../components/journal/HeartButton';
import { useFavoriteToggle } from '../../../hooks/journal/useFavoriteToggle';
import { useFloatingBarInset } from '../../../hooks/useBottomInset';
import { useHasLargeText } from '../../../hooks/useHasLargeText';

export function ReaderToolbar({ entry, paging, onAddToCollection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottomInset = useFloatingBarInset();
  const { isFavorite, toggleFavorite } = useFavoriteToggle(entry);
  const { previousId, nextId, onOpen } = paging;
  const hasLargeText = useHasLargeText();
  const editProps = {
    icon: faPen,
    label: t('common.edit'),
    onPress: () => navigation.navigate('EntryEditor', { entryId: entry.id }),
  };

  return (
    <FloatingBar
      className="absolute inset-x-0 justify-between"
      style={{ bottom: bottomInset }}
    >
      <IconButton
        icon={faChevronLeft}
        label={t('reader.previous')}
        disabled={!previousId}
        onPress={() => onOpen(previousId)}
      />
      <View className="max-w-[220px] flex-1 flex-row items-center justify-evenly">
        <HeartButton
          size={24}
          color="textSecondary"
          isFavorite={isFavorite}
          onPress={toggleFavorite}
        />
        <IconButton
          icon={faFolderPlus}
          iconSize={24}
          color="textSecondary"
          label={t('reader.addToCollection')}
          onPress={onAddToCollection}
        />
        {hasLargeText ? (
          <IconButton variant="primary" {...editProps} />
        ) : (
          <Button size="medium" className="shrink" {...editProps} />
        )}
      </View>
      <IconButton
        icon={faChevronRight}
        label={t('reader.next')}
        disabled={!nextId}
        onPress={() => onOpen(nextId)}
      />
    </FloatingBar>
  );
}
