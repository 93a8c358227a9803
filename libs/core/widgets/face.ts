import {
  DATE_SLOT,
  type WidgetData,
  type WidgetDate,
  type WidgetEvent,
  type WidgetFace,
} from '../../common/models/widget';
import { type At, todayOf, toInstant, type WallTime } from '../calendar/zone';
import { keepIfSoonest } from './soonest';

/**
 * What the widgets show at a moment, read from their data alone.
 * `WidgetTimeline.swift` reads it the same way.
 */
export function faceAt(data: WidgetData, at: At): WidgetFace {
  const today = todayOf(at);
  if (today < data.firstDay || today > data.lastDay) {
    return { rows: [], message: data.expiredText };
  }

  // Near today a start is compared as an instant, since a clock change can
  // carry it across midnight.
  const isOver = ({ minute }: WidgetEvent, { day }: WidgetDate) =>
    minute === undefined || Math.abs(day - today) > 1
      ? day < today
      : toInstant(day, minute, at.zone) < at.now;

  const soonest: (WallTime & { event: WidgetEvent; date: WidgetDate })[] = [];
  for (const event of data.events) {
    let date: WidgetDate | null = data.dates[event.date];
    while (date && isOver(event, date)) {
      date = date.next === undefined ? null : data.dates[date.next];
    }
    if (date) {
      keepIfSoonest(soonest, {
        event,
        date,
        day: date.day,
        minute: event.minute ?? 0,
      });
    }
  }

  const rows = soonest.map(({ event: { id, title, tile, minute }, date }) => {
    const count = data.counts[Math.max(0, date.day - today)];
    const when =
      minute === undefined
        ? date.text
        : data.times[minute].replace(DATE_SLOT, date.text);
    return {
      link: data.linkPrefix + id,
      title,
      tile: data.tiles[tile],
      count,
      when,
      spoken: [title, count, when].join(data.separator),
    };
  });
  return { rows, message: data.emptyText };
}
