import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  type EdgeInsets,
  initialWindowMetrics,
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Services } from '../libs/common/services/services';
import { OverlayHost } from '../libs/components/Overlay/OverlayHost';
import { ToastHost } from '../libs/components/Toast/Toast';
import { ClockProvider } from '../libs/providers/clock';
import { LocaleProvider } from '../libs/providers/locale';
import { ServicesContext } from '../libs/providers/services';
import { AppearanceProvider } from '../libs/providers/theme';
import type { AppStore } from '../libs/redux/store';
import { COVER } from '../libs/styles/metrics';
import { NavigationRoot } from './navigation/NavigationRoot';

export interface AppProps {
  services: Services;
  /** Made by the entry point, which shares it with the background tasks. */
  store: AppStore;
  /** In place of the window's own, when the app is drawn inside a frame. */
  insets?: EdgeInsets;
}

function SafeArea({
  insets,
  children,
}: PropsWithChildren<Pick<AppProps, 'insets'>>) {
  const own = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={insets ?? own}>
      {children}
    </SafeAreaInsetsContext>
  );
}

export function AppProviders({
  services,
  store,
  insets,
  children,
}: PropsWithChildren<AppProps>) {
  return (
    <GestureHandlerRootView style={COVER}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SafeArea insets={insets}>
          <ServicesContext value={services}>
            <Provider store={store}>
              <AppearanceProvider>
                <LocaleProvider>
                  <ClockProvider>
                    <NavigationRoot>
                      <ToastHost>
                        <OverlayHost>{children}</OverlayHost>
                      </ToastHost>
                    </NavigationRoot>
                  </ClockProvider>
                </LocaleProvider>
              </AppearanceProvider>
            </Provider>
          </ServicesContext>
        </SafeArea>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
