/* global TextEncoder */
import { AppError } from './AppError';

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

/** A name, label or caption as it is stored: composed, with single spaces. */
export function normalizeName(text) {
  return text
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Counts composed code points, so that `é` is one however it was typed. */
export const getTextLength = text => [...text.normalize('NFC')].length;

/** Throws `errorCode` when `getTextLength(text)` exceeds `maxLength`. */
export function assertMaxLength(text, maxLength, errorCode) {
  const length = text.length > maxLength ? getTextLength(text) : text.length;
  if (length > maxLength) {
    throw new AppError(
      errorCode,
      `Text length ${length} exceeds ${maxLength}`,
      { details: { length, maxLength } },
    );
  }
}

export function getJsonByteCount(value) {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
