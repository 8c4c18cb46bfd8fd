import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TagDot } from '../../../components/journal/TagDot';
import { TagOptionList } from '../../../components/journal/TagOptionList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useJournalQuery } from '../../../hooks/journal/useJournalQuery';
import { useTags } from '../../../hooks/journal/useTags';
import { FilterOptionRow } from './FilterOptionRow';
import { FilterSheet } from './FilterSheet';

function TagOptions({ tags, filter, onChange, onToggle }) {
  const { t } = useTranslation();
  const { data: counts } = useJournalQuery('countByTag', filter);

  return (
    <>
      <View className="flex-row items-center gap-3">
        <AppText
          color="textSecondary"
          className="flex-1"
          maxFontSizeMultiplier={1.3}
        >
          {t('filters.tagMatch')}
        </AppText>
        <SegmentedControl
          className="w-[136px]"
          label={t('filters.tagMatch')}
          value={filter.tagMatch}
          options={['any', 'all'].map(value => ({
            value,
            label: t(`filters.${value}`),
          }))}
          onChange={tagMatch => onChange({ tagMatch })}
        />
      </View>
      <TagOptionList
        tags={tags}
        renderTag={tag => (
          <FilterOptionRow
            key={tag.id}
            name={tag.name}
            leading={<TagDot color={tag.color} size={10} />}
            entryCount={counts?.[tag.id] ?? 0}
            isSelected={filter.tagIds.includes(tag.id)}
            onPress={() => onToggle('tagIds', tag.id)}
          />
        )}
      />
    </>
  );
}

export function TagFilterSheet({ filter, onChange, onToggle, ...sheetProps }) {
  const { t } = useTranslation();
  const { data: tags = [] } = useTags();

  return (
    <FilterSheet
      title={t('filters.tagTitle')}
      canClear={filter.tagIds.length > 0}
      onClear={() => onChange({ tagIds: [] })}
      {...sheetProps}
    >
      {tags.length > 0 ? (
        <TagOptions
          tags={tags}
          filter={filter}
          onChange={onChange}
          onToggle={onToggle}
        />
      ) : (
        <AppText color="textSecondary">{t('tagManager.emptyMessage')}</AppText>
      )}
    </FilterSheet>
  );
}
