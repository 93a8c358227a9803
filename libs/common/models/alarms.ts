import { z } from 'zod';
import { idSchema } from './fields';

export const SNOOZE_MINUTES = [10, 60] as const;

/** One ringing of one reminder. */
const ringSchema = z.object({
  eventId: idSchema,
  reminderId: idSchema,
  /**
   * The day that it reminds of, before the Hijri correction, so that neither
   * the correction nor the time zone renames it.
   */
  occurrence: z.int(),
  /** Epoch milliseconds. */
  fireAt: z.number(),
});

/** What the app remembers about its notifications between runs. */
export const alarmsSchema = z.object({
  permissionAsked: z.boolean().default(false),
  snoozes: z.array(ringSchema).default([]),
});

export type SnoozeMinutes = (typeof SNOOZE_MINUTES)[number];
export type Ring = z.infer<typeof ringSchema>;
export type Alarms = z.infer<typeof alarmsSchema>;

/** A ring as the phone holds it. */
export interface Alarm extends Ring {
  id: string;
  title: string;
  message: string;
  /** A digest of the event and the reminder that it was made from. */
  basis: string;
}
