import type { WallTime } from '../calendar/zone';

export interface Start extends WallTime {
  event: { id: string };
}

export const byId = (a: Start, b: Start) => (a.event.id < b.event.id ? -1 : 1);

/** The order of upcoming events, on Home and on the widgets. */
export const soonestFirst = (a: Start, b: Start) =>
  a.day - b.day || a.minute - b.minute || byId(a, b);
