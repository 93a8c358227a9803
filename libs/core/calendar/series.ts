import { LIMITS } from '../../common/limits';
import type { Repeat, Schedule, Ymd } from '../../common/models/event';
import { type Day, gregorianToDay } from './days';
import { clampedDay, monthIndex, MONTHS, type Months, shiftOf } from './months';
import { parseDate, parseTime } from './wallText';

export const FIRST_DAY = gregorianToDay(LIMITS.firstYear, 1, 1);
export const LAST_DAY = gregorianToDay(LIMITS.lastYear, 12, 31);

/** A schedule as numbers, in no time zone. */
export interface Series {
  first: Day;
  minute: number;
  repeat: Repeat;
  months: Months;
  firstMonth: number;
  dayOfMonth: number;
  shift: number;
}

/** The date that the user chose, in the event's own calendar. */
export const originOf = (event: Schedule): Ymd =>
  (event.calendar === 'hijri' && event.hijriDate) || parseDate(event.startAt);

export function seriesOf(event: Schedule, hijriShift?: number): Series {
  const { y, m, d } = originOf(event);
  const months = MONTHS[event.calendar];
  const firstMonth = monthIndex(y, m);
  const shift = shiftOf(event.calendar, hijriShift);
  return {
    first: clampedDay(months, firstMonth, d) + shift,
    minute: event.allDay ? 0 : parseTime(event.startAt),
    repeat: event.repeat,
    months,
    firstMonth,
    dayOfMonth: d,
    shift,
  };
}

function byMonths(series: Series, from: Day, step: number): Day {
  const { months, firstMonth, dayOfMonth, shift } = series;
  const elapsed = months.indexAt(from - shift) - firstMonth;
  const index = firstMonth + Math.ceil(elapsed / step) * step;
  const day = clampedDay(months, index, dayOfMonth) + shift;
  return day >= from
    ? day
    : clampedDay(months, index + step, dayOfMonth) + shift;
}

function repeatFrom(series: Series, from: Day): Day {
  switch (series.repeat) {
    case 'none':
      return Infinity;
    case 'daily':
      return from;
    case 'weekly':
      return series.first + Math.ceil((from - series.first) / 7) * 7;
    case 'monthly':
      return byMonths(series, from, 1);
    case 'yearly':
      return byMonths(series, from, 12);
  }
}

/**
 * The series' first day on or after `from`, or null when it has none. Each is
 * counted from the original date, at a cost that does not grow with its age.
 */
export function dayOnOrAfter(series: Series, from: Day): Day | null {
  if (from <= series.first) {
    return series.first;
  }
  const day = repeatFrom(series, from);
  return day > LAST_DAY ? null : day;
}
