import { useTranslation } from 'react-i18next';
import { FULLY_GROWN_COLOR } from '../../constants/garden';
import { getGrowthProgress, isFullyGrown } from '../../domain/island/growth';
import { ProgressBar } from '../ProgressBar';

export function GrowthBar({ plant, height = 4, className }) {
  const { t } = useTranslation();

  return (
    <ProgressBar
      label={t('garden.growth')}
      progress={getGrowthProgress(plant)}
      color={isFullyGrown(plant) ? FULLY_GROWN_COLOR : 'primary'}
      height={height}
      className={className}
    />
  );
}
