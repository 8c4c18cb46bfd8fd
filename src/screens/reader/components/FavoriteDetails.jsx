import { faFolder } from '@fortawesome/free-solid-svg-icons/faFolder';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { HighlightedText } from '../../../components/journal/HighlightedText';
import { Touchable } from '../../../components/Touchable';
import { findHighlights } from '../../../domain/journal/highlights';

export function FavoriteNote({ entry: { note }, query, onEdit }) {
  const { t } = useTranslation();

  return note ? (
    <Touchable
      accessibilityHint={t('reader.editNote')}
      className="min-h-11 flex-row gap-2.5 rounded-input bg-surface-muted px-4 py-3"
      onPress={onEdit}
    >
      <View className="pt-[3px]">
        <Icon icon={faHeart} size={15} color="favorite" />
      </View>
      <HighlightedText
        weight="italic"
        color="textSecondary"
        className="flex-1"
        text={note}
        ranges={findHighlights(note, query)}
      />
    </Touchable>
  ) : null;
}

export function CollectionChips({ entry: { collectionIds, collectionNames } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return collectionIds.length > 0 ? (
    <View className="flex-row flex-wrap gap-x-2 gap-y-2.5 border-t border-border pt-4">
      {collectionIds.map((collectionId, index) => (
        <Chip
          key={collectionId}
          variant="tonal"
          icon={faFolder}
          label={collectionNames[index]}
          aria-label={t('reader.openCollection', {
            name: collectionNames[index],
          })}
          onPress={() =>
            navigation.navigate('Collection', { collectionId }, { pop: true })
          }
        />
      ))}
    </View>
  ) : null;
}
