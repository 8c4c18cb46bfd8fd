import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { usePlatform } from '../../context/ServicesContext';
import { isOnIsland } from '../../domain/island/slots';
import { getSpeciesArt } from './art/getSpeciesArt';
import { getThemeArt } from './art/getThemeArt';
import {
  CANVAS,
  getFrameStyle,
  getSlotFrame,
  getViewBox,
  HORIZON_Y,
  SEA_LOCATIONS,
} from './sceneLayout';
import { getMotionStyle, MOTIONS } from './sceneMotion';

// From back to front. Each layer's view covers only the rows that it paints,
// because Android allocates a bitmap of the view's size.
const LAYERS = [
  { name: 'Background', top: 0, height: 424 },
  { name: 'Clouds', top: 172, height: 128, motion: MOTIONS.clouds },
  { name: 'Foam', top: 360, height: 280, motion: MOTIONS.foam },
  { name: 'Waves', top: 332, height: 490, motion: MOTIONS.waves },
  { name: 'Land', top: 228, height: 384 },
];

// The sea starts above the horizon, behind the sky, so rounding leaves no gap.
const SEA_FRAME = { top: HORIZON_Y - 1, height: CANVAS.height - HORIZON_Y };
const SKY_FRAME = { top: 0, height: HORIZON_Y };
const PLANT_PHASE_STEP = 0.37;

/** Memoized, so that pausing a layer does not render its shapes again. */
const Drawing = memo(function SvgDrawing({ Svg, ...svgProps }) {
  return <Svg width="100%" height="100%" {...svgProps} />;
});

function Water({ theme, crop }) {
  const { Gradient } = usePlatform().views;
  const deepWaterFrame = { top: HORIZON_Y, height: crop.top + crop.height };

  return (
    <>
      <View
        style={[
          getFrameStyle(deepWaterFrame, crop),
          { backgroundColor: theme.seaColors.at(-1) },
        ]}
      />
      <Gradient
        colors={theme.seaColors}
        locations={SEA_LOCATIONS}
        style={getFrameStyle(SEA_FRAME, crop)}
      />
    </>
  );
}

/** Fills its parent, which has the proportions of `crop`, with the island. */
export function IslandArt({ theme, plants, crop, motionState = 'off' }) {
  const { Gradient } = usePlatform().views;
  const art = getThemeArt(theme.id);
  const plantsBySlot = plants
    .filter(isOnIsland)
    .sort((left, right) => left.slot - right.slot);

  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        {
          backgroundColor: theme.skyColors[0],
          overflow: 'hidden',
          pointerEvents: 'none',
        },
      ]}
    >
      <Water theme={theme} crop={crop} />
      <Gradient
        colors={theme.skyColors}
        locations={theme.skyLocations}
        style={getFrameStyle(SKY_FRAME, crop)}
      />
      {LAYERS.map(layer => (
        <Animated.View
          key={layer.name}
          style={[
            getFrameStyle(layer, crop),
            getMotionStyle(layer.motion, motionState),
          ]}
        >
          <Drawing
            Svg={art[layer.name]}
            viewBox={getViewBox(layer)}
            preserveAspectRatio="none"
          />
        </Animated.View>
      ))}
      {plantsBySlot.map(({ id, speciesId, stage, slot }) => (
        <Animated.View
          key={id}
          style={[
            getFrameStyle(getSlotFrame(slot), crop),
            { transformOrigin: '50% 93%' },
            getMotionStyle(MOTIONS.plant, motionState, slot * PLANT_PHASE_STEP),
          ]}
        >
          <Drawing Svg={getSpeciesArt(speciesId).stages[stage]} />
        </Animated.View>
      ))}
    </View>
  );
}
