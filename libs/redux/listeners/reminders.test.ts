import { anEvent, aReminder } from '../../../test/support/records';
import { createRingingPhone } from '../../../test/support/ringingPhone';
import { dataErased } from '../actions';
import { settingsChanged } from '../slices/settings';
import { addEvents, changeEvent, deleteEvent } from '../thunks/events';

const OPEN_APP = 'Open Daymoon to keep your reminders coming.';

const atNine = (fields = {}, reminder = {}) =>
  anEvent({
    startAt: '2027-01-08T09:00',
    reminders: [aReminder({ offsetValue: 0, ...reminder })],
    ...fields,
  });
const phoneWith = (...events) => createRingingPhone({ events });

afterEach(() => jest.restoreAllMocks());

describe('the slots', () => {
  test('a daily reminder rings on 10 days of 10 with the app never opened', async () => {
    const phone = await phoneWith(atNine({ repeat: 'daily' }));
    await phone.passTo('2027-01-17T12:00');
    expect(new Set(phone.rungTimes()).size).toBe(10);
    expect(phone.pendingTimes()).toHaveLength(40);
  });

  test('only the last of more than fit asks to open the app', async () => {
    const phone = await phoneWith(atNine({ repeat: 'daily' }));
    const expected = [...Array(49).fill('Now'), `Now\n${OPEN_APP}`];
    expect(phone.pendingTexts()).toEqual(expected);
    await phone.passTo('2027-01-10T12:00');
    await phone.open();
    expect(phone.pendingTexts()).toEqual(expected);
  });

  test('exactly 50 ask for nothing', async () => {
    const phone = await phoneWith(
      ...Array.from({ length: 50 }, () => atNine()),
    );
    expect(phone.pendingTexts()).toEqual(Array(50).fill('Now'));
  });

  test('"on the day, 09:00" still rings after a replan at 08:00', async () => {
    const phone = await phoneWith(
      atNine({ allDay: true }, { offsetUnit: 'days', timeOfDay: '09:00' }),
    );
    await phone.passTo('2027-01-08T08:00');
    await phone.open();
    await phone.passTo('2027-01-08T09:00');
    expect(phone.reminders.rung).toMatchObject([{ message: 'Today' }]);
  });

  test('an opening arms everything again, and an unrelated edit nothing', async () => {
    const event = atNine({ repeat: 'daily' });
    const phone = await phoneWith(event);
    const schedule = jest.spyOn(phone.reminders, 'schedule');
    const cancel = jest.spyOn(phone.reminders, 'cancel');
    await phone.open();
    expect(phone.store.getState().events[0]).toBe(event);
    await phone.store.dispatch(changeEvent(event.id, () => ({ notes: 'Pen' })));
    await phone.settle();
    expect(schedule).toHaveBeenCalledTimes(50);
    expect(cancel).not.toHaveBeenCalled();
  });
});

describe('the text', () => {
  test.each([
    [5, 'minutes', 'In 5 minutes'],
    [60, 'minutes', 'In 1 hour'],
    [150, 'minutes', 'Wed 20 Jan, 09:00'],
    [12, 'hours', 'In 12 hours'],
    [36, 'hours', 'In 2 days'],
    [1, 'days', 'Tomorrow'],
    [2, 'days', 'In 2 days'],
  ])('%d %s before says "%s"', async (offsetValue, offsetUnit, text) => {
    const phone = await phoneWith(
      atNine({ startAt: '2027-01-20T09:00' }, { offsetValue, offsetUnit }),
    );
    expect(phone.pendingTexts()).toEqual([text]);
  });

  test('of a user stays as typed', async () => {
    const typed = '{{count}} $t(x) <b> & "a"';
    const phone = await phoneWith(atNine({ title: typed }, { message: typed }));
    expect(await phone.reminders.pending()).toMatchObject([
      { title: typed, message: typed },
    ]);
  });

  test('follows the language, as the buttons and the channel do', async () => {
    const phone = await phoneWith(atNine({}, { offsetValue: 5 }));
    phone.store.dispatch(settingsChanged({ language: 'ar' }));
    await phone.settle();
    expect(phone.pendingTexts()).toEqual(['بعد ٥ دقائق']);
    expect(phone.reminders.state.get().labels).toEqual({
      channel: 'التذكيرات',
      snooze: { 10: 'تأجيل ١٠ دقائق', 60: 'تأجيل ساعة' },
    });
  });
});

