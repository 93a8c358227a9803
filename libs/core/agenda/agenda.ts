import type { CountdownEvent } from '../../common/models/event';
import { currentOccurrence, type Occurrence } from '../calendar/occurrence';
import { type At, todayOf, toInstant } from '../calendar/zone';
import { changedPart } from '../events/changedPart';
import { soonestFirst } from './soonestFirst';
import { amendSorted, type Compare } from './sortedList';

export interface AgendaItem extends Occurrence {
  event: CountdownEvent;
}

/** Every event at its current occurrence. */
export interface Agenda {
  /** Soonest first. */
  upcoming: AgendaItem[];
  /** Latest first. */
  past: AgendaItem[];
  /** All of them in `order`; empty without one. */
  ordered: AgendaItem[];
  order: Compare<AgendaItem> | null;
  events: CountdownEvent[];
  at: At;
  /** The last instant before an occurrence ends or the day does. */
  validUntil: number;
}

const latestFirst: Compare<AgendaItem> = (a, b) => soonestFirst(b, a);

export function agendaItem(event: CountdownEvent, at: At): AgendaItem {
  const { day, minute, past } = currentOccurrence(event, at);
  return { event, day, minute, past };
}

function endedBy(upcoming: AgendaItem[], at: At) {
  const today = todayOf(at);
  const ended: CountdownEvent[] = [];
  for (const { event, day, minute } of upcoming) {
    if (event.allDay ? day < today : toInstant(day, minute, at.zone) < at.now) {
      ended.push(event);
    } else if (day > today + 1) {
      break;
    }
  }
  return ended;
}

function validUntil(upcoming: AgendaItem[], at: At) {
  const tomorrow = todayOf(at) + 1;
  let until = toInstant(tomorrow, 0, at.zone) - 1;
  for (const { event, day, minute } of upcoming) {
    if (day >= tomorrow) {
      break;
    }
    if (!event.allDay) {
      until = Math.min(until, toInstant(day, minute, at.zone));
    }
  }
  return until;
}

const continues = ({ at: then }: Agenda, at: At) =>
  at.now >= then.now &&
  at.zone === then.zone &&
  at.hijriShift === then.hijriShift;

const NOTHING = {
  upcoming: [],
  past: [],
  ordered: [],
  order: null,
  events: [],
};

/**
 * Given the last agenda, only the events that changed or ended are worked out
 * again, and the same agenda comes back when there are none.
 */
export function buildAgenda(
  events: CountdownEvent[],
  at: At,
  order: Compare<AgendaItem> | null = null,
  last?: Agenda,
): Agenda {
  const usable = last && continues(last, at) ? last : undefined;
  const current = usable && at.now <= usable.validUntil;
  if (current && usable.events === events && usable.order === order) {
    return usable;
  }

  const base = usable ?? NOTHING;
  const { gone, come } = changedPart(base.events, events);
  const stale = new Set(gone);
  for (const event of current ? [] : endedBy(base.upcoming, at)) {
    if (!stale.has(event)) {
      stale.add(event);
      come.push(event);
    }
  }
  const keep = (item: AgendaItem) => !stale.has(item.event);
  const added = come.map(event => agendaItem(event, at));
  const ahead = added.filter(item => !item.past);
  const behind = added.filter(item => item.past);
  const upcoming = amendSorted(base.upcoming, keep, ahead, soonestFirst);
  const past = amendSorted(base.past, keep, behind, latestFirst);

  let ordered: AgendaItem[] = [];
  if (order) {
    ordered =
      order === base.order
        ? amendSorted(base.ordered, keep, added, order)
        : upcoming.concat(past).sort(order);
  }
  return {
    upcoming,
    past,
    ordered,
    order,
    events,
    at,
    validUntil: validUntil(upcoming, at),
  };
}
