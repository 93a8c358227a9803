import { type PropsWithChildren, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Locale } from '../localization/locale';
import { useAppSelector } from '../redux/hooks';
import { selectLocale } from '../redux/selectors/context';
import { requiredContext } from './requiredContext';
import { useServices } from './services';

const [LocaleContext, useLocale] = requiredContext<Locale>('useLocale');

export { LocaleContext, useLocale };

export function LocaleProvider({ children }: PropsWithChildren) {
  const { system, views } = useServices();
  const locale = useAppSelector(selectLocale);

  useEffect(() => system.setRightToLeft(locale.rtl), [system, locale.rtl]);

  return (
    <I18nextProvider i18n={locale.i18n}>
      <LocaleContext value={locale}>
        <views.DirectionRoot
          direction={locale.rtl ? 'rtl' : 'ltr'}
          language={locale.code}
        >
          {children}
        </views.DirectionRoot>
      </LocaleContext>
    </I18nextProvider>
  );
}
