// Coordinates are in the viewBox units of the files in assets/art/island.
export const CANVAS = { width: 390, height: 844 };
export const HORIZON_Y = 300;
export const SEA_LOCATIONS = [0, 0.16, 0.5, 1];

/** The square around the island that thumbnails and postcards show. */
export const SQUARE_CROP = { top: 230, height: CANVAS.width };

/** The viewBox of a plant, and the y at which its stem meets the ground. */
export const SPRITE = { width: 100, height: 120, groundY: 112 };

/** Ground positions and sprite widths by slot index, from back to front. */
const SLOTS = [
  { x: 88, y: 399, width: 46 },
  { x: 148, y: 401, width: 46 },
  { x: 238, y: 400, width: 46 },
  { x: 304, y: 402, width: 46 },
  { x: 55, y: 437, width: 52 },
  { x: 120, y: 439, width: 52 },
  { x: 277, y: 436, width: 52 },
  { x: 338, y: 441, width: 52 },
  { x: 90, y: 479, width: 58 },
  { x: 157, y: 476, width: 58 },
  { x: 241, y: 479, width: 58 },
  { x: 315, y: 484, width: 58 },
];

/** The rectangle of the sprite in `slot`, in canvas units. */
export function getSlotFrame(slot) {
  const { x, y, width } = SLOTS[slot];
  const spriteScale = width / SPRITE.width;
  return {
    left: x - width / 2,
    top: y - SPRITE.groundY * spriteScale,
    width,
    height: SPRITE.height * spriteScale,
  };
}

/** Positions `frame` in percentages of a full-width view that shows `crop`. */
export function getFrameStyle(
  { left = 0, width = CANVAS.width, top, height },
  crop,
) {
  const toPercentage = (length, total) => `${(length / total) * 100}%`;
  return {
    position: 'absolute',
    left: toPercentage(left, CANVAS.width),
    width: toPercentage(width, CANVAS.width),
    top: toPercentage(top - crop.top, crop.height),
    height: toPercentage(height, crop.height),
  };
}

export const getViewBox = ({ top, height }) =>
  `0 ${top} ${CANVAS.width} ${height}`;

/**
 * The part of the canvas that fills a screen. The canvas is as wide as the
 * screen, centered on it, and then moved down by `offsetY` canvas units.
 */
export function getScreenCrop({ width, height }, offsetY) {
  const cropHeight = (height * CANVAS.width) / width;
  return {
    top: (CANVAS.height - cropHeight) / 2 - offsetY,
    height: cropHeight,
  };
}
