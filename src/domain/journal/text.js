/* global TextEncoder */
import { AppError } from '../AppError';

// With the `u` flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** Removes NUL and unpaired surrogates, which SQLite bindings corrupt. */
export function removeUnstorableCharacters(text) {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

export function toSingleLine(text) {
  return removeUnstorableCharacters(text)
    .replace(/[\t\n\r]+/g, ' ')
    .trim();
}

/** Throws `errorCode` when `text` has more than `maxLength` code points. */
export function assertMaxLength(text, maxLength, errorCode) {
  const length = text.length > maxLength ? [...text].length : text.length;
  if (length > maxLength) {
    throw new AppError(
      errorCode,
      `Text length ${length} exceeds maximum ${maxLength}`,
      { details: { length, maxLength } },
    );
  }
}

export function getJsonByteCount(value) {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
