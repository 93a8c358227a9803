import { NativeModules } from 'react-native';

// Only the native half is replaced, so the library's own JavaScript runs.
const native = (NativeModules.RNShare = {
  getConstants: () => ({}),
  open: jest.fn(),
});
const { share } = require('./share');

test('shares a file by its URL and type', async () => {
  native.open.mockResolvedValue({ success: true, message: 'OK' });
  expect(await share.shareFile('/cache/a b.zip', 'application/zip')).toBe(true);
  expect(native.open.mock.calls[0][0]).toMatchObject({
    urls: ['file:///cache/a%20b.zip'],
    type: 'application/zip',
  });
});

test('a dismissed sheet is no error', async () => {
  native.open.mockResolvedValue({ success: false, message: 'CANCELED' });
  expect(await share.shareFile('/cache/a.png', 'image/png')).toBe(false);
});

test('a failure is one', async () => {
  native.open.mockRejectedValue(new Error('not_available'));
  await expect(share.shareFile('/cache/a.png', 'image/png')).rejects.toThrow(
    'not_available',
  );
});
