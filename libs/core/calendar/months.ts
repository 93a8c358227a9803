import { CalendarDate, IslamicUmalquraCalendar } from '@internationalized/date';
import { LIMITS } from '../../common/limits';
import type { CalendarSystem, Ymd } from '../../common/models/event';
import { type Day, gregorianToDay } from './days';

/** A calendar as a run of months, numbered `year * 12 + month - 1`. */
export interface Months {
  start(index: number): Day;
  indexAt(day: Day): number;
}

export const monthIndex = (y: number, m: number) => y * 12 + m - 1;

function tabulate(
  firstDay: (y: number, m: number) => Day,
  meanLength: number,
  indexAtEpoch: number,
): Months {
  // Filled as months are asked for. Indexing costs far less than a Map without a JIT.
  const starts = new Int32Array(monthIndex(LIMITS.lastYear + 2, 1));
  const start = (index: number) =>
    (starts[index] ||= firstDay(Math.floor(index / 12), (index % 12) + 1));
  const indexAt = (day: Day) => {
    // The mean length finds the month or a neighbour of it.
    const guess = indexAtEpoch + Math.round(day / meanLength);
    if (day < start(guess)) {
      return guess - 1;
    }
    return day < start(guess + 1) ? guess : guess + 1;
  };
  return { start, indexAt };
}

const ummAlQura = new IslamicUmalquraCalendar();
const JULIAN_DAY_AT_EPOCH = 2_440_588;

export const MONTHS: Record<CalendarSystem, Months> = {
  gregorian: tabulate(
    (y, m) => gregorianToDay(y, m, 1),
    30.436875,
    monthIndex(1970, 1),
  ),
  hijri: tabulate(
    (y, m) =>
      ummAlQura.toJulianDay(new CalendarDate(ummAlQura, y, m, 1)) -
      JULIAN_DAY_AT_EPOCH,
    29.530589,
    monthIndex(1389, 10),
  ),
};

/** The Hijri correction moves Hijri months and leaves Gregorian ones. */
export const shiftOf = (calendar: CalendarSystem, hijriShift = 0) =>
  calendar === 'hijri' ? hijriShift : 0;

/** Day `d` of a month, or its last day where it is shorter. */
export const clampedDay = (months: Months, index: number, d: number): Day =>
  Math.min(months.start(index) + d, months.start(index + 1)) - 1;

export function monthLength(calendar: CalendarSystem, y: number, m: number) {
  const index = monthIndex(y, m);
  return MONTHS[calendar].start(index + 1) - MONTHS[calendar].start(index);
}

/** A day past the month's end becomes its last day. */
export const dateToDay = (
  calendar: CalendarSystem,
  { y, m, d }: Ymd,
  hijriShift?: number,
): Day =>
  clampedDay(MONTHS[calendar], monthIndex(y, m), d) +
  shiftOf(calendar, hijriShift);

export function dayToDate(
  calendar: CalendarSystem,
  day: Day,
  hijriShift?: number,
): Ymd {
  const months = MONTHS[calendar];
  const tableDay = day - shiftOf(calendar, hijriShift);
  const index = months.indexAt(tableDay);
  return {
    y: Math.floor(index / 12),
    m: (index % 12) + 1,
    d: tableDay - months.start(index) + 1,
  };
}
