import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

export const AI_LIMITS = {
  /** Of a sentence, a question or a picture's description. */
  text: 1000,
  recordingSeconds: 60,
  summaries: 200,
  /** Characters of notes in one chat request, over all of its events. */
  chatNotes: 40_000,
  /** Earlier messages that go with a question. */
  history: 6,
  chatMessages: 100,
  answer: 2000,
  giftIdeas: 8,
} as const;

export const KEYED_PROVIDERS = ['openai', 'gemini'] as const;
export const MODEL_JOBS = ['text', 'speech', 'image'] as const;

/** Gemini takes the id as part of a path, so it holds nothing that ends one. */
export const modelIdSchema = z.string().regex(/^\w[\w.:-]{0,199}$/);

/** Printable ASCII, which is all that a header can carry. */
export const apiKeySchema = z.string().regex(/^[!-~]{1,1000}$/);

const modelOverridesSchema = z.partialRecord(z.enum(MODEL_JOBS), modelIdSchema);

const chatMessageSchema = z.object({
  id: idSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  createdAt: instantSchema,
  /** Its exchange saw notes and may quote them. */
  withNotes: z.boolean().optional(),
});

export const assistantSchema = z.object({
  usage: z
    .object({ date: z.iso.date(), count: z.int().min(0) })
    .nullable()
    .default(null),
  chat: z.array(chatMessageSchema).default([]),
  models: z
    .partialRecord(z.enum(KEYED_PROVIDERS), modelOverridesSchema)
    .default({}),
});

export type KeyedProvider = (typeof KEYED_PROVIDERS)[number];
export type ModelJob = (typeof MODEL_JOBS)[number];
export type Models = Record<ModelJob, string>;
export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type Assistant = z.infer<typeof assistantSchema>;
export type AiUsage = Assistant['usage'];
