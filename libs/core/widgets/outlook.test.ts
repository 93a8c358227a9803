import { anId } from '../../../test/support/records';
import { gregorianToDay } from '../calendar/days';
import { startAtText } from '../calendar/wallText';
import { OUTLOOK_DAYS, outlookOf } from './outlook';

const at = { now: Date.parse('2027-01-07T09:41Z'), zone: 'UTC' };
const today = gregorianToDay(2027, 1, 7);

const schedule = (inDays, minute, repeat = 'none') => ({
  id: anId(),
  startAt: startAtText(today + inDays, minute),
  allDay: false,
  calendar: 'gregorian',
  hijriDate: null,
  repeat,
});
const many = (length, make) => Array.from({ length }, (_, i) => make(i));
const chosenOf = events => outlookOf(events, at).chosen.map(c => c.event);

test('daily events share one chain of dates, whenever they start', () => {
  const { dates, chosen } = outlookOf(
    many(1000, i => schedule(300 - i, i, 'daily')),
    at,
  );
  expect(chosen).toHaveLength(1000);
  expect(dates.length).toBeLessThan(OUTLOOK_DAYS + 10);
});

test('of events that always start together, only the first three are kept', () => {
  const events = many(50, i => schedule(-10 - i, 540, 'daily'));
  expect(chosenOf(events)).toEqual(events.slice(0, 3));
});

test('of events beyond the last day, only the nearest three are kept', () => {
  const events = many(50, i => schedule(2000 - i, 0));
  expect(chosenOf(events)).toEqual(events.slice(-3).reverse());
});

test('past events leave nothing behind', () => {
  expect(outlookOf([schedule(-5, 0)], at)).toMatchObject({
    chosen: [],
    dates: [],
    counts: new Set(),
  });
});
