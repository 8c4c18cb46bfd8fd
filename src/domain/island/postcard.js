import { MAX_CAPTION_LENGTH } from '../../constants/island';
import { getTextLength, normalizeName } from '../text';

export const POSTCARD_SIZE_PX = { width: 1500, height: 1860 };
export const POSTCARD_ASPECT_RATIO =
  POSTCARD_SIZE_PX.width / POSTCARD_SIZE_PX.height;

/** Pasted line breaks become spaces, so the caption fits under the picture. */
export const normalizeCaption = normalizeName;

export const isCaptionValid = text => getTextLength(text) <= MAX_CAPTION_LENGTH;

const MAX_CAPTION_FONT_SIZE = 17;
// The caption box's usable area divided by one letter's area at font size 1.
const CAPTION_CAPACITY = 20_000;

function getRelativeWidth(character) {
  // From the arrows block on, characters are symbols, CJK or emoji.
  if (character.codePointAt(0) >= 0x2190) {
    return 2.2;
  }
  return /[\p{Lu}mw@%]/u.test(character) ? 1.6 : 1;
}

/** The font size, on a postcard 350 units wide, at which `caption` fits. */
export function getCaptionFontSize(caption) {
  const totalWidth = [...caption].reduce(
    (sum, character) => sum + getRelativeWidth(character),
    0,
  );
  return Math.min(
    MAX_CAPTION_FONT_SIZE,
    Math.sqrt(CAPTION_CAPACITY / totalWidth),
  );
}
