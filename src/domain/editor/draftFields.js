import { MAX_BODY_LENGTH } from '../../constants/journal';
import { parseEntryFields } from '../journal/entryFields';
import { joinSections, splitSections } from '../journal/sections';

/** The editor's fields for a stored `entry`. */
export function getDraftFields({ body, ...entry }) {
  const { title, mood, tags, photos, favorite, createdAt, templateId } = entry;
  const sections = splitSections(body);
  return {
    title,
    sections,
    mood,
    tags,
    photos,
    favorite,
    createdAt,
    templateId,
  };
}

/** The editor's fields for a new entry. A blank page has no `prompts`. */
export function createDraftFields({
  createdAt,
  title = '',
  templateId = null,
  prompts = [null],
}) {
  return {
    title,
    sections: prompts.map(prompt => ({ prompt, html: '' })),
    mood: null,
    tags: [],
    photos: [],
    favorite: false,
    createdAt,
    templateId,
  };
}

/** Converts the draft fields that are present to `saveEntry`'s parameters. */
export function toEntryFields({ sections, tags, photos, ...fields }) {
  return {
    ...fields,
    body: sections && joinSections(sections),
    tagIds: tags?.map(tag => tag.id),
    photoIds: photos?.map(photo => photo.id),
  };
}

function getParseError(entryFields) {
  try {
    parseEntryFields(entryFields);
    return null;
  } catch (error) {
    return error;
  }
}

/** For `title` and `sections`, the AppError that a save would raise, or null. */
export function getFieldErrors({ title, sections }) {
  // Text is never longer than its HTML, so ordinary typing parses nothing.
  const htmlLength = sections.reduce((sum, { html }) => sum + html.length, 0);
  return {
    title: getParseError({ title }),
    sections:
      htmlLength > MAX_BODY_LENGTH
        ? getParseError({ body: joinSections(sections) })
        : null,
  };
}
