import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faMagnifyingGlassPlus } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassPlus';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { usePhotoGestures } from '../../hooks/reader/usePhotoGestures';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useBottomInset } from '../../hooks/useBottomInset';
import { AppText } from '../AppText';
import { FocusedStatusBar } from '../FocusedStatusBar';
import { IconButton } from '../IconButton';
import { Overlay } from '../overlays/Overlay';
import { PhotoImage } from './PhotoImage';

const CONTROL_ROW_CLASS =
  'absolute inset-x-4 flex-row items-center justify-between';

function PhotoPager({ photos, initialIndex, onClose }) {
  const { t } = useTranslation();
  const { width, height } = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [requestedIndex, setIndex] = useState(initialIndex);
  const total = photos.length;
  // Sync can remove a photo while the viewer is open.
  const index = Math.min(requestedIndex, total - 1);
  const { gesture, toggleZoom, pagerStyle, zoomStyle } = usePhotoGestures({
    photos,
    index,
    width,
    height,
    onPage: setIndex,
  });

  function renderPage(photo, photoIndex) {
    const isCurrent = photoIndex === index;
    return (
      <View
        key={photo.id}
        aria-hidden={!isCurrent}
        className="absolute inset-y-0 overflow-hidden"
        style={{ left: photoIndex * width, width }}
      >
        <Animated.View style={zoomStyle}>
          <PhotoImage
            photo={photo}
            resizeMode="contain"
            label={t('photoViewer.photo', { number: photoIndex + 1, total })}
            style={{ width, height }}
          />
        </Animated.View>
      </View>
    );
  }

  return (
    <View
      role="dialog"
      aria-label={t('photoViewer.title')}
      onAccessibilityEscape={onClose}
      className="flex-1 overflow-hidden bg-scrim"
    >
      <FocusedStatusBar barStyle="light-content" />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <Animated.View style={[{ flex: 1 }, pagerStyle]}>
            {photos.map(
              (photo, photoIndex) =>
                Math.abs(photoIndex - index) <= 1 &&
                renderPage(photo, photoIndex),
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <View className={CONTROL_ROW_CLASS} style={{ top: top + 4 }}>
        <IconButton
          icon={faXmark}
          variant="scrim"
          label={t('common.close')}
          onPress={onClose}
        />
        <IconButton
          icon={faMagnifyingGlassPlus}
          variant="scrim"
          label={t('photoViewer.zoom')}
          onPress={toggleZoom}
        />
      </View>
      {total > 1 && (
        <View className={CONTROL_ROW_CLASS} style={{ bottom: bottomInset }}>
          <IconButton
            icon={faChevronLeft}
            variant="scrim"
            label={t('photoViewer.previous')}
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <View className="rounded-pill bg-scrim/70 px-3 py-1.5">
            <AppText variant="label" color="white" aria-live="polite">
              {t('photoViewer.position', { number: index + 1, total })}
            </AppText>
          </View>
          <IconButton
            icon={faChevronRight}
            variant="scrim"
            label={t('photoViewer.next')}
            disabled={index === total - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

/** Shows `photos` full screen for as long as it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }) {
  useBackHandler(true, onClose);

  return (
    <Overlay>
      <PhotoPager
        photos={photos}
        initialIndex={initialIndex}
        onClose={() => onClose()}
      />
    </Overlay>
  );
}
