import { DeviceEventEmitter, NativeModules } from 'react-native';

// Only the native module is replaced, so the library's own polling would run.
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => ({
    type: 'wifi',
    isConnected: true,
    details: {},
  }),
};
const { createNetwork } = require('./network');

const report = state =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

it('follows the connection without contacting anyone', async () => {
  jest.useFakeTimers();
  const fetch = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError());
  let online;
  const stop = createNetwork().watch(value => (online = value));

  await jest.advanceTimersByTimeAsync(120_000);
  expect(online).toBe(true);
  report({ type: 'none', isConnected: false });
  expect(online).toBe(false);
  report({ type: 'unknown', isConnected: null });
  expect(online).toBe(true);
  stop();
  report({ type: 'none', isConnected: false });
  expect(online).toBe(true);
  expect(fetch).not.toHaveBeenCalled();
});
