import type { ReminderTiming, Schedule } from '../../common/models/event';
import { DAY, type Day, HOUR, MINUTE } from '../calendar/days';
import { dayOnOrAfter, type Series, seriesOf } from '../calendar/series';
import { parseTime } from '../calendar/wallText';
import { type At, resolveWall } from '../calendar/zone';

/** No zone's clocks are further than this from UTC. */
const WIDEST_OFFSET = 15 * HOUR;

/** When a reminder rings for each day of its event, in no time zone. */
export interface Bell {
  series: Series;
  /** Wall-clock time from the midnight that starts an occurrence's day… */
  wall: number;
  /** …and real time back from there. */
  real: number;
}

export interface Firing {
  /** The day of the occurrence that it reminds of. */
  day: Day;
  fireAt: number;
}

/** An offset in days keeps the wall time. Hours and minutes are real time. */
export function bellOf(
  event: Schedule,
  { offsetValue, offsetUnit, timeOfDay }: ReminderTiming,
  hijriShift?: number,
): Bell {
  const series = seriesOf(event, hijriShift);
  if (offsetUnit === 'days') {
    const minute =
      event.allDay && timeOfDay ? parseTime(timeOfDay) : series.minute;
    return { series, wall: minute * MINUTE - offsetValue * DAY, real: 0 };
  }
  const real = offsetValue * (offsetUnit === 'hours' ? HOUR : MINUTE);
  return { series, wall: series.minute * MINUTE, real };
}

export const fireTimeOn = (bell: Bell, day: Day, zone: string) =>
  resolveWall(day * DAY + bell.wall, zone) - bell.real;

/**
 * The bell's first firing strictly between two instants. A day that misses
 * them in every zone is ruled out without looking at this one.
 */
export function firingBetween(
  bell: Bell,
  after: number,
  before: number,
  zone: string,
): Firing | null {
  const lead = bell.wall - bell.real;
  const from = Math.ceil((after - WIDEST_OFFSET - lead) / DAY);
  const to = (before + WIDEST_OFFSET - lead) / DAY;
  let day = dayOnOrAfter(bell.series, from);
  while (day !== null && day <= to) {
    const fireAt = fireTimeOn(bell, day, zone);
    if (fireAt > after) {
      return fireAt < before ? { day, fireAt } : null;
    }
    day = dayOnOrAfter(bell.series, day + 1);
  }
  return null;
}

/** When a reminder next rings; null when its last time has passed. */
export function nextFireTime(
  event: Schedule,
  timing: ReminderTiming,
  at: At,
): number | null {
  const bell = bellOf(event, timing, at.hijriShift);
  return firingBetween(bell, at.now, Infinity, at.zone)?.fireAt ?? null;
}
