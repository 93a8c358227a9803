import { anEvent, anId } from '../../../test/support/records';
import { createRingingPhone } from '../../../test/support/ringingPhone';
import { createTestServices } from '../../../test/support/services';
import { dateText } from '../../core/calendar/wallText';
import { dataErased, dataRestored } from '../actions';
import { settingsChanged } from '../slices/settings';
import { addEvents, changeEvent, deleteEvent } from '../thunks/events';
import { requestCalendarAccess } from '../thunks/phoneCalendar';

const linked = (fields = {}) =>
  anEvent({ addToDeviceCalendar: true, ...fields });

async function phoneWith(event, services = createTestServices()) {
  services.calendar.set({ permission: 'granted' });
  const phone = await createRingingPhone({ services, events: [event] });
  const act = async action => {
    await phone.store.dispatch(action);
    await phone.settle();
  };
  return {
    ...phone,
    calendar: services.calendar,
    act,
    edit: fields => act(changeEvent(event.id, () => fields)),
    stored: () => phone.store.getState().events[0],
    problem: () => phone.store.getState().permissions.calendarProblem,
  };
}

const REMOVALS = [
  ['deletion', id => deleteEvent(id)],
  ['the toggle', id => changeEvent(id, () => ({ addToDeviceCalendar: false }))],
  ['deleting all data', () => dataErased()],
  [
    'a restore',
    () => dataRestored({ events: [], categories: [], achievements: [] }),
  ],
];

test('permission is asked for by the toggle alone', async () => {
  const { store, services, settle } = await createRingingPhone({
    events: [linked()],
  });
  expect(services.calendar.state.get().permission).toBe('unasked');
  expect(await store.dispatch(requestCalendarAccess())).toBe(true);
  await settle();
  expect(services.calendar.entries()).toHaveLength(1);
});

test('linking leaves updatedAt alone, and an edit updates the same entry', async () => {
  const event = linked();
  const phone = await phoneWith(event);
  expect(phone.stored()).toEqual({ ...event, deviceCalendarEventId: '1' });
  await phone.edit({ title: 'Viva', deviceCalendarEventId: null });
  expect(phone.calendar.entries()).toMatchObject([{ id: '1', title: 'Viva' }]);
  expect(phone.stored().deviceCalendarEventId).toBe('1');
});

test('a repeating entry is replaced when it changes, and only then', async () => {
  const phone = await phoneWith(linked({ repeat: 'weekly' }));
  await phone.edit({ pinned: true });
  await phone.passTo('2027-03-01T00:00');
  await phone.open();
  expect(phone.calendar.entries()).toMatchObject([{ id: '1' }]);
  await phone.edit({ repeat: 'daily' });
  expect(phone.calendar.entries()).toMatchObject([
    { id: '2', repeat: 'daily' },
  ]);
});

test('a duplicate gets an entry of its own', async () => {
  const phone = await phoneWith(linked());
  await phone.act(addEvents([{ ...phone.stored(), id: anId() }]));
  expect(
    phone.store.getState().events.map(event => event.deviceCalendarEventId),
  ).toEqual(['1', '2']);
  expect(phone.calendar.entries()).toHaveLength(2);
});

test('a Hijri entry follows the correction, and moves on once it has passed', async () => {
  const hijriDate = { y: 1448, m: 9, d: 1 };
  const phone = await phoneWith(
    linked({ calendar: 'hijri', hijriDate, allDay: true, repeat: 'yearly' }),
  );
  const dates = () => phone.calendar.entries().map(({ day }) => dateText(day));
  await phone.act(settingsChanged({ hijriShift: 1 }));
  expect(dates()).toEqual(['2027-02-09']);
  await phone.passTo('2027-02-10T00:00');
  await phone.open();
  expect(dates()).toEqual(['2028-01-29']);
});

test('an entry keeps its wall time in a new zone', async () => {
  const phone = await phoneWith(linked({ startAt: '2027-01-10T14:00' }));
  phone.system.setRegion({ zone: 'Asia/Tokyo' });
  await phone.open();
  expect(phone.calendar.entries()).toMatchObject([
    { start: Date.parse('2027-01-10T14:00+09:00') },
  ]);
});

test('an entry removed outside clears the link and the toggle silently', async () => {
  const event = linked();
  const phone = await phoneWith(event);
  phone.calendar.removeOutside('1');
  await phone.open();
  expect(phone.stored()).toEqual({ ...event, addToDeviceCalendar: false });
  expect(phone.calendar.entries()).toEqual([]);
  expect(phone.problem()).toBeNull();
});

