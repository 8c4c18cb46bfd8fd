import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollectionActions } from '../../hooks/favorites/useCollectionActions';
import { useCollections } from '../../hooks/favorites/useCollections';
import { useJournalQuery } from '../../hooks/journal/useJournalQuery';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorState } from '../ErrorState';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { BottomSheet } from '../overlays/BottomSheet';
import { SelectionMark } from '../SelectionMark';
import { CollectionCover } from './CollectionCover';
import { CollectionNameSheet } from './CollectionNameSheet';

/**
 * Puts `selection` into collections. With `onAdded`, one tap adds it and
 * closes the sheet. Without, the selection is one entry, and each row is a
 * checkbox for its membership.
 */
export function CollectionPickerSheet({
  isVisible,
  onClose,
  selection,
  onAdded,
}) {
  const { t } = useTranslation();
  const [isNaming, setIsNaming] = useState(false);
  const { addEntries, removeEntries } = useCollectionActions();
  const {
    data: collections,
    error,
    refetch,
  } = useCollections({ enabled: isVisible });
  const isChecklist = !onAdded;
  const { data: entry } = useJournalQuery(
    'getEntry',
    isChecklist ? selection.entryIds[0] : null,
    { enabled: isVisible && isChecklist },
  );
  const isMemberOf = ({ id }) => Boolean(entry?.collectionIds.includes(id));

  function selectCollection(collection) {
    if (!isChecklist) {
      addEntries(collection, selection, onAdded);
      onClose();
    } else if (isMemberOf(collection)) {
      removeEntries(collection, selection);
    } else {
      addEntries(collection, selection);
    }
  }

  const getCheckboxProps = collection => ({
    role: 'checkbox',
    'aria-checked': isMemberOf(collection),
    trailing: <SelectionMark isSelected={isMemberOf(collection)} />,
  });

  return (
    <>
      <BottomSheet
        isVisible={isVisible}
        onClose={onClose}
        title={t('collections.addTo')}
        footer={
          <Button
            label={t('collections.new')}
            icon={faPlus}
            variant="tonal"
            onPress={() => setIsNaming(true)}
          />
        }
      >
        {error && <ErrorState error={error} onRetry={refetch} />}
        {collections?.length === 0 && (
          <AppText color="textSecondary">{t('collections.hint')}</AppText>
        )}
        {collections?.length > 0 && (
          <ListGroup dividerInset={72}>
            {collections.map(collection => (
              <ListRow
                key={collection.id}
                title={collection.name}
                subtitle={t('common.entryCount', {
                  count: collection.entryCount,
                })}
                leading={
                  <CollectionCover
                    collection={collection}
                    className="h-11 w-11 rounded-tile"
                  />
                }
                onPress={() => selectCollection(collection)}
                {...(isChecklist && getCheckboxProps(collection))}
              />
            ))}
          </ListGroup>
        )}
      </BottomSheet>
      <CollectionNameSheet
        isVisible={isNaming}
        onClose={() => setIsNaming(false)}
        onCreated={selectCollection}
      />
    </>
  );
}
