import { anEvent, aReminder } from '../../../test/support/records';
import { createRingingPhone } from '../../../test/support/ringingPhone';
import { createTestServices } from '../../../test/support/services';
import { settingsChanged } from '../slices/settings';
import { createStore } from '../store';
import { changeEvent, deleteEvent } from './events';
import {
  handleNotification,
  requestNotifications,
  watchNotifications,
} from './notifications';

const exam = (fields = {}) =>
  anEvent({
    startAt: '2027-01-08T09:30',
    reminders: [aReminder({ offsetValue: 30 })],
    ...fields,
  });

async function justRung(...events) {
  const phone = await createRingingPhone({ events });
  await phone.passTo('2027-01-08T09:00');
  phone.runHeadless();
  const snooze = minutes =>
    phone.reminders.snooze(phone.reminders.rung.at(-1).id, minutes);
  return { ...phone, snooze };
}

test.each([
  ['granted', true, 1],
  ['denied', false, 0],
])(
  'a request that is %s is remembered and acted on',
  async (answer, result, armed) => {
    const services = createTestServices();
    services.reminders.set({ permission: 'unasked', answer });
    const phone = await createRingingPhone({ services, events: [exam()] });
    expect(phone.store.getState().permissions.notifications).toBe('unasked');

    expect(await phone.store.dispatch(requestNotifications())).toBe(result);
    await phone.settle();
    expect(phone.store.getState().permissions.notifications).toBe(answer);
    expect(phone.store.getState().alarms.permissionAsked).toBe(true);
    expect(phone.pendingTimes()).toHaveLength(armed);
  },
);

test('a press from before the app was ready opens its event, once', async () => {
  const event = exam();
  const { store, reminders } = await justRung(event);
  await reminders.press(reminders.rung[0].id);
  const onOpenEvent = jest.fn();
  store.dispatch(watchNotifications(onOpenEvent))();
  store.dispatch(watchNotifications(onOpenEvent));
  expect(onOpenEvent.mock.calls).toEqual([[event.id]]);
});

test('a headless task waits for the stored data, then refills the slots', async () => {
  const phone = await justRung(exam({ repeat: 'daily' }));
  const release = phone.services.storage.holdReads();
  const { alarm } = phone.reminders.rung[0];
  const task = createStore(phone.services).dispatch(
    handleNotification({ kind: 'delivered', alarm }),
  );
  await new Promise(setImmediate);
  expect(phone.pendingTimes()).toHaveLength(49);
  release();
  await task;
  expect(phone.pendingTimes()).toHaveLength(50);
});

describe('a snooze', () => {
  test('rings again with the time then left, and can be repeated', async () => {
    const phone = await justRung(exam());
    await phone.snooze(10);
    await phone.passTo('2027-01-08T09:10');
    await phone.snooze(60);
    await phone.passTo('2027-01-08T12:00');
    await phone.open();

    expect(phone.rungTimes()).toEqual([
      '2027-01-08T09:00',
      '2027-01-08T09:10',
      '2027-01-08T10:10',
    ]);
    expect(phone.reminders.rung.map(({ message }) => message)).toEqual([
      'In 30 minutes',
      'In 20 minutes',
      '40m ago',
    ]);
    expect(phone.store.getState().alarms.snoozes).toEqual([]);
  });

  test('is stored, and outlasts a new zone and Hijri correction', async () => {
    const { services, snooze, reminders } = await justRung(
      exam({ calendar: 'hijri', hijriDate: { y: 1448, m: 7, d: 30 } }),
    );
    await snooze(60);
    await reminders.cancel((await reminders.pending())[0].id);
    services.system.setRegion({ zone: 'Asia/Tokyo' });

    const restarted = await createRingingPhone({ services });
    restarted.store.dispatch(settingsChanged({ hijriShift: -1 }));
    await restarted.settle();
    expect(restarted.pendingTimes()).toEqual(['2027-01-08T10:00']);
  });

  test('has one of the 50 slots, even behind 50 nearer reminders', async () => {
    const nearer = Array.from({ length: 55 }, () =>
      exam({ startAt: '2027-01-08T10:00' }),
    );
    const phone = await justRung(exam(), ...nearer);
    await phone.snooze(60);
    expect(phone.pendingTimes()).toEqual([
      ...Array(49).fill('2027-01-08T09:30'),
      '2027-01-08T10:00',
    ]);
  });

  test.each([
    ['renamed', id => changeEvent(id, () => ({ title: 'Viva' })), ['Viva']],
    [
      'moved',
      id => changeEvent(id, () => ({ startAt: '2027-01-01T09:30' })),
      [],
    ],
    ['deleted', id => deleteEvent(id), []],
  ])('follows an event that is %s', async (_, action, titles) => {
    const event = exam();
    const phone = await justRung(event);
    await phone.snooze(10);
    await phone.store.dispatch(action(event.id));
    await phone.settle();
    expect((await phone.reminders.pending()).map(({ title }) => title)).toEqual(
      titles,
    );
    expect(phone.store.getState().alarms.snoozes).toHaveLength(titles.length);
  });

  test('is armed while the data cannot be read, and kept afterwards', async () => {
    const later = exam({ startAt: '2027-02-01T09:30' });
    const { services, snooze } = await justRung(exam(), later);
    services.storage.failReads();
    (await createRingingPhone({ services })).runHeadless();
    await snooze(10);
    services.storage.mend();

    const mended = await createRingingPhone({ services });
    expect(mended.pendingTimes()).toEqual([
      '2027-01-08T09:10',
      '2027-02-01T09:00',
    ]);
  });
});
