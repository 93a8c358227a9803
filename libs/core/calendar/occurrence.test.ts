import { anEvent } from '../../../test/support/records';
import {
  at,
  dayOf,
  hijri,
  scheduleCases,
} from '../../../test/support/schedule';
import { currentOccurrence, nextOccurrence } from './occurrence';

test('all 480 reference cases give their next occurrence', () => {
  const cases = scheduleCases();
  expect(cases).toHaveLength(480);
  expect(
    cases.map(({ event, now, zone }) => nextOccurrence(event, at(now, zone))),
  ).toEqual(cases.map(({ next }) => next && Date.parse(next)));
});

const monthEnd = { startAt: '2027-01-31T09:00', repeat: 'monthly' };
const leapDay = { startAt: '2000-02-29T00:00', repeat: 'yearly' };
const nightly = { startAt: '2027-01-01T02:30', repeat: 'daily' };

test.each([
  ['clamps to a short month', monthEnd, at('2027-02-01'), '2027-02-28T09:00Z'],
  ['returns to the 31st', monthEnd, at('2027-03-01'), '2027-03-31T09:00Z'],
  ['has none before its date', monthEnd, at('2026-05-01'), '2027-01-31T09:00Z'],
  ['puts 29 February on the 28th', leapDay, at('2027-01-07'), '2027-02-28'],
  ['keeps it in a leap year', leapDay, at('2027-03-01'), '2028-02-29'],
  ['finds 1 Ramadan', hijri(1440, 9, 1), at('2027-01-07'), '2027-02-08'],
  ['finds it in 1453', hijri(1440, 9, 1), at('2031-06-01'), '2031-12-16'],
  [
    'follows the correction',
    hijri(1440, 9, 1),
    at('2027-01-07', 'UTC', 1),
    '2027-02-09',
  ],
  [
    'puts 30 Ramadan on the 29th',
    hijri(1440, 9, 30),
    at('2027-01-07'),
    '2027-03-08',
  ],
  [
    'repeats by Hijri month',
    hijri(1447, 1, 13, 'monthly'),
    at('2027-01-07'),
    '2027-01-21',
  ],
  [
    'and by the next',
    hijri(1447, 1, 13, 'monthly'),
    at('2027-01-22'),
    '2027-02-20',
  ],
  [
    'moves a skipped time on',
    nightly,
    at('2027-03-28', 'Europe/Berlin'),
    '2027-03-28T03:30+02:00',
  ],
  [
    'for that day only',
    nightly,
    at('2027-03-29', 'Europe/Berlin'),
    '2027-03-29T02:30+02:00',
  ],
  [
    'takes a repeated time’s first pass',
    nightly,
    at('2027-10-31', 'Europe/Berlin'),
    '2027-10-31T02:30+02:00',
  ],
  [
    'and not its second',
    nightly,
    at('2027-10-31T02:10+01:00', 'Europe/Berlin'),
    '2027-11-01T02:30+01:00',
  ],
  [
    'keeps an all-day date in any zone',
    { startAt: '2027-09-10T00:00', allDay: true },
    at('2027-01-07', 'America/New_York'),
    '2027-09-10T00:00-04:00',
  ],
])('%s', (_, schedule, when, expected) => {
  expect(nextOccurrence(anEvent(schedule), when)).toBe(Date.parse(expected));
});

test('an all-day occurrence stays current through its day', () => {
  const birthday = anEvent({
    startAt: '1997-01-07T00:00',
    allDay: true,
    repeat: 'yearly',
  });
  const today = { day: dayOf('2027-01-07'), minute: 0, past: false };
  expect(currentOccurrence(birthday, at('2027-01-07T00:01Z'))).toEqual(today);
  expect(currentOccurrence(birthday, at('2027-01-07T23:59Z'))).toEqual(today);
  expect(nextOccurrence(birthday, at('2027-01-07T00:01Z'))).toBe(
    Date.parse('2028-01-07'),
  );
});

test('a one-off is past from the moment after its start', () => {
  const exam = anEvent({ startAt: '2027-01-07T12:00' });
  expect(currentOccurrence(exam, at('2027-01-07T12:00:00Z')).past).toBe(false);
  expect(currentOccurrence(exam, at('2027-01-07T12:00:01Z')).past).toBe(true);
  expect(nextOccurrence(exam, at('2027-01-07T12:00:01Z'))).toBeNull();
});
