import isEqual from 'lodash/isEqual';
import {
  MAX_BODY_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_TITLE_LENGTH,
  MOODS,
} from '../../constants/journal';
import { AppError } from '../AppError';
import { joinTokenText, parseBody, serializeBody } from './body';
import { parseTimestamp } from './entryDate';
import { assertMaxLength, getJsonByteCount, toSingleLine } from '../text';

// Keeps markup and text within the server's 1 MiB limit for one record.
const MAX_BODY_BYTES = 900_000;

function parseTitle(input) {
  const title = toSingleLine(input ?? '');
  assertMaxLength(title, MAX_TITLE_LENGTH, 'titleTooLong');
  return { title };
}

function parseBodyField(input) {
  const tokens = parseBody(input ?? '');
  const text = joinTokenText(tokens);
  assertMaxLength(text, MAX_BODY_LENGTH, 'bodyTooLong');
  const body = serializeBody(tokens);
  const byteCount = getJsonByteCount(body);
  if (byteCount > MAX_BODY_BYTES) {
    throw new AppError(
      'bodyTooLong',
      `body is ${byteCount} bytes; the maximum is ${MAX_BODY_BYTES}`,
    );
  }
  return { body, text };
}

function parseMood(mood) {
  if (mood !== null && !MOODS.includes(mood)) {
    throw new AppError('invalidMood', `mood must be 1 to 5 or null: ${mood}`);
  }
  return { mood };
}

function parsePhotoIds(input) {
  const photoIds = [...new Set(input)];
  if (photoIds.length > MAX_PHOTO_COUNT) {
    throw new AppError(
      'tooManyPhotos',
      `photoIds has ${photoIds.length} items; the maximum is ${MAX_PHOTO_COUNT}`,
    );
  }
  return { photoIds };
}

const FIELD_PARSERS = {
  title: parseTitle,
  body: parseBodyField,
  mood: parseMood,
  photoIds: parsePhotoIds,
  tagIds: tagIds => ({ tagIds: [...new Set(tagIds)] }),
  templateId: templateId => ({ templateId }),
  createdAt: createdAt => ({
    createdAt,
    createdAtMs: parseTimestamp(createdAt),
  }),
};

export const EMPTY_ENTRY_FIELDS = {
  title: '',
  body: '',
  text: '',
  templateId: null,
  mood: null,
  tagIds: [],
  photoIds: [],
};

/**
 * Validates and normalizes the fields that `input` defines. `body` also yields
 * its plain `text`, and `createdAt` yields `createdAtMs`.
 */
export function parseEntryFields(input) {
  return Object.assign(
    {},
    ...Object.entries(FIELD_PARSERS)
      .filter(([name]) => input[name] !== undefined)
      .map(([name, parseField]) => parseField(input[name])),
  );
}

/** Whether two versions of an entry hold the same title, body and photos. */
export function hasSameWriting(left, right) {
  return (
    left.title === right.title &&
    left.body === right.body &&
    isEqual(left.photoIds, right.photoIds)
  );
}

/** Whether the writer added nothing. Prompts and the date do not count. */
export function isBlankEntry({ title, text, mood, tagIds, photoIds }) {
  return (
    title === '' &&
    text === '' &&
    mood === null &&
    tagIds.length === 0 &&
    photoIds.length === 0
  );
}
