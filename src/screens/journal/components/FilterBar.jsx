import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { formatMonth } from '../../../domain/journal/months';
import { useTags } from '../../../hooks/journal/useTags';

const SHEET_NAMES = ['tag', 'mood', 'month'];
// Keeps the remove mark of a long tag name in view.
const MAX_ACTIVE_CHIP_WIDTH = 180;

function ActiveChip({ label, onRemove }) {
  const { t } = useTranslation();

  return (
    <Chip
      variant="selected"
      label={label}
      aria-label={t('filters.remove', { name: label })}
      trailingIcon={faXmark}
      style={{ maxWidth: MAX_ACTIVE_CHIP_WIDTH }}
      onPress={onRemove}
    />
  );
}

/** Active filters come first, as removable chips, so they are always in view. */
export function FilterBar({ filter, onChange, onToggle, onOpenSheet }) {
  const { t } = useTranslation();
  const { data: tags = [] } = useTags();
  const selectedTags = tags.filter(tag => filter.tagIds.includes(tag.id));
  const scrollRef = useRef(null);

  useEffect(() => {
    scrollRef.current.scrollTo({ x: 0 });
  }, [filter.tagIds, filter.moods, filter.month]);

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5 py-2.5"
      >
        <Chip
          label={t('filters.favorites')}
          aria-label={
            filter.favorite
              ? t('filters.remove', { name: t('filters.favorites') })
              : undefined
          }
          icon={faHeart}
          trailingIcon={filter.favorite ? faXmark : undefined}
          variant={filter.favorite ? 'selected' : 'outline'}
          onPress={() => onChange({ favorite: !filter.favorite })}
        />
        {selectedTags.map(tag => (
          <ActiveChip
            key={tag.id}
            label={tag.name}
            onRemove={() => onToggle('tagIds', tag.id)}
          />
        ))}
        {filter.moods.map(mood => (
          <ActiveChip
            key={mood}
            label={t(`moods.${mood}`)}
            onRemove={() => onToggle('moods', mood)}
          />
        ))}
        {filter.month && (
          <ActiveChip
            label={formatMonth(filter.month, 'MMM yyyy')}
            onRemove={() => onChange({ month: null })}
          />
        )}
        {SHEET_NAMES.map(name => (
          <Chip
            key={name}
            label={t(`filters.${name}`)}
            trailingIcon={faChevronDown}
            onPress={() => onOpenSheet(name)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
