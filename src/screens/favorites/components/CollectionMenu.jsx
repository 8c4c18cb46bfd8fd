import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faUpDown } from '@fortawesome/free-solid-svg-icons/faUpDown';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CollectionNameSheet } from '../../../components/journal/CollectionNameSheet';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { useCollectionActions } from '../../../hooks/favorites/useCollectionActions';

export function CollectionMenu({
  collection,
  onArrange,
  onChangeCover,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteCollection } = useCollectionActions();
  const [isRenaming, setIsRenaming] = useState(false);
  const hasEntries = collection.entryCount > 0;

  const actions = [
    hasEntries && {
      title: t('collections.arrange'),
      icon: faUpDown,
      onPress: onArrange,
    },
    {
      title: t('collections.rename'),
      icon: faPen,
      onPress: () => setIsRenaming(true),
    },
    {
      title: t('collections.cover.change'),
      icon: faImage,
      onPress: onChangeCover,
    },
    hasEntries && {
      title: t('collections.export'),
      icon: faArrowUpFromBracket,
      onPress: () =>
        navigation.navigate('Export', { collectionId: collection.id }),
    },
    {
      title: t('collections.delete'),
      icon: faTrash,
      tone: 'danger',
      onPress: () => deleteCollection(collection, () => navigation.goBack()),
    },
  ];

  return (
    <>
      <ActionSheet
        title={collection.name}
        actions={actions.filter(Boolean)}
        {...sheetProps}
      />
      <CollectionNameSheet
        collection={collection}
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
