import { planMove } from './positions';

const createItems = positions =>
  positions.map((position, index) => ({ id: 'abcd'[index], position }));

test('moves an item with one update', () => {
  expect(planMove(createItems(['a0', 'a1', 'a2']), 'c', 'a')).toEqual([
    { id: 'c', position: 'a0V' },
  ]);
});

test.each([
  ['is already there', 'b', 'a'],
  ['no longer exists', 'x', 'a'],
  ['should follow one that no longer exists', 'b', 'x'],
])('plans nothing for an item that %s', (_, id, afterId) => {
  expect(planMove(createItems(['a0', 'a1']), id, afterId)).toEqual([]);
});

test('moves between two items that share a position', () => {
  expect(planMove(createItems(['a0', 'a0', 'a1', 'a2']), 'd', 'a')).toEqual([
    { id: 'd', position: 'a0G' },
    { id: 'b', position: 'a0V' },
  ]);
});
