import { aChecklistItem, anEvent } from '../../../test/support/records';
import { createTestStore } from '../../../test/support/store';
import { BUILT_IN_CATEGORIES } from '../../common/models/category';
import { chatRequest, draftRequest, eventRequest } from './requests';

const birthday = anEvent({
  title: 'Mum',
  startAt: '1960-01-07T00:00',
  allDay: true,
  repeat: 'yearly',
  categoryId: BUILT_IN_CATEGORIES.birthdays.id,
  place: 'Home',
  notes: 'Likes tea',
  checklist: [aChecklistItem()],
});
const summary = { title: 'Mum', date: '2027-01-07', category: 'Birthdays' };

it('gives a draft today in both calendars, the zone and the language', async () => {
  const { store } = await createTestStore({
    events: [birthday],
    zone: 'Pacific/Auckland',
    settings: { language: 'ar' },
  });
  expect(store.dispatch(draftRequest({ text: 'غدًا' }))).toStrictEqual({
    kind: 'draft',
    source: { text: 'غدًا' },
    language: 'ar',
    today: {
      gregorian: '2027-01-08T01:00',
      hijri: '1448-07-30',
      weekday: 'Fri',
      zone: 'Pacific/Auckland',
    },
  });
});

it.each([
  [false, summary],
  [true, { ...summary, notes: 'Likes tea' }],
])(
  'sends title, current date and category, with notes: %s',
  async (withNotes, expected) => {
    const { store } = await createTestStore({ events: [birthday] });
    expect([
      ...store.dispatch(chatRequest('When?', withNotes)).events,
      store.dispatch(eventRequest('gifts', birthday, withNotes)).event,
      store.dispatch(eventRequest('reminder', birthday, withNotes)).event,
    ]).toStrictEqual([expected, expected, expected]);
  },
);

it('sends the 200 events nearest to today, by date, with as many notes as fit', async () => {
  const events = Array.from({ length: 240 }, (_, index) =>
    anEvent({
      startAt: `${2147 - index}-01-01T09:00`,
      notes: 'n'.repeat(5000),
    }),
  );
  const { store } = await createTestStore({ events });
  const sent = store.dispatch(chatRequest('When?', true)).events;
  const years = list => list.map(({ date }) => Number(date.slice(0, 4)));
  expect(years(sent)).toEqual(
    Array.from({ length: 200 }, (_, index) => 1928 + index),
  );
  expect(years(sent.filter(({ notes }) => notes))).toEqual([
    2024, 2025, 2026, 2027, 2028, 2029, 2030, 2031,
  ]);
});
