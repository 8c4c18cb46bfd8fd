import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceSheet } from '../../../components/overlays/ChoiceSheet';
import { useCollections } from '../../../hooks/favorites/useCollections';
import { PickerField } from './PickerField';

/** Chooses a collection, or all favourites (null). Hidden when there are none. */
export function CollectionField({ collectionId = null, onChange }) {
  const { t } = useTranslation();
  const { data: collections = [] } = useCollections();
  const [isOpen, setIsOpen] = useState(false);
  const getName = id =>
    collections.find(collection => collection.id === id)?.name ??
    t('export.range.allFavorites');

  if (collections.length === 0) {
    return null;
  }
  return (
    <View className="flex-row">
      <PickerField
        label={t('export.range.collection')}
        value={getName(collectionId)}
        icon={faChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isVisible={isOpen}
        title={t('export.range.collection')}
        values={[null, ...collections.map(collection => collection.id)]}
        value={collectionId}
        getLabel={getName}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
