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

export const toInstant = (day: Day, minute: number, zone: string) =>
  resolveWall(day * DAY + minute * MINUTE, zone);

export function toWallTime(instant: number, zone: string): WallTime {
  const wall = instant + offsetsOf(zone)(instant);
  const day = Math.floor(wall / DAY);
  return { day, minute: Math.floor((wall - day * DAY) / MINUTE) };
}

export const todayOf = ({ now, zone }: At): Day =>
  Math.floor((now + offsetsOf(zone)(now)) / DAY);
