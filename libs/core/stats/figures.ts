import type { Category } from '../../common/models/category';
import type { CalendarSystem, CountdownEvent } from '../../common/models/event';
import type { Day } from '../calendar/days';
import { MONTHS, shiftOf } from '../calendar/months';
import { currentOccurrence } from '../calendar/occurrence';
import { type At, todayOf, toInstant } from '../calendar/zone';

const MONTHS_SHOWN = 6;

export interface CategoryCount {
  /** Null stands for the events without one. */
  category: Category | null;
  count: number;
}

export interface MonthCount {
  firstDay: Day;
  count: number;
}

export const countUpcoming = (events: CountdownEvent[], at: At) =>
  events.filter(event => !currentOccurrence(event, at).past).length;

/** The categories in use, largest first, and then the events without one. */
export function countByCategory(
  events: CountdownEvent[],
  categories: Category[],
): CategoryCount[] {
  const rows = new Map<string | null, CategoryCount>(
    categories.map(category => [category.id, { category, count: 0 }]),
  );
  const rest: CategoryCount = { category: null, count: 0 };
  for (const { categoryId } of events) {
    (rows.get(categoryId) ?? rest).count++;
  }
  return [...rows.values()]
    .sort((a, b) => b.count - a.count)
    .concat(rest)
    .filter(({ count }) => count > 0);
}

/** The events created in each of the last months, by local time, oldest first. */
export function countByMonth(
  events: CountdownEvent[],
  calendar: CalendarSystem,
  at: At,
): MonthCount[] {
  const months = MONTHS[calendar];
  const shift = shiftOf(calendar, at.hijriShift);
  const first = months.indexAt(todayOf(at) - shift) - MONTHS_SHOWN + 1;
  const firstDays = Array.from(
    { length: MONTHS_SHOWN + 1 },
    (_, index) => months.start(first + index) + shift,
  );
  const edges = firstDays.map(day => toInstant(day, 0, at.zone));
  const rows = firstDays.slice(0, -1).map(firstDay => ({ firstDay, count: 0 }));
  for (const { createdAt } of events) {
    const created = Date.parse(createdAt);
    const end = edges.findIndex(edge => created < edge);
    if (end > 0) {
      rows[end - 1].count++;
    }
  }
  return rows;
}
