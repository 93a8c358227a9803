import type {
  ChecklistItem,
  CountdownEvent,
  Reminder,
} from '../../libs/common/models/event';
import { createEvent } from '../../libs/core/events/create';

/** Where the clock stands in a test that does not set it: a Thursday. */
export const NOW = Date.parse('2027-01-07T12:00:00Z');

let serial = 0;

/** Ids sort in the order in which they were made, so that ties are repeatable. */
export const anId = () =>
  `7e570000-0000-4000-8000-${String(++serial).padStart(12, '0')}`;

export const aReminder = (given: Partial<Reminder> = {}): Reminder => ({
  id: anId(),
  eventId: anId(),
  offsetValue: 5,
  offsetUnit: 'minutes',
  message: '',
  scheduledNotificationId: null,
  ...given,
});

export const aChecklistItem = (
  given: Partial<ChecklistItem> = {},
): ChecklistItem => ({
  id: anId(),
  eventId: anId(),
  text: 'Pack',
  done: false,
  position: 0,
  ...given,
});

/** Three days and two hours after `NOW`. It adopts the reminders and items given. */
export function anEvent(given: Partial<CountdownEvent> = {}): CountdownEvent {
  const { id: eventId = anId(), reminders = [], checklist = [] } = given;
  return createEvent(
    {
      title: 'Exam',
      startAt: '2027-01-10T14:00',
      ...given,
      id: eventId,
      reminders: reminders.map(reminder => ({ ...reminder, eventId })),
      checklist: checklist.map((item, position) => ({
        ...item,
        eventId,
        position,
      })),
    },
    NOW,
  );
}
