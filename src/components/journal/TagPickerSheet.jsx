import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_TAG_NAME_LENGTH } from '../../constants/journal';
import { useTagSuggestions } from '../../hooks/editor/useTagSuggestions';
import { getErrorMessage } from '../../localization/getErrorMessage';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { BottomSheet } from '../overlays/BottomSheet';
import { TextField } from '../TextField';
import { TagDot } from './TagDot';

function TagPicker({ selectedTagIds, onToggle, onClose, footer }) {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const { suggestions, isNewName, hasNoTags, creation } =
    useTagSuggestions(name);
  const hasName = name.trim() !== '';

  function changeName(text) {
    setName(text);
    creation.reset();
  }

  function addTypedTag(onAdded) {
    if (hasName && !creation.isPending) {
      creation.mutate(undefined, {
        onSuccess(tag) {
          if (!selectedTagIds.includes(tag.id)) {
            onToggle(tag);
          }
          setName(typedName => (typedName === name ? '' : typedName));
          onAdded?.();
        },
      });
    }
  }

  return (
    <>
      <TextField
        label={t('tagPicker.field')}
        icon={faTag}
        value={name}
        characterLimit={MAX_TAG_NAME_LENGTH}
        error={creation.error && getErrorMessage(creation.error)}
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={changeName}
        onSubmitEditing={() => addTypedTag()}
      />
      <View className="min-h-20 flex-row flex-wrap content-start gap-x-2 gap-y-2.5 pt-1">
        {isNewName && (
          <Chip
            variant="tonal"
            icon={faPlus}
            label={t('tagPicker.create', { name: name.trim() })}
            onPress={() => addTypedTag()}
          />
        )}
        {suggestions.map(tag => {
          const isSelected = selectedTagIds.includes(tag.id);
          return (
            <Chip
              key={tag.id}
              role="checkbox"
              aria-checked={isSelected}
              label={tag.name}
              variant={isSelected ? 'selected' : 'outline'}
              icon={isSelected ? faCheck : undefined}
              leading={isSelected ? null : <TagDot color={tag.color} />}
              onPress={() => {
                onToggle(tag);
                changeName('');
              }}
            />
          );
        })}
        {hasNoTags && !hasName && (
          <AppText color="textSecondary" className="shrink">
            {t('tagPicker.empty')}
          </AppText>
        )}
      </View>
      {footer ?? (
        <Button
          label={t('common.done')}
          onPress={() => (hasName ? addTypedTag(onClose) : onClose())}
        />
      )}
    </>
  );
}

/**
 * Finds, creates and selects tags. `footer` replaces the Done button, which
 * also adds a name that is typed but not yet submitted.
 */
export function TagPickerSheet({ isVisible, title, ...pickerProps }) {
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={pickerProps.onClose}
    >
      <TagPicker {...pickerProps} />
    </BottomSheet>
  );
}
