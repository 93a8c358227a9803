import type { Accent, LanguageCode } from './settings';

export const WIDGET_DATA_VERSION = 1;
export const WIDGET_STYLES = ['light', 'dark'] as const;

/** How many events each size shows. */
export const WIDGET_ROWS = { small: 1, medium: 3 } as const;

/** Where a date goes in one of `WidgetData.times`. */
export const DATE_SLOT = '{}';

export type WidgetStyle = (typeof WIDGET_STYLES)[number];
export type WidgetSize = keyof typeof WIDGET_ROWS;

/** Colours are `#RGB` or `#RRGGBB`. */
export interface WidgetPalette {
  background: string;
  text: string;
  secondary: string;
  accent: string;
}

export interface WidgetTile {
  /** A character of the Ionicons font. */
  glyph: string;
  background: string;
  color: string;
}

/** One link in a chain of an event's dates. Events that repeat alike share one. */
export interface WidgetDate {
  /** Whole days since 1970-01-01, in no time zone. */
  day: number;
  text: string;
  /** An index into `dates`. */
  next?: number;
}

export interface WidgetEvent {
  id: string;
  title: string;
  /** An index into `tiles`. */
  tile: number;
  /** An index into `dates`: where the event's chain starts. */
  date: number;
  /** Minutes after midnight on the wall. An all-day event has none. */
  minute?: number;
}

/**
 * All that a widget knows, already worded. It names no time zone, so it stays
 * true when the phone travels. `WidgetData.swift` decodes the same shape.
 */
export interface WidgetData {
  version: typeof WIDGET_DATA_VERSION;
  language: LanguageCode;
  rtl: boolean;
  accent: Accent;
  /** The first and last day on which a widget may count from this data. */
  firstDay: number;
  lastDay: number;
  /** An event's link is this, then its id. */
  linkPrefix: string;
  palettes: Record<WidgetStyle, WidgetPalette>;
  emptyText: string;
  expiredText: string;
  /** The language's comma. */
  separator: string;
  /** "Today" or "3 days", by the calendar days left. */
  counts: Record<number, string>;
  /** "{}, 11:41", by the minute. */
  times: Record<number, string>;
  tiles: WidgetTile[];
  dates: WidgetDate[];
  events: WidgetEvent[];
}

export interface WidgetRow {
  link: string;
  title: string;
  tile: WidgetTile;
  count: string;
  when: string;
  /** The whole row, for a screen reader. */
  spoken: string;
}

/** What the widgets show at one moment: rows, or else the message. */
export interface WidgetFace {
  rows: WidgetRow[];
  message: string;
}

/** All that is needed to draw one widget. */
export interface WidgetScene {
  data: WidgetData;
  face: WidgetFace;
  size: WidgetSize;
  look: WidgetStyle;
}
