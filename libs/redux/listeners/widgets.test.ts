import { anEvent } from '../../../test/support/records';
import { createTestStore } from '../../../test/support/store';
import { DEFAULT_CATEGORIES } from '../../common/models/category';
import { DAY } from '../../core/calendar/days';
import { faceAt } from '../../core/widgets/face';
import { dataErased, dataRestored } from '../actions';
import { categorySaved } from '../slices/categories';
import { eventChanged, eventDeleted } from '../slices/events';
import { settingsChanged } from '../slices/settings';
import { wake } from '../thunks/lifecycle';

const [category] = DEFAULT_CATEGORIES;
const ramadan = anEvent({
  title: 'Ramadan',
  allDay: true,
  calendar: 'hijri',
  hijriDate: { y: 1448, m: 9, d: 1 },
  repeat: 'yearly',
  categoryId: category.id,
});
const backup = { events: [anEvent()], categories: [], achievements: [] };

const shown = ({ widgets, system }) => ({
  ...faceAt(widgets.data(), { now: system.now(), zone: 'UTC' }),
  accent: widgets.data().palettes.light.accent,
});

test.each([
  [
    'an edit',
    eventChanged({ ...ramadan, title: 'Fast' }),
    { rows: [{ title: 'Fast', count: '32 days' }] },
  ],
  ['a deletion', eventDeleted(ramadan.id), { rows: [] }],
  ['an import', dataRestored(backup), { rows: [{ title: 'Exam' }] }],
  [
    'deleting all data',
    dataErased(),
    { rows: [], message: 'No upcoming events.' },
  ],
  [
    'a category’s colour',
    categorySaved({ ...category, color: '#123456' }),
    { rows: [{ tile: { background: '#123456' } }] },
  ],
  [
    'the Hijri correction',
    settingsChanged({ hijriShift: 1 }),
    { rows: [{ count: '33 days', when: 'Tue 9 Feb' }] },
  ],
  [
    'the language',
    settingsChanged({ language: 'ar' }),
    { message: 'لا توجد أحداث قادمة.' },
  ],
  ['the accent', settingsChanged({ accent: 'blue' }), { accent: '#0060CC' }],
])('the widgets follow %s', async (_, action, outcome) => {
  const { store, services, settle } = await createTestStore({
    events: [ramadan],
  });
  expect(shown(services)).not.toMatchObject(outcome);
  store.dispatch(action);
  await settle();
  expect(shown(services)).toMatchObject(outcome);
});

test('opening the app renews data that has run out', async () => {
  const { store, services, settle } = await createTestStore({
    events: [ramadan],
  });
  services.system.advance(500 * DAY);
  expect(shown(services).rows).toEqual([]);
  store.dispatch(wake({ inFront: true }));
  await settle();
  expect(shown(services).rows).toMatchObject([{ title: 'Ramadan' }]);
});
