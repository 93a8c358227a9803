import type { Repeat } from '../models/event';

export interface CalendarEntry {
  title: string;
  /** Ends with the mark by which the entry is recognised. */
  notes: string;
  place: string;
  allDay: boolean;
  /** The local date that it starts on, in days since 1970-01-01. */
  day: number;
  /** Its start in `zone`, in epoch milliseconds. */
  start: number;
  zone: string;
  repeat: Repeat;
}

/** Without permission, every call but the first two rejects. */
export interface PhoneCalendar {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Whether that entry exists, with `mark` in its notes. */
  holds(id: string, mark: string): Promise<boolean>;
  /** The ids of the entries on or beside a day with `mark` in their notes. */
  search(mark: string, day: number): Promise<string[]>;
  /** Resolves to the new entry's id. Rejects where no calendar is writable. */
  create(entry: CalendarEntry): Promise<string>;
  /** False, with nothing changed, where the entry must be replaced instead. */
  update(id: string, entry: CalendarEntry): Promise<boolean>;
  /** Removes an entry with all of its repeats. */
  remove(id: string): Promise<void>;
}
