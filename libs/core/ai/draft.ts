import { LIMITS } from '../../common/limits';
import type { AiReply } from '../../common/models/aiReply';
import {
  BUILT_IN_CATEGORIES,
  type Category,
} from '../../common/models/category';
import type {
  CalendarSystem,
  EventPrefill,
  Schedule,
  Ymd,
} from '../../common/models/event';
import { dateToDay, dayToDate, monthLength } from '../calendar/months';
import { type DateProblem, dateProblem } from '../calendar/validate';
import { parseTime, startAtText, ymdText } from '../calendar/wallText';
import { type At, todayOf } from '../calendar/zone';
import { clip } from '../text/clip';

type Draft = AiReply<'draft'>;

export type DateIssue =
  | { problem: 'missing' }
  | { problem: DateProblem; calendar: CalendarSystem; date: Ymd };

/** A date without a year means the next time that it comes round. */
function withYear(
  { calendar, year, month: m, day: d }: NonNullable<Draft['date']>,
  at: At,
): Ymd {
  if (year !== null) {
    return { y: year, m, d };
  }
  const today = dayToDate(calendar, todayOf(at), at.hijriShift);
  let y = today.y + ((m - today.m || d - today.d) < 0 ? 1 : 0);
  if (calendar === 'gregorian' && m === 2 && d === 29) {
    while (monthLength(calendar, y, m) < d) {
      y += 1;
    }
  }
  return { y, m, d };
}

/** Turns a reply into the editor's values. A date that can't be used is left out. */
export function readDraft(
  draft: Draft,
  categories: Category[],
  at: At,
): { prefill: EventPrefill; issue: DateIssue | null } {
  const category = draft.category && BUILT_IN_CATEGORIES[draft.category];
  const prefill: EventPrefill = {
    title: clip(draft.title.replace(/\s+/g, ' '), LIMITS.title),
    repeat: draft.repeat,
    place: draft.place || null,
    notes: clip(draft.notes ?? '', LIMITS.notes),
    categoryId: categories.find(({ id }) => id === category?.id)?.id ?? null,
    ...(category && { icon: category.icon }),
  };
  if (!draft.date) {
    return { prefill, issue: { problem: 'missing' } };
  }

  const { calendar } = draft.date;
  const date = withYear(draft.date, at);
  const time = draft.time ?? '00:00';
  const schedule: Schedule = {
    startAt: `${ymdText(date)}T${time}`,
    allDay: draft.time === null,
    calendar,
    hijriDate: calendar === 'hijri' ? date : null,
    repeat: draft.repeat,
  };
  const problem = dateProblem(schedule);
  if (problem) {
    return { prefill, issue: { problem, calendar, date } };
  }
  const day = dateToDay(calendar, date, at.hijriShift);
  const startAt = startAtText(day, parseTime(time));
  // Otherwise a birthday given without its year would soon read "Turns 1".
  const yearUnknown = draft.repeat === 'yearly' && draft.date.year === null;
  return {
    prefill: {
      ...prefill,
      ...schedule,
      startAt,
      ...(yearUnknown && { yearUnknown }),
    },
    issue: null,
  };
}
