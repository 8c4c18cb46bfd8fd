import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { ScreenScrollView } from '../../../components/ScreenScrollView';

export function ExportFailure({ error, onRetry, onBack }) {
  const { t } = useTranslation();

  return (
    <ScreenScrollView
      footer={
        <Button
          variant="text"
          label={t('export.failure.changeOptions')}
          onPress={() => onBack()}
        />
      }
    >
      <ErrorState
        error={error}
        title={t('export.failure.title')}
        onRetry={onRetry}
      />
    </ScreenScrollView>
  );
}
