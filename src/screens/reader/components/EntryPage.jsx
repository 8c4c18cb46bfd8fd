import { faFolderPlus } from '@fortawesome/free-solid-svg-icons/faFolderPlus';
import { faNoteSticky } from '@fortawesome/free-solid-svg-icons/faNoteSticky';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomFade } from '../../../components/BottomFade';
import { CollectionPickerSheet } from '../../../components/journal/CollectionPickerSheet';
import { FavoriteNoteSheet } from '../../../components/journal/FavoriteNoteSheet';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { useDeleteEntry } from '../../../hooks/editor/useDeleteEntry';
import { EntryScrollView } from './EntryScrollView';
import { ReaderToolbar } from './ReaderToolbar';

/** `paging` is `{ previousId, nextId, onOpen }`. */
export function EntryPage({ entry, query, paging }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState(null);
  const deleteEntry = useDeleteEntry(entry.id, {
    onDeleted: () => navigation.goBack(),
  });

  const getSheetProps = name => ({
    isVisible: sheetName === name,
    onClose: () => setSheetName(null),
  });

  return (
    <>
      {/* The key resets the scroll position and the photo page. */}
      <EntryScrollView
        key={entry.id}
        entry={entry}
        query={query}
        paging={paging}
        onPressMore={() => setSheetName('menu')}
        onEditNote={() => setSheetName('note')}
      />
      <BottomFade />
      <ReaderToolbar
        entry={entry}
        paging={paging}
        onAddToCollection={() => setSheetName('collections')}
      />
      <CollectionPickerSheet
        {...getSheetProps('collections')}
        selection={{ entryIds: [entry.id] }}
      />
      <FavoriteNoteSheet {...getSheetProps('note')} entry={entry} />
      <ActionSheet
        {...getSheetProps('menu')}
        title={t('editor.menu')}
        actions={[
          {
            title: t(entry.note ? 'reader.editNote' : 'reader.addNote'),
            icon: faNoteSticky,
            onPress: () => setSheetName('note'),
          },
          {
            title: t('reader.addToCollection'),
            icon: faFolderPlus,
            onPress: () => setSheetName('collections'),
          },
          {
            title: t('deleteEntry.action'),
            icon: faTrash,
            tone: 'danger',
            onPress: deleteEntry,
          },
        ]}
      />
    </>
  );
}
