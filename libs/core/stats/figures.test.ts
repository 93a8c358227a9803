import { anEvent, anId, NOW } from '../../../test/support/records';
import { DEFAULT_CATEGORIES } from '../../common/models/category';
import { dateText } from '../calendar/wallText';
import { countByCategory, countByMonth, countUpcoming } from './figures';

const at = { now: NOW, zone: 'UTC' };

const months = (instants, calendar, when) =>
  countByMonth(
    instants.map(createdAt => anEvent({ createdAt })),
    calendar,
    { ...at, ...when },
  ).map(({ firstDay, count }) => `${dateText(firstDay)}: ${count}`);

test('repeating events and today’s all-day ones count as upcoming', () => {
  const events = [
    anEvent(),
    anEvent({ startAt: '1990-05-01T00:00', repeat: 'yearly' }),
    anEvent({ startAt: '2027-01-07T00:00', allDay: true }),
    anEvent({ startAt: '2027-01-07T11:59' }),
  ];
  expect(countUpcoming(events, at)).toBe(3);
});

test('categories in use come largest first, and the rest last', () => {
  const [birthdays, trips] = DEFAULT_CATEGORIES;
  const events = [birthdays.id, trips.id, trips.id, null, null, anId()].map(
    categoryId => anEvent({ categoryId }),
  );
  expect(countByCategory(events, DEFAULT_CATEGORIES)).toEqual([
    { category: trips, count: 2 },
    { category: birthdays, count: 1 },
    { category: null, count: 3 },
  ]);
});

test('the last six months are counted by local time', () => {
  const instants = [
    '2026-07-31T14:59:59Z',
    '2026-07-31T15:00:00Z',
    '2026-12-31T15:00:00Z',
    '2027-01-07T00:00:00+09:00',
    '2027-02-01T00:00:00Z',
  ];
  expect(months(instants, 'gregorian', { zone: 'Asia/Tokyo' })).toEqual([
    '2026-08-01: 1',
    '2026-09-01: 0',
    '2026-10-01: 0',
    '2026-11-01: 0',
    '2026-12-01: 0',
    '2027-01-01: 2',
  ]);
});

test('Hijri months follow the table, and its correction', () => {
  const now = Date.parse('2027-02-20T12:00:00Z');
  const created = ['2027-02-08T12:00:00Z'];
  expect(months(created, 'hijri', { now }).slice(-2)).toEqual([
    '2027-01-09: 0',
    '2027-02-08: 1',
  ]);
  expect(months(created, 'hijri', { now, hijriShift: 1 }).slice(-2)).toEqual([
    '2027-01-10: 1',
    '2027-02-09: 0',
  ]);
});
