import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Views } from '../../../libs/common/services/views';
import { createLocale } from '../../../libs/localization/locale';
import { LocaleContext } from '../../../libs/providers/locale';
import { ThemeContext } from '../../../libs/providers/theme';
import { createTheme } from '../../../libs/styles/theme';
import { StyleChoice, type StyleChoiceProps } from './StyleChoice';

/** The root of an activity of its own, in the language and accent of the widgets' data. */
export function Configuration({
  views,
  ...props
}: StyleChoiceProps & { views: Views }) {
  const { language, rtl, accent } = props.scene.data;
  const appearance = useColorScheme() === 'dark' ? 'night' : 'day';
  const locale = useMemo(() => createLocale({ language }), [language]);
  const theme = useMemo(
    () => createTheme(appearance, accent),
    [appearance, accent],
  );
  return (
    <SafeAreaProvider>
      <LocaleContext value={locale}>
        <ThemeContext value={theme}>
          <views.DirectionRoot
            direction={rtl ? 'rtl' : 'ltr'}
            language={language}
          >
            <StyleChoice {...props} />
          </views.DirectionRoot>
        </ThemeContext>
      </LocaleContext>
    </SafeAreaProvider>
  );
}
