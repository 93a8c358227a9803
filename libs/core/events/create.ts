import { type CountdownEvent, DEFAULT_ICON } from '../../common/models/event';

type Given = Pick<CountdownEvent, 'id' | 'title' | 'startAt'> &
  Partial<CountdownEvent>;

/** A new event, with the defaults for whatever is not given. */
export function createEvent(given: Given, now: number): CountdownEvent {
  const stamp = new Date(now).toISOString();
  return {
    allDay: false,
    calendar: 'gregorian',
    hijriDate: null,
    repeat: 'none',
    categoryId: null,
    icon: DEFAULT_ICON,
    place: null,
    notes: '',
    backgroundUri: null,
    addToDeviceCalendar: false,
    deviceCalendarEventId: null,
    createdAt: stamp,
    updatedAt: stamp,
    reminders: [],
    checklist: [],
    ...given,
  };
}

/** A copy with ids of its own, which will get its own calendar entry. */
export function copyEvent(
  event: CountdownEvent,
  now: number,
  newId: () => string,
): CountdownEvent {
  const id = newId();
  const stamp = new Date(now).toISOString();
  const adopt = <Part>(part: Part) => ({ ...part, id: newId(), eventId: id });
  return {
    ...event,
    id,
    deviceCalendarEventId: null,
    createdAt: stamp,
    updatedAt: stamp,
    reminders: event.reminders.map(adopt),
    checklist: event.checklist.map(adopt),
  };
}
