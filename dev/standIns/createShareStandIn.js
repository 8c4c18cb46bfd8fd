/** Records what was shared. Android shares private files only from the cache. */
export function createShareStandIn({ files, onShareFile }) {
  const sharedItems = [];

  return {
    async shareFile({ path, mimeType }) {
      if (!path.startsWith(`${files.cacheDirectory}/`)) {
        throw new Error(`Failed to find configured root that contains ${path}`);
      }
      const name = path.split('/').at(-1);
      const item = { name, mimeType, bytes: files.readBytes(path) };
      sharedItems.push(item);
      onShareFile?.(item);
    },

    async shareText(text) {
      sharedItems.push({ text });
    },

    sharedItems,
  };
}
