import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { useTranslation } from 'react-i18next';
import ExportIllustration from '../../../../assets/art/illustrations/export.svg';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { formatEntryDate } from '../../../domain/journal/entryDate';
import { getEntryTitle } from '../../../localization/getEntryTitle';

function SkippedPhotosBanner({ result }) {
  const { t } = useTranslation();
  const { missingPhotoCount, remotePhotoCount, incompleteEntries } = result;
  const entryLabels = incompleteEntries.map(entry =>
    t('export.result.incompleteEntry', {
      title: getEntryTitle(entry),
      date: formatEntryDate(entry.createdAt, 'd MMM yyyy'),
    }),
  );
  const sentences = [
    missingPhotoCount > 0 &&
      t('export.result.missingPhotos', { count: missingPhotoCount }),
    remotePhotoCount > 0 &&
      t('export.result.remotePhotos', { count: remotePhotoCount }),
    t('export.result.incompleteEntries', { entries: entryLabels.join(', ') }),
  ];
  return <Banner tone="danger" message={sentences.filter(Boolean).join(' ')} />;
}

export function ExportResult({ result, onShare, onPreview, onDone }) {
  const { t } = useTranslation();
  const { entryCount, photoCount, volumePaths } = result;
  const summary = [
    t('common.entryCount', { count: entryCount }),
    photoCount > 0 && t('export.photoCount', { count: photoCount }),
    volumePaths?.length > 1 &&
      t('export.volumeCount', { count: volumePaths.length }),
  ];

  return (
    <ScreenScrollView
      footer={
        <>
          <Button
            icon={faArrowUpFromBracket}
            label={t('common.share')}
            onPress={onShare}
          />
          <Button
            variant="text"
            size="medium"
            label={t('common.done')}
            onPress={() => onDone()}
          />
        </>
      }
    >
      {result.incompleteEntries.length > 0 && (
        <SkippedPhotosBanner result={result} />
      )}
      <EmptyState
        Illustration={ExportIllustration}
        title={t('export.result.title')}
        message={summary.filter(Boolean).join(' · ')}
      >
        <AppText variant="caption" color="textMuted" className="text-center">
          {result.name}
        </AppText>
        {volumePaths && (
          <Button
            variant="tonal"
            size="medium"
            icon={faBookOpen}
            label={t('export.result.preview')}
            onPress={onPreview}
          />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}
