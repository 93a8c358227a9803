import type { EventRecord, Schedule } from '../../common/models/event';
import type { CalendarEntry } from '../../common/services/phoneCalendar';
import type { Day } from '../calendar/days';
import { currentOccurrence } from '../calendar/occurrence';
import { originOf, seriesOf } from '../calendar/series';
import { type At, toInstant, toWallTime } from '../calendar/zone';
import { digest } from '../digest';
import { eventLink } from '../events/link';

/** A calendar's rules know no Hijri months, and skip a date that we clamp. */
function fitsRule(event: Schedule): boolean {
  const { m, d } = originOf(event);
  switch (event.repeat) {
    case 'none':
      return false;
    case 'daily':
    case 'weekly':
      return true;
    case 'monthly':
      return event.calendar === 'gregorian' && d <= 28;
    case 'yearly':
      return event.calendar === 'gregorian' && !(m === 2 && d === 29);
  }
}

/**
 * What the phone's calendar should hold for an event: a rule where one gives
 * the app's dates, and otherwise the current occurrence alone. `version`
 * changes when an entry that was written earlier needs writing again.
 */
export function entryFor(event: EventRecord, at: At) {
  const { zone } = at;
  const { title, allDay } = event;
  const { first, minute } = seriesOf(event, at.hijriShift);
  const current = currentOccurrence(event, at).day;

  // A rule repeats the time of its start, so that cannot be a skipped time.
  const keepsTime = (day: Day) =>
    allDay || toWallTime(toInstant(day, minute, zone), zone).minute === minute;
  const ruleStart = fitsRule(event)
    ? [current, first].find(keepsTime)
    : undefined;

  const day = ruleStart ?? current;
  const repeat = ruleStart === undefined ? 'none' : event.repeat;
  const notes = [event.notes, eventLink(event.id)].filter(Boolean).join('\n\n');
  const place = event.place ?? '';
  const start = toInstant(day, minute, zone);
  const entry: CalendarEntry = {
    title,
    notes,
    place,
    allDay,
    day,
    start,
    zone,
    repeat,
  };
  const version = digest([
    [title, notes, place, repeat],
    repeat === 'none' ? day : first,
    allDay || [minute, zone],
  ]);
  return { entry, version };
}

export type WantedEntry = ReturnType<typeof entryFor>;
