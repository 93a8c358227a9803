import type { Ymd } from '../../common/models/event';
import { DAY, type Day } from './days';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The date at the start of `YYYY-MM-DD…`, whether or not it exists. */
export const parseDate = (text: string): Ymd => ({
  y: +text.slice(0, 4),
  m: +text.slice(5, 7),
  d: +text.slice(8, 10),
});

/** The time at the end of `…HH:mm`, in minutes after midnight. */
export const parseTime = (text: string) =>
  +text.slice(-5, -3) * 60 + +text.slice(-2);

/** `YYYY-MM-DD` */
export const dateText = (day: Day) =>
  new Date(day * DAY).toISOString().slice(0, 10);

/** `HH:mm` */
export const timeText = (minute: number) =>
  `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;

/** `YYYY-MM-DDTHH:mm`, the form of `startAt`. */
export const startAtText = (day: Day, minute: number) =>
  `${dateText(day)}T${timeText(minute)}`;

/** `YYYY-MM-DD`, whether or not the date exists. */
export const ymdText = ({ y, m, d }: Ymd) =>
  `${String(y).padStart(4, '0')}-${twoDigits(m)}-${twoDigits(d)}`;
