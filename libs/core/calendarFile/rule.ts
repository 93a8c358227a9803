import ICAL from 'ical.js';
import { z } from 'zod';
import type { CalendarSystem } from '../../common/models/event';
import { parseStamp, type Stamp } from './stamp';

/** An RRULE that gives at most one start a day. */
export interface Rule {
  calendar: CalendarSystem;
  freq: 'DAILY' | 'WEEKLY' | 'MONTHLY' | 'YEARLY';
  interval: number;
  count?: number;
  until?: Stamp;
  /** 0 is Sunday. `nth` is 0 for every one, and negative from the month's end. */
  weekdays: { weekday: number; nth: number }[];
  weekStart: number;
  monthDays: number[];
  months: number[];
  positions: number[];
  /** A day that a month lacks moves back to its last, and is not left out. */
  clamps: boolean;
}

const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const numbers = z.union([z.int(), z.array(z.int())]).optional();

/** The parts that can be followed, as ical.js gives them. */
const partsSchema = z.strictObject({
  freq: z.enum(['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY']),
  rscale: z.enum(['GREGORIAN', 'ISLAMIC', 'ISLAMIC-UMALQURA']).optional(),
  skip: z.enum(['OMIT', 'BACKWARD']).optional(),
  interval: z.int().optional(),
  count: z.int().positive().optional(),
  until: z.string().optional(),
  wkst: z.int().optional(),
  byday: z.union([z.string(), z.array(z.string())]).optional(),
  bymonthday: numbers,
  bymonth: numbers,
  bysetpos: numbers,
  byhour: z.int().optional(),
  byminute: z.int().optional(),
  bysecond: z.int().optional(),
});

function parseParts(text: string) {
  // Exchange puts spaces in its lists, and some apps end with a semicolon.
  const line = `RRULE:${text.toUpperCase().replace(/\s|;$/g, '')}`;
  try {
    return partsSchema.safeParse(ICAL.parse.property(line)[3]).data;
  } catch {
    return undefined;
  }
}

const listOf = <Item>(value: Item | Item[] = []) =>
  Array.isArray(value) ? value : [value];

/** Null for a rule that is malformed, or that `ruleDays` cannot follow. */
export function parseRule(text: string, start: Stamp): Rule | null {
  const parts = parseParts(text);
  if (!parts) {
    return null;
  }
  const until = parts.until === undefined ? undefined : parseStamp(parts.until);
  const rule: Rule = {
    calendar: parts.rscale?.startsWith('ISLAMIC') ? 'hijri' : 'gregorian',
    freq: parts.freq,
    interval: parts.interval ?? 1,
    count: parts.count,
    until: until ?? undefined,
    weekdays: listOf(parts.byday).map(day => ({
      weekday: WEEKDAYS.indexOf(day.slice(-2)),
      nth: +day.slice(0, -2),
    })),
    weekStart: parts.wkst ? parts.wkst - 1 : WEEKDAYS.indexOf('MO'),
    monthDays: listOf(parts.bymonthday),
    months: listOf(parts.bymonth).sort((a, b) => a - b),
    positions: listOf(parts.bysetpos),
    clamps: parts.skip === 'BACKWARD',
  };

  const {
    byhour = Math.floor(start.minute / 60),
    byminute = start.minute % 60,
  } = parts;
  const unfollowed = countsDays(rule)
    ? rule.months.length + rule.monthDays.length + rule.positions.length > 0
    : rule.freq === 'YEARLY' &&
      rule.weekdays.length > 0 &&
      rule.months.length === 0;
  return unfollowed || until === null || byhour * 60 + byminute !== start.minute
    ? null
    : rule;
}

/** Whether the rule steps by days. Otherwise it steps by months. */
export const countsDays = ({ freq }: Rule) =>
  freq === 'DAILY' || freq === 'WEEKLY';

const PERIOD_LENGTHS = { DAILY: 1, WEEKLY: 7, MONTHLY: 1, YEARLY: 12 };

/** In days or in months, whichever the rule steps by. */
export const periodLength = ({ freq }: Rule) => PERIOD_LENGTHS[freq];
