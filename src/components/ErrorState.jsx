import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { useTranslation } from 'react-i18next';
import ErrorIllustration from '../../assets/art/illustrations/error.svg';
import OfflineIllustration from '../../assets/art/illustrations/offline.svg';
import { getErrorMessage } from '../localization/getErrorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, title, onRetry }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      Illustration={
        error.code === 'offline' ? OfflineIllustration : ErrorIllustration
      }
      title={title ?? t('errorState.title')}
      message={getErrorMessage(error)}
    >
      <Button
        label={t('common.retry')}
        icon={faRotateRight}
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}
