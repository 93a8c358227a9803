import { loadBareStore } from '../../../test/storage/bareStore';
import { createTestStore } from '../../../test/support/store';
import { settingsChanged } from '../slices/settings';
import { whenLoaded } from './lifecycle';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => jest.clearAllTimers());

test('going to the background stores changes though no timer runs', async () => {
  const { store, services } = await createTestStore();
  store.dispatch(settingsChanged({ accent: 'blue' }));
  services.system.background();
  await new Promise(setImmediate);
  const restarted = await loadBareStore(services.storage);
  expect(restarted.getState().settings.accent).toBe('blue');
});

test('a return to the app retries a failed write', async () => {
  const { store, services, settle } = await createTestStore();
  services.storage.failWrites();
  store.dispatch(settingsChanged({ accent: 'blue' }));
  await settle();
  expect(store.getState().storage.writeFailed).toBe(true);
  services.storage.mend();
  services.system.resume();
  await new Promise(setImmediate);
  expect(store.getState().storage.writeFailed).toBe(false);
});

test('a return to the app retries a failed read', async () => {
  const { services } = await createTestStore();
  services.storage.failReads();
  const { store } = await createTestStore({ services });
  services.storage.mend();
  services.system.resume();
  expect(await store.dispatch(whenLoaded())).toBe(true);
});
