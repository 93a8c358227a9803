import { NOW } from '../../../test/support/records';
import {
  BUILT_IN_CATEGORIES,
  DEFAULT_CATEGORIES,
} from '../../common/models/category';
import { countdownEventSchema } from '../../common/models/event';
import { currentOccurrence } from '../calendar/occurrence';
import { dateProblem } from '../calendar/validate';
import { dateText } from '../calendar/wallText';
import { occasionEvent, OCCASIONS } from './occasions';

const AT = { now: NOW, zone: 'UTC' };

const eventsAt = (at, categories = DEFAULT_CATEGORIES) =>
  OCCASIONS.map(occasion =>
    occasionEvent(occasion, occasion.key, categories, at),
  );
const datesAt = at =>
  Object.fromEntries(
    eventsAt(at).map(event => [
      event.title,
      dateText(currentOccurrence(event, at).day),
    ]),
  );

test('each falls on its Umm al-Qura date', () => {
  expect(datesAt(AT)).toEqual({
    ramadan: '2027-02-08',
    eidAlFitr: '2027-03-09',
    arafah: '2027-05-15',
    eidAlAdha: '2027-05-16',
    islamicNewYear: '2027-06-06',
    ashura: '2027-06-15',
    newYear: '2028-01-01',
  });
});

test('the Hijri correction moves the Hijri ones alone', () => {
  expect(datesAt({ ...AT, hijriShift: 1 })).toMatchObject({
    ramadan: '2027-02-09',
    newYear: '2028-01-01',
  });
});

test('one that is added on its day is today', () => {
  expect(
    datesAt({ ...AT, now: Date.parse('2027-03-09T18:00Z') }).eidAlFitr,
  ).toBe('2027-03-09');
});

test('each is a valid holiday with an id of its own and no first year', () => {
  const events = eventsAt(AT);
  for (const event of events) {
    expect(countdownEventSchema.parse(event)).toMatchObject({
      yearUnknown: true,
      categoryId: BUILT_IN_CATEGORIES.holidays.id,
    });
    expect(dateProblem(event)).toBeNull();
  }
  expect(new Set(events.map(({ id }) => id)).size).toBe(7);
});

test('none points at a category that was deleted', () => {
  expect(eventsAt(AT, []).map(event => event.categoryId)).toEqual(
    Array(7).fill(null),
  );
});
