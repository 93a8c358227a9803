import type { CountdownEvent } from '../../common/models/event';
import type { Day } from '../calendar/days';
import { dateToDay, dayToDate } from '../calendar/months';
import { originOf } from '../calendar/series';
import type { AgendaItem } from './agenda';

export interface Anniversary {
  event: CountdownEvent;
  day: Day;
  years: number;
}

/** The past one-offs whose date, in their own calendar, comes round today. */
export function anniversariesOn(
  today: Day,
  past: AgendaItem[],
  hijriShift?: number,
): Anniversary[] {
  const dates = {
    gregorian: dayToDate('gregorian', today),
    hijri: dayToDate('hijri', today, hijriShift),
  };
  const found: Anniversary[] = [];
  for (const { event, day } of past) {
    const { y, m } = dates[event.calendar];
    const origin = originOf(event);
    if (
      event.repeat === 'none' &&
      origin.m === m &&
      origin.y < y &&
      dateToDay(event.calendar, { y, m, d: origin.d }, hijriShift) === today
    ) {
      found.push({ event, day, years: y - origin.y });
    }
  }
  return found;
}
