import { useTranslation } from 'react-i18next';
import ExportIllustration from '../../../../assets/art/illustrations/export.svg';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { ScreenScrollView } from '../../../components/ScreenScrollView';

// The part of the bar that comes before packing.
const WRITING_FRACTION = 0.85;

function getOverallFraction({ phase, phaseFraction }) {
  return phase === 'packing'
    ? WRITING_FRACTION + (1 - WRITING_FRACTION) * phaseFraction
    : WRITING_FRACTION * phaseFraction;
}

/** `progress` is null until the first entry is written. */
export function ExportProgress({ progress, onCancel }) {
  const { t } = useTranslation();

  return (
    <ScreenScrollView
      footer={
        <Button
          variant="outline"
          label={t('common.cancel')}
          onPress={() => onCancel()}
        />
      }
    >
      <EmptyState
        Illustration={ExportIllustration}
        title={t('export.progress.title')}
        message={t(`export.progress.${progress?.phase ?? 'starting'}`, {
          ...progress,
        })}
      >
        <ProgressBar
          progress={progress ? getOverallFraction(progress) : 0}
          label={t('export.progress.label')}
          height={8}
          className="w-60"
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
