import { parseDateTime } from '@internationalized/date';
import fc from 'fast-check';
import { dayOf } from '../../../test/support/schedule';
import { startAtText } from './wallText';
import { toInstant, toWallTime } from './zone';

const ZONES = [
  'Europe/Berlin',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Gaza',
  'Africa/Casablanca',
];

test('wall times resolve as an uncached implementation resolves them', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...ZONES),
      fc.integer({ min: dayOf('1970-01-01'), max: dayOf('2090-01-01') }),
      fc.integer({ min: 0, max: 1439 }),
      (zone, day, minute) => {
        const expected = parseDateTime(startAtText(day, minute)).toDate(zone);
        expect(toInstant(day, minute, zone)).toBe(expected.getTime());
      },
    ),
    { seed: 7, numRuns: 1000 },
  );
});

test('a day whose midnight is skipped starts when the clocks allow', () => {
  const day = dayOf('2027-09-05');
  const start = toInstant(day, 0, 'America/Santiago');
  expect(toWallTime(start, 'America/Santiago')).toEqual({ day, minute: 60 });
  expect(toWallTime(start - 1, 'America/Santiago')).toEqual({
    day: day - 1,
    minute: 1439,
  });
});
