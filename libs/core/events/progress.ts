import type { EventRecord } from '../../common/models/event';
import type { Occurrence } from '../calendar/occurrence';
import { dayOnOrAfter, seriesOf } from '../calendar/series';
import { type At, toInstant } from '../calendar/zone';

const LONGEST_GAP = { none: 0, daily: 1, weekly: 7, monthly: 31, yearly: 366 };

/**
 * How much of the wait is over, from 0 to 1. The wait began at the occurrence
 * before, or when the event was made.
 */
export function waitProgress(
  event: EventRecord,
  { day, minute }: Occurrence,
  at: At,
) {
  const series = seriesOf(event, at.hijriShift);
  const before = dayOnOrAfter(series, day - LONGEST_GAP[event.repeat]) ?? day;
  const start =
    before < day
      ? toInstant(before, minute, at.zone)
      : Date.parse(event.createdAt);
  const end = toInstant(day, minute, at.zone);
  if (at.now >= end) {
    return 1;
  }
  return at.now > start ? (at.now - start) / (end - start) : 0;
}
