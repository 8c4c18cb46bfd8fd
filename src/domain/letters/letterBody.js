import { MAX_LETTER_LENGTH } from '../../constants/letters';

const LONE_SURROGATE = /^[\uD800-\uDFFF]$/;

/**
 * Makes the changes that the server would: NUL is dropped and a lone surrogate
 * becomes U+FFFD. The result has the same length on both sides.
 */
export const normalizeBody = text =>
  [...text]
    .map(character => character.replace(LONE_SURROGATE, '\uFFFD'))
    .join('')
    .replaceAll('\0', '');

/** Counts code points, untrimmed. */
export const countCharacters = text => [...normalizeBody(text)].length;

/** The server's error code for a letter that it would refuse, or null. */
export function getContentErrorCode({ body, postcardId }) {
  if (countCharacters(body) > MAX_LETTER_LENGTH) {
    return 'letter_too_long';
  }
  const isBlank = normalizeBody(body).trim() === '';
  return isBlank && !postcardId ? 'letter_empty' : null;
}
