import { storageWith } from '../../../test/storage/bareStore';
import { anEvent, anId, aReminder } from '../../../test/support/records';
import { createTestServices } from '../../../test/support/services';
import { createTestStore } from '../../../test/support/store';
import { settingsSchema } from '../../common/models/settings';
import { eraseAllData } from './erase';
import { photoPath } from './photos';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const usage = { date: '2027-01-07', count: 12 };

async function usedApp() {
  const event = anEvent({
    title: 'Secret',
    backgroundUri: 'a.jpg',
    addToDeviceCalendar: true,
    reminders: [aReminder()],
  });
  const storage = await storageWith({
    events: [event, { title: 'Secret and invalid' }],
    settings: { onboarded: true, aiConsent: true, language: 'ar' },
    assistant: {
      usage,
      chat: [
        {
          id: anId(),
          role: 'user',
          text: 'Secret',
          createdAt: event.createdAt,
        },
      ],
    },
  });
  const services = { ...createTestServices(), storage };
  const { files, keys, calendar } = services;
  calendar.set({ permission: 'granted' });
  await keys.set('openai', 'test-key');
  await files.putBytes(photoPath(files, 'a.jpg'), Uint8Array.of(1));
  await files.putBytes(`${files.cacheDir}/export/old.zip`, Uint8Array.of(2));
  const app = await createTestStore({ services });
  await storage.set('state/999', 'Secret, left by an interrupted write');
  return app;
}

const traces = async ({
  storage,
  files,
  keys,
  reminders,
  calendar,
  widgets,
}) => ({
  stored: JSON.stringify(await storage.dump()).includes('Secret'),
  photo: files.paths(files.documentDir).length > 0,
  key: await keys.has('openai'),
  notification: reminders.scheduled().length > 0,
  entry: calendar.entries().length > 0,
  widget: JSON.stringify(widgets.data()).includes('Secret'),
});

const left = async services =>
  Object.entries(await traces(services)).flatMap(([name, there]) =>
    there ? name : [],
  );

test('everything goes but today’s count of AI requests', async () => {
  const { store, services } = await usedApp();
  expect(await left(services)).toHaveLength(6);

  expect(await store.dispatch(eraseAllData())).toBe('erased');
  expect(await left(services)).toEqual([]);
  expect(services.files.paths()).toEqual([]);
  expect(store.getState().settings).toEqual(settingsSchema.parse({}));
  const restarted = await createTestStore({ services });
  expect(restarted.store.getState()).toMatchObject({
    events: [],
    setAside: [],
    assistant: { usage, chat: [] },
  });
});

test('nothing goes when the write fails', async () => {
  const { store, services, settle } = await usedApp();
  services.storage.failWrites();
  expect(await store.dispatch(eraseAllData())).toBe('failed');
  await settle();
  expect(await left(services)).toHaveLength(6);
  expect(store.getState().events).toHaveLength(1);
});

test('a key that would not go is reported, and goes on the next start', async () => {
  const { store, services } = await usedApp();
  jest.spyOn(services.keys, 'clear').mockRejectedValueOnce(new Error('Locked'));
  expect(await store.dispatch(eraseAllData())).toBe('partly');
  expect(await left(services)).toEqual(['key']);
  await createTestStore({ services });
  expect(await left(services)).toEqual([]);
});
