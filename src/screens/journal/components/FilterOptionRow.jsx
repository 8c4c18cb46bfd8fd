import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { SelectionMark } from '../../../components/SelectionMark';

export function FilterOptionRow({ name, entryCount, isSelected, ...rowProps }) {
  const { t, i18n } = useTranslation();
  const entries = t('common.entryCount', { count: entryCount });

  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('filters.option', { name, entries })}
      title={name}
      value={entryCount.toLocaleString(i18n.language)}
      trailing={<SelectionMark isSelected={isSelected} />}
      {...rowProps}
    />
  );
}
