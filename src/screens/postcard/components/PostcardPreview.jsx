import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IslandThumbnail } from '../../../components/island/IslandThumbnail';
import { useTheme } from '../../../context/ThemeContext';
import {
  getCaptionFontSize,
  POSTCARD_ASPECT_RATIO,
  POSTCARD_SIZE_PX,
} from '../../../domain/island/postcard';
import { DateStamp } from './DateStamp';

const DESIGN_WIDTH = 350;

/**
 * The postcard, shown `width` wide. It is laid out at its full pixel size and
 * scaled down for display, because Android captures a view at its laid-out
 * size and would blur a smaller one. `ref` is the view to capture.
 */
export function PostcardPreview({
  ref,
  width,
  theme,
  plants,
  caption,
  stampDate,
}) {
  const { t } = useTranslation();
  const { elevation } = useTheme();
  const fullWidth = POSTCARD_SIZE_PX.width / PixelRatio.get();
  const fullSize = {
    width: fullWidth,
    height: fullWidth / POSTCARD_ASPECT_RATIO,
  };
  const unit = fullWidth / DESIGN_WIDTH;
  const fontSize = getCaptionFontSize(caption) * unit;

  return (
    <View
      accessible
      role="img"
      aria-label={t('postcard.preview', { caption })}
      className="self-center rounded-tile bg-white"
      style={{
        width,
        height: width / POSTCARD_ASPECT_RATIO,
        boxShadow: elevation.floating.boxShadow,
      }}
    >
      <View className="flex-1 overflow-hidden rounded-tile">
        <View
          className="absolute left-0 top-0"
          style={{
            ...fullSize,
            transformOrigin: '0% 0%',
            transform: [{ scale: width / fullWidth }],
          }}
        >
          <View
            ref={ref}
            collapsable={false}
            className="bg-white"
            style={{ ...fullSize, padding: 12 * unit, paddingBottom: 0 }}
          >
            <IslandThumbnail
              themeId={theme.id}
              plants={plants}
              style={{ borderRadius: 6 * unit }}
            />
            <View
              className="flex-1 flex-row items-center"
              style={{ gap: 8 * unit, paddingHorizontal: 4 * unit }}
            >
              <AppText
                weight="italic"
                color="scrim"
                allowFontScaling={false}
                className="flex-1"
                style={{ fontSize, lineHeight: fontSize * 1.3 }}
              >
                {caption}
              </AppText>
              {stampDate !== null && (
                <DateStamp
                  date={stampDate}
                  size={68 * unit}
                  color={theme.accentColor}
                />
              )}
            </View>
          </View>
        </View>
      </View>
    </View>
  );
}
