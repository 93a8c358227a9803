import { DAY, dayToGregorian, gregorianToDay, MINUTE } from '../calendar/days';
import type { Block } from './blocks';
import { propertiesOf, textOf } from './property';
import { parseRule } from './rule';
import { periodsOf } from './ruleDays';
import { parseStamp, stampsOf, wallOf } from './stamp';

/** Turns a zone's wall time, counted as if it were UTC, into an instant. */
export type Zone = (wall: number) => number;

/** `+0530`, `-05:00` or `+3`, in milliseconds. */
export function parseOffset(text: string): number | null {
  const match = /^([+-])(\d\d?)(?::?([0-5]\d)(?:\d\d)?)?$/.exec(text);
  if (!match) {
    return null;
  }
  const [, sign, hours, minutes = 0] = match;
  return (sign === '-' ? -1 : 1) * (+hours * 60 + +minutes) * MINUTE;
}

/** A STANDARD or DAYLIGHT part: an offset, and the times at which it sets in. */
function readObservance(block: Block) {
  const start = parseStamp(textOf(block, 'DTSTART'));
  const from = parseOffset(textOf(block, 'TZOFFSETFROM'));
  const to = parseOffset(textOf(block, 'TZOFFSETTO'));
  const rule =
    start && block.lines.RRULE && parseRule(textOf(block, 'RRULE'), start);
  if (!start || from === null || to === null || rule === null) {
    return null;
  }
  const listed = [start, ...propertiesOf(block, 'RDATE').flatMap(stampsOf)].map(
    wallOf,
  );

  function ruledOnsets(year: number) {
    if (!rule || !start) {
      return [];
    }
    const periods = periodsOf(rule, start.day);
    // UNTIL is in UTC, which may still be on the day before.
    const lastDay = Math.min(
      gregorianToDay(year, 12, 31),
      (rule.until?.day ?? Infinity) + 1,
    );
    const last = Math.min(periods.at(lastDay), (rule.count ?? Infinity) - 1);
    return [last - 1, last]
      .filter(period => period >= 0)
      .flatMap(periods.days)
      .filter(day => day >= start.day && day <= lastDay)
      .map(day => wallOf({ day, minute: start.minute }));
  }

  // A skipped time keeps the old offset, which moves it forward by the gap.
  const gap = Math.max(0, to - from);
  return (year: number) =>
    [...listed, ...ruledOnsets(year)].map(wall => ({
      wall: wall + gap,
      from,
      to,
    }));
}

/** The zone that a VTIMEZONE defines; null when its rules cannot be read. */
export function definedZone(block: Block): Zone | null {
  const observances = block.children.flatMap(
    child => readObservance(child) ?? [],
  );
  if (
    !block.closed ||
    observances.length < Math.max(1, block.children.length)
  ) {
    return null;
  }
  const years: Record<number, ReturnType<(typeof observances)[number]>> = {};

  return wall => {
    const { y } = dayToGregorian(Math.floor(wall / DAY));
    const latestFirst = (years[y] ??= observances
      .flatMap(onsets => onsets(y))
      .sort((a, b) => b.wall - a.wall));
    const onset = latestFirst.find(each => each.wall <= wall);
    return wall - (onset?.to ?? latestFirst[latestFirst.length - 1].from);
  };
}
