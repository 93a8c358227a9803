import fc from 'fast-check';
import { anEvent, aChecklistItem, NOW } from '../../../test/support/records';
import {
  anyEvent,
  dataOf,
  mixedEvents,
  ZONES,
} from '../../../test/widgets/fixtures';
import { BUILT_IN_CATEGORIES } from '../../common/models/category';
import { soonestFirst } from '../../core/agenda/soonestFirst';
import { DAY, HOUR, MINUTE } from '../../core/calendar/days';
import { currentOccurrence } from '../../core/calendar/occurrence';
import { todayOf } from '../../core/calendar/zone';
import { eventLink } from '../../core/events/link';
import { faceAt } from '../../core/widgets/face';
import { OUTLOOK_DAYS } from '../../core/widgets/outlook';
import { createLocale } from '../../localization/locale';
import { glyphOf } from '../../styles/icons';

const face = (data, instant, zone = 'UTC') =>
  faceAt(data, { now: new Date(instant).getTime(), zone });
const lines = (...args) =>
  face(...args).rows.map(row => `${row.title}: ${row.count}`);

/** What the app itself would show, worked out afresh from the events. */
function expected(events, at) {
  return events
    .map(event => ({ event, ...currentOccurrence(event, at) }))
    .filter(({ past }) => !past)
    .sort(soonestFirst)
    .slice(0, 3)
    .map(({ event, day }) => {
      const days = day - todayOf(at);
      const count = days < 1 ? 'Today' : `${days} ${days > 1 ? 'days' : 'day'}`;
      return `${eventLink(event.id)} ${count}`;
    });
}

/** The instants at which the unchanged data shows anything else. */
const disagreements = (events, data, instants, place) =>
  instants
    .filter(now => {
      const at = { ...place, now };
      const shown = faceAt(data, at).rows.map(
        row => `${row.link} ${row.count}`,
      );
      return shown.join() !== expected(events, at).join();
    })
    .map(now => new Date(now).toISOString());

const every = (step, from, length) =>
  Array.from({ length: Math.floor(length / step) }, (_, i) => from + i * step);

describe('with the app unopened', () => {
  test('the count turns each day, reads Today, and moves on', () => {
    const data = dataOf([
      anEvent({ title: 'Exam', startAt: '2027-12-25T09:00' }),
      anEvent({
        title: 'Birthday',
        startAt: '1990-12-25T00:00',
        allDay: true,
        repeat: 'yearly',
      }),
    ]);
    expect(lines(data, NOW)).toEqual(['Birthday: 352 days', 'Exam: 352 days']);
    expect(lines(data, '2027-12-23T23:59Z')[0]).toBe('Birthday: 2 days');
    expect(lines(data, '2027-12-24T00:00Z')[0]).toBe('Birthday: 1 day');
    expect(lines(data, '2027-12-25T00:01Z')).toEqual([
      'Birthday: Today',
      'Exam: Today',
    ]);
    expect(lines(data, '2027-12-25T23:59Z')).toEqual(['Birthday: Today']);
    expect(lines(data, '2027-12-26T00:00Z')).toEqual(['Birthday: 365 days']);
  });

  test('any events agree with the app for over a year, in any zone travelled to', () => {
    const zones = fc.constantFrom(...ZONES);
    const year = every(17 * HOUR + MINUTE, NOW, 398 * DAY);
    fc.assert(
      fc.property(
        fc.array(anyEvent, { maxLength: 8 }),
        zones,
        zones,
        fc.integer({ min: -2, max: 2 }),
        (events, home, zone, hijriShift) => {
          const data = dataOf(events, { zone: home, hijriShift });
          expect(
            disagreements(events, data, year, { zone, hijriShift }),
          ).toEqual([]);
        },
      ),
      { seed: 5, numRuns: 60 },
    );
  });

  test('repeats that meet on a short month’s last day part again', () => {
    const events = [28, 29, 30, 31].map(day =>
      anEvent({ startAt: `2026-12-${day}T08:00`, repeat: 'monthly' }),
    );
    const year = every(DAY, NOW, 398 * DAY);
    expect(
      disagreements(events, dataOf(events), year, { zone: 'UTC' }),
    ).toEqual([]);
  });

  test.each([
    ['Europe/Berlin', '2027-03-27', '02:30'],
    ['Europe/Berlin', '2027-10-30', '02:30'],
    ['America/Nuuk', '2027-03-27', '23:30'],
    ['America/Santiago', '2027-04-03', '23:30'],
  ])(
    'a start in the clock change of %s after %s passes on time',
    (zone, day, time) => {
      const events = [
        anEvent({ startAt: `2027-01-01T${time}`, repeat: 'daily' }),
      ];
      const night = every(10 * MINUTE, Date.parse(day), 2 * DAY);
      expect(disagreements(events, dataOf(events), night, { zone })).toEqual(
        [],
      );
    },
  );

  test('10,000 events take under a megabyte and stay right', () => {
    const events = mixedEvents(10_000);
    const data = dataOf(events);
    expect(JSON.stringify(data).length).toBeLessThan(1_000_000);
    const year = every(13 * DAY + 317 * MINUTE, NOW, 398 * DAY);
    expect(disagreements(events, data, year, { zone: 'UTC' })).toEqual([]);
  });

  test('outside the days that it covers, the data gives no figure', () => {
    const data = dataOf([anEvent({ repeat: 'daily' })]);
    const expired = { rows: [], message: 'Open Daymoon to update.' };
    expect(lines(data, NOW + OUTLOOK_DAYS * DAY)).toEqual(['Exam: Today']);
    expect(face(data, NOW + (OUTLOOK_DAYS + 1) * DAY)).toEqual(expired);
    expect(face(data, NOW - 3 * DAY)).toEqual(expired);
  });

  test('after the last event the widget says so', () => {
    expect(face(dataOf([anEvent()]), '2027-01-10T14:01Z')).toEqual({
      rows: [],
      message: 'No upcoming events.',
    });
  });
});

