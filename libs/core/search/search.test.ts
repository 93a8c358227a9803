import { exactMatcher } from './exact';
import { nearMatcher } from './near';

const titled = title => ({ title, place: null, notes: '' });

test.each([
  ['cafe', 'Café'],
  ['istanbul', 'İSTANBUL'],
  ['ISPARTA', 'ısparta'],
  ['strasse', 'Straße'],
  ['lodz', 'Łódź'],
  ['ΓΑΜΟΣ', 'γάμος'],
  ['احمد', 'أَحْمَد'],
  ['محمد', 'محـــمد'],
  ['مسوول', 'مسؤول'],
  ['علي', 'علی'],
  ['كتاب', 'کتاب'],
  ['مدرسه', 'مدرسة'],
  ['12', 'غرفة ١٢'],
  ['۱۲', 'Room 12'],
  ['trip  rome', 'Rome trip'],
  ['生日', '妈妈的生日会'],
  ['(a+', 'Grade (A+)'],
])('“%s” finds “%s”', (query, title) => {
  expect(exactMatcher(query)(titled(title))).toBe(true);
});

test('words are found across the title, the place and the end of long notes', () => {
  const event = {
    title: 'Flight',
    place: 'Gate 4',
    notes: `${'text '.repeat(990)}passport`,
  };
  expect(exactMatcher('passport gate flight')(event)).toBe(true);
  expect(exactMatcher('passport visa')(event)).toBe(false);
});

test('vowel signs still tell Hindi words apart', () => {
  expect(exactMatcher('दिन')(titled('दान'))).toBe(false);
});

test('a blank query is no search', () => {
  expect(exactMatcher('  ')).toBeNull();
});

test.each([
  ['weding', ['Sam’s wedding']],
  ['birhtday mum', ['Mum’s birthday']],
  ['ramadhan', ['Ramadan']],
  ['exam', []],
])('near spellings of “%s”', (query, expected) => {
  const events = [
    'Sam’s wedding',
    'Mum’s birthday',
    'Dad’s birthday',
    'Ramadan',
  ].map(titled);
  expect(
    events.filter(nearMatcher(query, events)).map(({ title }) => title),
  ).toEqual(expected);
});
