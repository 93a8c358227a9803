import {
  BUILT_IN_CATEGORIES,
  type Category,
} from '../../common/models/category';
import type { CountdownEvent } from '../../common/models/event';
import { dateToDay, dayToDate } from '../calendar/months';
import { startAtText } from '../calendar/wallText';
import { type At, todayOf } from '../calendar/zone';
import { createEvent } from '../events/create';

/** The same on every phone, so that a merged backup brings no second copy. */
const occasionId = (serial: number) =>
  `da700000-0000-4000-8000-0cca5100000${serial}`;

// prettier-ignore
export const OCCASIONS = [
  { key: 'islamicNewYear', id: occasionId(1), calendar: 'hijri', m: 1, d: 1, icon: 'calendar' },
  { key: 'ashura', id: occasionId(2), calendar: 'hijri', m: 1, d: 10, icon: 'book' },
  { key: 'ramadan', id: occasionId(3), calendar: 'hijri', m: 9, d: 1, icon: 'moon' },
  { key: 'eidAlFitr', id: occasionId(4), calendar: 'hijri', m: 10, d: 1, icon: 'gift' },
  { key: 'arafah', id: occasionId(5), calendar: 'hijri', m: 12, d: 9, icon: 'sunny' },
  { key: 'eidAlAdha', id: occasionId(6), calendar: 'hijri', m: 12, d: 10, icon: 'star' },
  { key: 'newYear', id: occasionId(7), calendar: 'gregorian', m: 1, d: 1, icon: 'balloon' },
] as const;

export type Occasion = (typeof OCCASIONS)[number];

/** A yearly all-day event. It has no first year, so it shows no anniversary number. */
export function occasionEvent(
  { id, calendar, m, d, icon }: Occasion,
  title: string,
  categories: Category[],
  at: At,
): CountdownEvent {
  const { y } = dayToDate(calendar, todayOf(at), at.hijriShift);
  const date = { y, m, d };
  const holidays = categories.find(
    category => category.id === BUILT_IN_CATEGORIES.holidays.id,
  );
  return createEvent(
    {
      id,
      title,
      icon,
      startAt: startAtText(dateToDay(calendar, date, at.hijriShift), 0),
      allDay: true,
      calendar,
      hijriDate: calendar === 'hijri' ? date : null,
      repeat: 'yearly',
      yearUnknown: true,
      categoryId: holidays?.id ?? null,
    },
    at.now,
  );
}
