import {
  MAX_COLLECTION_NAME_LENGTH,
  MAX_TAG_NAME_LENGTH,
} from '../../constants/journal';
import { AppError } from '../AppError';
import { assertMaxLength, normalizeName } from '../text';

// The soft hyphen, zero-width and direction marks, and emoji style selectors.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]|\ufe0e|\ufe0f/g;

/** Two tags, or two collections, have the same name when their keys are equal. */
export function getNameKey(name) {
  // The round trip through upper case also equates ß with ss and ς with σ.
  const lowerCaseName = name.toLowerCase().toUpperCase().toLowerCase();
  return normalizeName(
    lowerCaseName
      // The lower case of İ keeps its dot as a combining mark.
      .replaceAll('i\u0307', 'i')
      .replace(/[‘’]/g, "'")
      .replace(INVISIBLE_CHARACTERS, ''),
  );
}

export function findByName(items, name) {
  const nameKey = getNameKey(name);
  return items.find(item => getNameKey(item.name) === nameKey);
}

function parseName(input, maxLength, errorCodes) {
  const name = normalizeName(input);
  if (getNameKey(name) === '') {
    throw new AppError(errorCodes.empty, 'name has no visible character');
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
