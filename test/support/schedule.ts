import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const linesOf = name =>
  readFileSync(join(__dirname, '../fixtures', name), 'utf8')
    .trim()
    .split(/\r?\n/);

export const scheduleCases = () =>
  linesOf('schedule-cases.jsonl').map(line => JSON.parse(line));

export const ummAlQuraMonths = () =>
  linesOf('umm-al-qura-months.csv')
    .slice(1)
    .map(line => line.split(','))
    .map(([y, m, firstDay, days]) => ({ y: +y, m: +m, firstDay, days: +days }));

export const at = (instant, zone = 'UTC', hijriShift = 0) => ({
  now: Date.parse(instant),
  zone,
  hijriShift,
});

export const dayOf = date => Date.parse(date) / 86_400_000;

/** The schedule fields of an all-day Hijri event. */
export const hijri = (y, m, d, repeat = 'yearly') => ({
  calendar: 'hijri',
  hijriDate: { y, m, d },
  allDay: true,
  repeat,
});