describe('a row', () => {
  const rowOf = (given, options) =>
    face(dataOf([anEvent(given)], options), NOW).rows[0];

  test('has the date, the time, the icon and the category’s colour', () => {
    const { id, color } = BUILT_IN_CATEGORIES.exams;
    expect(rowOf({ icon: 'school', categoryId: id })).toMatchObject({
      when: 'Sun 10 Jan, 14:00',
      spoken: 'Exam, 3 days, Sun 10 Jan, 14:00',
      tile: { glyph: glyphOf('school'), background: color },
    });
  });

  test('names the year of a distant date, and no time on an all-day one', () => {
    expect(rowOf({ startAt: '2150-12-31T00:00', allDay: true })).toMatchObject({
      count: '45,283 days',
      when: '31 Dec 2150',
    });
  });

  test('draws an unknown icon as the default', () => {
    expect(rowOf({ icon: 'constructor' }).tile).toEqual(rowOf({}).tile);
  });

  test('shows a title as typed', () => {
    const title = '{{count}} $t(x) <b> & "a" {} $&';
    expect(rowOf({ title }).title).toBe(title);
  });

  test('drops half an emoji, and keeps whole ones', () => {
    expect(rowOf({ title: 'Eid 🌙🌙'.slice(0, -1) }).title).toBe('Eid 🌙');
  });

  test('follows the app’s language and digits on an English phone', () => {
    const locale = createLocale({
      language: 'ar',
      digits: 'native',
      languageTags: ['en-US'],
    });
    const { count, when } = rowOf({}, { locale });
    expect(count).toBe('٣ أيام');
    expect(when).toMatch(/١٠ يناير، ١٤:٠٠$/);
    expect(dataOf([], { locale }).rtl).toBe(true);
  });
});

test('notes, places and checklists stay out of the data', () => {
  const checklist = [aChecklistItem({ text: 'private' })];
  const data = dataOf([
    anEvent({ notes: 'private', place: 'private', checklist }),
  ]);
  expect(data.events).toHaveLength(1);
  expect(JSON.stringify(data)).not.toContain('private');
});
