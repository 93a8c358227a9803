import fc from 'fast-check';
import ICAL from 'ical.js';
import {
  sampleFile,
  vCalendar,
  vEvent,
} from '../../../test/support/calendarFiles';
import { readFile, readLines } from '../../../test/support/readCalendarFile';
import { countdownEventSchema } from '../../common/models/event';
import { dayToGregorian, gregorianToDay, weekdayOf } from '../calendar/days';
import { dayOnOrAfter, seriesOf } from '../calendar/series';
import { dateProblem } from '../calendar/validate';
import { dateText } from '../calendar/wallText';

const SEEDED = { seed: 1448, numRuns: 300 };
const TODAY = gregorianToDay(2027, 1, 7);
const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

/** The rules that calendar apps offer for an event that starts on `day`. */
function rulesFrom(day) {
  const { m, d } = dayToGregorian(day);
  const weekday = WEEKDAYS[weekdayOf(day)];
  const nth = Math.ceil(d / 7) + weekday;
  return [
    'DAILY',
    'WEEKLY',
    `WEEKLY;BYDAY=${weekday}`,
    `WEEKLY;BYDAY=${weekday},${WEEKDAYS[weekdayOf(day + 3)]}`,
    `WEEKLY;WKST=SU;BYDAY=${WEEKDAYS}`,
    'MONTHLY',
    `MONTHLY;BYMONTHDAY=${d}`,
    `MONTHLY;BYDAY=${nth}`,
    'YEARLY',
    `YEARLY;BYMONTH=${m};BYDAY=${nth}`,
  ];
}

test('a repeat falls on the days that ical.js gives, or is named and keeps the next one', () => {
  const starts = fc.integer({ min: TODAY - 400, max: TODAY + 30 });
  const cases = starts.chain(day =>
    fc.tuple(
      fc.constant(day),
      fc.constantFrom(...rulesFrom(day)),
      fc.constantFrom(1, 1, 2, 3, 7),
    ),
  );
  fc.assert(
    fc.property(cases, ([first, freq, interval]) => {
      const rule = `FREQ=${freq};INTERVAL=${interval}`;
      const event = readLines(`DTSTART:${dateText(first)}`, `RRULE:${rule}`);
      const theirs = ICAL.Recur.fromString(rule).iterator(
        ICAL.Time.fromDateString(dateText(first)),
      );

      if (event.repeat === 'none') {
        let next;
        do {
          next = theirs.next().toString();
        } while (next < dateText(TODAY));
        expect(event).toMatchObject({
          startAt: `${next}T00:00`,
          changes: ['repeatDropped'],
        });
        return;
      }
      const series = seriesOf(event);
      for (
        let i = 0, day = first;
        i < 15;
        i++, day = dayOnOrAfter(series, day + 1)
      ) {
        if (
          !event.changes.includes('shortMonths') ||
          dayToGregorian(day).d === series.dayOfMonth
        ) {
          expect(dateText(day)).toBe(theirs.next().toString());
        }
      }
    }),
    SEEDED,
  );
});

test('any text that ical.js writes is read back', () => {
  const character = fc.oneof(
    fc.constantFrom(...'\\,;:"=\nn '),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit: character, size: 'medium' }), notes => {
      const line = ICAL.stringify.property(
        ['description', {}, 'text', notes],
        ICAL.design.icalendar,
        false,
      );
      expect(readLines('DTSTART:20270614', line).notes).toBe(notes.trim());
    }),
    SEEDED,
  );
});

test('a damaged file gives only valid events, spares what follows, and adds nothing twice', () => {
  const samples = [
    'google.ics',
    'apple.ics',
    'outlook.ics',
    'android.vcf',
    'apple.vcf',
  ].map(name => sampleFile(name).toString('latin1'));
  const sound = vCalendar(vEvent('SUMMARY:Sound', 'DTSTART:20270614'));
  const cut = fc.tuple(
    fc.nat(),
    fc.nat(12),
    fc.constantFrom('', ...'\n ;:="\\09-\xFF'),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...samples),
      fc.array(cut, { minLength: 1 }),
      (sample, cuts) => {
        const damaged = cuts.reduce((text, [place, length, filler]) => {
          const from = place % text.length;
          return text.slice(0, from) + filler + text.slice(from + length);
        }, sample);
        const file = Buffer.from(`${damaged}\n\n${sound}`, 'latin1');
        const { events } = readFile(file);

        expect(events.at(-1).title).toBe('Sound');
        for (const event of events) {
          expect(countdownEventSchema.parse(event)).toEqual(event);
          expect(dateProblem(event)).toBeNull();
        }
        const ids = events
          .flatMap(event => [event, ...event.reminders])
          .map(({ id }) => id);
        expect(new Set(ids).size).toBe(ids.length);
        expect(readFile(file, { events }).added).toEqual([]);
      },
    ),
    SEEDED,
  );
});
