import fc from 'fast-check';
import range from 'lodash/range';
import { createMonthRows, createMosaicBlocks } from './monthRows';

const buildItems = months =>
  months.map((month, index) => ({ id: `item${index}`, month }));

test('puts a header before each month', () => {
  const rows = createMonthRows(buildItems(['2026-03', '2026-03', '2026-02']));

  expect(rows.map(row => (row.isHeader ? row.month : row.id))).toEqual([
    '2026-03',
    'item0',
    'item1',
    '2026-02',
    'item2',
  ]);
});

test('gives a month that recurs after travel a header with its own id', () => {
  const rows = createMonthRows(buildItems(['2026-03', '2026-02', '2026-03']));

  expect(new Set(rows.map(row => row.id)).size).toBe(6);
});

test('opens a mosaic with a large photo and ends it with a partial row', () => {
  const blocks = createMosaicBlocks(range(10).map(id => ({ id })));

  expect(blocks.map(block => [block.layout, block.photos.length])).toEqual([
    ['largeFirst', 3],
    ['row', 3],
    ['row', 3],
    ['row', 1],
  ]);
});

test('keeps every photo in order, under its own month', () => {
  const monthsArbitrary = fc.array(fc.constantFrom('2026-02', '2026-03'));

  fc.assert(
    fc.property(monthsArbitrary, months => {
      const photos = buildItems(months);
      let headerMonth;

      const shownPhotos = createMonthRows(photos, createMosaicBlocks).flatMap(
        row => {
          headerMonth = row.month ?? headerMonth;
          return (
            row.photos?.map(({ id }) => ({ id, month: headerMonth })) ?? []
          );
        },
      );

      expect(shownPhotos).toEqual(photos);
    }),
    { seed: 3 },
  );
});
