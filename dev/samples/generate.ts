import { LIMITS } from '../../libs/common/limits';
import { BUILT_IN_CATEGORIES } from '../../libs/common/models/category';
import {
  type CountdownEvent,
  DEFAULT_ICON,
  OFFSET_UNITS,
  REPEATS,
  type Schedule,
} from '../../libs/common/models/event';
import { type Day, MINUTE } from '../../libs/core/calendar/days';
import { dayToDate } from '../../libs/core/calendar/months';
import { startAtText } from '../../libs/core/calendar/wallText';
import { type At, todayOf } from '../../libs/core/calendar/zone';
import { createEvent } from '../../libs/core/events/create';
import { createRandom, type Random } from './random';
import { VOCABULARIES } from './words';

const YEAR = 365;
const CATEGORIES = [
  ...Object.values(BUILT_IN_CATEGORIES),
  { id: null, icon: DEFAULT_ICON },
];

const times = <Item>(length: number, make: (index: number) => Item) =>
  Array.from({ length }, (_, index) => make(index));

function randomSchedule(random: Random, today: Day): Schedule {
  const { between, chance, oneOf } = random;
  const repeat = oneOf(chance(0.7) ? (['none', 'yearly'] as const) : REPEATS);
  const yearsBack = repeat === 'none' ? 3 : 60;
  const day = today + between(-yearsBack * YEAR, 5 * YEAR);
  const allDay = chance(0.4);
  const hijri = chance(0.3);
  return {
    startAt: startAtText(day, allDay ? 0 : between(0, 287) * 5),
    allDay,
    calendar: hijri ? 'hijri' : 'gregorian',
    hijriDate: hijri ? dayToDate('hijri', day) : null,
    repeat,
  };
}

function randomEvent(random: Random, at: At) {
  const { between, chance, oneOf } = random;
  const vocabulary = oneOf(VOCABULARIES);
  const words = (least: number, most: number) =>
    times(between(least, most), () => oneOf(vocabulary)).join(' ');
  const id = random.id();
  const category = oneOf(CATEGORIES);
  const title = chance(0.03) ? words(25, 25) : words(1, 3);
  const notes = chance(0.02) ? words(400, 1200) : words(0, 20);

  return createEvent(
    {
      id,
      title: (title[0].toUpperCase() + title.slice(1, LIMITS.title)).trim(),
      ...randomSchedule(random, todayOf(at)),
      categoryId: category.id,
      icon: category.icon,
      place: chance(0.4) ? words(1, 2) : null,
      notes: notes.slice(0, LIMITS.notes),
      reminders: times(between(0, 2), () => ({
        id: random.id(),
        eventId: id,
        offsetValue: between(0, 30),
        offsetUnit: oneOf(OFFSET_UNITS),
        message: words(0, 3),
        scheduledNotificationId: null,
      })),
      checklist: times(chance(0.25) ? between(1, 6) : 0, position => ({
        id: random.id(),
        eventId: id,
        text: words(1, 4),
        done: chance(0.4),
        position,
      })),
    },
    at.now - between(0, YEAR * 24 * 60) * MINUTE,
  );
}

/** Events of every kind around `at`. The same arguments give the same events. */
export function generateEvents(
  count: number,
  at: At,
  seed = 1,
): CountdownEvent[] {
  const random = createRandom(seed);
  return times(count, () => randomEvent(random, at));
}
