import { LIMITS } from '../../common/limits';
import type {
  Reminder,
  ReminderTiming,
  Schedule,
} from '../../common/models/event';
import type { At } from '../calendar/zone';
import { type Bell, bellOf, type Firing, firingBetween } from './fireTime';

type PlanEvent = Schedule & { id: string };
type PlanReminder = ReminderTiming & Pick<Reminder, 'id' | 'eventId'>;

export interface PlannedReminder {
  eventId: string;
  reminderId: string;
  fireAt: number;
}

interface Slot<Event, Timing> extends Firing {
  event: Event;
  reminder: Timing;
  bell: Bell;
}

/** Keeps the list in order of time; among equals, the earlier arrival leads. */
function insert<Item extends Firing>(list: Item[], item: Item, limit: number) {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (list[middle].fireAt <= item.fireAt) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  list.splice(low, 0, item);
  if (list.length > limit) {
    list.pop();
  }
}

/**
 * The nearest `limit` firings, over all future occurrences, of the reminders
 * that `each` offers. Only a reminder whose first firing is among the nearest
 * can have a second there, so the others cost one look each.
 */
export function nearestFirings<
  Event extends Schedule,
  Timing extends ReminderTiming,
>(
  each: (offer: (event: Event, reminder: Timing) => void) => void,
  at: At,
  limit: number,
): Slot<Event, Timing>[] {
  const slots: Slot<Event, Timing>[] = [];
  let horizon = Infinity;

  function consider(event: Event, reminder: Timing, bell: Bell, after: number) {
    const firing = firingBetween(bell, after, horizon, at.zone);
    if (firing) {
      const { day, fireAt } = firing;
      insert(slots, { event, reminder, bell, day, fireAt }, limit);
      horizon = slots[limit - 1]?.fireAt ?? Infinity;
    }
  }

  each((event, reminder) =>
    consider(event, reminder, bellOf(event, reminder, at.hijriShift), at.now),
  );
  // A repeat lands behind the slot that it follows, so this reaches it too.
  for (let index = 0; index < slots.length; index++) {
    const { event, reminder, bell, fireAt } = slots[index];
    consider(event, reminder, bell, fireAt);
  }
  return slots;
}

/** The reminders that fill the phone's slots, nearest first. */
export function planReminders(
  events: readonly PlanEvent[],
  reminders: readonly PlanReminder[],
  at: At,
): PlannedReminder[] {
  const byId = new Map<string, PlanEvent>();
  events.forEach(event => byId.set(event.id, event));
  return nearestFirings<PlanEvent, PlanReminder>(
    offer =>
      reminders.forEach(reminder => {
        const event = byId.get(reminder.eventId);
        if (event) {
          offer(event, reminder);
        }
      }),
    at,
    LIMITS.notifications,
  ).map(({ event, reminder, fireAt }) => ({
    eventId: event.id,
    reminderId: reminder.id,
    fireAt,
  }));
}
