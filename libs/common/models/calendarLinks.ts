import { z } from 'zod';
import { idSchema } from './fields';

const calendarLinkSchema = z.object({
  entryId: z.string().nullable(),
  /** Where to search for the entry when its id is unknown or has changed. */
  day: z.int(),
  /** A digest of what the entry says. Null while it is being written. */
  written: z.string().nullable(),
});

/**
 * The entries that the app wrote to the phone's calendar, by event id. A link
 * outlives its event until the entry has been removed too.
 */
export const calendarLinksSchema = z.object({
  byEvent: z.record(idSchema, calendarLinkSchema).default({}),
});

export type CalendarLink = z.infer<typeof calendarLinkSchema>;
export type CalendarLinks = z.infer<typeof calendarLinksSchema>;
