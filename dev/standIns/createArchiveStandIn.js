import { zipSync } from 'fflate';

/** Writes a real zip file, in memory. */
export function createArchiveStandIn({ files, contents }) {
  return {
    async zipDirectory({ sourceDirectory, path, signal, onProgress }) {
      // The phone zips on another thread, so the screen can draw and cancel.
      await new Promise(resolve => setTimeout(resolve));
      if (signal?.aborted) {
        throw new Error('Operation cancelled');
      }
      const items = files
        .listDescendants(sourceDirectory)
        .filter(itemPath => contents.get(itemPath) !== null)
        .map(itemPath => [
          itemPath.slice(sourceDirectory.length + 1),
          files.readBytes(itemPath),
        ]);
      files.writeBytes(path, zipSync(Object.fromEntries(items), { level: 1 }));
      onProgress(1);
    },
  };
}
