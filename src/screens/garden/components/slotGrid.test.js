import { getDropTarget } from './slotGrid';

const CELL_SIZE = { width: 90, height: 120 };

test('picks the nearest slot', () => {
  expect(
    getDropTarget(0, { translationX: 170, translationY: 70 }, CELL_SIZE),
  ).toEqual({ slot: 6, x: 180, y: 120 });
});

test.each([
  ['right', 3, 90, 0],
  ['left', 4, -90, 0],
  ['top', 1, 0, -120],
  ['bottom', 9, 0, 120],
])(
  'has no target beyond the %s edge',
  (_edge, slot, translationX, translationY) => {
    expect(
      getDropTarget(slot, { translationX, translationY }, CELL_SIZE),
    ).toBeNull();
  },
);
