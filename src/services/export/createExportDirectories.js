import { v4 as createUuid } from 'uuid';

// The share sheet closes before its target has read the file: a mail draft or
// a queued upload may open it much later.
const SHARED_RETENTION_MS = 24 * 60 * 60 * 1000;
const SHARED_MARKER_PREFIX = 'shared-at-';

/**
 * One cache directory for each export. It stays while this process uses it, and
 * for a day after it is shared; a marker file carries that across a restart.
 */
export function createExportDirectories({ files, clock }) {
  const rootDirectory = `${files.cacheDirectory}/exports`;
  const idsInUse = new Set();
  const getPath = id => `${rootDirectory}/${id}`;

  async function wasSharedRecently(id) {
    const names = await files.listDirectory(getPath(id));
    return names
      .filter(name => name.startsWith(SHARED_MARKER_PREFIX))
      .map(name => Number(name.slice(SHARED_MARKER_PREFIX.length)))
      .some(sharedAt => Math.abs(clock.now() - sharedAt) < SHARED_RETENTION_MS);
  }

  return {
    getPath,

    acquire() {
      const id = createUuid();
      idsInUse.add(id);
      return id;
    },

    release: id => idsInUse.delete(id),

    markShared: id =>
      files.writeText(
        `${getPath(id)}/${SHARED_MARKER_PREFIX}${Math.round(clock.now())}`,
        '',
      ),

    async removeUnused() {
      for (const id of await files.listDirectory(rootDirectory)) {
        if (!idsInUse.has(id) && !(await wasSharedRecently(id))) {
          await files.remove(getPath(id));
        }
      }
    },
  };
}
