import type {
  CalendarSystem,
  Repeat,
  Schedule,
} from '../../common/models/event';
import type { Day } from '../calendar/days';
import { dayToDate } from '../calendar/months';
import { LAST_DAY } from '../calendar/series';
import { startAtText } from '../calendar/wallText';
import type { Block } from './blocks';
import type { Clock } from './clock';
import type { Change, Reading } from './entry';
import { propertiesOf, textOf } from './property';
import { parseRule, type Rule } from './rule';
import { nextRuleDay, periodsOf } from './ruleDays';
import { type SameRepeat, sameRepeat } from './sameRepeat';
import { type Stamp, stampsOf } from './stamp';

type Outcome = Pick<Reading, 'schedule' | 'changes'>;

function scheduleOn(
  clock: Clock,
  first: Day,
  repeat: Repeat = 'none',
  calendar: CalendarSystem = 'gregorian',
): Schedule {
  const { day, minute } = clock.shownOn(first);
  return {
    startAt: startAtText(day, minute),
    allDay: clock.start.dateOnly,
    calendar,
    hijriDate: calendar === 'hijri' ? dayToDate(calendar, day) : null,
    repeat,
  };
}

const untilDay = ({ until }: Rule, clock: Clock) =>
  until && until.day <= LAST_DAY
    ? Math.min(clock.dayOf(until), LAST_DAY)
    : LAST_DAY;

/** The last day that COUNT allows a rule with one start a period. */
function countedDay(rule: Rule, first: Day, skipsPeriods?: boolean): Day {
  if (!rule.count) {
    return LAST_DAY;
  }
  const periods = periodsOf(rule, first);
  const last = periods.at(LAST_DAY);
  let left = skipsPeriods ? rule.count : 1;
  for (let period = rule.count - left; period <= last; period++) {
    const days = periods.days(period);
    left -= days.length;
    if (left <= 0) {
      return days[0];
    }
  }
  return LAST_DAY;
}

/** Of a repeat that the app lacks, the start worth counting down to. */
function dayToKeep(
  block: Block,
  rule: Rule | null,
  clock: Clock,
  moved: Stamp[],
): Day {
  const { start, today } = clock;
  const listed = (name: 'RDATE' | 'EXDATE') =>
    propertiesOf(block, name).flatMap(stampsOf);
  const ahead = (stamps: Stamp[]) =>
    stamps
      .filter(({ day }) => day >= today - 1 && day <= LAST_DAY)
      .map(clock.dayOf);
  const leftOut = new Set(ahead([...listed('EXDATE'), ...moved]));
  // An extra date at another time of day would be given the wrong one.
  const days = [
    start.day,
    ...ahead(listed('RDATE').filter(({ minute }) => minute === start.minute)),
  ];
  const next = rule && nextRuleDay(rule, start.day, today, leftOut);
  if (rule && next !== null && next <= untilDay(rule, clock)) {
    days.push(next);
  }
  const [soonest = start.day] = days
    .filter(day => day >= today && !leftOut.has(day))
    .sort((a, b) => a - b);
  return soonest;
}

function keepRepeat(
  rule: Rule,
  { repeat, skipsShortMonths }: SameRepeat,
  clock: Clock,
): Outcome {
  const { day: first, zone } = clock.start;
  const last = Math.min(
    untilDay(rule, clock),
    countedDay(rule, first, skipsShortMonths),
  );
  const nextFrom = (day: Day) =>
    nextRuleDay({ ...rule, count: undefined }, first, day) ?? LAST_DAY;
  const changes: Change[] = [];

  if (last < LAST_DAY) {
    const single = nextFrom(first + 1) > last;
    if (single || nextFrom(clock.today) > last) {
      return {
        schedule: scheduleOn(clock, first),
        changes: single ? [] : ['repeatEnded'],
      };
    }
    changes.push('repeatEndless');
  }
  if (skipsShortMonths) {
    changes.push('shortMonths');
  }
  if (zone && !clock.start.dateOnly) {
    const keepsSeason = repeat === 'yearly' && rule.calendar === 'gregorian';
    const { minute } = clock.shownOn(
      keepsSeason ? nextFrom(clock.today) : clock.today,
    );
    if (
      minute !== clock.shownOn(first).minute ||
      (!keepsSeason && clock.diverges())
    ) {
      changes.push('timeDrifts');
    }
  }
  return { schedule: scheduleOn(clock, first, repeat, rule.calendar), changes };
}

/** When an event happens. `moved` are its starts that have entries of their own. */
export function readSchedule(
  block: Block,
  clock: Clock,
  moved: Stamp[],
): Outcome {
  const { RRULE, RDATE, EXDATE, EXRULE } = block.lines;
  const first = clock.start.day;
  const text = textOf(block, 'RRULE');
  const rule = RRULE?.length === 1 ? parseRule(text, clock.start) : null;
  if (!RDATE && (!text || rule?.count === 1)) {
    return { schedule: scheduleOn(clock, first), changes: [] };
  }

  const same = rule && sameRepeat(rule, first, clock.shownOn(first).day);
  if (!rule || !same) {
    const day = dayToKeep(block, rule, clock, moved);
    return { schedule: scheduleOn(clock, day), changes: ['repeatDropped'] };
  }
  const outcome = keepRepeat(rule, same, clock);
  const repeats = outcome.schedule.repeat !== 'none';
  if (RDATE || (repeats && (EXDATE || EXRULE || moved.length > 0))) {
    outcome.changes.push('exceptions');
  }
  return outcome;
}
