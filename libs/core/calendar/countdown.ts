import { DAY, MINUTE } from './days';
import type { Occurrence } from './occurrence';
import { offsetsOf } from './offsets';
import { type At, resolveWall, todayOf, toInstant } from './zone';

export interface Duration {
  days: number;
  hours: number;
  minutes: number;
}

export type Countdown =
  { kind: 'today' } | ({ kind: 'left' | 'elapsed' } & Duration);

/** Whole wall-clock days from `from`, then real hours and minutes. */
function between(from: number, to: number, zone: string): Duration {
  const offsetAt = offsetsOf(zone);
  const wall = from + offsetAt(from);
  const after = (days: number) =>
    days === 0 ? from : resolveWall(wall + days * DAY, zone);

  let days = Math.max(0, Math.floor((to + offsetAt(to) - wall) / DAY) + 1);
  while (days > 0 && after(days) > to) {
    days -= 1;
  }
  const minutes = Math.max(0, Math.floor((to - after(days)) / MINUTE));
  return { days, hours: Math.floor(minutes / 60), minutes: minutes % 60 };
}

/** Rounded up to the minute, so that it reads zero only at the start. */
export function timeLeft(target: number, at: At): Duration {
  const minutes = Math.ceil((target - at.now) / MINUTE);
  return between(target - minutes * MINUTE, target, at.zone);
}

/** Rounded down to the minute. */
export const timeElapsed = (start: number, at: At): Duration =>
  between(start, at.now, at.zone);

export function countdownTo(
  { day, minute, past }: Occurrence,
  allDay: boolean,
  at: At,
): Countdown {
  if (allDay && day === todayOf(at)) {
    return { kind: 'today' };
  }
  const start = toInstant(day, minute, at.zone);
  return past
    ? { kind: 'elapsed', ...timeElapsed(start, at) }
    : { kind: 'left', ...timeLeft(start, at) };
}
