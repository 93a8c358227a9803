const MARK = 'daymoon://event/1';

/** The library's own JavaScript runs, over a fake of its native module. */
function onPlatform(os) {
  jest.resetModules();
  const find = jest.fn().mockResolvedValue(null);
  const list = jest.fn().mockResolvedValue([]);
  const native = {
    checkPermissions: jest.fn().mockResolvedValue('undetermined'),
    requestPermissions: jest.fn().mockResolvedValue('authorized'),
    findCalendars: jest.fn().mockResolvedValue([
      { id: '1', allowsModifications: false, isPrimary: true },
      { id: '2', allowsModifications: true, isPrimary: false },
      { id: '3', allowsModifications: true, isPrimary: true },
    ]),
    saveEvent: jest.fn().mockResolvedValue('42'),
    removeEvent: jest.fn().mockResolvedValue(true),
    ...(os === 'android'
      ? { findById: find, findAllEvents: list }
      : { findEventById: find, fetchAllEvents: list }),
  };
  jest.doMock('react-native', () => ({
    Platform: { OS: os },
    NativeModules: { RNCalendarEvents: native },
  }));
  jest.doMock('react-native-calendar-events', () =>
    jest.requireActual(`react-native-calendar-events/src/index.${os}`),
  );
  const calendar = require('./calendar').createCalendar();
  const saved = () => native.saveEvent.mock.lastCall[1];
  return { calendar, native, find, list, saved };
}

const timed = {
  title: 'Exam',
  notes: MARK,
  place: 'Hall',
  allDay: false,
  day: Date.parse('2027-02-08') / 86_400_000,
  start: Date.parse('2027-02-08T09:00+03:00'),
  zone: 'Asia/Riyadh',
  repeat: 'none',
};
const allDay = {
  ...timed,
  allDay: true,
  start: Date.parse('2027-02-08T00:00+03:00'),
};

describe.each([
  ['android', 'description'],
  ['ios', 'notes'],
])('on %s', (os, notesField) => {
  test('reads the permission without asking', async () => {
    const { calendar, native } = onPlatform(os);
    expect(await calendar.hasPermission()).toBe(false);
    expect(native.requestPermissions).not.toHaveBeenCalled();
    expect(await calendar.requestPermission()).toBe(true);
  });

  test('writes to the primary calendar among the writable', async () => {
    const { calendar, native, saved } = onPlatform(os);
    expect(await calendar.create(timed)).toBe('42');
    expect(native.saveEvent.mock.lastCall[0]).toBe('Exam');
    expect(saved()).toMatchObject({
      calendarId: '3',
      [notesField]: MARK,
      location: 'Hall',
      startDate: '2027-02-08T06:00:00.000Z',
      endDate: '2027-02-08T07:00:00.000Z',
      timeZone: 'Asia/Riyadh',
    });
  });

  test('refuses where no calendar is writable', async () => {
    const { calendar, native } = onPlatform(os);
    native.findCalendars.mockResolvedValue([
      { id: '1', allowsModifications: false },
    ]);
    await expect(calendar.create(timed)).rejects.toThrow('No calendar');
    expect(native.saveEvent).not.toHaveBeenCalled();
  });

  test('knows an entry by its mark, and lists a repeating one once', async () => {
    const { calendar, find, list } = onPlatform(os);
    const ours = { id: '42', [notesField]: `Bring a pen\n\n${MARK}` };
    const other = { id: '7', [notesField]: null };
    expect(await calendar.holds('42', MARK)).toBe(false);
    find.mockResolvedValueOnce(other).mockResolvedValueOnce(ours);
    expect(await calendar.holds('7', MARK)).toBe(false);
    expect(await calendar.holds('42', MARK)).toBe(true);

    list.mockResolvedValue([ours, other, ours]);
    expect(await calendar.search(MARK, timed.day)).toEqual(['42']);
    expect(list).toHaveBeenCalledWith(
      '2027-02-07T00:00:00.000Z',
      '2027-02-10T00:00:00.000Z',
      [],
    );
  });

  test('updates in place only an entry that exists and has no rule', async () => {
    const { calendar, native, find, saved } = onPlatform(os);
    expect(await calendar.update('42', timed)).toBe(false);
    find.mockResolvedValue({ id: '42', recurrence: 'daily' });
    expect(await calendar.update('42', timed)).toBe(false);
    find.mockResolvedValue({ id: '42', recurrence: '' });
    expect(await calendar.update('42', { ...timed, repeat: 'daily' })).toBe(
      false,
    );
    expect(native.saveEvent).not.toHaveBeenCalled();

    expect(await calendar.update('42', timed)).toBe(true);
    expect(saved().id).toBe('42');
  });

  test('removes every repeat, and notices an entry that stays', async () => {
    const { calendar, native, find } = onPlatform(os);
    native.removeEvent.mockResolvedValue(false);
    await calendar.remove('42');
    expect(native.removeEvent).toHaveBeenCalledWith('42', {
      futureEvents: true,
    });
    find.mockResolvedValue({ id: '42' });
    await expect(calendar.remove('42')).rejects.toThrow('could not be removed');
  });
});

describe('Android', () => {
  test.each([
    [timed, 'PT1H'],
    [allDay, 'P1D'],
  ])(
    'gets a duration and no end beside a rule (%#)',
    async (entry, duration) => {
      const { calendar, saved } = onPlatform('android');
      await calendar.create({ ...entry, repeat: 'yearly' });
      expect(saved().recurrenceRule).toEqual({ frequency: 'yearly', duration });
      expect(saved()).not.toHaveProperty('endDate');
    },
  );

  test('gets an all-day entry at midnight UTC', async () => {
    const { calendar, saved } = onPlatform('android');
    await calendar.create(allDay);
    expect(saved()).toMatchObject({
      allDay: true,
      startDate: '2027-02-08T00:00:00.000Z',
      endDate: '2027-02-09T00:00:00.000Z',
      timeZone: 'UTC',
    });
  });

  test('is never asked for an id that is not a number', async () => {
    const { calendar, find } = onPlatform('android');
    expect(await calendar.holds('A1B2-C3', MARK)).toBe(false);
    expect(find).not.toHaveBeenCalled();
  });
});

test('iOS gets an all-day entry at local midnight, in no zone', async () => {
  const { calendar, saved } = onPlatform('ios');
  await calendar.create({ ...allDay, repeat: 'yearly' });
  expect(saved()).toMatchObject({
    startDate: '2027-02-07T21:00:00.000Z',
    recurrenceRule: { frequency: 'yearly' },
  });
  expect(saved()).not.toHaveProperty('timeZone');
});
