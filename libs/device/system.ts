import {
  Appearance,
  AppState,
  type AppStateStatus,
  I18nManager,
  Linking,
  Platform,
} from 'react-native';
import { hide } from 'react-native-bootsplash';
import type { System } from '../common/services/system';
import { readRegion } from './region';

const onAppState = (wanted: AppStateStatus) => (listener: () => void) => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === wanted) {
      listener();
    }
  });
  return () => subscription.remove();
};

export const system: System = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  // eslint-disable-next-line no-restricted-properties -- This is the app’s clock.
  now: () => Date.now(),
  region: readRegion,
  onResume: onAppState('active'),
  onBackground: onAppState('background'),
  setRightToLeft(rtl) {
    // `forceRTL(false)` alone leaves an Arabic phone right-to-left.
    I18nManager.allowRTL(rtl);
    I18nManager.forceRTL(rtl);
  },
  setColorScheme: scheme => Appearance.setColorScheme(scheme ?? 'unspecified'),
  openAppSettings: () => Linking.openSettings(),
  hideSplash: () => hide({ fade: true }),
};