describe('a change', () => {
  test('of time moves the alarm', async () => {
    const event = atNine();
    const phone = await phoneWith(event);
    for (const startAt of ['2027-01-08T11:00', '2027-02-01T07:00']) {
      await phone.store.dispatch(changeEvent(event.id, () => ({ startAt })));
      await phone.settle();
      expect(phone.pendingTimes()).toEqual([startAt]);
    }
  });

  test.each([
    ['deletion', id => deleteEvent(id)],
    ['removing the reminder', id => changeEvent(id, () => ({ reminders: [] }))],
    ['deleting all data', () => dataErased()],
  ])('by %s leaves nothing pending or on the screen', async (_, action) => {
    const event = atNine({ repeat: 'daily' });
    const phone = await phoneWith(event);
    await phone.passTo('2027-01-08T09:00');
    expect(await phone.reminders.shown()).toHaveLength(1);
    await phone.store.dispatch(action(event.id));
    await phone.settle();
    expect(phone.pendingTimes()).toEqual([]);
    expect(await phone.reminders.shown()).toEqual([]);
  });

  test('of zone keeps the wall time', async () => {
    const phone = await phoneWith(atNine());
    phone.system.setRegion({ zone: 'America/New_York' });
    await phone.open();
    expect(phone.pendingTimes()).toEqual(['2027-01-08T14:00']);
  });

  test('of zone that passes a reminder by rings it at once', async () => {
    const phone = await phoneWith(atNine({}, { offsetValue: 60 }));
    await phone.passTo('2027-01-08T05:30');
    phone.system.setRegion({ zone: 'Asia/Riyadh' });
    await phone.open();
    await phone.passTo('2027-01-09T00:00');
    expect(phone.reminders.rung).toMatchObject([{ message: 'In 30 minutes' }]);
  });

  test('of Hijri correction moves a Hijri event’s alarm', async () => {
    const phone = await phoneWith(
      atNine({ calendar: 'hijri', hijriDate: { y: 1448, m: 9, d: 1 } }),
    );
    phone.store.dispatch(settingsChanged({ hijriShift: 1 }));
    await phone.settle();
    expect(phone.pendingTimes()).toEqual(['2027-02-09T09:00']);
  });

  test('without permission leaves no stale alarm, and is armed once it is back', async () => {
    const event = atNine();
    const phone = await phoneWith(event);
    phone.reminders.set({ permission: 'denied' });
    await phone.store.dispatch(
      changeEvent(event.id, () => ({ title: 'Viva' })),
    );
    await phone.settle();
    expect(phone.pendingTimes()).toEqual([]);
    phone.reminders.set({ permission: 'granted', exactAlarms: false });
    await phone.open();
    expect(await phone.reminders.pending()).toMatchObject([{ title: 'Viva' }]);
  });
});

