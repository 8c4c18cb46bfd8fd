import { downloadFile, uploadFiles } from '@dr.pogodin/react-native-fs';
import { createFilesAdapter } from './createFilesAdapter';

const mockContents = new Map();

// Follows iOS, the stricter platform: a transfer never overwrites its target.
jest.mock('@dr.pogodin/react-native-fs', () => {
  function readContent(path) {
    if (!mockContents.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    return mockContents.get(path);
  }
  async function copyFile(sourcePath, targetPath) {
    if (mockContents.has(targetPath)) {
      throw new Error(`EEXIST: ${targetPath}`);
    }
    mockContents.set(targetPath, readContent(sourcePath));
  }
  async function unlink(path) {
    readContent(path);
    mockContents.delete(path);
  }
  return {
    CachesDirectoryPath: '/cache',
    copyFile,
    unlink,
    exists: async path => mockContents.has(path),
    stat: async path => ({ size: readContent(path).length }),
    readdir: async path => readContent(path),
    moveFile: (from, into) => copyFile(from, into).then(() => unlink(from)),
    downloadFile: jest.fn(),
    uploadFiles: jest.fn(),
  };
});

const files = createFilesAdapter();
const TRANSFER = { path: '/photo', url: 'https://api.test/1', headers: {} };

function respondToDownload(getResult) {
  downloadFile.mockImplementation(({ toFile }) => {
    mockContents.set(toFile, 'downloaded');
    return { promise: getResult() };
  });
}

beforeEach(() => mockContents.clear());

test('percent-encodes a file URI', () => {
  expect(files.getUri('/cache/a #1.pdf')).toBe('file:///cache/a%20%231.pdf');
});

test('ignores the removal of a missing path', async () => {
  await expect(files.remove('/missing')).resolves.toBeUndefined();
});

test('lists a missing directory as empty', async () => {
  expect(await files.listDirectory('/missing')).toEqual([]);
});

test.each(['copyFile', 'moveFile'])('%s overwrites its target', async name => {
  mockContents.set('/source', 'new').set('/target', 'old');

  await files[name]('/source', '/target');

  expect(mockContents.get('/target')).toBe('new');
});

test('keeps the target when the source is missing', async () => {
  mockContents.set('/target', 'old');

  await expect(files.moveFile('/source', '/target')).rejects.toThrow('ENOENT');
  expect(mockContents.get('/target')).toBe('old');
});

test('uploads a file as the raw body of a PUT', async () => {
  const promise = Promise.resolve({ statusCode: 413, body: '{}' });
  uploadFiles.mockReturnValue({ promise });

  expect(await files.upload(TRANSFER)).toEqual({ status: 413, body: '{}' });
  expect(uploadFiles.mock.lastCall[0]).toMatchObject({
    toUrl: 'https://api.test/1',
    method: 'PUT',
    binaryStreamOnly: true,
    files: [{ filepath: '/photo' }],
  });
});

test('stores a successful download', async () => {
  respondToDownload(async () => ({ statusCode: 200 }));

  expect(await files.download(TRANSFER)).toEqual({ status: 200 });
  expect([...mockContents]).toEqual([['/photo', 'downloaded']]);
});

test('stores nothing for an error response', async () => {
  respondToDownload(async () => ({ statusCode: 404 }));

  expect(await files.download(TRANSFER)).toEqual({ status: 404 });
  expect(mockContents.size).toBe(0);
});

test('leaves no partial file after an interrupted download', async () => {
  respondToDownload(() => Promise.reject(new Error('Connection reset')));

  await expect(files.download(TRANSFER)).rejects.toThrow('Connection reset');
  expect(mockContents.size).toBe(0);
});
