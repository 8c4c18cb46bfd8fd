import {
  FINAL_STAGE,
  MAX_GROWTH_MIN,
  STAGE_THRESHOLDS_MIN,
} from '../../constants/garden';

export const getSessionGrowthMin = ({ focusedSec }) =>
  Math.floor(focusedSec / 60);

export const getStage = growthMin =>
  STAGE_THRESHOLDS_MIN.findLastIndex(thresholdMin => growthMin >= thresholdMin);

export const isFullyGrown = plant => plant.stage === FINAL_STAGE;

export const getGrowthProgress = plant => plant.growthMin / MAX_GROWTH_MIN;

/** Defined only for a plant that is not fully grown. */
export const getMinToNextStage = plant =>
  STAGE_THRESHOLDS_MIN[plant.stage + 1] - plant.growthMin;

/** Growth from the `sessions` (newest first) that ended after `plantedAt`. */
export function getGrowthMin(plantedAt, sessions) {
  let growthMin = 0;
  for (const session of sessions) {
    if (session.endedAt <= plantedAt || growthMin >= MAX_GROWTH_MIN) {
      break;
    }
    growthMin += getSessionGrowthMin(session);
  }
  return Math.min(growthMin, MAX_GROWTH_MIN);
}

/** When the `sessions` (oldest first) since planting completed growth, or null. */
export function getFullyGrownAt(sessions) {
  let growthMin = 0;
  for (const session of sessions) {
    growthMin += getSessionGrowthMin(session);
    if (growthMin >= MAX_GROWTH_MIN) {
      return session.endedAt;
    }
  }
  return null;
}
