import pick from 'lodash/pick';
import { parseEntryFields } from '../journal/entryFields';
import { createPhotoPath } from '../journal/photoPath';

// A photo's ID becomes a file name, so it may not hold a path.
const PHOTO_ID_PATTERN = /^[\w-]{1,100}$/;

const toPhotoPayload = ({ id, path, width, height }) => ({
  id,
  width,
  height,
  extension: path.split('.').at(-1),
});

function toWritingPayload({ title, body, templateId, photos }) {
  return { title, body, templateId, photos: photos.map(toPhotoPayload) };
}

export function toEntryPayload(entry) {
  return entry.isErased
    ? null
    : {
        ...toWritingPayload(entry),
        ...pick(entry, 'mood', 'tagIds', 'createdAt'),
      };
}

export function toConflictPayload(conflict) {
  const { entryId, editedAt, deletedAt } = conflict;
  return deletedAt === null
    ? { ...toWritingPayload(conflict), entryId, updatedAt: editedAt }
    : null;
}

/** Received text passes the same allowlist and limits as typed text. */
function parseWritingPayload({ title, body, templateId, photos }) {
  const validPhotos = (photos ?? [])
    .filter(({ id }) => PHOTO_ID_PATTERN.test(id))
    .map(({ id, width, height, extension }) => ({
      id,
      path: createPhotoPath(id, `.${extension}`),
      width: Number(width) || 0,
      height: Number(height) || 0,
      state: 'remote',
    }));
  return {
    ...parseEntryFields({
      title: title ?? '',
      body: body ?? '',
      templateId: templateId ?? null,
      photoIds: validPhotos.map(({ id }) => id),
    }),
    photos: validPhotos,
  };
}

/** Throws when `payload` is not a valid entry. */
export function parseEntryPayload(payload) {
  return {
    ...parseWritingPayload(payload),
    ...parseEntryFields({
      mood: payload.mood ?? null,
      tagIds: (payload.tagIds ?? []).map(String),
      createdAt: payload.createdAt ?? null,
    }),
  };
}

export function parseConflictPayload(payload) {
  return {
    ...parseWritingPayload(payload),
    entryId: String(payload.entryId),
    editedAt: Number(payload.updatedAt) || 0,
  };
}
