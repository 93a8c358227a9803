import { DAY } from '../calendar/days';
import { dateProblem } from '../calendar/validate';
import { readAlarms } from './alarms';
import type { Block } from './blocks';
import type { MakeClock } from './clock';
import type { Reading, Refusal } from './entry';
import { keywordOf, propertiesOf, propertyOf, textOf } from './property';
import { readSchedule } from './schedule';
import {
  ANCHOR_YEAR,
  OMITTED_YEAR,
  parseStart,
  type Stamp,
  wallOf,
} from './stamp';

/** An all-day event may be written as a midnight, which in UTC lies either side of its date. */
const asDate = (stamp: Stamp): Stamp => ({
  ...stamp,
  day: stamp.zone === 'UTC' ? Math.round(wallOf(stamp) / DAY) : stamp.day,
  minute: 0,
  dateOnly: true,
});

/** Reads a VEVENT. `moved` are its starts that have entries of their own. */
export function readEvent(
  block: Block,
  title: string,
  makeClock: MakeClock,
  moved: Stamp[],
): Reading | Refusal {
  if (block.withdrawn || /^CANCELL?ED$/.test(keywordOf(block, 'STATUS'))) {
    return { reason: 'cancelled' };
  }
  const property = propertyOf(block, 'DTSTART');
  const written = property?.values[0].trim();
  if (!property || !written) {
    return { reason: 'noDate' };
  }
  const yearUnknown =
    written.startsWith(OMITTED_YEAR) &&
    keywordOf(block, 'RRULE').includes('YEARLY');
  const start = parseStart(
    yearUnknown ? written.replace(OMITTED_YEAR, ANCHOR_YEAR) : written,
    property.params.tzid,
  );
  if ('reason' in start) {
    return start;
  }

  const allDay =
    !start.dateOnly &&
    (property.type === 'date' ||
      keywordOf(block, 'X-MICROSOFT-CDO-ALLDAYEVENT') === 'TRUE');
  const clock = makeClock(block, allDay ? asDate(start) : start);
  const { schedule, changes } = readSchedule(block, clock, moved);
  // The change of zone can carry the first or last day out of range.
  const reason = dateProblem(schedule);
  if (reason) {
    return { reason, date: schedule.startAt.slice(0, 10) };
  }
  const reminders = readAlarms(block, title, clock);

  return {
    schedule: yearUnknown ? { ...schedule, yearUnknown } : schedule,
    place: textOf(block, 'LOCATION'),
    notes: textOf(block, 'DESCRIPTION'),
    categoryNames: propertiesOf(block, 'CATEGORIES').flatMap(
      ({ values }) => values,
    ),
    alarms: reminders.alarms,
    changes: changes.concat(
      clock.zoneUnknown ? ['unknownZone'] : [],
      reminders.changes,
    ),
  };
}
