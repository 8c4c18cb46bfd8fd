import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { CollectionCover } from '../../../components/journal/CollectionCover';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { SelectionMark } from '../../../components/SelectionMark';
import { Touchable } from '../../../components/Touchable';
import { TAG_COLORS } from '../../../constants/journal';
import { useCollectionActions } from '../../../hooks/favorites/useCollectionActions';
import { usePhotos } from '../../../hooks/journal/usePhotos';
import { getEntryTitle } from '../../../localization/getEntryTitle';

function CoverOption({ label, cover, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className="w-1/3 p-1"
      onPress={onPress}
    >
      <CollectionCover collection={cover} className="h-24 rounded-thumbnail" />
      {isSelected && (
        <View className="absolute right-2.5 top-2.5 rounded-pill bg-surface p-0.5">
          <SelectionMark isSelected />
        </View>
      )}
    </Touchable>
  );
}

function CoverOptions({ collection, onChoose }) {
  const { t } = useTranslation();
  const { photos, isPending, hasNextPage, loadMore, error, refetch } =
    usePhotos({
      collectionId: collection.id,
    });
  const offersColors = !isPending && photos.length === 0;

  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return (
    <>
      {offersColors && (
        <AppText color="textSecondary">
          {t('collections.cover.colorHint')}
        </AppText>
      )}
      <View
        role="radiogroup"
        aria-label={t('collections.cover.title')}
        className="-m-1 flex-row flex-wrap"
      >
        {photos.map((photo, index) => (
          <CoverOption
            key={photo.id}
            label={t('collections.cover.photo', {
              number: index + 1,
              title: getEntryTitle({ ...photo, title: photo.entryTitle }),
            })}
            cover={{ coverPhoto: photo }}
            isSelected={photo.id === collection.coverPhoto?.id}
            onPress={() => onChoose({ coverPhotoId: photo.id })}
          />
        ))}
        {offersColors &&
          TAG_COLORS.map((color, index) => (
            <CoverOption
              key={color}
              label={t('collections.cover.color', { number: index + 1 })}
              cover={{ color }}
              isSelected={color === collection.color}
              onPress={() => onChoose({ color })}
            />
          ))}
      </View>
      {hasNextPage && (
        <Button
          label={t('collections.cover.showMore')}
          variant="text"
          size="medium"
          onPress={loadMore}
        />
      )}
    </>
  );
}

export function CoverSheet({ collection, isVisible, onClose }) {
  const { t } = useTranslation();
  const { updateCollection } = useCollectionActions();

  function chooseCover(changes) {
    updateCollection(collection, changes);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('collections.cover.title')}
      footer={
        collection.coverPhotoId && (
          <Button
            label={t('collections.cover.automatic')}
            variant="tonal"
            onPress={() => chooseCover({ coverPhotoId: null })}
          />
        )
      }
    >
      <CoverOptions collection={collection} onChoose={chooseCover} />
    </BottomSheet>
  );
}
