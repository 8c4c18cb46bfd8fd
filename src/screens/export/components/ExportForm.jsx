import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ExportIllustration from '../../../../assets/art/illustrations/export.svg';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { FormatSection } from './FormatSection';
import { RangeSection } from './RangeSection';
import { StyleSection } from './StyleSection';

/** `options` comes from useExportOptions. */
export function ExportForm({ options, onSubmit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { range, format, counts } = options;

  if (counts.error) {
    return (
      <ScreenScrollView>
        <ErrorState error={counts.error} onRetry={counts.refetch} />
      </ScreenScrollView>
    );
  }
  if (!counts.data) {
    return null;
  }

  const { entryCount } = counts.data;
  const isEmpty = entryCount === 0 && !counts.isPlaceholderData;
  if (isEmpty && range.type === 'all') {
    return (
      <ScreenScrollView>
        <EmptyState
          Illustration={ExportIllustration}
          title={t('export.empty.title')}
          message={t('export.empty.message')}
        >
          <Button
            label={t('export.empty.action')}
            onPress={() => navigation.navigate('EntryEditor', {})}
          />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  return (
    <ScreenScrollView
      footer={
        <Button
          icon={entryCount > 0 ? faArrowUpFromBracket : undefined}
          label={
            entryCount > 0
              ? t('export.submit', { count: entryCount })
              : t('export.nothingToExport')
          }
          disabled={entryCount === 0}
          onPress={() => onSubmit()}
        />
      }
    >
      <RangeSection
        range={range}
        isEmpty={isEmpty}
        onChange={options.setRange}
      />
      <FormatSection format={format} onChange={options.setFormat} />
      {format === 'pdf' && (
        <StyleSection
          range={range}
          styleId={options.styleId}
          onChange={options.setStyleId}
        />
      )}
    </ScreenScrollView>
  );
}
