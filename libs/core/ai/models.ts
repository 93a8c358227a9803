import type { KeyedProvider, Models } from '../../common/models/assistant';

/** Providers retire models often, so the user can override each of these. */
export const DEFAULT_MODELS: Record<KeyedProvider, Models> = {
  openai: {
    text: 'gpt-6-luna',
    speech: 'gpt-transcribe',
    image: 'gpt-image-2.6-flare',
  },
  gemini: {
    text: 'gemini-flash-latest',
    speech: 'gemini-flash-latest',
    image: 'gemini-nano-banana-2.1',
  },
};

/** The fixed id to try when an alias is no longer known. */
export const ALIAS_FALLBACKS = new Map([
  ['gemini-flash-latest', 'gemini-3.8-flash'],
]);
