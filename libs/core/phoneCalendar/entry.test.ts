import { dateText } from '../calendar/wallText';
import { createEvent } from '../events/create';
import { entryFor } from './entry';

const ID = '5f0c1f0e-6a55-4c1b-9d55-0c7f5d1f2a11';

const wanted = (fields, now = '2027-02-01T12:00Z', at = {}) =>
  entryFor(createEvent({ id: ID, title: 'Rent', ...fields }, 0), {
    now: Date.parse(now),
    zone: 'Europe/Berlin',
    ...at,
  });

const hijri = (repeat, m, d) => ({
  startAt: '2026-02-18T00:00',
  allDay: true,
  calendar: 'hijri',
  hijriDate: { y: 1447, m, d },
  repeat,
});

test('an entry holds the event’s texts, its start and its link', () => {
  const fields = {
    startAt: '2027-03-05T09:30',
    notes: 'By transfer',
    place: 'Bank',
  };
  expect(wanted(fields).entry).toMatchObject({
    title: 'Rent',
    notes: `By transfer\n\ndaymoon://event/${ID}`,
    place: 'Bank',
    start: Date.parse('2027-03-05T08:30Z'),
    repeat: 'none',
  });
});

test.each([
  [{ startAt: '2020-05-05T09:00' }, 'none', '2020-05-05'],
  [{ startAt: '1950-01-01T09:00', repeat: 'daily' }, 'daily', '2027-02-02'],
  [{ startAt: '2027-01-28T09:00', repeat: 'monthly' }, 'monthly', '2027-02-28'],
  [{ startAt: '2027-01-31T09:00', repeat: 'monthly' }, 'none', '2027-02-28'],
  [{ startAt: '2000-03-31T09:00', repeat: 'yearly' }, 'yearly', '2027-03-31'],
  [{ startAt: '2000-02-29T09:00', repeat: 'yearly' }, 'none', '2027-02-28'],
  [hijri('yearly', 9, 1), 'none', '2027-02-08'],
  [hijri('yearly', 9, 30), 'none', '2027-03-08'],
  [hijri('monthly', 9, 13), 'none', '2027-02-20'],
  [hijri('weekly', 9, 1), 'weekly', '2027-02-03'],
])('%j repeats %s from %s', (fields, repeat, date) => {
  const { entry } = wanted(fields);
  expect([entry.repeat, dateText(entry.day)]).toEqual([repeat, date]);
});

test('a lone all-day entry stays through its day, and follows the correction', () => {
  const dateAt = (now, at) =>
    dateText(wanted(hijri('yearly', 9, 1), now, at).entry.day);
  expect(dateAt('2027-02-08T22:00Z')).toBe('2027-02-08');
  expect(dateAt('2027-02-08T23:00Z')).toBe('2028-01-28');
  expect(dateAt('2027-02-08T23:00Z', { hijriShift: 1 })).toBe('2027-02-09');
});

test('a rule never starts at a time that the clocks skip', () => {
  const eve = '2027-03-27T12:00Z';
  expect(
    wanted({ startAt: '2027-03-01T02:30', repeat: 'daily' }, eve).entry,
  ).toMatchObject({
    repeat: 'daily',
    start: Date.parse('2027-03-01T01:30Z'),
  });
  expect(
    wanted({ startAt: '2027-03-28T02:30', repeat: 'daily' }, eve).entry.repeat,
  ).toBe('none');
});

test('the version changes only when the entry must', () => {
  const daily = { startAt: '2027-01-01T09:00', repeat: 'daily' };
  const allDay = { ...daily, allDay: true };
  const abroad = { zone: 'Asia/Tokyo' };
  const { version } = wanted(daily);

  expect(wanted({ ...daily, icon: 'gift' }, '2027-06-01T12:00Z').version).toBe(
    version,
  );
  expect(wanted(allDay, undefined, abroad).version).toBe(
    wanted(allDay).version,
  );
  expect(wanted(daily, undefined, abroad).version).not.toBe(version);
  expect(wanted({ ...daily, place: 'Bank' }).version).not.toBe(version);
});
