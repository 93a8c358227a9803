import type {
  CountdownEvent,
  Reminder,
  ReminderTiming,
  Schedule,
} from '../../common/models/event';
import type { DateProblem } from '../calendar/validate';

/** A way in which an event differs from what the file says. */
export type Change =
  | 'repeatDropped'
  | 'repeatEnded'
  | 'repeatEndless'
  | 'shortMonths'
  | 'exceptions'
  | 'timeDrifts'
  | 'unknownZone'
  | 'alarmDropped'
  | 'alarmRounded'
  | 'noTitle'
  | 'titleCut'
  | 'notesCut'
  | 'messageCut'
  | 'textDamaged';

/** In the preview's order: first what the user may want to mend. */
export const SKIP_REASONS = [
  'damaged',
  'noDate',
  'unreadableDate',
  'noSuchDate',
  'outOfRange',
  'cancelled',
  'duplicate',
  'notAnEvent',
  'alreadyAdded',
  'noBirthday',
] as const;

export interface Refusal {
  reason: (typeof SKIP_REASONS)[number] | DateProblem;
  /** The date at fault. */
  date?: string;
}

export type Alarm = ReminderTiming & Pick<Reminder, 'message'>;

/** An event or a birthday as read, before the app's limits apply. */
export interface Reading {
  schedule: Schedule & Pick<CountdownEvent, 'yearUnknown'>;
  place: string;
  notes: string;
  categoryNames: string[];
  alarms: Alarm[];
  changes: Change[];
}

export interface Candidate {
  event: CountdownEvent;
  changes: Change[];
}

export interface Skipped extends Refusal {
  title: string;
}
