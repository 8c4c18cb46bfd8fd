import minBy from 'lodash/minBy';
import { TAG_COLORS } from '../../constants/journal';

/** The palette color that the fewest of `items` have. */
export function pickLeastUsedColor(items) {
  return minBy(
    TAG_COLORS,
    color => items.filter(item => item.color === color).length,
  );
}
