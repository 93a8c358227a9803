import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, instantSchema, timeOfDaySchema } from './fields';

export const CALENDARS = ['gregorian', 'hijri'] as const;
export const REPEATS = [
  'none',
  'daily',
  'weekly',
  'monthly',
  'yearly',
] as const;
export const OFFSET_UNITS = ['minutes', 'hours', 'days'] as const;
export const DEFAULT_ICON = 'calendar';

export const ymdSchema = z.object({ y: z.int(), m: z.int(), d: z.int() });

/** A name that can only mean a file inside the image folder. */
const bareFileName = z.string().regex(/^[^./\\:\0][^/\\:\0]*$/);

export const reminderSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  offsetValue: z.int().min(0).max(LIMITS.reminderOffset),
  offsetUnit: z.enum(OFFSET_UNITS),
  message: z.string().max(LIMITS.reminderMessage),
  scheduledNotificationId: z.string().nullable(),
  /** When a reminder in days rings on an all-day event. Ignored otherwise. */
  timeOfDay: timeOfDaySchema.optional(),
});

export const checklistItemSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  text: z.string().min(1).max(LIMITS.checklistText),
  done: z.boolean(),
  position: z.int(),
});

/** The shape alone. Whether its date exists is `dateProblem`'s to say. */
export const eventRecordSchema = z.object({
  id: idSchema,
  title: z.string().min(1).max(LIMITS.title),
  /** Local wall time. For a Hijri event only its time counts. */
  startAt: z.string().regex(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d$/),
  allDay: z.boolean(),
  calendar: z.enum(CALENDARS),
  hijriDate: ymdSchema.nullable(),
  repeat: z.enum(REPEATS),
  categoryId: idSchema.nullable(),
  icon: z.string(),
  place: z.string().nullable(),
  notes: z.string().max(LIMITS.notes),
  backgroundUri: bareFileName.nullable(),
  addToDeviceCalendar: z.boolean(),
  deviceCalendarEventId: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  pinned: z.boolean().optional(),
  /** The date's year only anchors the repeat, so no age is shown. */
  yearUnknown: z.boolean().optional(),
});

/** An event with what it owns: the unit that is edited, stored and merged. */
export const countdownEventSchema = eventRecordSchema.extend({
  reminders: z.array(reminderSchema),
  /** In `position` order. */
  checklist: z.array(checklistItemSchema),
});

export type CalendarSystem = (typeof CALENDARS)[number];
export type Repeat = (typeof REPEATS)[number];
export type OffsetUnit = (typeof OFFSET_UNITS)[number];
export type Ymd = z.infer<typeof ymdSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
export type EventRecord = z.infer<typeof eventRecordSchema>;
export type CountdownEvent = z.infer<typeof countdownEventSchema>;

/** The fields that say when an event happens. */
export type Schedule = Pick<
  EventRecord,
  'startAt' | 'allDay' | 'calendar' | 'hijriDate' | 'repeat'
>;

/** The fields that say when a reminder rings. */
export type ReminderTiming = Pick<
  Reminder,
  'offsetValue' | 'offsetUnit' | 'timeOfDay'
>;

/** Values that a new event's editor opens with. */
export type EventPrefill = Partial<
  Schedule &
    Pick<
      EventRecord,
      'title' | 'categoryId' | 'icon' | 'place' | 'notes' | 'yearUnknown'
    >
>;
