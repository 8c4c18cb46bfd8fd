import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getSpeciesArt } from './art/getSpeciesArt';
import { SPRITE } from './sceneLayout';

/** A decorative plant. With `isSilhouette` it is the grown plant's outline. */
export const PlantSprite = memo(function PlantDrawing({
  speciesId,
  stage,
  height,
  isSilhouette = false,
}) {
  const { colors } = useTheme();
  const { stages, Silhouette } = getSpeciesArt(speciesId);
  const Sprite = isSilhouette ? Silhouette : stages[stage];

  return (
    <View aria-hidden>
      <Sprite
        width={(height * SPRITE.width) / SPRITE.height}
        height={height}
        color={colors.border}
      />
    </View>
  );
});
