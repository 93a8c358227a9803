import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { DAY } from '../calendar/days';
import { dayToDate } from '../calendar/months';
import { startAtText } from '../calendar/wallText';
import { nextFireTime } from './fireTime';
import { planReminders } from './plan';

const at = (now, zone = 'UTC', hijriShift = 0) => ({
  now: Date.parse(now),
  zone,
  hijriShift,
});
const anEvent = fields => ({
  id: 'event',
  allDay: false,
  calendar: 'gregorian',
  hijriDate: null,
  repeat: 'none',
  ...fields,
});
const before = (offsetValue, offsetUnit, fields = {}) => ({
  id: 'reminder',
  eventId: 'event',
  offsetValue,
  offsetUnit,
  ...fields,
});
const firesOf = (event, reminder, when) =>
  planReminders([anEvent(event)], [reminder], when).map(({ fireAt }) =>
    new Date(fireAt).toISOString().replace('.000', ''),
  );

test('every schedule case rings at its listed times', () => {
  const cases = readFileSync('test/fixtures/schedule-cases.jsonl', 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(cases).toHaveLength(480);

  for (const { event, reminder, now, zone, fires } of cases) {
    const timing = before(reminder.offsetValue, reminder.offsetUnit, reminder);
    const planned = firesOf(event, timing, at(now, zone)).slice(0, 3);
    expect({ now, event, fires: planned }).toEqual({ now, event, fires });
    expect(nextFireTime(event, timing, at(now, zone))).toBe(
      fires.length > 0 ? Date.parse(fires[0]) : null,
    );
  }
});

test('a plan names the event, the reminder and the time, and nothing else', () => {
  const plan = planReminders(
    [anEvent({ startAt: '2027-01-07T10:10' })],
    [before(5, 'minutes'), before(1, 'minutes', { eventId: 'gone' })],
    at('2027-01-07T10:00Z'),
  );
  expect(plan).toStrictEqual([
    {
      eventId: 'event',
      reminderId: 'reminder',
      fireAt: Date.parse('2027-01-07T10:05Z'),
    },
  ]);
});

test('one daily reminder fills all 50 slots', () => {
  const fires = firesOf(
    { startAt: '1990-01-01T09:00', repeat: 'daily' },
    before(0, 'minutes'),
    at('2027-01-07T08:00Z'),
  );
  expect(new Set(fires).size).toBe(50);
  expect([fires[0], fires[49]]).toEqual([
    '2027-01-07T09:00:00Z',
    '2027-02-25T09:00:00Z',
  ]);
});

test('a time at or before now is skipped', () => {
  const event = { startAt: '2027-01-07T10:10' };
  const reminder = before(5, 'minutes');
  expect(firesOf(event, reminder, at('2027-01-07T10:05Z'))).toEqual([]);
  expect(firesOf(event, reminder, at('2027-01-07T10:04:59.999Z'))).toHaveLength(
    1,
  );
});

test('10 days before a weekly event rings every week', () => {
  const fires = firesOf(
    { startAt: '2027-01-08T09:00', repeat: 'weekly' },
    before(10, 'days'),
    at('2027-01-07T12:00Z'),
  );
  expect(fires.slice(0, 3)).toEqual([
    '2027-01-12T09:00:00Z',
    '2027-01-19T09:00:00Z',
    '2027-01-26T09:00:00Z',
  ]);
});

test('days keep the wall time across a clock change, and hours do not', () => {
  const event = { startAt: '2027-03-28T12:00' };
  const berlin = at('2027-03-01T00:00Z', 'Europe/Berlin');
  expect(firesOf(event, before(1, 'days'), berlin)).toEqual([
    '2027-03-27T11:00:00Z',
  ]);
  expect(firesOf(event, before(24, 'hours'), berlin)).toEqual([
    '2027-03-27T10:00:00Z',
  ]);
});

describe('a time of day', () => {
  const birthday = { startAt: '2027-01-07T00:00', allDay: true };
  const nine = { timeOfDay: '09:00' };

  test('still rings on the day after the event has begun', () => {
    expect(
      firesOf(birthday, before(0, 'days', nine), at('2027-01-07T08:00Z')),
    ).toEqual(['2027-01-07T09:00:00Z']);
  });

  test.each([
    [birthday, before(1, 'days'), '2027-01-06T00:00:00Z'],
    [birthday, before(2, 'hours', nine), '2027-01-06T22:00:00Z'],
    [
      { startAt: '2027-01-07T15:00' },
      before(1, 'days', nine),
      '2027-01-06T15:00:00Z',
    ],
  ])(
    'counts only in days, on an all-day event (%#)',
    (event, reminder, fire) => {
      expect(firesOf(event, reminder, at('2027-01-01T00:00Z'))).toEqual([fire]);
    },
  );
});

test('the Hijri correction moves a Hijri event’s reminders alone', () => {
  const gregorian = { startAt: '2027-02-08T00:00', allDay: true };
  const ramadan = {
    ...gregorian,
    calendar: 'hijri',
    hijriDate: { y: 1448, m: 9, d: 1 },
  };
  const later = at('2027-01-07T00:00Z', 'UTC', 1);
  expect(firesOf(ramadan, before(0, 'days'), later)).toEqual([
    '2027-02-09T00:00:00Z',
  ]);
  expect(firesOf(gregorian, before(0, 'days'), later)).toEqual([
    '2027-02-08T00:00:00Z',
  ]);
});

test('a plan of many is the nearest 50 of all their times', () => {
  const today = Date.parse('2027-03-20') / DAY;
  const pair = fc.record({
    day: fc.integer({ min: today - 400, max: today + 40 }),
    minute: fc.nat(1439),
    allDay: fc.boolean(),
    calendar: fc.constantFrom('gregorian', 'hijri'),
    repeat: fc.constantFrom('none', 'daily', 'weekly', 'monthly', 'yearly'),
    value: fc.nat(999),
    unit: fc.constantFrom('minutes', 'hours', 'days'),
  });
  const zones = ['Europe/Berlin', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];

  fc.assert(
    fc.property(
      fc.array(pair, { maxLength: 120, size: 'max' }),
      fc.constantFrom(...zones),
      fc.nat(10 * DAY),
      (pairs, zone, elapsed) => {
        const now = today * DAY + elapsed;
        const events = pairs.map(({ day, minute, ...fields }, index) => ({
          ...fields,
          id: `${index}`,
          startAt: startAtText(day, minute),
          hijriDate: dayToDate('hijri', day),
        }));
        const reminders = events.map(({ id, value, unit }) =>
          before(value, unit, { id, eventId: id }),
        );
        const timesOf = events.map((event, index) => {
          const times = [];
          let next = nextFireTime(event, reminders[index], { now, zone });
          while (next !== null && times.push(next) < 50) {
            next = nextFireTime(event, reminders[index], { now: next, zone });
          }
          return times;
        });

        const plan = planReminders(events, reminders, { now, zone });
        expect(plan.map(({ fireAt }) => fireAt)).toEqual(
          timesOf
            .flat()
            .sort((a, b) => a - b)
            .slice(0, 50),
        );
        expect(new Set(plan.map(slot => JSON.stringify(slot))).size).toBe(
          plan.length,
        );
        expect(
          plan.filter(slot => !timesOf[slot.reminderId].includes(slot.fireAt)),
        ).toEqual([]);
      },
    ),
    { seed: 1448, numRuns: 40 },
  );
});
