import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { aPhone } from '../../../test/backup/phone';
import { aBackup, textsIn, zipOf } from '../../../test/backup/zips';
import { anEvent, aReminder } from '../../../test/support/records';
import { closeBackup, openBackup } from './backupOpen';

const own = anEvent({ title: 'Own', backgroundUri: 'own.jpg' });
const trip = anEvent({
  title: 'Trip',
  backgroundUri: 'a.jpg',
  reminders: [aReminder()],
});
const backup = aBackup({ events: [trip] }, { 'a.jpg': 'the sea' });
const json = textsIn(backup)['events.json'];

const usedPhone = () => aPhone({ events: [own] }, { 'own.jpg': 'home' });

test('opening a file changes nothing, and closing it leaves nothing', async () => {
  const { store, services, contents } = await usedPhone();
  const before = contents();
  services.documents.willPick('backup.zip', backup);
  expect(await store.dispatch(openBackup())).toMatchObject({
    backup: { fileName: 'backup.zip', data: { events: [trip] } },
  });
  await store.dispatch(closeBackup());
  expect(contents()).toEqual(before);
  expect(services.files.paths('/cache')).toEqual([]);
});

test('a dismissed picker is no error, and an oversized file is not copied', async () => {
  const { store, services } = await usedPhone();
  expect(await store.dispatch(openBackup())).toEqual({ status: 'cancelled' });
  services.documents.willPick('film.zip', backup, 9 * 1024 ** 3);
  expect((await store.dispatch(openBackup())).problem).toEqual({
    kind: 'overLimit',
    limit: 'backupBytes',
  });
});

test('a replace swaps photos, restores preferences, leaves consent and plans reminders', async () => {
  const { importFile, contents, services } = await aPhone(
    { events: [own], settings: { aiConsent: true } },
    { 'own.jpg': 'home' },
  );
  const schedule = jest.spyOn(services.reminders, 'schedule');
  await importFile(
    aBackup(
      { events: [trip], preferences: { theme: 'night' } },
      { 'a.jpg': 'the sea', 'unused.jpg': '?' },
    ),
  );

  expect(contents()).toMatchObject({
    events: [trip],
    settings: { theme: 'night', aiConsent: true, onboarded: true },
  });
  expect(services.files.paths()).toEqual(['/documents/images/a.jpg']);
  expect(schedule.mock.calls.map(([eventId]) => eventId)).toEqual([trip.id]);
});

test.each(['merge', 'replace'])('repeating a %s adds nothing', async mode => {
  const { importFile, contents } = await usedPhone();
  await importFile(backup, mode);
  const once = contents();
  const { summary } = await importFile(backup, mode);
  expect(contents()).toEqual(once);
  expect(summary).toMatchObject({
    added: 0,
    updated: 0,
    kept: once.events.length,
  });
});

test('a photo never overwrites a different one of the same name', async () => {
  const { importFile, contents } = await usedPhone();
  const clashing = aBackup(
    { events: [anEvent({ backgroundUri: 'own.jpg' })] },
    { 'own.jpg': 'away' },
  );
  await importFile(clashing, 'merge');
  await importFile(clashing, 'merge');

  const { events, photos } = contents();
  expect(events.map(event => photos[event.backgroundUri])).toEqual([
    'home',
    'away',
  ]);
  expect(Object.keys(photos)).toHaveLength(2);
});

test('a sweep during the import takes none of its photos', async () => {
  const { importFile, contents, services, settle } = await usedPhone();
  const photos = { 'a.jpg': 'the sea', 'b.jpg': 'a hill' };
  const events = [trip, anEvent({ backgroundUri: 'b.jpg' })];
  services.files.intercept(
    (call, path) => call === 'move' && path.endsWith('b.jpg') && settle(),
  );
  await importFile(aBackup({ events }, photos));
  expect(contents().photos).toEqual(photos);
});

test('an event whose photo is missing still imports, and is reported', async () => {
  const { importFile, contents } = await aPhone();
  const { summary } = await importFile(aBackup({ events: [trip] }));
  expect(contents().events).toEqual([{ ...trip, backgroundUri: null }]);
  expect(summary).toMatchObject({ added: 1, photoMissing: 1 });
});

