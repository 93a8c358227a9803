import type { Ymd } from '../../common/models/event';
import { DAY, gregorianToDay, MINUTE } from '../calendar/days';
import { dateProblem } from '../calendar/validate';
import type { WallTime } from '../calendar/zone';
import type { Refusal } from './entry';
import type { Property } from './property';

/** A date, or a date and time, as the file writes it. */
export interface Stamp extends WallTime {
  date: Ymd;
  /** `YYYY-MM-DD`, whether or not it exists. */
  dateText: string;
  dateOnly: boolean;
  /** Missing for a floating time, which reads the same in every zone. */
  zone?: string;
}

/** Apple's year for a date whose year is not known. */
export const OMITTED_YEAR = '1604';
/** Anchors a date without a year. It is a leap year, so 29 February fits. */
export const ANCHOR_YEAR = '2000';

const STAMP =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ]([01]\d|2[0-3]):?([0-5]\d)(?::?[0-6]\d(?:\.\d+)?)?)?(Z|[+-]\d\d:?\d\d)?$/i;

export function parseStamp(text: string, tzid?: string): Stamp | null {
  const match = STAMP.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, y, m, d, hour, minute, offset] = match;
  return {
    date: { y: +y, m: +m, d: +d },
    dateText: `${y}-${m}-${d}`,
    day: gregorianToDay(+y, +m, +d),
    minute: hour ? +hour * 60 + +minute : 0,
    dateOnly: !hour,
    zone: offset ? `UTC${offset.length > 1 ? offset : ''}` : tzid,
  };
}

/** The stamps in a property that can be read. */
export const stampsOf = ({ values, params }: Property) =>
  values.flatMap(value => parseStamp(value, params.tzid) ?? []);

/** Milliseconds, counted as if the time were UTC. */
export const wallOf = ({ day, minute }: WallTime) =>
  day * DAY + minute * MINUTE;

/** A stamp that an event can start at, or why it cannot. */
export function parseStart(text: string, tzid?: string): Stamp | Refusal {
  const stamp = parseStamp(text, tzid);
  if (!stamp) {
    return { reason: 'unreadableDate', date: text };
  }
  const reason = dateProblem({
    startAt: stamp.dateText,
    allDay: true,
    calendar: 'gregorian',
    hijriDate: null,
    repeat: 'none',
  });
  return reason ? { reason, date: stamp.dateText } : stamp;
}