test('an entry whose id went to another is found again, and the other left', async () => {
  const event = linked();
  const { calendar, open, stored, act } = await phoneWith(event);
  const [entry] = calendar.entries();
  await calendar.create(entry);
  await calendar.update('1', { ...entry, title: 'Dentist', notes: '' });
  await open();
  expect(stored().deviceCalendarEventId).toBe('2');
  await act(deleteEvent(event.id));
  expect(calendar.entries()).toMatchObject([{ title: 'Dentist' }]);
});

test.each(REMOVALS)(
  '%s removes the entry once permission is back',
  async (_, action) => {
    const event = linked();
    const { calendar, services, act } = await phoneWith(event);
    calendar.set({ permission: 'denied' });
    await act(action(event.id));
    expect(calendar.entries()).toHaveLength(1);

    calendar.set({ permission: 'granted' });
    const { store } = await createRingingPhone({ services });
    expect(calendar.entries()).toEqual([]);
    expect(store.getState().calendarLinks.byEvent).toEqual({});
  },
);

test.each([
  [{ permission: 'denied' }, 'denied'],
  [{ writable: false }, 'failed'],
])(
  'with %j an edit is saved, and reaches the calendar later',
  async (fault, problem) => {
    const phone = await phoneWith(linked());
    phone.calendar.set(fault);
    await phone.edit({ title: 'Viva' });
    expect(phone.stored()).toMatchObject({
      title: 'Viva',
      addToDeviceCalendar: true,
    });
    expect(phone.problem()).toBe(problem);

    phone.calendar.set({ permission: 'granted', writable: true });
    await phone.open();
    expect(phone.calendar.entries()).toMatchObject([{ title: 'Viva' }]);
    expect(phone.problem()).toBeNull();
  },
);

test('no entry is written for an event that could not be stored', async () => {
  const phone = await phoneWith(anEvent());
  phone.services.storage.failWrites();
  await phone.act(addEvents([linked()]));
  expect(phone.calendar.entries()).toEqual([]);
  phone.services.storage.mend();
  await phone.open();
  expect(phone.calendar.entries()).toHaveLength(1);
});

/** Services whose process dies as its nth write lands: nothing returns after. */
function mortal(services) {
  let writesLeft = Infinity;
  let onDeath;
  const never = new Promise(() => {});
  const guard = (service, writes) => ({
    ...service,
    ...Object.fromEntries(
      writes.map(name => [
        name,
        async (...values) => {
          const result = await (writesLeft > 0
            ? service[name](...values)
            : never);
          if (--writesLeft > 0) {
            return result;
          }
          onDeath(true);
          return never;
        },
      ]),
    ),
  });
  return {
    services: {
      ...services,
      storage: guard(services.storage, ['set', 'setMany', 'remove']),
      calendar: guard(services.calendar, ['create', 'update', 'remove']),
    },
    dieAfter(writes) {
      writesLeft = writes;
      return new Promise(resolve => (onDeath = resolve));
    },
  };
}

test.each([
  ['adding', () => addEvents([linked({ title: 'Trip' })])],
  ['updating', id => changeEvent(id, () => ({ startAt: '2027-05-01T10:00' }))],
  [
    'replacing',
    id =>
      changeEvent(id, () => ({
        startAt: '2027-05-01T10:00',
        repeat: 'yearly',
      })),
  ],
  ...REMOVALS,
])(
  'a kill at any step of %s orphans and doubles nothing',
  async (_, action) => {
    let step = 0;
    for (let killed = true; killed;) {
      const event = linked();
      const services = createTestServices();
      const doomed = mortal(services);
      const phone = await phoneWith(event, doomed.services);
      killed = await Promise.race([
        doomed.dieAfter(++step),
        phone.act(action(event.id)),
      ]);

      const { store } = await createRingingPhone({ services });
      const { events } = store.getState();
      const expected = events
        .filter(({ addToDeviceCalendar }) => addToDeviceCalendar)
        .map(({ deviceCalendarEventId: id, title, repeat, startAt }) => ({
          id,
          title,
          repeat,
          start: Date.parse(`${startAt}Z`),
        }));
      expect(services.calendar.entries()).toMatchObject(expected);
      // A cut-off write must not pass for an entry that the user removed.
      const wishes = list => list.map(item => item.addToDeviceCalendar);
      expect([
        wishes([event]),
        wishes(phone.store.getState().events),
      ]).toContainEqual(wishes(events));
    }
    expect(step).toBeGreaterThan(3);
  },
);
