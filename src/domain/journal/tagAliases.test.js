import { applyTagSelection, resolveTagAliases } from './tagAliases';

const createTag = (id, mergedIntoId = null, deletedAt = null) => ({
  id,
  mergedIntoId,
  deletedAt,
});
const resolve = tags => Object.fromEntries(resolveTagAliases(tags));

test('follows a chain of merges', () => {
  expect(
    resolve([createTag('a', 'b'), createTag('b', 'c'), createTag('c')]),
  ).toEqual({ a: 'c', b: 'c', c: 'c' });
});

test('resolves opposite merges to the smallest ID', () => {
  expect(resolve([createTag('b', 'a'), createTag('a', 'b')])).toEqual({
    a: 'a',
    b: 'a',
  });
});

test('hides a tag that was merged into a deleted one', () => {
  expect(resolve([createTag('a', 'b'), createTag('b', null, 1)])).toEqual({
    a: null,
    b: null,
  });
});

test('shows a tag whose merge target has not arrived', () => {
  expect(resolve([createTag('a', 'b')])).toEqual({ a: 'a' });
});

test('a new selection keeps tags that have not arrived', () => {
  const tags = ['a', 'b'].map(id => ({ id, canonicalId: id }));

  expect(applyTagSelection(['a', 'unknown'], ['b'], tags)).toEqual([
    'b',
    'unknown',
  ]);
});
