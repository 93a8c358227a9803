import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type PropsWithChildren, useMemo } from 'react';
import { StatusBar } from 'react-native';
import { useLocale } from '../../libs/providers/locale';
import { useServices } from '../../libs/providers/services';
import { useTheme } from '../../libs/providers/theme';

export function NavigationRoot({ children }: PropsWithChildren) {
  const { system } = useServices();
  const { rtl } = useLocale();
  const { dark, accent, background, card, text } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        ...DefaultTheme.colors,
        primary: accent,
        background,
        card,
        text,
      },
    }),
    [dark, accent, background, card, text],
  );
  return (
    <NavigationContainer
      theme={theme}
      direction={rtl ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
      onReady={() => system.hideSplash()}
    >
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {children}
    </NavigationContainer>
  );
}
