import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { PHOTO_WARNING_COUNT } from '../../constants/export';
import { useConfirm } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';
import { useExportOptions } from '../../hooks/export/useExportOptions';
import { useExportRun, useShareExport } from '../../hooks/export/useExportRun';
import { useBackHandler } from '../../hooks/useBackHandler';
import { ExportFailure } from './components/ExportFailure';
import { ExportForm } from './components/ExportForm';
import { ExportProgress } from './components/ExportProgress';
import { ExportResult } from './components/ExportResult';

export function ExportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { platform, lock } = useServices();
  const confirm = useConfirm();
  const options = useExportOptions(route.params?.collectionId);
  const { mutate: share } = useShareExport();
  const { run, start, reset } = useExportRun({ onFinish: presentResult });
  const { range, format, styleId, counts } = options;

  useBackHandler(run.status === 'running', reset);

  const openPreview = result => navigation.navigate('PdfPreview', { result });
  const startExport = () => start({ range, format, styleId });

  function presentResult(result) {
    // The share sheet is a system view, so it would cover the Lock Gate.
    const isAttended =
      platform.appState.getState() === 'active' &&
      lock.getState() === 'unlocked';
    // A report of skipped photos is read before the file leaves.
    if (isAttended && result.incompleteEntries.length === 0) {
      (result.volumePaths ? openPreview : share)(result);
    }
  }

  async function confirmAndStart() {
    const { photoCount } = counts.data;
    const isConfirmed =
      format === 'text' ||
      photoCount <= PHOTO_WARNING_COUNT ||
      (await confirm({
        title: t('export.sizeWarning.title'),
        message: t('export.sizeWarning.message', { count: photoCount }),
        confirmLabel: t('export.sizeWarning.confirm'),
      }));
    if (isConfirmed) {
      startExport();
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('export.title')} />
      {run.status === 'idle' && (
        <ExportForm options={options} onSubmit={confirmAndStart} />
      )}
      {run.status === 'running' && (
        <ExportProgress progress={run.progress} onCancel={reset} />
      )}
      {run.status === 'failed' && (
        <ExportFailure error={run.error} onRetry={startExport} onBack={reset} />
      )}
      {run.status === 'finished' && (
        <ExportResult
          result={run.result}
          onShare={() => share(run.result)}
          onPreview={() => openPreview(run.result)}
          onDone={reset}
        />
      )}
    </Screen>
  );
}
