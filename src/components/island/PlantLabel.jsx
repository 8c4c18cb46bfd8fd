import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../AppText';

const NARROW_SCREEN_WIDTH = 360;

/** A species' short name, sized for a tile a quarter of the screen wide. */
export function PlantLabel({ speciesId, numberOfLines = 1 }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();

  return (
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={numberOfLines}
      maxFontSizeMultiplier={1.2}
      className="text-center"
      style={
        width < NARROW_SCREEN_WIDTH
          ? { fontSize: 11, letterSpacing: -0.2 }
          : undefined
      }
    >
      {t([`species.${speciesId}.shortName`, `species.${speciesId}.name`])}
    </AppText>
  );
}
