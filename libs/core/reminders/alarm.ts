import type { Alarm } from '../../common/models/alarms';
import type { OffsetUnit } from '../../common/models/event';
import { DAY, type Day, MINUTE } from '../calendar/days';
import { seriesOf } from '../calendar/series';
import {
  type At,
  toInstant,
  toWallTime,
  type WallTime,
} from '../calendar/zone';
import { digest } from '../digest';
import { bellOf } from './fireTime';
import { type Due, ringOf, type Source } from './upcoming';

/**
 * When an event is, as its reminder rings: how far off, which is negative once
 * it has begun, or its start where no round figure says it.
 */
export type Notice =
  { unit: OffsetUnit; count: number } | { start: WallTime; today: Day };

export interface Wording {
  notice(notice: Notice): string;
  /** Asks the user to open the app, so that later reminders get scheduled. */
  openApp: string;
}

/** Changes with what an alarm says or when it rings, and with nothing else. */
export function basisOf({ event, reminder }: Source): string {
  const { series, wall, real } = bellOf(event, reminder);
  return digest([
    [event.title, reminder.message],
    [event.calendar, event.repeat, event.allDay],
    [series.first, series.dayOfMonth, series.minute, wall, real],
  ]);
}

/** Days are calendar days. Under a day, a timed event is told to the minute. */
function noticeOf(
  { event, reminder, occurrence, fireAt }: Due,
  at: At,
): Notice {
  const { shift, minute } = seriesOf(event, at.hijriShift);
  const day = occurrence + shift;
  const today = toWallTime(fireAt, at.zone).day;
  const left = toInstant(day, minute, at.zone) - fireAt;
  if (
    event.allDay ||
    Math.abs(left) >= DAY ||
    (reminder.offsetUnit === 'days' && day > today)
  ) {
    return { unit: 'days', count: day - today };
  }
  const minutes = Math.round(left / MINUTE);
  if (minutes <= -60 || (minutes > 0 && minutes % 60 === 0)) {
    return { unit: 'hours', count: Math.trunc(minutes / 60) };
  }
  return minutes < 120
    ? { unit: 'minutes', count: minutes }
    : { start: { day, minute }, today };
}

export function alarmOf(
  due: Due,
  at: At,
  wording: Wording,
  isLast = false,
): Alarm {
  const text = due.reminder.message.trim() || wording.notice(noticeOf(due, at));
  return {
    ...ringOf(due),
    id: due.id,
    title: due.event.title,
    message: isLast ? `${text}\n${wording.openApp}` : text,
    basis: basisOf(due),
  };
}
