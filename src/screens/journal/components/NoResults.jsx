import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import { useTranslation } from 'react-i18next';
import NoResultsIllustration from '../../../../assets/art/illustrations/no-results.svg';
import { Button } from '../../../components/Button';
import { formatMonth, getMonthYear } from '../../../domain/journal/months';
import { EMPTY_FILTER } from '../../../hooks/journal/useJournalFilter';
import { useJournalQuery } from '../../../hooks/journal/useJournalQuery';
import { useToday } from '../../../hooks/journal/useToday';
import { ResultNotice } from './ResultNotice';

function getTitle({ month, query }, today, t) {
  if (month) {
    const isThisYear = getMonthYear(month) === getMonthYear(today);
    return t('noResults.titleInMonth', {
      month: formatMonth(month, isThisYear ? 'MMMM' : 'MMMM yyyy'),
    });
  }
  return query ? t('noResults.titleForQuery', { query }) : t('noResults.title');
}

/** Offers a corrected spelling, and each filter whose removal finds entries. */
export function NoResults({ filter, hasIllustration = true, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const { data, isPending } = useJournalQuery('getSearchSuggestions', filter);
  const { spelling, relaxations = [] } = data ?? {};
  const options = relaxations.filter(
    ({ filterName }) => filterName !== 'query',
  );
  const messageKey = filter.query
    ? 'noResults.messageForQuery'
    : 'noResults.message';

  return (
    <ResultNotice
      Illustration={hasIllustration ? NoResultsIllustration : null}
      title={getTitle(filter, today, t)}
      message={t(
        options.length > 0 ? 'noResults.messageWithAlternatives' : messageKey,
      )}
    >
      {spelling && (
        <Button
          label={t('noResults.suggestion', { query: spelling.query })}
          icon={faWandMagicSparkles}
          size="medium"
          onPress={() => onChange({ query: spelling.query })}
        />
      )}
      {options.map(({ filterName, entryCount }, index) => (
        <Button
          key={filterName}
          label={t(`noResults.without.${filterName}`, { count: entryCount })}
          variant={index === 0 && !spelling ? 'primary' : 'tonal'}
          size="medium"
          onPress={() => onChange({ [filterName]: EMPTY_FILTER[filterName] })}
        />
      ))}
      {!isPending && !spelling && options.length === 0 && (
        <Button
          label={t('noResults.clear')}
          variant="tonal"
          size="medium"
          onPress={() => onChange(EMPTY_FILTER)}
        />
      )}
    </ResultNotice>
  );
}
