import type { Content, GenerateContentConfig, Part } from '@google/genai';
import { z } from 'zod';
import type { AiFailure } from '../common/models/aiReply';
import type { DraftSource } from '../common/models/aiRequest';
import type { Models } from '../common/models/assistant';
import { AiError, failureOf } from '../core/ai/error';
import { ALIAS_FALLBACKS } from '../core/ai/models';
import { createClient } from './client';
import { type Endpoint, parseJson, post } from './http';

/** The SDK's one `config`, divided as it is on the wire. */
interface Body extends Pick<GenerateContentConfig, 'store'> {
  contents: Content[];
  systemInstruction?: Content;
  generationConfig: Pick<
    GenerateContentConfig,
    | 'responseMimeType'
    | 'responseJsonSchema'
    | 'responseModalities'
    | 'imageConfig'
  >;
}

const partSchema = z.object({
  thought: z.boolean().optional(),
  text: z.string().optional(),
  inlineData: z.object({ mimeType: z.string(), data: z.string() }).optional(),
});
const candidateSchema = z.object({
  finishReason: z.string(),
  content: z.object({ parts: z.array(partSchema).optional() }).optional(),
});
const replySchema = z.object({
  promptFeedback: z.object({ blockReason: z.string().optional() }).optional(),
  candidates: z.array(candidateSchema).optional(),
});
const errorSchema = z.object({
  error: z.object({
    message: z.string().optional(),
    status: z.string().optional(),
    details: z.array(z.object({ reason: z.string().optional() })).optional(),
  }),
});

function geminiFailure(code: number, body: unknown): AiFailure {
  const {
    status,
    details,
    message = '',
  } = errorSchema.safeParse(body).data?.error ?? {};
  if (status === 'FAILED_PRECONDITION') {
    return /billing/i.test(message) ? 'billing' : 'region';
  }
  if (
    code === 401 ||
    code === 403 ||
    details?.some(({ reason }) => reason === 'API_KEY_INVALID')
  ) {
    return 'badKey';
  }
  if (code === 429) {
    // A model that is closed to unpaid keys has a quota of none: waiting won't help.
    return /limit: 0\b|credits/i.test(message) ? 'billing' : 'rateLimit';
  }
  if (code === 404) {
    return 'retiredModel';
  }
  return code >= 500 ? 'unavailable' : 'invalid';
}

function answerParts({
  promptFeedback,
  candidates,
}: z.infer<typeof replySchema>) {
  if (promptFeedback?.blockReason) {
    throw new AiError('refused');
  }
  const candidate = candidates?.[0];
  if (!candidate || candidate.finishReason === 'MAX_TOKENS') {
    throw new AiError('invalid');
  }
  if (candidate.finishReason !== 'STOP') {
    throw new AiError('refused');
  }
  return candidate.content?.parts?.filter(part => !part.thought) ?? [];
}

function partOf(source: DraftSource): Part {
  if ('text' in source) {
    return { text: source.text };
  }
  return 'audio' in source
    ? { inlineData: { mimeType: 'audio/m4a', data: source.audio.base64 } }
    : { inlineData: { mimeType: 'image/jpeg', data: source.photo.base64 } };
}

export function createGeminiClient(
  baseUrl: string,
  key: string,
  models: Models,
) {
  const endpoint: Endpoint = {
    baseUrl,
    headers: { 'x-goog-api-key': key },
    failureOf: geminiFailure,
  };

  async function generate(
    model: string,
    body: Body,
    signal: AbortSignal,
  ): Promise<z.infer<typeof partSchema>[]> {
    const path = `/models/${model}:generateContent`;
    // Overrides any request logging that the key's project has turned on.
    const unstored: Body = { ...body, store: false };
    try {
      return answerParts(
        await post(endpoint, path, unstored, replySchema, signal),
      );
    } catch (error) {
      const fixedId = ALIAS_FALLBACKS.get(model);
      if (fixedId && failureOf(error) === 'retiredModel') {
        return generate(fixedId, body, signal);
      }
      throw error;
    }
  }

  return createClient({
    async json({ instructions, input, schema }, signal) {
      const parts = await generate(
        input.some(source => 'audio' in source) ? models.speech : models.text,
        {
          systemInstruction: { parts: [{ text: instructions }] },
          contents: [{ role: 'user', parts: input.map(partOf) }],
          generationConfig: {
            responseMimeType: 'application/json',
            responseJsonSchema: schema,
          },
        },
        signal,
      );
      return parseJson(parts.map(part => part.text).join(''));
    },

    async image(prompt, signal) {
      const parts = await generate(
        models.image,
        {
          contents: [{ role: 'user', parts: [{ text: prompt }] }],
          generationConfig: {
            responseModalities: ['IMAGE'],
            imageConfig: { aspectRatio: '3:2' },
          },
        },
        signal,
      );
      const image = parts.find(part => part.inlineData)?.inlineData;
      return image && { base64: image.data, mimeType: image.mimeType };
    },
  });
}
