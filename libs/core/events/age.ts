import type { EventRecord } from '../../common/models/event';
import type { Day } from '../calendar/days';
import { dayToDate } from '../calendar/months';
import { originOf } from '../calendar/series';

/** How many of its own calendar's years a yearly event completes on `day`, if that is known. */
export function ageOn(day: Day, event: EventRecord, hijriShift?: number) {
  if (event.repeat !== 'yearly' || event.yearUnknown) {
    return null;
  }
  return (
    dayToDate(event.calendar, day, hijriShift).y - originOf(event).y || null
  );
}
