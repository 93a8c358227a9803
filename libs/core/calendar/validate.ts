import { LIMITS } from '../../common/limits';
import type { Schedule } from '../../common/models/event';
import { dateToDay, dayToDate, monthLength } from './months';
import { FIRST_DAY, LAST_DAY, originOf } from './series';

export type DateProblem = 'noSuchDate' | 'outOfRange';

export const YEAR_RANGE = {
  gregorian: { first: LIMITS.firstYear, last: LIMITS.lastYear },
  hijri: {
    first: dayToDate('hijri', FIRST_DAY).y,
    last: dayToDate('hijri', LAST_DAY).y,
  },
};

/** The one check of a date, whether typed, loaded, imported or drafted by AI. */
export function dateProblem(event: Schedule): DateProblem | null {
  const { calendar } = event;
  if (calendar === 'hijri' && !event.hijriDate) {
    return 'noSuchDate';
  }
  const date = originOf(event);
  const { y, m, d } = date;
  if (y < YEAR_RANGE[calendar].first || y > YEAR_RANGE[calendar].last) {
    return 'outOfRange';
  }
  // A repeating Hijri event may be set on the 30th of a month that has 29 days.
  const longest =
    calendar === 'hijri' && event.repeat !== 'none'
      ? 30
      : monthLength(calendar, y, m);
  if (!(m >= 1 && m <= 12 && d >= 1 && d <= longest)) {
    return 'noSuchDate';
  }
  const day = dateToDay(calendar, date);
  return day < FIRST_DAY || day > LAST_DAY ? 'outOfRange' : null;
}
