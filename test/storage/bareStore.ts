import { configureStore } from '@reduxjs/toolkit';
import { createStorageStandIn } from '../../dev/standIns/storage';
import type { CountdownEvent } from '../../libs/common/models/event';
import { createEvent } from '../../libs/core/events/create';
import { createEngine } from '../../libs/redux/persistence/engine';
import { readStored } from '../../libs/redux/persistence/read';
import { startPersistence } from '../../libs/redux/persistence/persistence';
import { createWriter } from '../../libs/redux/persistence/writer';

export const numberedEvent = (
  serial: number,
  given?: Partial<CountdownEvent>,
) =>
  createEvent(
    {
      id: `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`,
      title: `Event ${serial}`,
      startAt: '2027-06-14T16:00',
      ...given,
    },
    Date.UTC(2027, 0, 7),
  );

export const numberedEvents = (
  count: number,
  given?: Partial<CountdownEvent>,
) => Array.from({ length: count }, (_, serial) => numberedEvent(serial, given));

/** Storage that holds these slices, valid or not. */
export async function storageWith(slices: Record<string, unknown>) {
  const storage = createStorageStandIn();
  const { disk } = await readStored(storage, Infinity);
  await createWriter(storage, disk).write(slices);
  return storage;
}

/** The real reducers and persistence, with no listener to add writes of its own. */
export function startBareStore(storage = createStorageStandIn()) {
  const engine = createEngine();
  const store = configureStore({
    reducer: engine.reducer,
    middleware: () => [],
  });
  const keys = { clear: jest.fn(async () => {}) };
  const persistence = startPersistence(store, engine, { storage, keys });
  return { ...store, ...persistence, storage, keys };
}

export async function loadBareStore(storage = createStorageStandIn()) {
  const app = startBareStore(storage);
  await app.whenLoaded();
  return app;
}
