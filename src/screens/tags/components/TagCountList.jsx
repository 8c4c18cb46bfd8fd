import { useTranslation } from 'react-i18next';
import { TagDot } from '../../../components/journal/TagDot';
import { TagOptionList } from '../../../components/journal/TagOptionList';
import { ListRow } from '../../../components/ListRow';

export function TagCountList({ tags, onSelect }) {
  const { t } = useTranslation();

  function renderTag(tag) {
    const entries = t('common.entryCount', { count: tag.entryCount });
    return (
      <ListRow
        key={tag.id}
        aria-label={t('filters.option', { name: tag.name, entries })}
        title={tag.name}
        leading={<TagDot color={tag.color} size={10} />}
        value={entries}
        onPress={() => onSelect(tag)}
      />
    );
  }

  return <TagOptionList tags={tags} renderTag={renderTag} />;
}
