import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PhotoImage } from '../../../components/journal/PhotoImage';
import { Touchable } from '../../../components/Touchable';
import { MAX_PHOTO_COUNT } from '../../../constants/journal';
import { useTheme } from '../../../context/ThemeContext';

const HORIZONTAL_PADDING = 40;
const GAP = 8;
const MIN_TILE_SIZE = 76;

function getTileSize(screenWidth) {
  const rowWidth = screenWidth - HORIZONTAL_PADDING + GAP;
  const columnCount = Math.floor(rowWidth / (MIN_TILE_SIZE + GAP));
  return Math.floor(rowWidth / columnCount) - GAP;
}

export function PhotoGrid({ photos, isAdding, onAdd, onOpen, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = getTileSize(useWindowDimensions().width);
  const total = photos.length;

  return (
    <View className="flex-row flex-wrap" style={{ gap: GAP }}>
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <Touchable
            aria-label={t('photoViewer.open', { number: index + 1, total })}
            onPress={() => onOpen(index)}
          >
            <PhotoImage
              photo={photo}
              className="rounded-thumbnail"
              style={{ width: size, height: size }}
            />
          </Touchable>
          <Touchable
            aria-label={t('editor.photos.remove', { number: index + 1 })}
            hitSlop={{ top: 8, right: 8 }}
            className="absolute right-0 top-0 h-9 w-9 items-end p-1"
            onPress={() => onRemove(photo)}
          >
            <View className="h-6 w-6 items-center justify-center rounded-pill bg-scrim/60">
              <Icon icon={faXmark} size={12} color="white" />
            </View>
          </Touchable>
        </View>
      ))}
      {total < MAX_PHOTO_COUNT && (
        <Touchable
          aria-label={t('editor.photos.add')}
          aria-busy={isAdding}
          className="items-center justify-center gap-1 rounded-thumbnail border border-dashed border-text-muted/50"
          style={{ width: size, minHeight: size }}
          onPress={onAdd}
        >
          {isAdding ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon icon={faPlus} color="primary" />
          )}
          <AppText variant="caption" color="textMuted" className="text-center">
            {total === 0
              ? t('editor.photos.add')
              : t('photoViewer.position', {
                  number: total,
                  total: MAX_PHOTO_COUNT,
                })}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
