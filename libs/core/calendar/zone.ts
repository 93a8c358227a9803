import { DAY, type Day, MINUTE } from './days';
import { offsetsOf } from './offsets';

/** When and where a rule is asked. */
export interface At {
  /** Epoch milliseconds. */
  now: number;
  /** An IANA name. */
  zone: string;
  /** How many days after Umm al-Qura's each Hijri month starts. */
  hijriShift?: number;
}

/** What a calendar and a clock on the wall read. */
export interface WallTime {
  day: Day;
  /** Minutes after midnight. */
  minute: number;
}

/**
 * The instant at which the zone's clocks read `wall`, counted in milliseconds
 * as if it were UTC. A skipped time moves forward by the gap, and a repeated
 * time means its first pass.
 */
export function resolveWall(wall: number, zone: string): number {
  const offsetAt = offsetsOf(zone);
  const before = offsetAt(wall - DAY);
  if (offsetAt(wall - before) === before) {
    return wall - before;
  }
  const after = offsetAt(wall + DAY);
  return wall - (offsetAt(wall - after) === after ? after : before);
}

/** When a day starts, or false when the clocks change on or beside it. */
function steadyStart(day: Day, zone: string) {
  const offsetAt = offsetsOf(zone);
  const offset = offsetAt((day - 1) * DAY);
  return offset === offsetAt((day + 2) * DAY) && day * DAY - offset;
}

const steadyStarts: Record<string, Record<Day, number | false>> = Object.create(
  null,
);

/** `minute` is within the day. */
export function toInstant(day: Day, minute: number, zone: string) {
  const starts = (steadyStarts[zone] ??= {});
  const start = (starts[day] ??= steadyStart(day, zone));
  return start === false
    ? resolveWall(day * DAY + minute * MINUTE, zone)
    : start + minute * MINUTE;
}

export function toWallTime(instant: number, zone: string): WallTime {
  const wall = instant + offsetsOf(zone)(instant);
  const day = Math.floor(wall / DAY);
  return { day, minute: Math.floor((wall - day * DAY) / MINUTE) };
}

let lastAsked = { now: NaN, zone: '', today: 0 };

/** A pass over the events asks this for each of them, so the last answer is kept. */
export function todayOf({ now, zone }: At): Day {
  if (now !== lastAsked.now || zone !== lastAsked.zone) {
    lastAsked = { now, zone, today: toWallTime(now, zone).day };
  }
  return lastAsked.today;
}