describe('a late alarm', () => {
  async function dueButUndelivered(...events) {
    const phone = await phoneWith(...events);
    phone.reminders.set({ lateMinutes: Infinity });
    await phone.passTo('2027-01-08T09:04');
    return phone;
  }

  test('survives the replan that another sets off, inside the 50', async () => {
    const phone = await dueButUndelivered(
      atNine({ repeat: 'daily' }),
      atNine(),
    );
    const [first] = await phone.reminders.pending();
    phone.reminders.deliver(first.id);
    await phone.open();
    expect(phone.pendingTimes()).toHaveLength(50);
    phone.reminders.set({ lateMinutes: 6 });
    await phone.passTo('2027-01-08T09:10');
    expect(phone.rungTimes()).toEqual(['2027-01-08T09:04', '2027-01-08T09:06']);
  });

  test.each([
    [{ pinned: true }, ['2027-01-08T09:00']],
    [{ title: 'Viva' }, []],
    [{ startAt: '2027-01-08T08:00' }, []],
  ])('after the edit %j leaves %j', async (edit, pending) => {
    const event = atNine();
    const phone = await dueButUndelivered(event);
    await phone.store.dispatch(changeEvent(event.id, () => edit));
    await phone.settle();
    expect(phone.pendingTimes()).toEqual(pending);
  });

  test('that the system lost rings once, unless it is long over', async () => {
    const phone = await dueButUndelivered(
      atNine({ title: 'Over' }),
      atNine(
        { title: 'Trip', startAt: '2027-01-15T09:00' },
        { offsetValue: 7, offsetUnit: 'days' },
      ),
      atNine({ title: 'Pill', repeat: 'daily' }),
    );
    await phone.passTo('2027-01-12T11:00');
    await phone.open();
    await phone.open();
    expect(phone.reminders.rung).toMatchObject([
      { title: 'Trip', message: 'In 3 days' },
      { title: 'Pill', message: '2h ago' },
    ]);
    expect(phone.pendingTimes()[0]).toBe('2027-01-13T09:00');
    expect(phone.pendingTimes()).toHaveLength(50);
  });
});

describe('while arming', () => {
  test.each(['setLabels', 'alarmState', 'shown'])(
    'a failure of %s drops no reminder',
    async call => {
      const phone = await phoneWith();
      jest.spyOn(console, 'warn').mockImplementation();
      jest.spyOn(phone.reminders, call).mockRejectedValue(new Error('Busy'));
      await phone.store.dispatch(addEvents([atNine()]));
      await phone.settle();
      expect(phone.pendingTimes()).toEqual(['2027-01-08T09:00']);
    },
  );

  test('one failure stops no other, and is made good on the next opening', async () => {
    const phone = await phoneWith();
    jest.spyOn(console, 'warn').mockImplementation();
    jest
      .spyOn(phone.reminders, 'schedule')
      .mockRejectedValueOnce(new Error('Busy'));
    await phone.store.dispatch(addEvents([atNine(), atNine(), atNine()]));
    await phone.settle();
    expect(phone.pendingTimes()).toHaveLength(2);
    await phone.open();
    expect(phone.pendingTimes()).toHaveLength(3);
  });

  test('alarms that fall due ring once each, armed before or not', async () => {
    const phone = await phoneWith(atNine({ title: 'Old' }));
    const { schedule } = phone.reminders;
    jest.spyOn(phone.reminders, 'schedule').mockImplementation((...alarm) => {
      phone.system.setClock(Date.parse('2027-01-08T09:00Z'));
      return schedule(...alarm);
    });
    phone.store.dispatch(addEvents([atNine({ title: 'New' })]));
    await phone.open();
    expect(phone.reminders.rung).toMatchObject([
      { title: 'Old' },
      { title: 'New' },
    ]);
  });
});

test('events that share a reminder id, as copies in a backup can, each ring and snooze', async () => {
  const { reminders } = atNine();
  const phone = await phoneWith(
    atNine({ title: 'Exam', reminders }),
    atNine({ title: 'Copy', reminders }),
  );
  await phone.passTo('2027-01-08T09:00');
  phone.runHeadless();
  for (const { id } of [...phone.reminders.rung]) {
    await phone.reminders.snooze(id, 10);
  }
  await phone.passTo('2027-01-08T09:10');
  expect(phone.reminders.rung.map(({ title }) => title)).toEqual([
    'Exam',
    'Copy',
    'Exam',
    'Copy',
  ]);
});
