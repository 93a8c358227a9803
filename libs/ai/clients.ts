import type { AiClients } from '../common/services/ai';
import { createBuiltInClient } from './builtIn';
import { createGeminiClient } from './gemini';
import { createOpenAiClient } from './openAi';

const OPENAI_URL = 'https://api.openai.com/v1';
const GEMINI_URL = 'https://generativelanguage.googleapis.com/v1beta';

/** `builtInUrl` is the publisher's, from `ai.config.json`. */
export const createAiClients = (builtInUrl: string | null): AiClients => ({
  builtIn: () => (builtInUrl ? createBuiltInClient(builtInUrl) : null),
  withKey: (provider, key, models) =>
    provider === 'openai'
      ? createOpenAiClient(OPENAI_URL, key, models)
      : createGeminiClient(GEMINI_URL, key, models),
});
