import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { PhotoImage } from '../../../components/journal/PhotoImage';
import { PhotoViewer } from '../../../components/journal/PhotoViewer';
import { Touchable } from '../../../components/Touchable';
import { usePlatform } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';

// Keeps the light status bar readable over a bright photo.
const SHADE_STYLE = { position: 'absolute', width: '100%', height: 96 };

export function PhotoHeader({ photos, height }) {
  const { t } = useTranslation();
  const { Gradient } = usePlatform().views;
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewedIndex, setViewedIndex] = useState(null);
  const total = photos.length;

  return (
    <View style={{ height }}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('photoViewer.open', { number: index + 1, total })}
            style={{ width, height }}
            onPress={() => setViewedIndex(index)}
          >
            {Math.abs(index - pageIndex) <= 1 && (
              <PhotoImage photo={photo} className="flex-1" />
            )}
          </Touchable>
        ))}
      </ScrollView>
      <Gradient
        colors={[`${colors.scrim}59`, `${colors.scrim}00`]}
        style={SHADE_STYLE}
      />
      {total > 1 && (
        <View
          className="absolute bottom-9 flex-row gap-1.5 self-center rounded-pill bg-scrim/30 p-1.5"
          style={{ pointerEvents: 'none' }}
        >
          {photos.map((photo, index) => (
            <View
              key={photo.id}
              className={`h-1.5 w-1.5 rounded-pill ${index === pageIndex ? 'bg-white' : 'bg-white/50'}`}
            />
          ))}
        </View>
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}
