// Hermes has no Intl.PluralRules, and i18next would fall back to one/other.
import 'intl-pluralrules';
import { createInstance, type FormatterModule } from 'i18next';
import type { LanguageCode } from '../common/models/settings';
import { loadCatalog } from './catalogs';

/** `format` is given every value that goes into a placeholder. */
export function createTranslator(
  code: LanguageCode,
  format: (value: string | number) => string,
) {
  const formatter: FormatterModule = {
    type: 'formatter',
    init() {},
    add() {},
    addCached() {},
    format,
  };
  const i18n = createInstance().use(formatter);
  i18n.init({
    lng: code,
    fallbackLng: false,
    resources: { [code]: { translation: loadCatalog(code) } },
    initAsync: false,
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return i18n;
}
