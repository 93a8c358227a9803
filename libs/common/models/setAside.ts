import { z } from 'zod';

/** Something stored that did not pass its check, kept exactly as it was read. */
export const setAsideSchema = z.object({
  /** Where it was, such as `events` or `settings.theme`. */
  source: z.string(),
  value: z.unknown(),
  /** The user has seen the report. The record is kept all the same. */
  dismissed: z.boolean(),
});

export type SetAside = z.infer<typeof setAsideSchema>;
