import { at, scheduleCases } from '../../../test/support/schedule';
import { timeElapsed, timeLeft } from './countdown';

const duration = (days, hours, minutes) => ({ days, hours, minutes });

test('all reference cases give their time left', () => {
  const cases = scheduleCases().filter(({ next }) => next);
  expect(
    cases.map(({ next, now, zone }) =>
      timeLeft(Date.parse(next), at(now, zone)),
    ),
  ).toEqual(cases.map(({ left }) => left));
});

test('time left rounds up, and time elapsed rounds down', () => {
  const noon = Date.parse('2027-01-07T12:00Z');
  expect(timeLeft(noon, at('2027-01-07T11:59:30Z'))).toEqual(duration(0, 0, 1));
  expect(timeLeft(noon, at('2027-01-06T12:00:30Z'))).toEqual(duration(1, 0, 0));
  expect(timeElapsed(noon, at('2027-01-08T11:59:59Z'))).toEqual(
    duration(0, 23, 59),
  );
});

test.each([
  ['2027-03-27T12:00+01:00', '2027-03-28T12:00+02:00'],
  ['2027-10-30T12:00+02:00', '2027-10-31T12:00+01:00'],
])('noon to noon across a clock change is one day (%s)', (from, to) => {
  expect(timeLeft(Date.parse(to), at(from, 'Europe/Berlin'))).toEqual(
    duration(1, 0, 0),
  );
  expect(timeElapsed(Date.parse(from), at(to, 'Europe/Berlin'))).toEqual(
    duration(1, 0, 0),
  );
});
