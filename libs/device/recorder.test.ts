import { Platform } from 'react-native';
import { request } from 'react-native-permissions';
import { createRecorder } from './recorder';

const mockSound = {
  startRecorder: jest.fn(async path => `file://${path}`),
  stopRecorder: jest.fn(async () => 'file:///cache/voice.m4a'),
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockSound },
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const recorder = createRecorder();

it.each([
  ['ios', 'ios.permission.MICROPHONE'],
  ['android', 'android.permission.RECORD_AUDIO'],
])('asks for the microphone on %s', async (os, permission) => {
  jest.replaceProperty(Platform, 'OS', os);
  expect(await recorder.requestPermission()).toBe(true);
  expect(request).toHaveBeenLastCalledWith(permission);
});

it.each(['denied', 'blocked', 'unavailable'])(
  'takes %s as a no',
  async answer => {
    request.mockResolvedValueOnce(answer);
    expect(await recorder.requestPermission()).toBe(false);
  },
);

it('records mono into the path that it is given', async () => {
  await recorder.start('/cache/voice.m4a');
  await recorder.stop();
  expect(mockSound.startRecorder).toHaveBeenCalledWith('/cache/voice.m4a', {
    AudioQuality: 'low',
    AudioChannels: 1,
  });
  expect(mockSound.stopRecorder).toHaveBeenCalledTimes(1);
});
