import { NativeModules } from 'react-native';

// Only the native half is replaced, so the library's own JavaScript runs.
const native = (NativeModules.ReactNativeFs = {
  getConstants: () => ({
    DocumentDirectoryPath: '/app/files',
    CachesDirectoryPath: '/app/cache',
  }),
  exists: async path => !path.includes('missing'),
  readDir: async () => [{ name: 'a.jpg' }, { name: 'b.jpg' }],
  stat: async () => ({ size: 12 }),
  getFSInfo: async () => ({ totalSpace: 900, freeSpace: 300 }),
  hash: async (path, algorithm) => `${algorithm} of ${path}`,
  readFile: async () => Buffer.from('\ufeffقمر').toString('base64'),
  writeFile: jest.fn(),
  mkdir: jest.fn(),
  copyFile: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
});
const { files } = require('./files');

test('knows its folders, sizes and digests', async () => {
  expect(files).toMatchObject({
    documentDir: '/app/files',
    cacheDir: '/app/cache',
  });
  expect(await files.size('/a')).toBe(12);
  expect(await files.freeSpace()).toBe(300);
  expect(await files.hash('/a')).toBe('sha256 of /a');
});

test('takes a missing path as empty, or as removed already', async () => {
  expect(await files.list('/images')).toEqual(['a.jpg', 'b.jpg']);
  expect(await files.list('/missing')).toEqual([]);
  await files.remove('/missing');
  await files.remove('/images');
  expect(native.unlink.mock.calls).toEqual([['/images']]);
});

test('reads and writes UTF-8', async () => {
  expect(await files.read('/a', 'utf8')).toBe('\ufeffقمر');
  await files.write('/a', 'é', 'utf8');
  expect(native.writeFile).toHaveBeenCalledWith('/a', 'w6k=', {});
});

test('copies and moves natively, into folders kept out of iCloud', async () => {
  await files.makeDir('/images');
  await files.copy('/a', '/b');
  await files.move('/b', '/c');
  expect(native.mkdir).toHaveBeenCalledWith('/images', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(native.copyFile).toHaveBeenCalledWith('/a', '/b', {});
  expect(native.moveFile).toHaveBeenCalledWith('/b', '/c', {});
});

test('encodes a name, so that it cannot turn into a path', () => {
  expect(files.uriOf('/images/a b%2F#.jpg')).toBe(
    'file:///images/a%20b%252F%23.jpg',
  );
});
