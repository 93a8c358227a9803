import { LIMITS } from '../../common/limits';
import type { Ring } from '../../common/models/alarms';
import type { CountdownEvent, Reminder } from '../../common/models/event';
import { dayOnOrAfter, seriesOf } from '../calendar/series';
import type { At } from '../calendar/zone';
import { alarmId, snoozeId } from './ids';
import { nearestFirings } from './plan';

export interface Source {
  event: CountdownEvent;
  reminder: Reminder;
}

/** A ring, with the records that it comes from. */
export interface Due extends Source, Pick<Ring, 'occurrence' | 'fireAt'> {
  id: string;
}

/** Finds the records behind a few rings, in one pass over the events. */
export function sourceFinder(events: readonly CountdownEvent[], rings: Ring[]) {
  const ids = new Set(rings.map(({ eventId }) => eventId));
  const named = events.filter(({ id }) => ids.has(id));
  return ({ eventId, reminderId }: Ring): Source | undefined => {
    const event = named.find(({ id }) => id === eventId);
    const reminder = event?.reminders.find(({ id }) => id === reminderId);
    return event && reminder && { event, reminder };
  };
}

export const ringOf = ({ event, reminder, occurrence, fireAt }: Due): Ring => ({
  eventId: event.id,
  reminderId: reminder.id,
  occurrence,
  fireAt,
});

const byTime = (a: Due, b: Due) => a.fireAt - b.fireAt;

/** A snooze lasts until its time, while its reminder and occurrence exist. */
export function liveSnoozes(
  events: readonly CountdownEvent[],
  snoozes: Ring[],
  at: At,
): Due[] {
  const sourceOf = sourceFinder(events, snoozes);
  return snoozes
    .flatMap(snooze => {
      const { occurrence, fireAt } = snooze;
      const source = sourceOf(snooze);
      return source &&
        fireAt > at.now &&
        dayOnOrAfter(seriesOf(source.event), occurrence) === occurrence
        ? { ...source, id: snoozeId(snooze), occurrence, fireAt }
        : [];
    })
    .sort(byTime);
}

/**
 * What fills `room` slots, nearest first. A snooze is sure of its slot. When
 * more remain than fit, `last` is the ring after which they would stop.
 */
export function upcomingRings(
  events: readonly CountdownEvent[],
  snoozes: Due[],
  at: At,
  room: number = LIMITS.notifications,
): { rings: Due[]; last: Due | undefined } {
  const snoozed = snoozes.slice(0, room);
  const free = room - snoozed.length;
  const firings = nearestFirings<CountdownEvent, Reminder>(
    offer =>
      events.forEach(event =>
        event.reminders.forEach(reminder => offer(event, reminder)),
      ),
    at,
    free + 1,
  );
  const planned = firings
    .slice(0, free)
    .map(({ event, reminder, bell, day, fireAt }) => {
      const occurrence = day - bell.series.shift;
      const id = alarmId({
        eventId: event.id,
        reminderId: reminder.id,
        occurrence,
      });
      return { id, event, reminder, occurrence, fireAt };
    });
  const rings = [...snoozed, ...planned];
  const overflows = firings.length > free || snoozes.length > room;
  const last = overflows ? rings[rings.length - 1] : undefined;
  return { rings: rings.sort(byTime), last };
}
