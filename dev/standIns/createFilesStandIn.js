import { strFromU8, strToU8 } from 'fflate';

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

/**
 * A file system over `contents`, a Map from absolute path to bytes; null marks
 * a directory. As on a phone, writing into a missing directory fails.
 */
export function createFilesStandIn({ contents, disk, network, createUri }) {
  const listDescendants = path =>
    [...contents.keys()].filter(other => other.startsWith(`${path}/`));

  function readBytes(path) {
    const bytes = contents.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
    return bytes;
  }

  function writeBytes(path, bytes) {
    if (disk.isFull) {
      throw new Error(`ENOSPC: no space left on device, write '${path}'`);
    }
    if (!contents.has(getParentPath(path))) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
    contents.set(path, bytes);
  }

  function makeDirectory(path) {
    if (path !== '' && !contents.has(path)) {
      makeDirectory(getParentPath(path));
      contents.set(path, null);
    }
  }

  const files = {
    documentsDirectory: '/documents',
    cacheDirectory: '/cache',
    getUri: path => createUri(path, contents.get(path)),
    exists: async path => contents.has(path),
    getSize: async path => readBytes(path).length,
    makeDirectory: async path => makeDirectory(path),
    copyFile: async (sourcePath, targetPath) =>
      writeBytes(targetPath, readBytes(sourcePath)),
    writeText: async (path, text) => writeBytes(path, strToU8(text)),
    readBase64: async path => btoa(strFromU8(readBytes(path), true)),

    async moveFile(sourcePath, targetPath) {
      writeBytes(targetPath, readBytes(sourcePath));
      contents.delete(sourcePath);
    },

    async appendText(path, text) {
      const head = contents.get(path) ?? new Uint8Array();
      const tail = strToU8(text);
      const bytes = new Uint8Array(head.length + tail.length);
      bytes.set(head);
      bytes.set(tail, head.length);
      writeBytes(path, bytes);
    },

    listDirectory: async path =>
      listDescendants(path)
        .filter(other => getParentPath(other) === path)
        .map(other => other.slice(path.length + 1)),

    async remove(path) {
      [path, ...listDescendants(path)].forEach(other => contents.delete(other));
    },

    async upload({ path, url, headers }) {
      const request = { method: 'PUT', headers, body: readBytes(path) };
      const response = await network.fetch(url, request);
      return { status: response.status, body: await response.text() };
    },

    async download({ url, path, headers }) {
      const response = await network.fetch(url, { headers });
      if (response.ok) {
        writeBytes(path, new Uint8Array(await response.arrayBuffer()));
      }
      return { status: response.status };
    },

    // For tests and other stand-ins; the phone adapter has none of these.
    readBytes,
    writeBytes,
    listDescendants,

    /** Moves the documents directory, as an iOS update can. */
    moveDocumentsDirectory(targetPath) {
      const sourcePath = files.documentsDirectory;
      for (const path of [sourcePath, ...listDescendants(sourcePath)]) {
        contents.set(path.replace(sourcePath, targetPath), contents.get(path));
        contents.delete(path);
      }
      files.documentsDirectory = targetPath;
    },
  };

  makeDirectory(files.documentsDirectory);
  makeDirectory(files.cacheDirectory);
  return files;
}
