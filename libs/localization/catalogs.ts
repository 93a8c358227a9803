import type { ResourceKey } from 'i18next';
import type { LanguageCode } from '../common/models/settings';

/** Metro evaluates a module on its first `require`, so only the language in use is loaded. */
const CATALOGS: Record<LanguageCode, () => ResourceKey> = {
  en: () => require('./en/translation.json'),
  ar: () => require('./ar/translation.json'),
  fa: () => require('./fa/translation.json'),
  ur: () => require('./ur/translation.json'),
  he: () => require('./he/translation.json'),
  tr: () => require('./tr/translation.json'),
  id: () => require('./id/translation.json'),
  ms: () => require('./ms/translation.json'),
  bn: () => require('./bn/translation.json'),
  hi: () => require('./hi/translation.json'),
  sw: () => require('./sw/translation.json'),
  fr: () => require('./fr/translation.json'),
  de: () => require('./de/translation.json'),
  es: () => require('./es/translation.json'),
  pt: () => require('./pt/translation.json'),
  it: () => require('./it/translation.json'),
  nl: () => require('./nl/translation.json'),
  sv: () => require('./sv/translation.json'),
  pl: () => require('./pl/translation.json'),
  ru: () => require('./ru/translation.json'),
  uk: () => require('./uk/translation.json'),
  el: () => require('./el/translation.json'),
  'zh-Hans': () => require('./zh-Hans/translation.json'),
  'zh-Hant': () => require('./zh-Hant/translation.json'),
  ja: () => require('./ja/translation.json'),
  ko: () => require('./ko/translation.json'),
  th: () => require('./th/translation.json'),
  vi: () => require('./vi/translation.json'),
};

export const loadCatalog = (code: LanguageCode) => CATALOGS[code]();
