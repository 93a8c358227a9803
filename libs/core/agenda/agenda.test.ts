import fc from 'fast-check';
import { generateEvents } from '../../../dev/samples/generate';
import { anEvent } from '../../../test/support/records';
import { at, dayOf, hijri } from '../../../test/support/schedule';
import { buildAgenda } from './agenda';
import { narrow, NO_FILTER } from './filter';
import { anniversariesOn } from './onThisDay';
import { orderFor } from './order';
import { sectionsOf } from './sections';

const noon = at('2027-01-07T12:00Z');
const titles = items => items.map(({ event }) => event.title);
const lists = ({ upcoming, past, ordered }) =>
  [upcoming, past, ordered].map(items =>
    items.map(({ event, day }) => `${event.id} ${event.title} ${day}`),
  );

test('an amended agenda equals one built anew, through any edits and clock moves', () => {
  const pool = generateEvents(60, noon);
  const orders = [null, orderFor('title', 'en'), orderFor('newest', 'en')];
  const step = fc.record({
    edit: fc.constantFrom('none', 'toggle', 'change'),
    index: fc.nat(pool.length - 1),
    minutes: fc.oneof(fc.nat(90), fc.integer({ min: -3000, max: 60_000 })),
    zone: fc.constantFrom(...Array(6).fill('America/Santiago'), 'Asia/Riyadh'),
    order: fc.constantFrom(1, 1, 1, 0, 2),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 20, maxLength: 30 }), steps => {
      let events = pool.slice(0, 30);
      let { now } = noon;
      let agenda;
      for (const { edit, index, minutes, zone, order } of steps) {
        const { id } = pool[index];
        const others = events.filter(event => event.id !== id);
        if (edit === 'toggle') {
          events =
            others.length < events.length ? others : [...events, pool[index]];
        } else if (edit === 'change') {
          events = events.map(event =>
            event.id === id ? { ...pool.at(-index), id } : event,
          );
        }
        now += minutes * 60_000;
        agenda = buildAgenda(events, { now, zone }, orders[order], agenda);
        expect(lists(agenda)).toEqual(
          lists(buildAgenda(events, { now, zone }, orders[order])),
        );
      }
    }),
    { seed: 11, numRuns: 30 },
  );
});

test('a minute in which nothing ends keeps the same agenda', () => {
  const events = [anEvent({ startAt: '2027-01-07T12:30' })];
  const first = buildAgenda(events, noon);
  expect(buildAgenda(events, at('2027-01-07T12:30Z'), null, first)).toBe(first);
  expect(
    buildAgenda(events, at('2027-01-07T12:31Z'), null, first).past,
  ).toHaveLength(1);
});

describe('Home’s order', () => {
  const events = [
    anEvent({
      title: 'Zoo',
      startAt: '2027-01-07T13:00',
      createdAt: '2026-01-01T10:00:00Z',
    }),
    anEvent({
      title: 'Älg',
      startAt: '2027-03-01T09:00',
      createdAt: '2026-01-01T12:00:00+03:00',
      pinned: true,
    }),
    anEvent({
      title: 'birthday',
      startAt: '1990-01-07T00:00',
      allDay: true,
      repeat: 'yearly',
    }),
    anEvent({
      title: 'Dentist',
      startAt: '2027-01-02T09:00',
      createdAt: '2025-01-01T00:00:00Z',
      categoryId: 'health',
    }),
  ];
  const sorted = (order, language) =>
    titles(buildAgenda(events, noon, orderFor(order, language)).ordered);

  test('is pinned, then today’s all-day event and the rest, then the past', () => {
    const sections = sectionsOf(buildAgenda(events, noon));
    expect(sections.map(({ key, items }) => [key, ...titles(items)])).toEqual([
      ['pinned', 'Älg'],
      ['upcoming', 'birthday', 'Zoo'],
      ['past', 'Dentist'],
    ]);
  });

  test('follows the language’s alphabet, or the moment of creation', () => {
    expect(sorted('title', 'de')).toEqual([
      'Älg',
      'birthday',
      'Dentist',
      'Zoo',
    ]);
    expect(sorted('title', 'sv')).toEqual([
      'birthday',
      'Dentist',
      'Zoo',
      'Älg',
    ]);
    expect(sorted('newest', 'en')).toEqual([
      'birthday',
      'Zoo',
      'Älg',
      'Dentist',
    ]);
  });

  test('narrows by period and category together', () => {
    const shown = filter => {
      const { upcoming, past } = narrow(
        buildAgenda(events, noon),
        { ...NO_FILTER, ...filter },
        null,
      );
      return titles([...upcoming, ...past]);
    };
    expect(shown({ period: 'upcoming' })).toEqual(['birthday', 'Zoo', 'Älg']);
    expect(shown({ categoryIds: ['health'] })).toEqual(['Dentist']);
    expect(shown({ categoryIds: ['health'], period: 'upcoming' })).toEqual([]);
  });
});

test.each([
  ['a Gregorian date', { startAt: '2023-01-07T18:00' }, '2027-01-07', [4]],
  ['a Hijri date', hijri(1440, 7, 29, 'none'), '2027-01-07', [8]],
  [
    '29 February, on the 28th',
    { startAt: '2020-02-29T00:00' },
    '2027-02-28',
    [7],
  ],
  ['not so in a leap year', { startAt: '2020-02-29T00:00' }, '2028-02-28', []],
  ['30 Ramadan, on the 29th', hijri(1445, 9, 30, 'none'), '2027-03-08', [3]],
  ['not this morning', { startAt: '2027-01-07T08:00' }, '2027-01-07', []],
  [
    'not a repeat',
    { startAt: '2023-01-07T08:00', repeat: 'yearly' },
    '2027-01-07',
    [],
  ],
])('on this day: %s', (_, schedule, today, years) => {
  const { past } = buildAgenda([anEvent(schedule)], at(`${today}T12:00Z`));
  expect(anniversariesOn(dayOf(today), past).map(found => found.years)).toEqual(
    years,
  );
});
