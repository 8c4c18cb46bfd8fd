import { MAX_CAPTION_LENGTH } from '../../constants/island';

export const POSTCARD_SIZE_PX = { width: 1500, height: 1860 };

// More lines than this would not fit beneath the picture.
const MAX_CAPTION_LINE_COUNT = 2;

/** Drops blank lines and joins the excess ones, so that no word is cut off. */
export function normalizeCaption(text) {
  const lines = text
    .split('\n')
    .map(line => line.trim().replace(/\s+/g, ' '))
    .filter(line => line !== '');
  return lines.join(lines.length > MAX_CAPTION_LINE_COUNT ? ' ' : '\n');
}

export const isCaptionValid = text => [...text].length <= MAX_CAPTION_LENGTH;
