import { sampleFile, vCard } from '../../../test/support/calendarFiles';
import { createTestStore } from '../../../test/support/store';
import { LIMITS } from '../../common/limits';
import { pickCalendarFile, previewCalendarFile } from './calendarFile';
import { addEvents } from './events';

async function preview({ store, services }, content) {
  services.documents.willPick('export', Buffer.from(content));
  const file = await store.dispatch(pickCalendarFile());
  const outcome = await store.dispatch(previewCalendarFile(file));
  expect(await services.files.exists(file.path)).toBe(false);
  return outcome;
}

test('a preview lists changed events first, in the phone’s zone, and adds nothing', async () => {
  const app = await createTestStore({ zone: 'Asia/Riyadh' });
  expect(
    (await preview(app, sampleFile('google.ics'))).candidates,
  ).toMatchObject([
    { event: { title: 'Book club' }, changes: ['repeatDropped'] },
    { event: { title: 'Flight to İstanbul', startAt: '2027-06-14T08:30' } },
    { event: { title: 'ذكرى الزواج' } },
  ]);
  expect(app.store.getState().events).toEqual([]);
});

test('after a restart, the same file adds nothing', async () => {
  const app = await createTestStore();
  const { candidates } = await preview(app, sampleFile('android.vcf'));
  await app.store.dispatch(addEvents(candidates.map(({ event }) => event)));
  await app.settle();

  const restarted = await createTestStore({ services: app.services });
  expect(await preview(restarted, sampleFile('android.vcf'))).toMatchObject({
    candidates: [],
    skipped: [
      { reason: 'alreadyAdded' },
      { reason: 'alreadyAdded' },
      { reason: 'noBirthday' },
    ],
  });
});

test.each(['', 'Name,Birthday\nSam,1990-05-17', 'PK\x03\x04'])(
  '%j holds no entries',
  async content => {
    expect(await preview(await createTestStore(), content)).toBe('noEntries');
  },
);

test('a file may hold as many events as the app, and no more', async () => {
  const app = await createTestStore();
  const cards = Array.from({ length: LIMITS.events + 1 }, (_, i) =>
    vCard(`FN:${i}`, 'BDAY:--0517'),
  );
  expect(await preview(app, cards.join('\n'))).toBe('tooMany');
  expect(
    (await preview(app, cards.slice(1).join('\n'))).candidates,
  ).toHaveLength(LIMITS.events);
});

test('a pick may be cancelled, too large, or fail', async () => {
  const { store, services } = await createTestStore();
  expect(await store.dispatch(pickCalendarFile())).toBeNull();
  services.documents.willPick(
    'big.ics',
    new Uint8Array(),
    LIMITS.calendarFileBytes + 1,
  );
  expect(await store.dispatch(pickCalendarFile())).toBe('tooLarge');
  jest
    .spyOn(services.documents, 'pick')
    .mockRejectedValue(new Error('Not downloaded'));
  expect(await store.dispatch(pickCalendarFile())).toBe('unreadable');
});

test('a failed read is reported', async () => {
  const app = await createTestStore();
  jest.spyOn(app.services.files, 'read').mockRejectedValue(new Error('EIO'));
  expect(await preview(app, sampleFile('google.ics'))).toBe('unreadable');
});
