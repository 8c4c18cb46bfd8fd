import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { MoodIcon } from '../../../components/MoodIcon';
import { MOODS } from '../../../constants/journal';
import { useJournalQuery } from '../../../hooks/journal/useJournalQuery';
import { FilterOptionRow } from './FilterOptionRow';
import { FilterSheet } from './FilterSheet';

const MOODS_BEST_FIRST = [...MOODS].reverse();

function MoodOptions({ filter, onToggle }) {
  const { t } = useTranslation();
  const { data: counts } = useJournalQuery('countByMood', filter);

  return (
    <ListGroup>
      {MOODS_BEST_FIRST.map(mood => (
        <FilterOptionRow
          key={mood}
          name={t(`moods.${mood}`)}
          leading={<MoodIcon mood={mood} size={32} isDecorative />}
          entryCount={counts?.[mood] ?? 0}
          isSelected={filter.moods.includes(mood)}
          onPress={() => onToggle('moods', mood)}
        />
      ))}
    </ListGroup>
  );
}

export function MoodFilterSheet({ filter, onChange, onToggle, ...sheetProps }) {
  const { t } = useTranslation();

  return (
    <FilterSheet
      title={t('filters.moodTitle')}
      canClear={filter.moods.length > 0}
      onClear={() => onChange({ moods: [] })}
      {...sheetProps}
    >
      <MoodOptions filter={filter} onToggle={onToggle} />
    </FilterSheet>
  );
}
