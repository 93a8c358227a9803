import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { archiver } from './archiver';

const PROGRESS = 'zipArchiveProgressEvent';
const halfway = async () =>
  DeviceEventEmitter.emit(PROGRESS, { progress: 0.5, filePath: '' });

// Only the native half is replaced, so the library's own JavaScript runs.
const native = (NativeModules.RNZipArchive = {
  addListener() {},
  removeListeners() {},
  zipFolder: jest.fn(halfway),
  unzip: jest.fn(halfway),
  listContents: async () => [
    {
      path: 'images\\a.jpg',
      size: 9,
      compressedSize: 8,
      isDirectory: false,
      isEncrypted: false,
    },
  ],
});

test('zips a folder, with progress', async () => {
  const onProgress = jest.fn();
  await archiver.zip('/cache/out', '/cache/a.zip', onProgress);
  expect(native.zipFolder).toHaveBeenCalledWith(
    '/cache/out',
    '/cache/a.zip',
    1,
  );
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('unpacks only the named entries', async () => {
  await archiver.unzip('/a.zip', '/in', ['images']);
  expect(native.unzip).toHaveBeenCalledWith('/a.zip', '/in', 'UTF-8', [
    'images',
  ]);
});

test('passes a failure on, and stops listening', async () => {
  native.unzip.mockRejectedValueOnce(new Error('corrupt'));
  await expect(archiver.unzip('/a.zip', '/in', ['images'])).rejects.toThrow(
    'corrupt',
  );
  expect(DeviceEventEmitter.listenerCount(PROGRESS)).toBe(0);
});

test.each([
  ['ios', 'images\\a.jpg'],
  ['android', 'images/a.jpg'],
])('lists entries where %s unpacks them', async (platform, path) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(await archiver.list('/a.zip')).toEqual([
    { path, size: 9, isDirectory: false },
  ]);
});
