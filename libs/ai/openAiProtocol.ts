import type { TranscriptionCreateParamsNonStreaming } from 'openai/resources/audio/transcriptions';
import type { ImageGenerateParamsNonStreaming } from 'openai/resources/images';
import type {
  ResponseCreateParamsNonStreaming,
  ResponseInputContent,
} from 'openai/resources/responses/responses';
import { z } from 'zod';
import type { AiFailure } from '../common/models/aiReply';
import type { DraftSource, Recording } from '../common/models/aiRequest';
import type { Models } from '../common/models/assistant';
import { AiError, failureOf } from '../core/ai/error';
import type { Protocol } from './client';
import { type Endpoint, parseJson, post } from './http';

/** Reasoning is paid for out of the same allowance as the answer. */
const MAX_OUTPUT_TOKENS = 8000;

const partSchema = z.object({ type: z.string(), text: z.string().optional() });
const responseSchema = z.object({
  status: z.string(),
  incomplete_details: z.object({ reason: z.string().optional() }).nullish(),
  output: z.array(z.object({ content: z.array(partSchema).nullish() })),
});
const transcriptSchema = z.object({ text: z.string().trim().min(1) });
const imagesSchema = z.object({
  data: z.array(z.object({ b64_json: z.string() })).min(1),
});
const errorSchema = z.object({
  error: z.object({ type: z.string().nullish(), code: z.string().nullish() }),
});

export function openAiFailure(status: number, body: unknown): AiFailure {
  const { type, code } = errorSchema.safeParse(body).data?.error ?? {};
  if (type === 'insufficient_quota' || code?.startsWith('billing_')) {
    return 'billing';
  }
  if (code === 'model_not_found' || status === 404) {
    return 'retiredModel';
  }
  if (code === 'moderation_blocked') {
    return 'refused';
  }
  if (code === 'unsupported_country_region_territory') {
    return 'region';
  }
  if (status === 401 || status === 403) {
    return 'badKey';
  }
  if (status === 429) {
    return 'rateLimit';
  }
  return status >= 500 ? 'unavailable' : 'invalid';
}

function readResponse(response: z.infer<typeof responseSchema>) {
  const parts = response.output.flatMap(item => item.content ?? []);
  if (
    response.incomplete_details?.reason === 'content_filter' ||
    parts.some(part => part.type === 'refusal')
  ) {
    throw new AiError('refused');
  }
  if (response.status !== 'completed') {
    throw new AiError('invalid');
  }
  const texts = parts.filter(part => part.type === 'output_text');
  return parseJson(texts.map(part => part.text).join(''));
}

export function openAiProtocol(endpoint: Endpoint, models: Models): Protocol {
  async function transcribe({ uri }: Recording, signal: AbortSignal) {
    const fields = {
      model: models.speech,
      response_format: 'json',
    } satisfies Omit<TranscriptionCreateParamsNonStreaming, 'file'>;
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', { uri, name: 'recording.m4a', type: 'audio/m4a' });
    const path = '/audio/transcriptions';
    return (await post(endpoint, path, form, transcriptSchema, signal)).text;
  }

  async function contentOf(
    source: DraftSource,
    signal: AbortSignal,
  ): Promise<ResponseInputContent> {
    if ('photo' in source) {
      const url = `data:image/jpeg;base64,${source.photo.base64}`;
      return { type: 'input_image', image_url: url, detail: 'auto' };
    }
    // The text models take no AAC, so a recording is transcribed first.
    const text =
      'audio' in source ? await transcribe(source.audio, signal) : source.text;
    return { type: 'input_text', text };
  }

  return {
    async json({ name, instructions, input, schema }, signal) {
      const content = await Promise.all(input.map(it => contentOf(it, signal)));
      const body: ResponseCreateParamsNonStreaming = {
        model: models.text,
        instructions,
        input: [{ role: 'user', content }],
        text: { format: { type: 'json_schema', name, schema, strict: true } },
        max_output_tokens: MAX_OUTPUT_TOKENS,
        // By default OpenAI keeps the exchange for 30 days or more.
        store: false,
      };
      try {
        return readResponse(
          await post(endpoint, '/responses', body, responseSchema, signal),
        );
      } catch (error) {
        // `unreachable` says that nothing left, but the recording has.
        const uploaded = input.some(source => 'audio' in source);
        throw uploaded && failureOf(error) === 'unreachable'
          ? new AiError('unavailable')
          : error;
      }
    },

    async image(prompt, signal) {
      const body: ImageGenerateParamsNonStreaming = {
        model: models.image,
        prompt,
        size: '1536x1024',
        quality: 'medium',
        output_format: 'jpeg',
      };
      const path = '/images/generations';
      const { data } = await post(endpoint, path, body, imagesSchema, signal);
      return { base64: data[0].b64_json, mimeType: 'image/jpeg' };
    },
  };
}
