import fc from 'fast-check';
import { anEvent } from '../../../test/support/records';
import { REPLY_SCHEMAS } from '../../common/models/aiReply';
import {
  BUILT_IN_CATEGORIES,
  DEFAULT_CATEGORIES,
} from '../../common/models/category';
import {
  CALENDARS,
  eventRecordSchema,
  REPEATS,
} from '../../common/models/event';
import { gregorianToDay } from '../calendar/days';
import { originOf } from '../calendar/series';
import { dateProblem } from '../calendar/validate';
import { ageOn } from '../events/age';
import { readDraft } from './draft';

const at = { now: Date.parse('2027-01-07T12:00Z'), zone: 'UTC' };
const on = (year, month, day, calendar = 'gregorian') => ({
  date: { calendar, year, month, day },
});
const read = (
  fields,
  { categories = DEFAULT_CATEGORIES, hijriShift = 0 } = {},
) =>
  readDraft(
    REPLY_SCHEMAS.draft.parse({
      title: 'Wedding',
      ...on(2027, 6, 14),
      time: null,
      repeat: 'none',
      category: null,
      place: null,
      notes: null,
      ...fields,
    }),
    categories,
    { ...at, hijriShift },
  );

it('fills the editor from a draft', () => {
  expect(
    read({ time: '16:00', category: 'weddings', place: 'The barn' }),
  ).toEqual({
    issue: null,
    prefill: {
      title: 'Wedding',
      startAt: '2027-06-14T16:00',
      allDay: false,
      calendar: 'gregorian',
      hijriDate: null,
      repeat: 'none',
      categoryId: BUILT_IN_CATEGORIES.weddings.id,
      icon: 'heart',
      place: 'The barn',
      notes: '',
    },
  });
});

it('converts a Hijri date by the table, with the user’s correction', () => {
  const ramadan = on(null, 9, 1, 'hijri');
  expect(read(ramadan).prefill).toMatchObject({
    calendar: 'hijri',
    hijriDate: { y: 1448, m: 9, d: 1 },
    startAt: '2027-02-08T00:00',
    allDay: true,
  });
  expect(read(ramadan, { hijriShift: 1 }).prefill.startAt).toBe(
    '2027-02-09T00:00',
  );
});

it.each([
  [1, 7, '2027-01-07'],
  [1, 6, '2028-01-06'],
  [12, 1, '2027-12-01'],
  [2, 29, '2028-02-29'],
])('takes month %i, day %i without a year as %s', (month, day, date) => {
  expect(read(on(null, month, day)).prefill.startAt).toBe(`${date}T00:00`);
});

it.each([
  [2027, 2, 30, 'gregorian', 'noSuchDate'],
  [2151, 1, 1, 'gregorian', 'outOfRange'],
  [27, 6, 14, 'gregorian', 'outOfRange'],
  [1448, 9, 30, 'hijri', 'noSuchDate'],
  [2027, 9, 1, 'hijri', 'outOfRange'],
])(
  'refuses %i-%i-%i (%s) by name, and keeps the rest',
  (y, m, d, calendar, problem) => {
    const { prefill, issue } = read(on(y, m, d, calendar));
    expect(issue).toEqual({ problem, calendar, date: { y, m, d } });
    expect(prefill.title).toBe('Wedding');
    expect(prefill).not.toHaveProperty('startAt');
  },
);

it('says when there is no date', () => {
  expect(read({ date: null }).issue).toEqual({ problem: 'missing' });
});

it('names no category that the user has deleted', () => {
  expect(
    read({ category: 'trips' }, { categories: [] }).prefill.categoryId,
  ).toBeNull();
});

it('cuts a long title between characters', () => {
  expect(read({ title: `a${'🎉'.repeat(60)}` }).prefill.title).toBe(
    `a${'🎉'.repeat(39)}`,
  );
});

it('never moves a date, and gives only values that an event can hold', () => {
  const drafts = fc.record({
    title: fc
      .string({ unit: 'grapheme', maxLength: 200, size: 'max' })
      .map(text => `x${text}`),
    repeat: fc.constantFrom(...REPEATS),
    date: fc.record({
      calendar: fc.constantFrom(...CALENDARS),
      year: fc.oneof(fc.nat(9999), fc.constantFrom(1448, 2027)),
      month: fc.nat(14),
      day: fc.nat(33),
    }),
  });
  fc.assert(
    fc.property(drafts, draft => {
      const { prefill, issue } = read(draft);
      const { year: y, month: m, day: d } = draft.date;
      expect(eventRecordSchema.partial().safeParse(prefill).success).toBe(true);
      expect(issue ? issue.date : originOf(prefill)).toEqual({ y, m, d });
      expect(issue ? prefill.startAt : dateProblem(prefill)).toBeFalsy();
    }),
    { seed: 6, numRuns: 400 },
  );
});

it.each([
  [null, null],
  [1998, 30],
])('gives a birthday of the year %s the age %s in 2028', (year, age) => {
  const { prefill } = read({ ...on(year, 3, 3), repeat: 'yearly' });
  expect(ageOn(gregorianToDay(2028, 3, 3), anEvent(prefill))).toBe(age);
});
