import type { CalendarSystem, Schedule } from '../../common/models/event';
import type { Day } from '../calendar/days';
import { dayOnOrAfter, type Series, seriesOf } from '../calendar/series';
import { type At, todayOf, type WallTime } from '../calendar/zone';
import { keepIfSoonest } from './soonest';

/** How long the widgets keep counting with the app unopened. */
export const OUTLOOK_DAYS = 400;

/** Zones lie up to 26 hours apart, so travel can set the date back by two. */
const TRAVEL_DAYS = 2;

interface Link {
  day: Day;
  next?: number;
}

interface Chosen<Event> {
  event: Event;
  /** An index into `dates`. */
  date: number;
  minute?: number;
}

/** Every occurrence that a widget can show from `firstDay` to `lastDay`, in any zone. */
export interface Outlook<Event> {
  firstDay: Day;
  lastDay: Day;
  dates: Link[];
  chosen: Chosen<Event>[];
  /** Every number of days left that can come up. */
  counts: Set<number>;
}

/** Series with the same pattern go on alike from any day that they share. */
function patternOf({ repeat, dayOfMonth }: Series, calendar: CalendarSystem) {
  const byMonth = repeat === 'monthly' || repeat === 'yearly';
  return byMonth ? repeat + calendar + dayOfMonth : repeat;
}

/** Chains of one pattern merge, so a thousand daily events cost one year of dates. */
function createChains(lastDay: Day) {
  const dates: Link[] = [];
  const patterns = new Map<string, Map<Day, number>>();

  /** The chain runs to the first date after `lastDay`. Returns its start. */
  function add(series: Series, calendar: CalendarSystem, start: Day) {
    const pattern = patternOf(series, calendar);
    const links = patterns.get(pattern) ?? new Map<Day, number>();
    patterns.set(pattern, links);

    const head = links.get(start) ?? dates.length;
    let day: Day | null = start;
    while (day !== null && !links.has(day)) {
      const link: Link = { day };
      links.set(day, dates.push(link) - 1);
      day = day > lastDay ? null : dayOnOrAfter(series, day + 1);
      if (day !== null) {
        link.next = links.get(day) ?? dates.length;
      }
    }
    return head;
  }

  return { dates, add };
}

function countsOf(outlook: Omit<Outlook<unknown>, 'counts'>) {
  const { firstDay, lastDay, dates, chosen } = outlook;
  const counts = new Set<number>();
  const addRange = (from: number, to: number) => {
    for (let count = from; count <= to; count++) {
      counts.add(count);
    }
  };

  let longestWait = chosen.length > 0 ? 0 : -1;
  for (const { date } of chosen) {
    const { day } = dates[date];
    if (day > lastDay) {
      addRange(day - lastDay, day - firstDay);
    } else {
      longestWait = Math.max(longestWait, day - firstDay);
    }
  }
  for (const { day, next } of dates) {
    if (next !== undefined) {
      longestWait = Math.max(longestWait, dates[next].day - day);
    }
  }
  addRange(0, longestWait);
  return counts;
}

interface Candidate<Event> extends WallTime {
  event: Event;
  series: Series;
}

/** One pass over the events. Those that no widget could show are left out. */
export function outlookOf<Event extends Schedule & { id: string }>(
  events: readonly Event[],
  at: At,
): Outlook<Event> {
  const today = todayOf(at);
  const firstDay = today - TRAVEL_DAYS;
  const lastDay = today + OUTLOOK_DAYS;

  // Rivals never change places, so only the first few can ever show: events
  // that always start together, and those that don't pass in time.
  const rivals = new Map<string, Candidate<Event>[]>();
  for (const event of events) {
    const series = seriesOf(event, at.hijriShift);
    // A clock change can carry the day before's start across midnight.
    const day = dayOnOrAfter(series, firstDay - 1);
    if (day !== null) {
      const { minute } = series;
      const key =
        day > lastDay
          ? 'distant'
          : `${patternOf(series, event.calendar)} ${day} ${event.allDay || minute}`;
      const kept = rivals.get(key) ?? [];
      rivals.set(key, kept);
      keepIfSoonest(kept, { event, series, day, minute });
    }
  }

  const { dates, add } = createChains(lastDay);
  const chosen = [...rivals.values()]
    .flat()
    .map(({ event, series, day, minute }) => ({
      event,
      date: add(series, event.calendar, day),
      minute: event.allDay ? undefined : minute,
    }));
  const outlook = { firstDay, lastDay, dates, chosen };
  return { ...outlook, counts: countsOf(outlook) };
}
