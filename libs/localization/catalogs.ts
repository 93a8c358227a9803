import type { ResourceKey } from 'i18next';
import type { LanguageCode } from '../common/models/settings';

/** Metro evaluates a module on its first `require`, so only the language in use is loaded. */
const CATALOGS: Partial<Record<LanguageCode, () => ResourceKey>> = {
  ar: () => require('./ar/translation.json'),
};

export const loadCatalog = (code: LanguageCode): ResourceKey =>
  CATALOGS[code]?.() ?? require('./en/translation.json');
