import { MAX_COLLECTION_NAME_LENGTH } from '../../constants/journal';
import { findByName, getNameKey } from '../journal/names';

/**
 * Pairs each of `items` whose name is already used with the `original`: the
 * one with the smallest ID, so that every device picks the same.
 */
export function listDuplicateNames(items) {
  const originalsByKey = new Map();
  return [...items]
    .sort((left, right) => (left.id < right.id ? -1 : 1))
    .flatMap(item => {
      const key = getNameKey(item.name);
      const original = originalsByKey.get(key) ?? item;
      originalsByKey.set(key, original);
      return original === item ? [] : [{ duplicate: item, original }];
    });
}

/** `name` with the lowest number that none of `collections` has: 'Trips 2'. */
export function createNumberedName(name, collections, number = 2) {
  const suffix = ` ${number}`;
  const numberedName =
    [...name].slice(0, MAX_COLLECTION_NAME_LENGTH - suffix.length).join('') +
    suffix;
  return findByName(collections, numberedName)
    ? createNumberedName(name, collections, number + 1)
    : numberedName;
}
