import { anEvent } from '../../../test/support/records';
import { hijri } from '../../../test/support/schedule';
import { dateProblem } from './validate';

test.each([
  [{ startAt: '1900-01-01T00:00' }, null],
  [{ startAt: '2150-12-31T23:59' }, null],
  [{ startAt: '2028-02-29T00:00' }, null],
  [{ startAt: '1899-12-31T00:00' }, 'outOfRange'],
  [{ startAt: '2151-01-01T00:00' }, 'outOfRange'],
  [{ startAt: '0027-01-01T00:00' }, 'outOfRange'],
  [{ startAt: '2027-02-30T00:00', repeat: 'monthly' }, 'noSuchDate'],
  [{ startAt: '2027-13-01T00:00' }, 'noSuchDate'],
  [hijri(1448, 9, 30, 'yearly'), null],
  [hijri(1448, 9, 30, 'none'), 'noSuchDate'],
  [hijri(1448, 9, 31), 'noSuchDate'],
  [hijri(1317, 1, 1), 'outOfRange'],
  [hijri(2027, 1, 1), 'outOfRange'],
  [{ calendar: 'hijri', hijriDate: null }, 'noSuchDate'],
])('%j is %s', (schedule, problem) => {
  expect(dateProblem(anEvent(schedule))).toBe(problem);
});
