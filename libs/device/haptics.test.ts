import { NativeModules } from 'react-native';

const trigger = jest.fn();
NativeModules.RNHapticFeedback = { trigger };
const { haptics } = require('./haptics');

it('taps lightly, and only where the phone’s settings allow it', () => {
  haptics.tap();
  expect(trigger).toHaveBeenCalledWith('impactLight', {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});
