import type { Ymd } from '../../common/models/event';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A date in no time zone: whole days since 1970-01-01. */
export type Day = number;

/** Months and days past their end carry over, as in `Date.UTC`. */
export const gregorianToDay = (y: number, m: number, d: number): Day =>
  Date.UTC(y, m - 1, d) / DAY;

export function dayToGregorian(day: Day): Ymd {
  const date = new Date(day * DAY);
  return {
    y: date.getUTCFullYear(),
    m: date.getUTCMonth() + 1,
    d: date.getUTCDate(),
  };
}

/** 0 is Sunday. */
export const weekdayOf = (day: Day) => (((day + 4) % 7) + 7) % 7;
