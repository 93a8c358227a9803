import type { AiFailure } from '../common/models/aiReply';
import { DEFAULT_MODELS } from '../core/ai/models';
import { createClient } from './client';
import { openAiFailure, openAiProtocol } from './openAiProtocol';

/** The user can do nothing about the publisher's key, bill or models. */
const PUBLISHERS_OWN: AiFailure[] = ['badKey', 'billing', 'retiredModel'];

/** Speaks OpenAI's protocol to the publisher's address, with no credentials. */
export const createBuiltInClient = (baseUrl: string) =>
  createClient(
    openAiProtocol(
      {
        baseUrl: baseUrl.replace(/\/$/, ''),
        headers: {},
        failureOf(status, body) {
          const failure = openAiFailure(status, body);
          return PUBLISHERS_OWN.includes(failure) ? 'unavailable' : failure;
        },
      },
      DEFAULT_MODELS.openai,
    ),
  );
