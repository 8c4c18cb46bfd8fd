import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { PhotoImage } from '../../../components/journal/PhotoImage';

function PhotoMosaic({ photos: [leadPhoto, ...otherPhotos] }) {
  return (
    <View className="h-32 flex-row gap-1">
      <PhotoImage photo={leadPhoto} className="flex-[2.75] rounded-thumbnail" />
      {chunk(otherPhotos, 2).map(columnPhotos => (
        <View key={columnPhotos[0].id} className="flex-1 gap-1">
          {columnPhotos.map(photo => (
            <PhotoImage
              key={photo.id}
              photo={photo}
              className="flex-1 rounded-thumbnail"
            />
          ))}
        </View>
      ))}
    </View>
  );
}

export function AllFavoritesCard({ overview, onPress }) {
  const { t } = useTranslation();

  return (
    <Card className="p-2" onPress={onPress}>
      {overview.photos.length > 0 && <PhotoMosaic photos={overview.photos} />}
      <View className="flex-row items-center gap-3 px-2 py-2.5">
        <IconTile icon={faHeart} tone="favorite" size={40} />
        <View className="flex-1">
          <AppText variant="heading">{t('favorites.all')}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('common.entryCount', { count: overview.entryCount })}
          </AppText>
        </View>
        <Icon icon={faChevronRight} size={14} color="textMuted" />
      </View>
    </Card>
  );
}
