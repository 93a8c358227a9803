import type { CalendarSystem, Repeat } from '../../common/models/event';
import { type Day, weekdayOf } from '../calendar/days';
import { dayToDate, monthLength } from '../calendar/months';
import { countsDays, periodLength, type Rule } from './rule';
import { atPositions, daysInMonth } from './ruleDays';

export interface SameRepeat {
  repeat: Repeat;
  /** The rule leaves out the months that lack its day, where the app uses their last. */
  skipsShortMonths?: boolean;
}

/** Every length that the months of a repeat can have, shortest first. */
function monthLengths(calendar: CalendarSystem, repeat: Repeat, day: Day) {
  if (calendar === 'hijri') {
    return [29, 30];
  }
  if (repeat === 'monthly') {
    return [28, 29, 30, 31];
  }
  const { y, m } = dayToDate(calendar, day);
  return m === 2 ? [28, 29] : [monthLength(calendar, y, m)];
}

const onAnyWeekday = ({ weekdays }: Rule) =>
  weekdays.filter(({ nth }) => nth === 0).length === 7;

function byDays(rule: Rule, first: Day): SameRepeat | null {
  const { weekdays, interval } = rule;
  const step = periodLength(rule) * interval;
  if (
    weekdays.length === 0 ? step === 1 : onAnyWeekday(rule) && interval === 1
  ) {
    return { repeat: 'daily' };
  }
  const onOwnWeekday = weekdays.every(
    ({ weekday }) => weekday === weekdayOf(first),
  );
  return onOwnWeekday && (step === 1 || step === 7)
    ? { repeat: 'weekly' }
    : null;
}

function monthRepeat(rule: Rule, ownMonth: number): Repeat | null {
  const { months, interval } = rule;
  const step = periodLength(rule) * interval;
  if (step === 1 && months.length % 12 === 0) {
    return 'monthly';
  }
  const inOwnMonth = months.every(month => month === ownMonth);
  return inOwnMonth && (step === 1 || step === 12) ? 'yearly' : null;
}

function byMonths(rule: Rule, first: Day): SameRepeat | null {
  const { m, d } = dayToDate(rule.calendar, first);
  const repeat = monthRepeat(rule, m);
  if (!repeat || (rule.weekdays.length > 0 && !onAnyWeekday(rule))) {
    return null;
  }
  let skipsShortMonths = false;
  for (const length of monthLengths(rule.calendar, repeat, first)) {
    const days = atPositions(rule, daysInMonth(rule, 1, length, d));
    if (days.length === 0 && length < d) {
      skipsShortMonths = true;
    } else if (days.length !== 1 || days[0] !== Math.min(d, length)) {
      return null;
    }
  }
  return { repeat, skipsShortMonths };
}

/** Whether a change of zone carries the date over a month's end that moves. */
function slips(
  calendar: CalendarSystem,
  repeat: Repeat,
  first: Day,
  shown: Day,
) {
  const earlier = Math.min(first, shown);
  const [shortest, ...longer] = monthLengths(calendar, repeat, earlier);
  const later = dayToDate(calendar, earlier).d + Math.abs(first - shown);
  return longer.length > 0 && later > shortest;
}

/**
 * The app's repeat that falls on the rule's days, its end aside. `first` is
 * the first day in the file's zone, and `shown` the same start in the user's.
 */
export function sameRepeat(
  rule: Rule,
  first: Day,
  shown: Day,
): SameRepeat | null {
  if (countsDays(rule)) {
    return byDays(rule, first);
  }
  const same = byMonths(rule, first);
  return same &&
    first !== shown &&
    slips(rule.calendar, same.repeat, first, shown)
    ? null
    : same;
}
