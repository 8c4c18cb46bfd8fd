import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createArchiveAdapter } from './createArchiveAdapter';

// The library's own JavaScript runs; only its native module is replaced.
const nativeModule = {
  zipFolder: jest.fn(),
  cancel: jest.fn(async () => {}),
  addListener() {},
  removeListeners() {},
};
NativeModules.RNZipArchive = nativeModule;

const emitProgress = progress =>
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });
const zipDirectory = options =>
  createArchiveAdapter().zipDirectory({
    sourceDirectory: '/cache/staging',
    path: '/cache/a.zip',
    ...options,
  });

test('zips the directory at the fastest level', async () => {
  await zipDirectory();

  expect(nativeModule.zipFolder).toHaveBeenLastCalledWith(
    '/cache/staging',
    '/cache/a.zip',
    1,
  );
});

test('reports progress until the zip is written', async () => {
  const onProgress = jest.fn();
  nativeModule.zipFolder.mockImplementationOnce(async () => emitProgress(0.5));

  await zipDirectory({ onProgress });
  emitProgress(0.1);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('cancels the native work when the signal aborts', async () => {
  const controller = new AbortController();
  nativeModule.zipFolder.mockReturnValueOnce(new Promise(() => {}));

  const zipping = zipDirectory({ signal: controller.signal });
  controller.abort();

  await expect(zipping).rejects.toMatchObject({ code: 'ERR_CANCELLED' });
  expect(nativeModule.cancel).toHaveBeenCalledTimes(1);
});
