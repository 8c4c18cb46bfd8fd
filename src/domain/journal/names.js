import {
  MAX_COLLECTION_NAME_LENGTH,
  MAX_TAG_NAME_LENGTH,
} from '../../constants/journal';
import { AppError } from '../AppError';
import { assertMaxLength, toSingleLine } from './text';

const normalizeName = name =>
  toSingleLine(name).replace(/\s+/g, ' ').normalize('NFC');

/** Two tags, or two collections, have the same name when their keys are equal. */
export function getNameKey(name) {
  // The round trip through upper case also equates ß with ss and ς with σ.
  return normalizeName(name).toLowerCase().toUpperCase().toLowerCase();
}

export function findByName(items, name) {
  const nameKey = getNameKey(name);
  return items.find(item => getNameKey(item.name) === nameKey);
}

function parseName(input, maxLength, errorCodes) {
  const name = normalizeName(input);
  if (name === '') {
    throw new AppError(errorCodes.empty, 'name is empty after trimming');
  }
  assertMaxLength(name, maxLength, errorCodes.tooLong);
  return name;
}

export function parseTagName(input) {
  return parseName(input, MAX_TAG_NAME_LENGTH, {
    empty: 'tagNameEmpty',
    tooLong: 'tagNameTooLong',
  });
}

export function parseCollectionName(input) {
  return parseName(input, MAX_COLLECTION_NAME_LENGTH, {
    empty: 'collectionNameEmpty',
    tooLong: 'collectionNameTooLong',
  });
}
