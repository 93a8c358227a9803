import type { TFunction } from 'i18next';
import type { CalendarSystem, Ymd } from '../common/models/event';
import { DAY, type Day, gregorianToDay, MINUTE } from '../core/calendar/days';
import { dayToDate } from '../core/calendar/months';
import {
  type At,
  todayOf,
  toWallTime,
  type WallTime,
} from '../core/calendar/zone';

const STYLES = {
  /** Tuesday 19 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** 19 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 19 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Tue 19 January */
  heading: { weekday: 'short', day: 'numeric', month: 'long' },
  /** Tue 19 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 19 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan */
  month: { month: 'short' },
  /** Tue */
  weekday: { weekday: 'short' },
  /** T */
  weekdayLetter: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof STYLES;

type MonthNumber = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;

interface DateSettings {
  t: TFunction;
  tag: string;
  uses24Hour: boolean;
  hijriShift: number;
  digits(text: string): string;
}

export function dateFormats(settings: DateSettings) {
  const { t, tag, uses24Hour, hijriShift, digits } = settings;
  const formats = new Map<object, Intl.DateTimeFormat>();
  const clock: Intl.DateTimeFormatOptions = {
    hour: uses24Hour ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24Hour ? 'h23' : 'h12',
  };

  function format(wall: number, options: Intl.DateTimeFormatOptions) {
    // Persian, Thai and Saudi Arabic default to calendars of their own.
    const formatter =
      formats.get(options) ??
      new Intl.DateTimeFormat(`${tag}-u-ca-gregory-nu-latn`, {
        ...options,
        timeZone: 'UTC',
      });
    formats.set(options, formatter);
    return digits(formatter.format(wall));
  }

  const date = (day: Day, style: DateStyle) => format(day * DAY, STYLES[style]);
  const time = (minute: number) => format(minute * MINUTE, clock);
  const hijriMonth = (m: number) => t(`hijri.months.${m as MonthNumber}`);
  const hijriDate = ({ y, m, d }: Ymd) =>
    t('hijri.date', { day: d, month: hijriMonth(m), year: y });
  const hijriMonthYear = ({ y, m }: Omit<Ymd, 'd'>) =>
    t('hijri.monthYear', { month: hijriMonth(m), year: y });
  const toHijri = (day: Day) => dayToDate('hijri', day, hijriShift);
  const yearOf = (day: Day) => dayToDate('gregorian', day).y;

  function when({ day, minute }: WallTime, allDay: boolean, today: Day) {
    const text = date(day, yearOf(day) === yearOf(today) ? 'short' : 'medium');
    return allDay
      ? text
      : t('time.dateTime', { date: text, time: time(minute) });
  }

  return {
    /** A Gregorian date. */
    date,
    /** Minutes after midnight, on the phone's 12 or 24-hour clock. */
    time,
    hijriMonth,
    hijriDate,
    hijriMonthYear,
    /** "19 January 2027" or "11 Shaʻban 1448", with the Hijri correction. */
    dateIn: (calendar: CalendarSystem, day: Day) =>
      calendar === 'hijri' ? hijriDate(toHijri(day)) : date(day, 'long'),
    /** A date as the user chose it, which may be the 30th of a shorter Hijri month. */
    chosenDate: (calendar: CalendarSystem, { y, m, d }: Ymd) =>
      calendar === 'hijri'
        ? hijriDate({ y, m, d })
        : date(gregorianToDay(y, m, d), 'long'),
    /** "January 2027" or "Shaʻban 1448". */
    monthIn: (calendar: CalendarSystem, day: Day) =>
      calendar === 'hijri'
        ? hijriMonthYear(toHijri(day))
        : date(day, 'monthYear'),
    /** "Tue 19 Jan, 13:50". Another year than today's is named. */
    when,
    /** The same for an instant. */
    moment: (instant: number, at: At) =>
      when(toWallTime(instant, at.zone), false, todayOf(at)),
  };
}
