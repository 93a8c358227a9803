import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const wrap = (kind: string, lines: string[]) =>
  [`BEGIN:${kind}`, ...lines, `END:${kind}`].join('\r\n');

export const vCalendar = (...lines: string[]) =>
  wrap('VCALENDAR', ['VERSION:2.0', ...lines]);
export const vEvent = (...lines: string[]) => wrap('VEVENT', lines);
export const vAlarm = (...lines: string[]) => wrap('VALARM', lines);
export const vCard = (...lines: string[]) =>
  wrap('VCARD', ['VERSION:4.0', ...lines]);

/** A sample in the style of the app that it is named after. */
export const sampleFile = (name: string) =>
  readFileSync(join(__dirname, '../fixtures/calendarFiles', name));
