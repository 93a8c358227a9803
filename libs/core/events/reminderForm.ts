import { z } from 'zod';
import { reminderSchema, type ReminderTiming } from '../../common/models/event';
import { parseWholeNumber } from '../text/digits';

/** A reminder's timing, with its amount as typed in any script's digits. */
export const typedTimingSchema = reminderSchema
  .pick({ offsetUnit: true, timeOfDay: true })
  .extend({
    offsetValue: z
      .string()
      .transform(text => parseWholeNumber(text) ?? NaN)
      .pipe(reminderSchema.shape.offsetValue),
  });

export type TypedTiming = z.input<typeof typedTimingSchema>;

/** What the reminder sheet holds. */
export const reminderFormSchema = z.object({
  timing: typedTimingSchema,
  message: z.string().trim().pipe(reminderSchema.shape.message),
});

const inDays = (offsetValue: number, timeOfDay?: string): ReminderTiming => ({
  offsetValue,
  offsetUnit: 'days',
  timeOfDay,
});

const TIMED_PRESETS: ReminderTiming[] = [
  { offsetValue: 0, offsetUnit: 'minutes' },
  { offsetValue: 5, offsetUnit: 'minutes' },
  { offsetValue: 1, offsetUnit: 'hours' },
  inDays(1),
  inDays(7),
];

/** An all-day event starts at midnight, when nobody wants to be reminded. */
const ALL_DAY_PRESETS = [0, 1, 7].map(days => inDays(days, '09:00'));

export const reminderPresets = (allDay: boolean) =>
  allDay ? ALL_DAY_PRESETS : TIMED_PRESETS;

export const defaultTiming = (allDay: boolean) => reminderPresets(allDay)[1];
