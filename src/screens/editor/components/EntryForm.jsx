import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { PhotoViewer } from '../../../components/journal/PhotoViewer';
import { TagPickerSheet } from '../../../components/journal/TagPickerSheet';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { Screen } from '../../../components/Screen';
import { MAX_PHOTO_COUNT } from '../../../constants/journal';
import { useToast } from '../../../context/FeedbackContext';
import { useDeleteEntry } from '../../../hooks/editor/useDeleteEntry';
import { useDraftPhotos } from '../../../hooks/editor/useDraftPhotos';
import { useEntryDraft } from '../../../hooks/editor/useEntryDraft';
import { useLeaveGuard } from '../../../hooks/editor/useLeaveGuard';
import { useSectionInputs } from '../../../hooks/editor/useSectionInputs';
import { BodySections } from './BodySections';
import { EditorHeader } from './EditorHeader';
import { EditorNotices } from './EditorNotices';
import { EditorToolbar } from './EditorToolbar';
import { EntryDateSheet } from './EntryDateSheet';
import { MoodPicker } from './MoodPicker';
import { PhotoGrid } from './PhotoGrid';
import { TagChips } from './TagChips';
import { TitleInput } from './TitleInput';

export function EntryForm(draftParams) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { draft, ...draftState } = useEntryDraft(draftParams);
  const { fields, fieldErrors, hasUnsavedFields } = draftState;
  const sectionInputs = useSectionInputs();
  const draftPhotos = useDraftPhotos(draft);
  const [sheetName, setSheetName] = useState(null);
  const [viewedPhotoIndex, setViewedPhotoIndex] = useState(null);
  useLeaveGuard(draft, hasUnsavedFields);

  const deleteEntry = useDeleteEntry(draft.id, {
    beforeDelete: draft.flush,
    async onDeleted() {
      await draft.discard();
      const { routes } = navigation.getState();
      navigation.pop(routes.at(-2).name === 'EntryReader' ? 2 : 1);
    },
  });

  function openSheet(name) {
    sectionInputs.dismissKeyboard();
    setSheetName(name);
  }

  function openPhotoSources() {
    if (fields.photos.length >= MAX_PHOTO_COUNT) {
      showToast({ message: t('errors.tooManyPhotos') });
    } else if (!draftPhotos.isAdding) {
      openSheet('photos');
    }
  }

  const getSheetProps = name => ({
    isVisible: sheetName === name,
    onClose: () => setSheetName(null),
  });

  return (
    <Screen>
      <EditorHeader
        draft={draft}
        draftState={draftState}
        onPressDate={() => openSheet('date')}
        onPressMore={() => openSheet('menu')}
      />
      <EditorNotices
        draft={draft}
        draftState={draftState}
        draftPhotos={draftPhotos}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerClassName="gap-4 px-5 pb-6 pt-3"
      >
        <TitleInput
          value={fields.title}
          error={fieldErrors.title}
          onChangeText={title => draft.setFields({ title })}
          onSubmit={sectionInputs.focusFirstSection}
        />
        <MoodPicker
          value={fields.mood}
          onChange={mood => draft.setFields({ mood })}
        />
        <BodySections
          sections={fields.sections}
          getInputProps={sectionInputs.getInputProps}
          onChangeHtml={draft.setSectionHtml}
        />
        <TagChips
          tags={fields.tags}
          onRemove={draft.toggleTag}
          onAdd={() => openSheet('tags')}
        />
        <PhotoGrid
          photos={fields.photos}
          isAdding={draftPhotos.isAdding}
          onAdd={openPhotoSources}
          onRemove={draftPhotos.removePhoto}
          onOpen={index => {
            sectionInputs.dismissKeyboard();
            setViewedPhotoIndex(index);
          }}
        />
      </ScrollView>
      <EditorToolbar
        formats={sectionInputs.formats}
        onCommand={sectionInputs.runCommand}
        onAddPhoto={openPhotoSources}
        onDone={() => navigation.goBack()}
      />

      <EntryDateSheet
        {...getSheetProps('date')}
        createdAt={fields.createdAt}
        onChange={createdAt => draft.setFields({ createdAt })}
      />
      <TagPickerSheet
        {...getSheetProps('tags')}
        title={t('editor.tags.title')}
        selectedTagIds={fields.tags.map(tag => tag.id)}
        onToggle={draft.toggleTag}
      />
      <ActionSheet
        {...getSheetProps('photos')}
        title={t('editor.photos.title')}
        actions={[
          {
            title: t('editor.photos.library'),
            icon: faImages,
            onPress: () => draftPhotos.addPhotos('library'),
          },
          {
            title: t('editor.photos.camera'),
            icon: faCamera,
            onPress: () => draftPhotos.addPhotos('camera'),
          },
        ]}
      />
      <ActionSheet
        {...getSheetProps('menu')}
        title={t('editor.menu')}
        actions={[
          {
            title: t('editor.date.change'),
            icon: faClock,
            onPress: () => openSheet('date'),
          },
          {
            title: t('deleteEntry.action'),
            icon: faTrash,
            tone: 'danger',
            onPress: deleteEntry,
          },
        ]}
      />
      {viewedPhotoIndex !== null && (
        <PhotoViewer
          photos={fields.photos}
          initialIndex={viewedPhotoIndex}
          onClose={() => setViewedPhotoIndex(null)}
        />
      )}
    </Screen>
  );
}
