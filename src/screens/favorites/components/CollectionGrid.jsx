import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { CollectionCover } from '../../../components/journal/CollectionCover';
import { Touchable } from '../../../components/Touchable';
import { useHasLargeText } from '../../../hooks/useHasLargeText';

function CollectionTile({ collection, onPress }) {
  const { t } = useTranslation();

  return (
    <Card className="grow" onPress={onPress}>
      <CollectionCover
        collection={collection}
        className="h-[92px] rounded-t-card"
      />
      <View className="px-3.5 pb-3 pt-2">
        <AppText weight="semibold" numberOfLines={2}>
          {collection.name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('common.entryCount', { count: collection.entryCount })}
        </AppText>
      </View>
    </Card>
  );
}

function NewCollectionTile({ onPress }) {
  const { t } = useTranslation();

  return (
    <Touchable
      className="min-h-36 grow items-center justify-center gap-2 rounded-card border border-dashed border-text-muted/50 p-3"
      onPress={onPress}
    >
      <View className="h-11 w-11 items-center justify-center rounded-pill bg-primary-surface">
        <Icon icon={faPlus} color="primary" />
      </View>
      <AppText variant="label" color="primary" className="text-center">
        {t('collections.new')}
      </AppText>
    </Touchable>
  );
}

export function CollectionGrid({ collections, onOpen, onCreate }) {
  const hasLargeText = useHasLargeText();
  const tiles = [
    ...collections.map(collection => (
      <CollectionTile
        key={collection.id}
        collection={collection}
        onPress={() => onOpen(collection)}
      />
    )),
    <NewCollectionTile key="new" onPress={onCreate} />,
  ];

  if (hasLargeText) {
    return <View className="gap-3">{tiles}</View>;
  }
  return chunk(tiles, 2).map(([leftTile, rightTile]) => (
    <View key={leftTile.key} className="flex-row gap-3">
      <View className="flex-1">{leftTile}</View>
      <View className="flex-1">{rightTile}</View>
    </View>
  ));
}
