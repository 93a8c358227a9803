import { z } from 'zod';
import { LIMITS } from '../../common/limits';
import {
  type CalendarSystem,
  checklistItemSchema,
  type CountdownEvent,
  countdownEventSchema,
  eventRecordSchema,
  type Schedule,
  ymdSchema,
} from '../../common/models/event';
import { timeOfDaySchema } from '../../common/models/fields';
import { HOUR } from '../calendar/days';
import { dateToDay, dayToDate } from '../calendar/months';
import { originOf } from '../calendar/series';
import { dateProblem } from '../calendar/validate';
import { dateText, timeText, ymdText } from '../calendar/wallText';
import { type At, toWallTime } from '../calendar/zone';

const whenFields = eventRecordSchema
  .pick({ calendar: true, allDay: true, repeat: true, yearUnknown: true })
  .extend({
    /** In the event's own calendar. */
    date: ymdSchema,
    /** Kept while "all day" is on, in case it is turned off again. */
    time: timeOfDaySchema,
  });

export type When = z.infer<typeof whenFields>;

export function scheduleOf(when: When): Schedule {
  const { calendar, date, allDay, repeat } = when;
  const hijri = calendar === 'hijri';
  const day = hijri ? dateText(dateToDay(calendar, date)) : ymdText(date);
  const startAt = `${day}T${allDay ? '00:00' : when.time}`;
  return { startAt, allDay, calendar, repeat, hijriDate: hijri ? date : null };
}

const trimmed = z.string().trim();

/** What the editor holds. An error on `when` has the `DateProblem` as its message. */
export const eventFormSchema = countdownEventSchema
  .pick({
    id: true,
    icon: true,
    categoryId: true,
    notes: true,
    backgroundUri: true,
    addToDeviceCalendar: true,
    reminders: true,
  })
  .extend({
    title: trimmed.pipe(eventRecordSchema.shape.title),
    place: trimmed,
    when: whenFields.superRefine((when, context) => {
      const problem = dateProblem(scheduleOf(when));
      if (problem) {
        context.addIssue(problem);
      }
    }),
    // A line left blank is dropped on saving.
    checklist: z.array(
      checklistItemSchema
        .pick({ id: true, done: true })
        .extend({ text: trimmed.max(LIMITS.checklistText) }),
    ),
  });

export type EventForm = z.infer<typeof eventFormSchema>;

/** A new event is set for the next full hour. */
export function defaultSchedule(calendar: CalendarSystem, at: At): Schedule {
  const { day, minute } = toWallTime(at.now + HOUR, at.zone);
  return scheduleOf({
    calendar,
    date: dayToDate(calendar, day, at.hijriShift),
    time: timeText(minute - (minute % 60)),
    allDay: false,
    repeat: 'none',
  });
}

/** The same day, as the other calendar names it. */
export function inCalendar(
  when: When,
  calendar: CalendarSystem,
  hijriShift?: number,
): When {
  const day = dateToDay(when.calendar, when.date, hijriShift);
  return calendar === when.calendar
    ? when
    : { ...when, calendar, date: dayToDate(calendar, day, hijriShift) };
}

export function formOf(event: CountdownEvent): EventForm {
  const { calendar, allDay, repeat, yearUnknown = false } = event;
  const time = allDay ? '09:00' : event.startAt.slice(-5);
  return {
    id: event.id,
    title: event.title,
    icon: event.icon,
    when: {
      calendar,
      allDay,
      repeat,
      yearUnknown,
      time,
      date: originOf(event),
    },
    categoryId: event.categoryId,
    place: event.place ?? '',
    notes: event.notes,
    backgroundUri: event.backgroundUri,
    addToDeviceCalendar: event.addToDeviceCalendar,
    reminders: event.reminders,
    checklist: event.checklist.map(({ id, text, done }) => ({
      id,
      text,
      done,
    })),
  };
}

export function fieldsOf({ when, place, checklist, ...fields }: EventForm) {
  return {
    ...fields,
    ...scheduleOf(when),
    yearUnknown: (when.repeat === 'yearly' && when.yearUnknown) || undefined,
    place: place || null,
    checklist: checklist
      .filter(({ text }) => text !== '')
      .map((item, position) => ({ ...item, eventId: fields.id, position })),
  };
}

export type EditedFields = ReturnType<typeof fieldsOf>;
