import type { TFunction } from 'i18next';
import type { KeyedProvider } from '../../../libs/common/models/assistant';
import type { Settings } from '../../../libs/common/models/settings';

export const VENDORS: Record<KeyedProvider, { name: string; site: string }> = {
  openai: { name: 'OpenAI', site: 'platform.openai.com' },
  gemini: { name: 'Google Gemini', site: 'aistudio.google.com' },
};

export const providerName = (t: TFunction, provider: Settings['aiProvider']) =>
  provider === 'builtin' ? t('ai.builtIn') : VENDORS[provider].name;
