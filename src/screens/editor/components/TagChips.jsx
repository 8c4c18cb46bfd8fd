import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { TagDot } from '../../../components/journal/TagDot';

export function TagChips({ tags, onRemove, onAdd }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-2.5">
      {tags.map(tag => (
        <Chip
          key={tag.id}
          label={tag.name}
          aria-label={t('editor.tags.remove', { name: tag.name })}
          leading={<TagDot color={tag.color} />}
          trailingIcon={faXmark}
          onPress={() => onRemove(tag)}
        />
      ))}
      <Chip
        variant="tonal"
        icon={faPlus}
        label={t('editor.tags.add')}
        onPress={onAdd}
      />
    </View>
  );
}
