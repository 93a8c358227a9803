import {
  CalendarDate,
  IslamicUmalquraCalendar,
  parseDateTime,
  toCalendar,
} from '@internationalized/date';
import { weakMapMemoize } from '@reduxjs/toolkit';

// This walks the days one by one, and shares no code with the app's rules.

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;
const REAL_TIME = { minutes: HOUR / 60, hours: HOUR, days: 0 };

export const dayOf = (instant: number) => Math.floor(instant / DAY);
export const textOf = (day: number) =>
  new Date(day * DAY).toISOString().slice(0, 10);

export const dateOf = weakMapMemoize((calendar: string, day: number) => {
  const gregorian = new CalendarDate(1970, 1, 1).add({ days: day });
  const date =
    calendar === 'hijri'
      ? toCalendar(gregorian, new IslamicUmalquraCalendar())
      : gregorian;
  return { y: date.year, m: date.month, d: date.day };
});

const instantOf = weakMapMemoize((zone: string, time: string, day: number) =>
  parseDateTime(`${textOf(day)}T${time}`)
    .toDate(zone)
    .getTime(),
);

function occursOn({ startAt, calendar, repeat }, day: number) {
  const first = dayOf(Date.parse(`${startAt}Z`));
  const [origin, date, next] = [first, day, day + 1].map(it =>
    dateOf(calendar, it),
  );
  const monthly = date.d === origin.d || (date.d < origin.d && next.d === 1);
  const repeats = {
    none: day === first,
    daily: true,
    weekly: (day - first) % 7 === 0,
    monthly,
    yearly: monthly && date.m === origin.m,
  };
  return day >= first && repeats[repeat];
}

/** Every ring after `from` and up to `until`, in order of time. */
export function ringsBetween(
  events,
  zone: string,
  from: number,
  until: number,
) {
  const rings = [];
  for (const event of Object.values(events)) {
    for (const { id, offsetValue, offsetUnit, timeOfDay } of event.reminders) {
      const inDays = offsetUnit === 'days';
      const time =
        (inDays && event.allDay && timeOfDay) || event.startAt.slice(11);
      const days = inDays ? offsetValue : 0;
      const real = offsetValue * REAL_TIME[offsetUnit];
      for (
        let day = dayOf(from + real) - 1;
        day <= dayOf(until + real) + 1;
        day++
      ) {
        const at = occursOn(event, day + days)
          ? instantOf(zone, time, day) - real
          : 0;
        if (at > from && at <= until) {
          rings.push({
            name: `${id} for ${textOf(day + days)}`,
            title: event.title,
            at,
          });
        }
      }
    }
  }
  return rings.sort((a, b) => a.at - b.at);
}
