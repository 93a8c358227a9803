import { Platform } from 'react-native';
import RNCalendarEvents, {
  type CalendarEventReadable,
  type CalendarEventWritable,
} from 'react-native-calendar-events';
import type {
  CalendarEntry,
  PhoneCalendar,
} from '../common/services/phoneCalendar';
import { DAY, HOUR } from '../core/calendar/days';

const iso = (instant: number) => new Date(instant).toISOString();

function forAndroid(entry: CalendarEntry): CalendarEventWritable {
  const { allDay, repeat } = entry;
  // An all-day entry that is not at midnight UTC can land a day early.
  const start = allDay ? entry.day * DAY : entry.start;
  const timeZone = allDay ? 'UTC' : entry.zone;
  const duration = allDay ? 'P1D' : 'PT1H';
  return {
    description: entry.notes,
    startDate: iso(start),
    timeZone,
    endTimeZone: timeZone,
    // The calendar provider throws on an end date beside a rule.
    ...(repeat === 'none'
      ? { endDate: iso(start + (allDay ? DAY : HOUR)) }
      : { recurrenceRule: { frequency: repeat, duration } }),
  };
}

function forIos(entry: CalendarEntry): CalendarEventWritable {
  const { allDay, repeat, start } = entry;
  return {
    notes: entry.notes,
    startDate: iso(start),
    // An all-day entry includes the day of its end.
    endDate: iso(start + HOUR),
    ...(!allDay && { timeZone: entry.zone }),
    ...(repeat !== 'none' && { recurrenceRule: { frequency: repeat } }),
  };
}

const save = (
  entry: CalendarEntry,
  target: { id: string } | { calendarId: string },
) =>
  RNCalendarEvents.saveEvent(entry.title, {
    ...(Platform.OS === 'android' ? forAndroid(entry) : forIos(entry)),
    ...target,
    allDay: entry.allDay,
    location: entry.place,
  });

const isMarked = (found: CalendarEventReadable | null, mark: string) =>
  (found?.notes ?? found?.description ?? '').includes(mark);

/** Android throws on an id that is not a number. */
const find = async (id: string) =>
  Platform.OS === 'android' && !/^\d+$/.test(id)
    ? null
    : RNCalendarEvents.findEventById(id);

export const createCalendar = (): PhoneCalendar => ({
  hasPermission: async () =>
    (await RNCalendarEvents.checkPermissions()) === 'authorized',

  requestPermission: async () =>
    (await RNCalendarEvents.requestPermissions()) === 'authorized',

  holds: async (id, mark) => isMarked(await find(id), mark),

  async search(mark, day) {
    const nearby = await RNCalendarEvents.fetchAllEvents(
      iso((day - 1) * DAY),
      iso((day + 2) * DAY),
    );
    const ids = nearby.filter(item => isMarked(item, mark)).map(({ id }) => id);
    // Each repeat of an entry is listed.
    return [...new Set(ids)];
  },

  async create(entry) {
    // Left to itself, Android writes to calendar 1, whatever that is.
    const writable = (await RNCalendarEvents.findCalendars()).filter(
      ({ allowsModifications }) => allowsModifications,
    );
    const calendar = writable.find(({ isPrimary }) => isPrimary) ?? writable[0];
    if (!calendar) {
      throw new Error('No calendar can be written to.');
    }
    return save(entry, { calendarId: calendar.id });
  },

  async update(id, entry) {
    // Android reports success for a missing entry, and neither system can add
    // or drop a rule in place.
    const found = await find(id);
    if (!found || found.recurrence || entry.repeat !== 'none') {
      return false;
    }
    await save(entry, { id });
    return true;
  },

  async remove(id) {
    const removed = await RNCalendarEvents.removeEvent(id, {
      futureEvents: true,
    });
    // Android answers a failure as it does an entry that is already gone.
    if (!removed && (await find(id))) {
      throw new Error('The calendar entry could not be removed.');
    }
  },
});
