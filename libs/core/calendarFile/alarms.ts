import ICAL from 'ical.js';
import { LIMITS } from '../../common/limits';
import type { ReminderTiming } from '../../common/models/event';
import { DAY, HOUR, MINUTE } from '../calendar/days';
import { timeText } from '../calendar/wallText';
import type { Block } from './blocks';
import type { Clock } from './clock';
import type { Alarm, Change, Reading } from './entry';
import { keywordOf, propertiesOf, propertyOf, textOf } from './property';
import { stampsOf } from './stamp';

const UNITS = [
  { offsetUnit: 'minutes', size: MINUTE },
  { offsetUnit: 'hours', size: HOUR },
  { offsetUnit: 'days', size: DAY },
] as const;

/** What calendar apps write where an alarm has no text of its own. */
const STOCK_MESSAGE =
  /^((this is an )?(event )?(reminder|alarm)|alarm notification|default mozilla description)$/i;

function parseDuration(text: string): number | null {
  try {
    return (
      ICAL.Duration.fromString(text.trim().toUpperCase()).toSeconds() * 1000
    );
  } catch {
    return null;
  }
}

function lengthOf(event: Block, clock: Clock) {
  const [end] = propertiesOf(event, 'DTEND').flatMap(stampsOf);
  return end
    ? clock.sinceStart(end)
    : (parseDuration(textOf(event, 'DURATION')) ??
        (clock.start.dateOnly ? DAY : 0));
}

/** How long before the start an alarm rings; null when that cannot be said. */
function leadOf(alarm: Block, event: Block, clock: Clock): number | null {
  const trigger = propertyOf(alarm, 'TRIGGER');
  if (!trigger) {
    return null;
  }
  const [fixed] = stampsOf(trigger);
  if (fixed) {
    // It rings once, where a reminder rings at every repeat.
    return event.lines.RRULE || event.lines.RDATE
      ? null
      : -clock.sinceStart(fixed);
  }
  const delay = parseDuration(trigger.values[0]);
  const fromEnd = trigger.params.related?.toUpperCase() === 'END';
  return delay === null
    ? null
    : -delay - (fromEnd ? lengthOf(event, clock) : 0);
}

interface Fit {
  timing: ReminderTiming;
  exact: boolean;
}

/** In the largest unit that holds the lead exactly, or else a little early. */
function fitTimed(lead: number): Fit | null {
  const fitting = UNITS.filter(
    ({ size }) => lead >= 0 && lead / size <= LIMITS.reminderOffset,
  );
  const exact = fitting.filter(({ size }) => lead % size === 0).pop();
  const unit = (lead > 0 && exact) || fitting[0];
  if (!unit) {
    return null;
  }
  const offsetValue = Math.abs(Math.ceil(lead / unit.size));
  return {
    timing: { offsetValue, offsetUnit: unit.offsetUnit },
    exact: !!exact,
  };
}

/** As days and a time of day, which may lie within the day itself. */
function fitAllDay(lead: number): Fit | null {
  const days = Math.ceil(lead / DAY);
  if (!(days >= 0 && days <= LIMITS.reminderOffset)) {
    return null;
  }
  const timeOfDay = timeText(Math.floor((days * DAY - lead) / MINUTE));
  return {
    timing: { offsetValue: Math.abs(days), offsetUnit: 'days', timeOfDay },
    exact: lead % MINUTE === 0,
  };
}

export function readAlarms(
  event: Block,
  title: string,
  clock: Clock,
): Pick<Reading, 'alarms' | 'changes'> {
  const fit = clock.start.dateOnly ? fitAllDay : fitTimed;
  // Google writes a second alarm for the same time to send an email.
  const alarms = new Map<string, Alarm>();
  const changes: Change[] =
    event.lines.AALARM || event.lines.DALARM ? ['alarmDropped'] : [];

  for (const alarm of event.children) {
    // Apple marks "no alert" with an alarm that does nothing.
    if (alarm.kind !== 'VALARM' || keywordOf(alarm, 'ACTION') === 'NONE') {
      continue;
    }
    const lead = leadOf(alarm, event, clock);
    const fitted = lead === null ? null : fit(lead);
    if (!fitted || +textOf(alarm, 'REPEAT') > 0) {
      changes.push('alarmDropped');
    }
    if (fitted) {
      const text = textOf(alarm, 'DESCRIPTION');
      const message = text === title || STOCK_MESSAGE.test(text) ? '' : text;
      alarms.set(`${lead} ${message}`, { ...fitted.timing, message });
      if (!fitted.exact) {
        changes.push('alarmRounded');
      }
    }
  }
  return { alarms: [...alarms.values()], changes };
}
