import chunk from 'lodash/chunk';

// A mosaic repeats these blocks, each of up to three photos.
const MOSAIC_LAYOUTS = ['largeFirst', 'row', 'row', 'largeLast', 'row', 'row'];
const PHOTOS_PER_BLOCK = 3;

/** After travel a month can recur, so groups are runs and not unique months. */
function groupByMonth(items) {
  const groups = [];
  for (const item of items) {
    if (groups.at(-1)?.month === item.month) {
      groups.at(-1).items.push(item);
    } else {
      groups.push({ month: item.month, items: [item] });
    }
  }
  return groups;
}

/**
 * Flattens `items` into list rows, with a header row before each month.
 * `createRows` maps one month's items to its rows.
 */
export function createMonthRows(items, createRows = monthItems => monthItems) {
  return groupByMonth(items).flatMap(({ month, items: monthItems }) => [
    { id: `header-${monthItems[0].id}`, isHeader: true, month },
    ...createRows(monthItems),
  ]);
}

/** Splits one month's photos into `{ id, layout, photos }` blocks. */
export function createMosaicBlocks(photos) {
  return chunk(photos, PHOTOS_PER_BLOCK).map((blockPhotos, index) => ({
    id: blockPhotos[0].id,
    layout:
      blockPhotos.length === PHOTOS_PER_BLOCK
        ? MOSAIC_LAYOUTS[index % MOSAIC_LAYOUTS.length]
        : 'row',
    photos: blockPhotos,
  }));
}
