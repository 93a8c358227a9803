import { dayOf, ummAlQuraMonths } from '../../../test/support/schedule';
import { dayToGregorian } from './days';
import { dateToDay, dayToDate, monthLength } from './months';
import { FIRST_DAY, LAST_DAY } from './series';

const same = (a, b) => a.y === b.y && a.m === b.m && a.d === b.d;

test('every day from 1900 to 2150 converts both ways as Umm al-Qura says', () => {
  const wrong = [];
  let checked = 0;
  for (const { y, m, firstDay, days } of ummAlQuraMonths()) {
    for (let d = 1, day = dayOf(firstDay); d <= days; d += 1, day += 1) {
      if (day >= FIRST_DAY && day <= LAST_DAY) {
        checked += 1;
        const right =
          dateToDay('hijri', { y, m, d }) === day &&
          same(dayToDate('hijri', day), { y, m, d }) &&
          monthLength('hijri', y, m) === days;
        if (!right) {
          wrong.push({ y, m, d });
        }
      }
    }
  }
  expect(wrong).toEqual([]);
  expect(checked).toBe(LAST_DAY - FIRST_DAY + 1);
});

test('every Gregorian day converts as Date does', () => {
  const wrong = [];
  for (let day = FIRST_DAY; day <= LAST_DAY; day += 1) {
    const date = dayToGregorian(day);
    if (
      !same(dayToDate('gregorian', day), date) ||
      dateToDay('gregorian', date) !== day
    ) {
      wrong.push(date);
    }
  }
  expect(wrong).toEqual([]);
});

test('the correction moves Hijri dates alone', () => {
  const ramadan = { y: 1448, m: 9, d: 1 };
  expect(dateToDay('hijri', ramadan, 1)).toBe(dayOf('2027-02-09'));
  expect(dayToDate('hijri', dayOf('2027-02-06'), -2)).toEqual(ramadan);
  expect(dateToDay('gregorian', { y: 2027, m: 2, d: 8 }, 1)).toBe(
    dayOf('2027-02-08'),
  );
});
