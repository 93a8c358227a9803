import { DEFAULT_CATEGORIES } from '../../libs/common/models/category';
import {
  type ImportContext,
  readEntries,
} from '../../libs/core/calendarFile/read';
import { vCalendar, vEvent } from './calendarFiles';
import { NOW } from './records';

/** Reads a file as a user in Berlin would. */
export function readFile(
  file: string | Buffer,
  given: Partial<ImportContext> = {},
) {
  const entries = [
    ...readEntries(Buffer.from(file).toString('latin1'), {
      at: { now: NOW, zone: 'Europe/Berlin' },
      events: [],
      categories: DEFAULT_CATEGORIES,
      untitled: 'Untitled',
      ...given,
    }),
  ];
  const candidates = entries.filter(entry => 'event' in entry);
  return {
    events: candidates.map(({ event }) => event),
    /** Each event, with its changes among its fields. */
    added: candidates.map(({ event, changes }) => ({ ...event, changes })),
    skipped: entries.filter(entry => 'reason' in entry),
  };
}

/** What becomes of one event with these lines. */
export function readLines(...lines: string[]) {
  const { added, skipped } = readFile(
    vCalendar(vEvent(...lines, 'SUMMARY:Exam')),
  );
  return added[0] ?? skipped[0];
}
