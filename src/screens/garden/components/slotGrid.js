import { SLOT_COUNT } from '../../../constants/garden';

export const COLUMN_COUNT = 4;
const ROW_COUNT = SLOT_COUNT / COLUMN_COUNT;

/**
 * The slot nearest to a tile dragged from `slot` by `translationX` and
 * `translationY`, with its offset from `slot`; or null outside the grid.
 */
export function getDropTarget(slot, { translationX, translationY }, cellSize) {
  'worklet';
  const columnOffset = Math.round(translationX / cellSize.width);
  const rowOffset = Math.round(translationY / cellSize.height);
  const column = (slot % COLUMN_COUNT) + columnOffset;
  const row = Math.floor(slot / COLUMN_COUNT) + rowOffset;
  if (column < 0 || column >= COLUMN_COUNT || row < 0 || row >= ROW_COUNT) {
    return null;
  }
  return {
    slot: row * COLUMN_COUNT + column,
    x: columnOffset * cellSize.width,
    y: rowOffset * cellSize.height,
  };
}
