import EventEmitter from 'eventemitter3';
import { v4 as createUuid } from 'uuid';
import { getFieldErrors, toEntryFields } from '../../domain/editor/draftFields';
import {
  isBlankEntry,
  parseEntryFields,
} from '../../domain/journal/entryFields';
import { createAutosave } from './createAutosave';

// Sync compares and keeps these as one version, so they are written together.
const CONTENT_FIELD_NAMES = ['title', 'sections', 'photos'];

const pickFields = (fields, names) =>
  Object.fromEntries(names.map(name => [name, fields[name]]));

/**
 * One editing session. It holds the fields on screen, which only `setFields`
 * changes, and autosaves them. `entry` is undefined for a new entry.
 */
export function createEntryDraft({ journal, appState, entry, initialFields }) {
  const emitter = new EventEmitter();
  const autosave = createAutosave({ saveFields, appState });
  const id = entry?.id ?? createUuid();
  let baseRevision = entry?.revision;
  let savedFields = initialFields;
  let state = {
    fields: initialFields,
    fieldErrors: getFieldErrors(initialFields),
    isStored: entry !== undefined,
    ...autosave.getState(),
  };

  function setState(changes) {
    state = { ...state, ...changes };
    emitter.emit('change');
  }

  autosave.subscribe(() => setState(autosave.getState()));

  async function saveFields(editedFields) {
    const editedNames = Object.keys(editedFields);
    const invalidNames = editedNames.filter(name => state.fieldErrors[name]);
    const validNames = editedNames.filter(name => !state.fieldErrors[name]);
    const fields = { ...savedFields, ...pickFields(editedFields, validNames) };
    const writesContent =
      !state.isStored ||
      validNames.some(name => CONTENT_FIELD_NAMES.includes(name));
    const names = state.isStored
      ? [...validNames, ...(writesContent ? CONTENT_FIELD_NAMES : [])]
      : Object.keys(fields);

    if (validNames.length > 0) {
      const savedEntry = await journal.saveDraft({
        id,
        baseRevision: writesContent ? baseRevision : undefined,
        ...toEntryFields(pickFields(fields, names)),
      });
      savedFields = fields;
      // After a write without content, the revision may be another device's.
      if (savedEntry && writesContent) {
        baseRevision = savedEntry.revision;
        setState({ isStored: true });
      }
    }
    return invalidNames;
  }

  /** A new entry that was autosaved and then emptied leaves nothing behind. */
  async function eraseIfEmptied() {
    if (entry || !state.isStored) {
      return;
    }
    const storedEntry = await journal.getEntry(id);
    if (storedEntry && isBlankEntry(parseEntryFields(storedEntry))) {
      await journal.deleteEntries({ entryIds: [id] });
      await journal.eraseEntries([id]);
    }
  }

  function setFields(editedFields) {
    const fields = { ...state.fields, ...editedFields };
    setState({ fields, fieldErrors: getFieldErrors(fields) });
    autosave.setFields(editedFields);
  }

  return {
    id,
    setFields,
    flush: autosave.flush,
    discard: autosave.discard,
    getState: () => state,

    subscribe(listener) {
      emitter.on('change', listener);
      return () => emitter.off('change', listener);
    },

    setSectionHtml(sectionIndex, html) {
      setFields({
        sections: state.fields.sections.map((section, index) =>
          index === sectionIndex ? { ...section, html } : section,
        ),
      });
    },

    toggleTag(tag) {
      const { tags } = state.fields;
      const otherTags = tags.filter(other => other.id !== tag.id);
      setFields({
        tags: otherTags.length < tags.length ? otherTags : [...tags, tag],
      });
    },

    /** Returns the function that ends the session. */
    start() {
      const stopAutosave = autosave.start();
      return async () => {
        await stopAutosave();
        // A failure only leaves an empty entry, and no screen remains to say so.
        await eraseIfEmptied().catch(() => {});
      };
    },
  };
}
