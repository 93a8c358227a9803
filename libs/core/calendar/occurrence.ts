import type { Schedule } from '../../common/models/event';
import type { Day } from './days';
import { dayOnOrAfter, type Series, seriesOf } from './series';
import { type At, todayOf, toInstant, type WallTime } from './zone';

/** The occurrence that an event shows. */
export interface Occurrence extends WallTime {
  /** True when none is left, which makes this the event's first. */
  past: boolean;
}

function nextDay(series: Series, at: At): Day | null {
  const today = todayOf(at);
  // A clock change can carry a start across midnight, so the days on both
  // sides of today are compared as instants too.
  let day = dayOnOrAfter(series, today - 1);
  while (
    day !== null &&
    day <= today + 1 &&
    toInstant(day, series.minute, at.zone) < at.now
  ) {
    day = dayOnOrAfter(series, day + 1);
  }
  return day;
}

/** The first start at or after now; null once a one-off has passed. */
export function nextOccurrence(event: Schedule, at: At): number | null {
  const series = seriesOf(event, at.hijriShift);
  const day = nextDay(series, at);
  return day === null ? null : toInstant(day, series.minute, at.zone);
}

/**
 * The next occurrence, except that an all-day one lasts its whole day. Rows,
 * widgets, ages, chat summaries and the phone calendar all show this one.
 */
export function currentOccurrence(event: Schedule, at: At): Occurrence {
  const series = seriesOf(event, at.hijriShift);
  const day = event.allDay
    ? dayOnOrAfter(series, todayOf(at))
    : nextDay(series, at);
  return {
    day: day ?? series.first,
    minute: series.minute,
    past: day === null,
  };
}
