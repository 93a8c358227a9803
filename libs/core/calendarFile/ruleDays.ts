import { type Day, weekdayOf } from '../calendar/days';
import { dayToDate, monthIndex, MONTHS } from '../calendar/months';
import { LAST_DAY } from '../calendar/series';
import { countsDays, periodLength, type Rule } from './rule';

/** 29 February is missing for seven years at most. */
const MAX_EMPTY_PERIODS = 12;
/** Outlook counts to 999, and Google to 730. */
const MAX_COUNTED_PERIODS = 1000;

function range(first: number, length: number) {
  const values = [];
  for (let value = first; value < first + length; value++) {
    values.push(value);
  }
  return values;
}

/** The days that a rule picks in a month, given the day of the month of its first start. */
export function daysInMonth(
  rule: Rule,
  start: Day,
  length: number,
  ownDay: number,
): Day[] {
  const { weekdays, monthDays, clamps } = rule;
  const implied = weekdays.length > 0 ? range(1, length) : [ownDay];
  const wanted = (monthDays.length > 0 ? monthDays : implied)
    .map(d => (d < 0 ? length + 1 + d : d))
    .map(d => (clamps ? Math.min(d, length) : d));
  const onWeekday = (d: number) =>
    weekdays.length === 0 ||
    weekdays.some(
      ({ weekday, nth }) =>
        weekday === weekdayOf(start + d - 1) &&
        [0, Math.ceil(d / 7), -Math.ceil((length + 1 - d) / 7)].includes(nth),
    );
  return [...new Set(wanted.filter(d => d >= 1 && d <= length && onWeekday(d)))]
    .sort((a, b) => a - b)
    .map(d => start + d - 1);
}

export const atPositions = ({ positions }: Rule, days: Day[]) =>
  positions.length === 0
    ? days
    : days.filter(
        (_, i) =>
          positions.includes(i + 1) || positions.includes(i - days.length),
      );

/** A rule's days, weeks, months or years, numbered from the one with `first`. */
export function periodsOf(rule: Rule, first: Day) {
  const length = periodLength(rule);
  const step = length * rule.interval;

  if (countsDays(rule)) {
    const origin = first - (weekdayOf(first - rule.weekStart) % length);
    const picked = (day: Day) =>
      rule.weekdays.length > 0
        ? rule.weekdays.some(({ weekday }) => weekday === weekdayOf(day))
        : (day - first) % length === 0;
    return {
      at: (day: Day) => Math.floor((day - origin) / step),
      days: (period: number) =>
        range(origin + period * step, length).filter(picked),
    };
  }

  const months = MONTHS[rule.calendar];
  const { y, m, d } = dayToDate(rule.calendar, first);
  const origin = monthIndex(y, length === 12 ? 1 : m);
  const picked = (index: number) =>
    rule.months.length > 0
      ? rule.months.includes((index % 12) + 1)
      : (index - monthIndex(y, m)) % length === 0;
  const daysOf = (index: number) =>
    daysInMonth(
      rule,
      months.start(index),
      months.start(index + 1) - months.start(index),
      d,
    );
  return {
    at: (day: Day) => Math.floor((months.indexAt(day) - origin) / step),
    days: (period: number) =>
      atPositions(
        rule,
        range(origin + period * step, length)
          .filter(picked)
          .flatMap(daysOf),
      ),
  };
}

/**
 * The rule's first day on or after `from` that is not left out, heeding COUNT
 * but not UNTIL. ical.js's iterator walks every start since the first, and
 * never returns from some rules that have none.
 */
export function nextRuleDay(
  rule: Rule,
  first: Day,
  from: Day,
  leftOut?: Set<Day>,
): Day | null {
  if (first >= from && !leftOut?.has(first)) {
    return first;
  }
  const periods = periodsOf(rule, first);
  const last = Math.min(
    periods.at(LAST_DAY),
    rule.count ? MAX_COUNTED_PERIODS : Infinity,
  );
  let period = rule.count ? 0 : Math.max(0, periods.at(from));
  let left = (rule.count ?? Infinity) - 1;

  for (let empty = 0; period <= last && empty < MAX_EMPTY_PERIODS; period++) {
    const days = periods.days(period).filter(day => day > first);
    empty = days.length > 0 ? 0 : empty + 1;
    for (const day of days) {
      if (left-- === 0) {
        return null;
      }
      if (day >= from && !leftOut?.has(day)) {
        return day;
      }
    }
  }
  return null;
}
