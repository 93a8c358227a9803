import { NativeModules, Platform } from 'react-native';
import { request } from 'react-native-permissions';
import { unlink } from '@dr.pogodin/react-native-fs';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/var/app/Library/Caches',
  TemporaryDirectoryPath: '/private/var/app/tmp/',
  exists: async path => !path.includes('missing'),
  unlink: jest.fn(),
}));

// Only the native modules are replaced, so the libraries' own code runs.
let answer;
const launchCamera = jest.fn((_, done) => done(answer));
const launchImageLibrary = jest.fn((_, done) => done(answer));
const createResizedImage = jest.fn(async () => ({
  path: '/cache/small.jpg',
  uri: 'file:///cache/small.jpg',
}));
NativeModules.ImagePicker = { launchCamera, launchImageLibrary };
NativeModules.ImageResizer = { createResizedImage };
const { images } = require('./images');

const uri = 'file:///var/app/tmp/a.heic';

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  answer = { assets: [{ uri }] };
});

it('picks one photo from the gallery without asking for a permission', async () => {
  expect(await images.pick('gallery')).toEqual({ status: 'picked', uri });
  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
    mediaType: 'photo',
    selectionLimit: 1,
    includeExtra: false,
  });
  expect(request).not.toHaveBeenCalled();
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'failed'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [] }, 'failed'],
])('takes %j as %s', async (given, status) => {
  answer = given;
  expect(await images.pick('camera')).toEqual({ status });
});

it('does not open a camera that iOS has refused', async () => {
  request.mockResolvedValueOnce('blocked');
  expect(await images.pick('camera')).toEqual({ status: 'denied' });
  expect(request).toHaveBeenCalledWith('ios.permission.CAMERA');
  expect(launchCamera).not.toHaveBeenCalled();
});

it('opens Android’s camera app without a permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(await images.pick('camera')).toEqual({ status: 'picked', uri });
  expect(request).not.toHaveBeenCalled();
});

it('only scales down, into a JPEG without metadata', async () => {
  expect(await images.shrink(uri, 1600)).toBe('/cache/small.jpg');
  const [from, width, height, format, , mode, onlyScaleDown, , , keepMeta] =
    createResizedImage.mock.lastCall;
  expect([from, width, height, format]).toEqual([uri, 1600, 1600, 'JPEG']);
  expect([mode, onlyScaleDown, keepMeta]).toEqual(['contain', true, false]);
});

it.each([
  ['file:///var/app/tmp/a%20b.jpg', '/var/app/tmp/a b.jpg'],
  ['file:///private/var/app/tmp/a.jpg', '/private/var/app/tmp/a.jpg'],
  ['/var/app/Library/Caches/ai/a.jpg', '/var/app/Library/Caches/ai/a.jpg'],
])('discards %s', async (given, path) => {
  await images.discard(given);
  expect(unlink).toHaveBeenCalledWith(path);
});

it.each([
  'file:///var/app/Documents/images/a.jpg',
  'file:///var/app/tmp-other/a.jpg',
  'file:///var/app/tmp/missing.jpg',
  'content://media/external/images/1',
])('leaves %s alone', async given => {
  await images.discard(given);
  expect(unlink).not.toHaveBeenCalled();
});
