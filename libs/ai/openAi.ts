import type { Models } from '../common/models/assistant';
import { createClient } from './client';
import { openAiFailure, openAiProtocol } from './openAiProtocol';

export const createOpenAiClient = (
  baseUrl: string,
  key: string,
  models: Models,
) =>
  createClient(
    openAiProtocol(
      {
        baseUrl,
        headers: { Authorization: `Bearer ${key}` },
        failureOf: openAiFailure,
      },
      models,
    ),
  );
