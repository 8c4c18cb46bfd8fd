import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ErrorState } from '../../../components/ErrorState';
import { IconButton } from '../../../components/IconButton';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { usePlatform } from '../../../context/ServicesContext';

/** A PDF's pages, with buttons that do what a swipe does. */
export function PdfPager({ path }) {
  const { t } = useTranslation();
  const { PdfViewer } = usePlatform().views;
  const viewerRef = useRef(null);
  const [position, setPosition] = useState({ pageNumber: 0, pageCount: 0 });
  const [error, setError] = useState(null);
  const { pageNumber, pageCount } = position;

  if (error) {
    return (
      <ScreenScrollView>
        <ErrorState
          error={error}
          title={t('export.preview.errorTitle')}
          onRetry={() => setError(null)}
        />
      </ScreenScrollView>
    );
  }
  return (
    <>
      <View className="flex-1 bg-surface-muted p-3">
        <PdfViewer
          ref={viewerRef}
          path={path}
          label={t('export.preview.label')}
          onPageChange={setPosition}
          onError={setError}
        />
      </View>
      <View className="flex-row items-center px-5 py-1">
        <IconButton
          icon={faChevronLeft}
          iconSize={16}
          label={t('export.preview.previousPage')}
          disabled={pageNumber <= 1}
          onPress={() => viewerRef.current.setPage(pageNumber - 1)}
        />
        <AppText
          variant="label"
          color="textSecondary"
          aria-live="polite"
          className="flex-1 text-center"
        >
          {pageCount > 0 ? t('export.preview.page', position) : ''}
        </AppText>
        <IconButton
          icon={faChevronRight}
          iconSize={16}
          label={t('export.preview.nextPage')}
          disabled={pageNumber >= pageCount}
          onPress={() => viewerRef.current.setPage(pageNumber + 1)}
        />
      </View>
    </>
  );
}
