import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../../components/ErrorState';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { useServices } from '../../../context/ServicesContext';

/** Retry refetches every journal query, because they tend to fail together. */
export function LoadError({ error }) {
  const { t } = useTranslation();
  const { changes } = useServices();

  return (
    <ScreenScrollView>
      <ErrorState
        title={t('journal.loadError')}
        error={error}
        onRetry={() => changes.publish('journal', { source: 'device' })}
      />
    </ScreenScrollView>
  );
}
