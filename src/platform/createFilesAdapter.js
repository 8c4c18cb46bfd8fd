import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  appendFile,
  copyFile,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readFile,
  readdir,
  stat,
  unlink,
  uploadFiles,
  writeFile,
} from '@dr.pogodin/react-native-fs';

let downloadCount = 0;

/** `unlink` rejects a missing path. */
async function remove(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** iOS refuses to copy or move onto an existing file. */
const withOverwrite = transfer => async (sourcePath, targetPath) => {
  // Rejects a missing source before the target is lost.
  await stat(sourcePath);
  await remove(targetPath);
  await transfer(sourcePath, targetPath);
};

async function upload({ path, url, headers }) {
  const filename = path.split('/').at(-1);
  const { statusCode, body } = await uploadFiles({
    toUrl: url,
    method: 'PUT',
    headers,
    binaryStreamOnly: true,
    files: [{ name: filename, filename, filepath: path }],
  }).promise;
  return { status: statusCode, body };
}

/** Writes `path` only after a complete, successful response. */
async function download({ url, path, headers }) {
  downloadCount += 1;
  const temporaryPath = `${CachesDirectoryPath}/download-${downloadCount}`;
  try {
    const { statusCode } = await downloadFile({
      fromUrl: url,
      toFile: temporaryPath,
      headers,
      cacheable: false,
    }).promise;
    if (statusCode >= 200 && statusCode < 300) {
      await withOverwrite(moveFile)(temporaryPath, path);
    }
    return { status: statusCode };
  } finally {
    await remove(temporaryPath);
  }
}

export function createFilesAdapter() {
  return {
    documentsDirectory: DocumentDirectoryPath,
    cacheDirectory: CachesDirectoryPath,
    getUri: path =>
      `file://${path.split('/').map(encodeURIComponent).join('/')}`,
    exists: path => exists(path),
    getSize: async path => (await stat(path)).size,
    makeDirectory: path => mkdir(path),
    listDirectory: async path => ((await exists(path)) ? readdir(path) : []),
    copyFile: withOverwrite(copyFile),
    moveFile: withOverwrite(moveFile),
    writeText: (path, text) => writeFile(path, text, 'utf8'),
    appendText: (path, text) => appendFile(path, text, 'utf8'),
    readBase64: path => readFile(path, 'base64'),
    remove,
    upload,
    download,
  };
}
