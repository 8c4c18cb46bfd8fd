/* global TextEncoder */
import sanitizeFileName from 'sanitize-filename';
import { getEntryDay } from '../journal/entryDate';

// Well under the 255-byte name limit, to leave room in Windows' path limit.
const MAX_STEM_BYTES = 120;

export const PHOTO_DIRECTORY_NAME = 'photos';

/** Counts decomposed bytes, because iOS stores file names decomposed. */
function truncateStem(stem) {
  const encoder = new TextEncoder();
  let byteCount = 0;
  return [...stem]
    .filter(character => {
      byteCount += encoder.encode(character.normalize('NFD')).length;
      return byteCount <= MAX_STEM_BYTES;
    })
    .join('');
}

/** A name without an extension that is valid on every common file system. */
export function createFileStem(text) {
  const stem = sanitizeFileName(text.replace(/\p{Cf}/gu, ''), {
    replacement: ' ',
  });
  return truncateStem(stem.replace(/\s+/g, ' ')).replace(/^[. ]+|[. ]+$/g, '');
}

/**
 * The zero-padded prefix that keeps files in export order and makes their
 * names unique on case-insensitive file systems, with no list of used names.
 */
export function formatSequenceNumber(index, totalCount) {
  return String(index + 1).padStart(String(totalCount).length, '0');
}

export function createEntryFileName({ title, createdAt }, sequenceNumber) {
  const day = getEntryDay(createdAt);
  return `${createFileStem(`${sequenceNumber} ${day} ${title}`)}.md`;
}

/** Relative to the entry's file. It is ASCII, so a link needs no encoding. */
export function createPhotoLink(photo, sequenceNumber, photoIndex) {
  const extension = getExtension(photo.path);
  return `${PHOTO_DIRECTORY_NAME}/${sequenceNumber}-${photoIndex + 1}.${extension}`;
}

export const getExtension = path => path.split('.').at(-1);
