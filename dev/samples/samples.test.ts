import { LIMITS } from '../../libs/common/limits';
import {
  CALENDARS,
  countdownEventSchema,
  REPEATS,
} from '../../libs/common/models/event';
import { dateProblem } from '../../libs/core/calendar/validate';
import { NOW } from '../../test/support/records';
import { generateEvents } from './generate';
import { showcaseEvents } from './showcase';

const at = { now: NOW, zone: 'UTC' };
const invalid = events =>
  events.filter(
    event =>
      !countdownEventSchema.safeParse(event).success || dateProblem(event),
  );

test('a seed always gives the same events, and another seed others', () => {
  expect(generateEvents(20, at)).toEqual(generateEvents(20, at));
  expect(generateEvents(20, at, 2)).not.toEqual(generateEvents(20, at));
});

test('a full set is valid, repeats no id, and holds every kind of event', () => {
  const events = generateEvents(LIMITS.events, at);
  const ids = events
    .flatMap(event => [event, ...event.reminders, ...event.checklist])
    .map(({ id }) => id);
  const kinds = events.map(e => [e.calendar, e.repeat, e.allDay].join());

  expect(invalid(events)).toEqual([]);
  expect(new Set(ids).size).toBe(ids.length);
  expect(new Set(kinds).size).toBe(CALENDARS.length * REPEATS.length * 2);
  expect(events.some(({ notes }) => notes.length === LIMITS.notes)).toBe(true);
});

test.each(['2027-01-07', '2028-02-29', '2027-12-31'])(
  'the showcase is valid on %s',
  date => {
    const photos = { dusk: 'dusk.jpg', dawn: 'dawn.jpg' };
    const events = showcaseEvents({ ...at, now: Date.parse(date) }, photos);
    expect(events).toHaveLength(7);
    expect(invalid(events)).toEqual([]);
  },
);
