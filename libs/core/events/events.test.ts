import {
  aChecklistItem,
  anEvent,
  anId,
  aReminder,
  NOW,
} from '../../../test/support/records';
import { at, dayOf, hijri } from '../../../test/support/schedule';
import { countdownEventSchema } from '../../common/models/event';
import { currentOccurrence } from '../calendar/occurrence';
import { ageOn } from './age';
import { copyEvent } from './create';
import {
  defaultSchedule,
  eventFormSchema,
  fieldsOf,
  formOf,
  inCalendar,
} from './form';
import { eventIdFromLink, eventLink } from './link';
import { waitProgress } from './progress';
import { typedTimingSchema } from './reminderForm';

const full = anEvent({
  place: 'Hall',
  notes: ' Two lines,\nas typed ',
  addToDeviceCalendar: true,
  deviceCalendarEventId: '7',
  reminders: [aReminder()],
  checklist: [aChecklistItem({ done: true })],
});

describe('the editor’s form', () => {
  const save = form => fieldsOf(eventFormSchema.parse(form));

  test('gives an untouched event back unchanged', () => {
    expect({ ...full, ...save(formOf(full)) }).toEqual(full);
  });

  test('trims, drops blank lines, and makes a record that loads', () => {
    const checklist = [' ', ' Pack '].map(text => ({
      id: anId(),
      text,
      done: false,
    }));
    const saved = save({
      ...formOf(full),
      title: ` ${'😀'.repeat(80)} `,
      place: ' ',
      checklist,
    });
    expect(saved).toMatchObject({
      place: null,
      checklist: [{ text: 'Pack', position: 0 }],
    });
    expect(countdownEventSchema.safeParse({ ...full, ...saved }).success).toBe(
      true,
    );
  });

  test.each([
    ['title', { title: '  ' }],
    ['title', { title: 'x'.repeat(81) }],
    ['notes', { notes: 'x'.repeat(5001) }],
    [
      'when',
      { when: { ...formOf(full).when, date: { y: 2027, m: 2, d: 30 } } },
    ],
  ])('refuses a bad %s', (field, change) => {
    const { error } = eventFormSchema.safeParse({ ...formOf(full), ...change });
    expect(error.issues.map(({ path }) => path[0])).toEqual([field]);
  });

  test('keeps the day when the calendar changes, under a correction too', () => {
    const { when } = formOf(anEvent({ startAt: '2027-02-09T10:00' }));
    const converted = inCalendar(when, 'hijri', 1);
    expect(converted.date).toEqual({ y: 1448, m: 9, d: 1 });
    expect(inCalendar(converted, 'gregorian', 1)).toEqual(when);
  });

  test('starts at the next full hour on the wall', () => {
    const late = at('2027-01-07T23:20+05:45', 'Asia/Kathmandu');
    expect(defaultSchedule('gregorian', late).startAt).toBe('2027-01-08T00:00');
  });
});

test.each([
  ['١٢', 12],
  ['۱۲', 12],
  ['১২', 12],
  [' 0 ', 0],
  ['999', 999],
  ['1000', undefined],
  ['1.5', undefined],
  ['-1', undefined],
  ['', undefined],
])('the amount “%s” is %s', (offsetValue, expected) => {
  const { data } = typedTimingSchema.safeParse({
    offsetValue,
    offsetUnit: 'days',
  });
  expect(data?.offsetValue).toBe(expected);
});

test('a copy shares no id and no calendar entry', () => {
  const copy = copyEvent(full, NOW, anId);
  const ids = event =>
    [event, ...event.reminders, ...event.checklist].map(({ id }) => id);
  expect(new Set([...ids(full), ...ids(copy)]).size).toBe(6);
  expect(copy).toMatchObject({
    addToDeviceCalendar: true,
    deviceCalendarEventId: null,
    reminders: [{ eventId: copy.id }],
    checklist: [{ eventId: copy.id }],
  });
});

test.each([
  [{ startAt: '1997-02-08T00:00', repeat: 'yearly' }, 30],
  [hijri(1417, 9, 1), 31],
  [{ startAt: '2027-02-08T00:00', repeat: 'yearly' }, null],
  [{ startAt: '1997-02-08T00:00', repeat: 'yearly', yearUnknown: true }, null],
  [{ startAt: '1997-02-08T00:00', repeat: 'monthly' }, null],
])('on 8 February 2027 the age of %j is %s', (schedule, age) => {
  expect(ageOn(dayOf('2027-02-08'), anEvent(schedule))).toBe(age);
});

test.each([
  ['its creation', { startAt: '2027-01-11T12:00' }, '2027-01-08T12:00Z', 0.25],
  [
    'the occurrence before',
    { startAt: '2020-01-31T00:00', repeat: 'monthly' },
    '2027-02-14',
    0.5,
  ],
  [
    'nothing, with the clock set back',
    { startAt: '2027-01-11T12:00' },
    '2026-01-01',
    0,
  ],
  [
    'its start, on the day',
    { startAt: '2027-01-07T00:00', allDay: true },
    '2027-01-07T15:00Z',
    1,
  ],
])('the wait is measured from %s', (_, schedule, now, fraction) => {
  const event = anEvent(schedule);
  expect(waitProgress(event, currentOccurrence(event, at(now)), at(now))).toBe(
    fraction,
  );
});

test('only a well-formed link names an event', () => {
  expect(eventIdFromLink(eventLink(full.id))).toBe(full.id);
  expect(eventIdFromLink('daymoon://event/12')).toBeNull();
  expect(eventIdFromLink(`other://event/${full.id}`)).toBeNull();
});
