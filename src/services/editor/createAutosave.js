import { Mutex } from 'async-mutex';
import EventEmitter from 'eventemitter3';
import { AUTOSAVE_INTERVAL_MS } from '../../constants/editor';

/**
 * Collects edited fields and passes them to `saveFields`: within
 * AUTOSAVE_INTERVAL_MS of an edit, when the app leaves the foreground, and on
 * `flush`. A field stays unsaved until a write of its latest value succeeds.
 *
 * `saveFields(fields)` may resolve with the names of fields that it did not
 * write. They stay unsaved, so that one invalid field does not block the rest.
 */
export function createAutosave({ saveFields, appState }) {
  const emitter = new EventEmitter();
  const mutex = new Mutex();
  let unsavedFields = {};
  let state = { hasUnsavedFields: false, error: null };
  let timeout = null;
  let isRunning = false;

  function publishState(error) {
    const hasUnsavedFields = Object.keys(unsavedFields).length > 0;
    if (hasUnsavedFields !== state.hasUnsavedFields || error !== state.error) {
      state = { hasUnsavedFields, error };
      emitter.emit('change');
    }
  }

  function cancelScheduledSave() {
    clearTimeout(timeout);
    timeout = null;
  }

  function scheduleSave() {
    if (isRunning) {
      timeout ??= setTimeout(flush, AUTOSAVE_INTERVAL_MS);
    }
  }

  async function writeUnsavedFields() {
    cancelScheduledSave();
    if (!state.hasUnsavedFields) {
      return;
    }
    const fields = unsavedFields;
    try {
      const skippedNames = (await saveFields(fields)) ?? [];
      // An edit made during the write is newer than the written value.
      unsavedFields = Object.fromEntries(
        Object.entries(unsavedFields).filter(
          ([name, value]) =>
            value !== fields[name] || skippedNames.includes(name),
        ),
      );
      publishState(null);
    } catch (error) {
      publishState(error);
      scheduleSave();
    }
  }

  /** Resolves with whether every field is saved. It never rejects. */
  function flush() {
    return mutex.runExclusive(async () => {
      await writeUnsavedFields();
      return !state.hasUnsavedFields;
    });
  }

  return {
    flush,
    getState: () => state,

    subscribe(listener) {
      emitter.on('change', listener);
      return () => emitter.off('change', listener);
    },

    setFields(fields) {
      unsavedFields = { ...unsavedFields, ...fields };
      publishState(state.error);
      scheduleSave();
    },

    /** Drops the unsaved fields, after any write in progress has ended. */
    discard: () =>
      mutex.runExclusive(() => {
        cancelScheduledSave();
        unsavedFields = {};
        publishState(null);
      }),

    /** Returns the function that stops autosaving, after one last write. */
    start() {
      isRunning = true;
      const unsubscribe = appState.subscribe(nextState =>
        nextState === 'active' ? undefined : flush(),
      );
      return () => {
        isRunning = false;
        unsubscribe();
        return flush();
      };
    },
  };
}
