import { z } from 'zod';
import type { AiKind } from './aiRequest';
import { BUILT_IN_CATEGORY_KEYS } from './category';
import { CALENDARS, REPEATS } from './event';
import { timeOfDaySchema } from './fields';

const words = z.string().trim().min(1);

const draftSchema = z.object({
  title: words,
  date: z
    .object({
      calendar: z.enum(CALENDARS),
      // Only as tight as `YYYY-MM-DD`: a wrong date is refused later, by name.
      year: z.int().min(0).max(9999).nullable(),
      month: z.int().min(0).max(99),
      day: z.int().min(0).max(99),
    })
    .nullable(),
  time: timeOfDaySchema.nullable(),
  repeat: z.enum(REPEATS),
  category: z.enum(BUILT_IN_CATEGORY_KEYS).nullable(),
  place: z.string().trim().nullable(),
  notes: z.string().trim().nullable(),
});

export const REPLY_SCHEMAS = {
  draft: draftSchema,
  chat: z.object({ answer: words }),
  reminder: z.object({ message: words }),
  gifts: z.object({ ideas: z.array(words).min(1) }),
  background: z.object({
    base64: z.string().min(1),
    mimeType: z.enum(['image/jpeg', 'image/png', 'image/webp']),
  }),
} satisfies Record<AiKind, z.ZodType>;

export type AiReply<Kind extends AiKind> = z.infer<
  (typeof REPLY_SCHEMAS)[Kind]
>;

/** What can go wrong once a call has been made. */
export const CALL_FAILURES = [
  'invalid',
  'refused',
  'timeout',
  'badKey',
  'billing',
  'rateLimit',
  'retiredModel',
  'region',
  /** The service answered with a fault of its own. */
  'unavailable',
  /** No connection was made. */
  'unreachable',
] as const;

/** Why the gate lets no call through. */
export type AiBlock = 'noConsent' | 'noService' | 'noKey' | 'offline' | 'limit';

export type AiFailure = AiBlock | (typeof CALL_FAILURES)[number] | 'cancelled';

export type AiResult<Value> =
  { ok: true; value: Value } | { ok: false; failure: AiFailure };
