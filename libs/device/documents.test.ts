import { NativeModules } from 'react-native';

jest.mock('./files', () => ({
  files: require('../../dev/standIns/files').createFilesStandIn(),
}));

const SOURCE = 'content://downloads/17';
const COPY = '/cache/a b/picked';

// Only the native half is replaced, so the library's own JavaScript runs.
const native = (NativeModules.RNDocumentPicker = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
});
const { documents } = require('./documents');
const { files } = require('./files');

beforeEach(async () => {
  jest.resetAllMocks();
  native.pick.mockResolvedValue([{ uri: SOURCE, name: 'نسخة 1.zip', size: 5 }]);
  native.keepLocalCopy.mockResolvedValue([
    {
      status: 'success',
      sourceUri: SOURCE,
      localUri: 'file:///cache/a%20b/picked',
    },
  ]);
  await files.putBytes(COPY, new Uint8Array(5));
});

test('copies the file under a plain name, and gives a decoded path', async () => {
  expect(await documents.pick(5)).toEqual({
    path: COPY,
    name: 'نسخة 1.zip',
    size: 5,
  });
  expect(native.keepLocalCopy).toHaveBeenCalledWith({
    files: [{ uri: SOURCE, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
});

test('refuses a large file without copying it', async () => {
  expect(await documents.pick(4)).toBe('tooLarge');
  expect(native.keepLocalCopy).not.toHaveBeenCalled();
});

test('removes the copy of a large file whose size was not told', async () => {
  native.pick.mockResolvedValue([{ uri: SOURCE, name: null, size: null }]);
  expect(await documents.pick(4)).toBe('tooLarge');
  expect(files.paths()).toEqual([]);
});

test('tells a cancelled pick from a failed one', async () => {
  native.pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await documents.pick(5)).toBeNull();
  native.pick.mockRejectedValueOnce({ code: 'NULL_PRESENTER' });
  await expect(documents.pick(5)).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('rejects a failed copy, which the library resolves', async () => {
  native.keepLocalCopy.mockResolvedValue([
    { status: 'error', sourceUri: SOURCE, copyError: 'ENOSPC' },
  ]);
  await expect(documents.pick(5)).rejects.toThrow('ENOSPC');
});
