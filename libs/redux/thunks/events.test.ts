import { aChecklistItem, anEvent, NOW } from '../../../test/support/records';
import { createTestStore } from '../../../test/support/store';
import { LIMITS } from '../../common/limits';
import { selectEventsIgnoringTicks } from '../selectors/events';
import { calendarLinksSet } from '../slices/events';
import {
  addEvents,
  changeEvent,
  duplicateEvent,
  tickChecklistItem,
} from './events';

test('a tick moves updatedAt on, even with the clock set back', async () => {
  const event = anEvent({ checklist: [aChecklistItem()] });
  const { store } = await createTestStore({
    events: [event],
    now: NOW - 60_000,
  });
  expect(
    await store.dispatch(tickChecklistItem(event.checklist[0], true)),
  ).toBe('stored');
  const [ticked] = store.getState().events;
  expect(ticked.checklist[0].done).toBe(true);
  expect(Date.parse(ticked.updatedAt)).toBeGreaterThan(NOW);
});

test('a tick sets off no replanning, and any other change does', async () => {
  const event = anEvent({ checklist: [aChecklistItem()] });
  const { store } = await createTestStore({ events: [anEvent(), event] });
  const before = selectEventsIgnoringTicks(store.getState());
  await store.dispatch(tickChecklistItem(event.checklist[0], true));
  expect(selectEventsIgnoringTicks(store.getState())).toBe(before);
  await store.dispatch(changeEvent(event.id, () => ({ pinned: true })));
  expect(selectEventsIgnoringTicks(store.getState())).toBe(
    store.getState().events,
  );
});

test('calendar bookkeeping leaves updatedAt alone', async () => {
  const event = anEvent();
  const { store } = await createTestStore({
    events: [event],
    now: NOW + 60_000,
  });
  store.dispatch(
    calendarLinksSet({ [event.id]: { deviceCalendarEventId: '3' } }),
  );
  expect(store.getState().events).toEqual([
    { ...event, deviceCalendarEventId: '3' },
  ]);
});

test('nothing is added past the limit of events', async () => {
  const events = Array.from({ length: LIMITS.events - 1 }, () => anEvent());
  const { store } = await createTestStore({ events });
  expect(await store.dispatch(addEvents([anEvent(), anEvent()]))).toBe(
    'tooMany',
  );
  expect(await store.dispatch(duplicateEvent(events[0]))).toEqual(
    expect.any(String),
  );
  expect(await store.dispatch(duplicateEvent(events[0]))).toBeNull();
  expect(store.getState().events).toHaveLength(LIMITS.events);
});
