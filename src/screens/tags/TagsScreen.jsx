import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyJournalIllustration from '../../../assets/art/illustrations/empty-journal.svg';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { PromptSheet } from '../../components/overlays/PromptSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { MAX_TAG_NAME_LENGTH } from '../../constants/journal';
import { useTagActions } from '../../hooks/journal/useTagActions';
import { useTags } from '../../hooks/journal/useTags';
import { TagCountList } from './components/TagCountList';
import { TagOptions } from './components/TagOptions';

export function TagsScreen() {
  const { t } = useTranslation();
  const { data: tags = [], isSuccess, error, refetch } = useTags();
  const actions = useTagActions();
  const [sheetName, setSheetName] = useState(null);
  const [tagId, setTagId] = useState(null);
  const tag = tags.find(({ id }) => id === tagId);
  const closeSheet = () => setSheetName(null);
  const nameFieldProps = {
    label: t('tagManager.name'),
    characterLimit: MAX_TAG_NAME_LENGTH,
    onClose: closeSheet,
  };

  function openOptions({ id }) {
    setTagId(id);
    setSheetName('options');
  }

  function mergeInto(target) {
    closeSheet();
    actions.mergeTags(tag, target);
  }

  return (
    <Screen>
      <ScreenHeader title={t('tagManager.title')}>
        {tags.length > 0 && (
          <IconButton
            icon={faPlus}
            label={t('tagManager.create')}
            onPress={() => setSheetName('create')}
          />
        )}
      </ScreenHeader>
      <ScreenScrollView>
        {error && <ErrorState error={error} onRetry={refetch} />}
        {isSuccess && tags.length > 0 && (
          <TagCountList tags={tags} onSelect={openOptions} />
        )}
        {isSuccess && tags.length === 0 && (
          <EmptyState
            Illustration={EmptyJournalIllustration}
            title={t('tagManager.emptyTitle')}
            message={t('tagManager.emptyMessage')}
          >
            <Button
              label={t('tagManager.create')}
              icon={faPlus}
              onPress={() => setSheetName('create')}
            />
          </EmptyState>
        )}
      </ScreenScrollView>

      <BottomSheet
        isVisible={sheetName === 'options' && tag !== undefined}
        title={tag?.name}
        onClose={closeSheet}
      >
        <TagOptions
          tag={tag}
          canMerge={tags.length > 1}
          onColorChange={color => actions.setTagColor(tag, color)}
          onRename={() => setSheetName('rename')}
          onMerge={() => setSheetName('merge')}
          onDelete={() => {
            closeSheet();
            actions.deleteTag(tag);
          }}
        />
      </BottomSheet>
      <BottomSheet
        isVisible={sheetName === 'merge' && tag !== undefined}
        title={t('tagManager.mergeTitle', { name: tag?.name })}
        onClose={closeSheet}
      >
        <TagCountList
          tags={tags.filter(other => other !== tag)}
          onSelect={mergeInto}
        />
      </BottomSheet>
      <PromptSheet
        isVisible={sheetName === 'rename' && tag !== undefined}
        title={t('tagManager.renameTitle')}
        initialValue={tag?.name}
        onSubmit={name => actions.renameTag(tag, name)}
        {...nameFieldProps}
      />
      <PromptSheet
        isVisible={sheetName === 'create'}
        title={t('tagManager.create')}
        submitLabel={t('tagManager.createAction')}
        onSubmit={actions.createTag}
        {...nameFieldProps}
      />
    </Screen>
  );
}
