import {
  DATE_SLOT,
  type WidgetData,
  type WidgetDate,
  type WidgetEvent,
  type WidgetFace,
  type WidgetRow,
} from '../../common/models/widget';
import { type At, todayOf, toInstant } from '../calendar/zone';
import { createSoonest } from './soonest';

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

  const soonest = createSoonest<[WidgetEvent, WidgetDate]>();
  for (const event of data.events) {
    let date: WidgetDate | null = data.dates[event.date];
    while (date && isOver(event, date)) {
      date = date.next === undefined ? null : data.dates[date.next];
    }
    if (date) {
      soonest.offer([event, date], date.day, event.minute);
    }
  }

  const rows = soonest.items().map(([{ id, title, tile, minute }, date]) => ({
    link: data.linkPrefix + id,
    title,
    tile: data.tiles[tile],
    count: data.counts[Math.max(0, date.day - today)],
    when:
      minute === undefined
        ? date.text
        : data.times[minute].replace(DATE_SLOT, date.text),
  }));
  return { rows, message: data.emptyText };
}

/** A row as a screen reader says it. */
export const spokenRow = ({ title, count, when }: WidgetRow) =>
  [title, count, when].join(', ');