test.each([
  [
    'in a folder',
    {
      'نسخة 2/': '',
      'نسخة 2/events.json': json,
      'نسخة 2/images/a.jpg': 'the sea',
    },
  ],
  [
    'by macOS',
    {
      '__MACOSX/b/._events.json': '?',
      '__MACOSX/b/images/._a.jpg': '?',
      'b/.DS_Store': '?',
      'b/events.json': json,
      'b/images/a.jpg': 'the sea',
    },
  ],
  [
    'with backslashes',
    { 'b\\events.json': json, 'b\\images\\a.jpg': 'the sea' },
  ],
  ['by tar', { './events.json': json, './images/a.jpg': 'the sea' }],
  [
    'after Notepad',
    { 'events.json': `\ufeff${json}\r\n`, 'images/a.jpg': 'the sea' },
  ],
  [
    'beside a name that leads out',
    {
      '../../../documents/x': '?',
      'events.json': json,
      'images/a.jpg': 'the sea',
    },
  ],
])('imports a backup zipped again %s', async (_, entries) => {
  const { importFile, contents, services } = await aPhone();
  await importFile(zipOf(entries));
  expect(contents()).toMatchObject({
    events: [trip],
    photos: { 'a.jpg': 'the sea' },
  });
  expect(services.files.paths()).toEqual(['/documents/images/a.jpg']);
});

const withChangedPhoto = () => {
  const bytes = Buffer.from(backup);
  bytes.write('the sky', bytes.indexOf('the sea'));
  return new Uint8Array(bytes);
};

test.each([
  ['an empty file', new Uint8Array(), 'damaged'],
  ['a file that is no zip', new Uint8Array(500).fill(7), 'damaged'],
  ['a cut-off zip', backup.slice(0, -30), 'damaged'],
  ['a zip with a damaged photo', withChangedPhoto(), 'damaged'],
  [
    'a photo that leads out',
    zipOf({ ...textsIn(backup), 'images/../../../x': '?' }),
    'damaged',
  ],
  ['another app’s zip', zipOf({ 'word/document.xml': '<w/>' }), 'notBackup'],
  ['cut-off events', zipOf({ 'events.json': json.slice(0, 99) }), 'notJson'],
  [
    'a newer version',
    zipOf({ 'events.json': json.replace('"version":1', '"version":2') }),
    'newer',
  ],
  [
    'an invalid record',
    aBackup({ events: [trip, anEvent({ title: '' })] }),
    'invalidRecord',
  ],
])('%s is refused by name, and changes nothing', async (_, zip, kind) => {
  const { importFile, contents, services } = await usedPhone();
  const before = [
    contents(),
    await services.storage.dump(),
    services.files.paths(),
  ];
  expect(await importFile(zip)).toMatchObject({
    status: 'failed',
    problem: { kind },
  });
  expect([
    contents(),
    await services.storage.dump(),
    services.files.paths(),
  ]).toEqual(before);
});

test.each([0, backup.length, 100_000])(
  'names a disk with %d bytes left as full',
  async bytes => {
    const { importFile, contents, services } = await usedPhone();
    const before = contents();
    services.files.setFreeSpace(bytes);
    expect((await importFile(backup)).problem).toEqual({ kind: 'diskFull' });
    expect(contents()).toEqual(before);
  },
);

// Every later release must pass this with the file as it is.
test('opens a backup made by version 1', async () => {
  const zip = new Uint8Array(readFileSync('test/fixtures/backup-v1.zip'));
  const { importFile, store, services } = await aPhone();
  expect((await importFile(zip)).summary).toMatchObject({
    added: 3,
    calendarOff: 1,
  });

  const { events, categories, settings, progress } = store.getState();
  expect(events).toMatchObject([
    {
      title: 'Istanbul trip',
      startAt: '2027-01-19T13:50',
      place: 'Sabiha Gökçen',
      notes: 'Gate closes at 13:20.\nSeat 14A',
      backgroundUri: 'istanbul.jpg',
      pinned: true,
      reminders: [
        { offsetValue: 3, offsetUnit: 'hours', message: 'Leave now' },
      ],
      checklist: [
        { text: 'Passport', done: true },
        { text: 'Charger', done: false },
      ],
    },
    {
      title: 'رمضان',
      calendar: 'hijri',
      hijriDate: { y: 1448, m: 9, d: 1 },
      repeat: 'yearly',
      allDay: true,
      reminders: [{ offsetValue: 1, offsetUnit: 'days', timeOfDay: '09:00' }],
    },
    {
      title: 'Rent',
      repeat: 'monthly',
      categoryId: categories.find(({ name }) => name === 'Bills').id,
    },
  ]);
  expect(settings).toMatchObject({ theme: 'night', defaultCalendar: 'hijri' });
  expect(progress.achievements).toContainEqual({
    key: 'firstEvent',
    unlockedAt: '2026-08-03T09:00:00.000Z',
  });
  expect(services.files.getBytes('/documents/images/istanbul.jpg')).toEqual(
    unzipSync(zip)['images/istanbul.jpg'],
  );
});
