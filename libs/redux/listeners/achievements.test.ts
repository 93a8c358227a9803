import { aPhone } from '../../../test/backup/phone';
import { aBackup } from '../../../test/backup/zips';
import { anEvent, aReminder } from '../../../test/support/records';
import { DEFAULT_CATEGORIES } from '../../common/models/category';
import { DAY } from '../../core/calendar/days';
import { dataRestored } from '../actions';
import { unlockAnnounced } from '../slices/progress';
import { createStore } from '../store';
import { addEvents, deleteEvent } from '../thunks/events';
import { finishWork, wake, whenLoaded } from '../thunks/lifecycle';

const progressOf = store => {
  const { achievements, unannounced } = store.getState().progress;
  return { unlocked: achievements.map(({ key }) => key), unannounced };
};

test('each achievement unlocks at its goal, and is announced once', async () => {
  const { store, settle, exportAll } = await aPhone();
  async function newsAfter(work) {
    await work;
    await settle();
    const { unannounced } = progressOf(store);
    unannounced.forEach(key => store.dispatch(unlockAnnounced(key)));
    return unannounced;
  }
  const add = (...given) =>
    newsAfter(store.dispatch(addEvents(given.map(fields => anEvent(fields)))));
  const filed = DEFAULT_CATEGORIES.map(({ id }) => ({ categoryId: id }));

  expect(await add({})).toEqual(['firstEvent']);
  expect(await add(filed[0], ...filed.slice(0, 4))).toEqual([]);
  expect(await add(filed[4])).toEqual(['fiveCategories']);
  expect(await add({}, { reminders: [aReminder()] })).toEqual([
    'firstReminder',
  ]);
  expect(await add({})).toEqual(['tenEvents']);
  expect(await newsAfter(exportAll())).toEqual(['firstBackup']);
});

test('an achievement outlives what earned it', async () => {
  const event = anEvent();
  const { store, services, settle } = await aPhone({ events: [event] });
  await store.dispatch(deleteEvent(event.id));
  await settle();
  expect(progressOf((await aPhone({ services })).store).unlocked).toEqual([
    'firstEvent',
  ]);
});

test('what a restore brings is unlocked without a notice', async () => {
  const { store, importFile } = await aPhone();
  await importFile(aBackup({ events: [anEvent()] }));
  expect(progressOf(store)).toEqual({
    unlocked: ['firstEvent'],
    unannounced: [],
  });
});

test('what a load brings is unlocked without a notice', async () => {
  const { store, services, settle } = await aPhone({ events: [anEvent()] });
  store.dispatch(dataRestored({ ...store.getState(), achievements: [] }));
  await settle();
  expect(progressOf(store).unlocked).toEqual([]);
  expect(progressOf((await aPhone({ services })).store)).toEqual({
    unlocked: ['firstEvent'],
    unannounced: [],
  });
});

test('starting the app on a seventh day running is announced', async () => {
  const { services } = await aPhone();
  const news = [];
  for (let day = 1; day <= 7; day++) {
    const store = createStore(services);
    await store.dispatch(whenLoaded());
    store.dispatch(wake({ inFront: true }));
    await store.dispatch(finishWork());
    news.push(...progressOf(store).unannounced.map(key => [day, key]));
    services.system.advance(DAY);
  }
  expect(news).toEqual([[7, 'weekStreak']]);
});
