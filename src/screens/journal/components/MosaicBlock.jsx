import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PhotoImage } from '../../../components/journal/PhotoImage';
import { Touchable } from '../../../components/Touchable';
import { formatEntryDate } from '../../../domain/journal/entryDate';
import { getEntryTitle } from '../../../localization/getEntryTitle';
import { PhotoShade } from './PhotoShade';

const SCREEN_PADDING = 20;
const GAP = 4;
// A row with fewer photos has wider tiles, which need more height.
const ROW_HEIGHT_RATIOS = { 1: 1.7, 2: 1.3, 3: 1 };

function PhotoTile({ photo, onOpenEntry }) {
  const { t } = useTranslation();
  const { entryId, entryTitle, createdAt, day } = photo;

  return (
    <Touchable
      aria-label={t('photo.tileLabel', {
        title: getEntryTitle({ title: entryTitle, createdAt }),
        date: formatEntryDate(day, 'd MMMM yyyy'),
      })}
      className="flex-1 justify-end overflow-hidden rounded-thumbnail"
      onPress={() => onOpenEntry({ id: entryId })}
    >
      <PhotoImage photo={photo} className="absolute inset-0" />
      <View className="flex-row items-center justify-between px-2 pb-1.5 pt-5">
        <PhotoShade edge="bottom" />
        <AppText
          variant="caption"
          weight="bold"
          color="white"
          maxFontSizeMultiplier={1.4}
        >
          {formatEntryDate(day, 'EEE d')}
        </AppText>
        {photo.favorite && (
          <View>
            <Icon icon={faHeart} size={13} color="white" />
          </View>
        )}
      </View>
    </Touchable>
  );
}

/** Up to three photos: in a row, or one large beside two small ones. */
export function MosaicBlock({ block: { layout, photos }, onOpenEntry }) {
  const { width } = useWindowDimensions();
  const tileSize = (width - 2 * SCREEN_PADDING - 2 * GAP) / 3;
  const tiles = photos.map((photo, index) => (
    <PhotoTile key={index} photo={photo} onOpenEntry={onOpenEntry} />
  ));
  const renderColumn = columnTiles => (
    <View key="column" style={{ width: tileSize, gap: GAP }}>
      {columnTiles}
    </View>
  );
  const childrenByLayout = {
    row: tiles,
    largeFirst: [tiles[0], renderColumn(tiles.slice(1))],
    largeLast: [renderColumn(tiles.slice(0, 2)), tiles[2]],
  };
  const height =
    layout === 'row'
      ? tileSize * ROW_HEIGHT_RATIOS[photos.length]
      : 2 * tileSize + GAP;

  return (
    <View style={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: GAP }}>
      <View className="flex-row" style={{ height, gap: GAP }}>
        {childrenByLayout[layout]}
      </View>
    </View>
  );
}
