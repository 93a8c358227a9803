import fc from 'fast-check';
import { anyData } from '../../../test/backup/arbitraries';
import { aPhone } from '../../../test/backup/phone';
import { textsIn } from '../../../test/backup/zips';
import {
  aChecklistItem,
  anEvent,
  aReminder,
} from '../../../test/support/records';
import { LIMITS } from '../../common/limits';
import { DEFAULT_CATEGORIES } from '../../common/models/category';
import { preferencesSchema } from '../../common/models/settings';
import { photoNamesOf } from '../../core/backup/format';
import { dataRestored } from '../actions';
import { exportBackup } from './backupExport';
import { deleteEvent } from './events';

const trip = anEvent({
  backgroundUri: 'a.jpg',
  reminders: [aReminder()],
  checklist: [aChecklistItem()],
});
const phoneWithTrip = settings =>
  aPhone({ events: [trip], settings }, { 'a.jpg': 'sea' });

test('whatever is exported comes back the same on another phone, and stays', () =>
  fc.assert(
    fc.asyncProperty(anyData, async data => {
      const photos = Object.fromEntries(
        photoNamesOf(data.events).map(name => [name, `bytes of ${name}`]),
      );
      const old = await aPhone({ events: data.events }, photos);
      old.store.dispatch(dataRestored(data));
      await old.settle();
      const { achievements } = old.store.getState().progress;
      await old.exportAll();

      const { importFile, services } = await aPhone();
      await importFile(old.services.share.shared[0].bytes);
      const restarted = await aPhone({ services });
      expect(restarted.contents()).toEqual({
        ...old.contents(),
        events: data.events,
        photos,
      });
      expect(restarted.store.getState().progress.achievements).toEqual(
        achievements,
      );
    }),
    { seed: 1448, numRuns: 40 },
  ));

test('shares a dated zip of flat lists and photos, with nothing about AI', async () => {
  const { exportAll, services, store } = await phoneWithTrip({
    theme: 'night',
    aiConsent: true,
    aiProvider: 'gemini',
  });
  expect(await exportAll()).toEqual({ status: 'shared' });

  const [{ name, mimeType, bytes }] = services.share.shared;
  const { 'events.json': json, ...photos } = textsIn(bytes);
  const { reminders, checklist, ...record } = trip;
  expect([name, mimeType]).toEqual([
    'Daymoon-backup-2027-01-07.zip',
    'application/zip',
  ]);
  expect(photos).toEqual({ 'images/a.jpg': 'sea' });
  expect(JSON.parse(json)).toEqual({
    version: 1,
    events: [record],
    categories: DEFAULT_CATEGORIES,
    reminders,
    checklists: checklist,
    achievements: ['firstEvent', 'firstReminder'].map(key => ({
      key,
      unlockedAt: trip.createdAt,
    })),
    settings: preferencesSchema.parse({ theme: 'night' }),
  });
  expect(store.getState().progress.lastBackupAt).toBe(
    '2027-01-07T12:00:00.000Z',
  );
  expect(services.files.paths('/cache')).toEqual([
    `/cache/backup-export/${name}`,
  ]);
});

test('reports progress that only grows, up to the whole', async () => {
  const { store, settle } = await phoneWithTrip();
  const heard = [];
  await store.dispatch(exportBackup(fraction => heard.push(fraction)));
  await settle();
  expect(heard).toEqual([0.4, 1]);
});

test('a dismissed share sheet is no backup, and leaves no file', async () => {
  const { exportAll, services, store } = await phoneWithTrip();
  services.share.willCancel();
  expect(await exportAll()).toEqual({ status: 'cancelled' });
  expect(store.getState().progress.lastBackupAt).toBeNull();
  expect(services.files.paths('/cache')).toEqual([]);
});

test('a photo that is gone from the phone does not stop the export', async () => {
  const { exportAll, services } = await aPhone({ events: [trip] });
  await exportAll();
  expect(Object.keys(textsIn(services.share.shared[0].bytes))).toEqual([
    'events.json',
  ]);
});

test('keeps the photo of an event that is deleted meanwhile', async () => {
  const { exportAll, services, store, settle } = await phoneWithTrip();
  services.files.intercept(async call => {
    if (call === 'copy') {
      await store.dispatch(deleteEvent(trip.id));
      await settle();
    }
  });
  await exportAll();
  expect(textsIn(services.share.shared[0].bytes)['images/a.jpg']).toBe('sea');
});

test.each([
  [{ kind: 'diskFull' }, ({ files }) => files.setFreeSpace(10)],
  [{ kind: 'diskFull' }, ({ files }) => files.setFreeSpace(100_000)],
  [
    { kind: 'failed' },
    ({ archiver, files }) =>
      (archiver.zip = (_, path) => files.write(path, 'PK', 'utf8')),
  ],
  [
    { kind: 'overLimit', limit: 'backupJsonBytes' },
    ({ files }) => (files.size = async () => LIMITS.backupJsonBytes + 1),
  ],
  [
    { kind: 'overLimit', limit: 'backupBytes' },
    ({ files }) =>
      (files.size = async path =>
        path.endsWith('.jpg') ? LIMITS.backupBytes : 1),
  ],
])('shares nothing after %j', async (problem, arrange) => {
  const { exportAll, services } = await phoneWithTrip();
  arrange(services);
  expect(await exportAll()).toEqual({ status: 'failed', problem });
  expect(services.share.shared).toEqual([]);
  expect(services.files.paths('/cache')).toEqual([]);
});

test('a photo that iOS lists with its accents split is kept and exported', async () => {
  const name = 'café أحمد.jpg'.normalize();
  const phone = await aPhone(
    { events: [anEvent({ backgroundUri: name })] },
    { [name]: 'sea' },
  );
  const { files, share } = phone.services;
  const { list, remove } = files;
  files.remove = path => remove(path.normalize());
  files.list = async dir =>
    (await list(dir)).map(item => item.normalize('NFD'));

  await phone.exportAll();
  expect(phone.contents().photos).toEqual({ [name]: 'sea' });
  expect(textsIn(share.shared[0].bytes)[`images/${name}`]).toBe('sea');
});
