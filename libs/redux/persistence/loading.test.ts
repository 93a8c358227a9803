import {
  loadBareStore,
  numberedEvent,
  numberedEvents,
  startBareStore,
  storageWith,
} from '../../../test/storage/bareStore';
import { dataErased } from '../actions';
import { eventsAdded } from '../slices/events';
import { SLOW_LOAD_MS } from './loader';
import { MIGRATIONS, STATE_VERSION } from './migrations';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  delete MIGRATIONS[1];
});

const events = numberedEvents(200);
const filled = () => storageWith({ events, settings: { onboarded: true } });

async function setVersion(storage, version) {
  const manifest = JSON.parse(await storage.get('state'));
  await storage.set('state', JSON.stringify({ ...manifest, version }));
}

async function expectNoWrites(app) {
  const bytes = await app.storage.dump();
  app.dispatch(eventsAdded([numberedEvent(999)]));
  expect(await app.flush()).toBe(false);
  expect(await app.commit(() => dataErased())).toBe(false);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(await app.storage.dump()).toEqual(bytes);
  expect(app.keys.clear).not.toHaveBeenCalled();
}

describe.each([
  ['reads fail', 'unreadable', storage => storage.failReads()],
  [
    'a value is too large to read',
    'unreadable',
    storage => storage.set('state/1', 'x'.repeat(3e6)),
  ],
  [
    'the manifest is cut off',
    'corrupt',
    storage => storage.set('state', '{"v'),
  ],
  [
    'the manifest has another shape',
    'corrupt',
    storage => storage.set('state', '{"version":1}'),
  ],
  ['the manifest is gone', 'corrupt', storage => storage.remove(['state'])],
  ['a chunk is cut off', 'damaged', storage => storage.set('state/1', '[{')],
  ['a chunk is no list', 'damaged', storage => storage.set('state/1', '7')],
  ['a chunk is gone', 'damaged', storage => storage.remove(['state/2'])],
  [
    'the version is newer',
    'newer',
    storage => storage.set('state', `{"version":${STATE_VERSION + 1}}`),
  ],
  [
    'a migration throws',
    'corrupt',
    storage => {
      MIGRATIONS[1] = state => state.no.such.field;
      return setVersion(storage, 0);
    },
  ],
])('when %s', (_, problem, harm) => {
  test('the cause is named and nothing is written', async () => {
    const storage = await filled();
    await harm(storage);
    const bytes = await storage.dump();
    const app = startBareStore(storage);
    expect(await app.whenLoaded()).toBe(false);
    expect(app.getState().storage).toMatchObject({ status: 'failed', problem });
    expect(await storage.dump()).toEqual(bytes);
    await expectNoWrites(app);
  });

  test('a fresh start gives an empty app that stores again', async () => {
    const storage = await filled();
    await harm(storage);
    const app = await loadBareStore(storage);
    storage.mend();
    expect(await app.startFresh()).toBe(true);
    expect(app.keys.clear).toHaveBeenCalled();
    expect(JSON.stringify(await storage.dump())).not.toMatch(/Event \d/);
    app.dispatch(eventsAdded([numberedEvent(1)]));
    await app.flush();
    expect((await loadBareStore(storage)).getState().events).toHaveLength(1);
  });
});

test('a retry loads everything once the fault has passed', async () => {
  const storage = await filled();
  storage.failReads();
  const app = await loadBareStore(storage);
  expect(await app.reload()).toBe(false);
  storage.mend();
  expect(await app.reload()).toBe(true);
  expect(app.getState()).toMatchObject({
    events,
    storage: { status: 'ready' },
  });
});

describe('a slow load', () => {
  async function slowApp() {
    const storage = await filled();
    const release = storage.holdReads();
    const app = startBareStore(storage);
    await jest.advanceTimersByTimeAsync(SLOW_LOAD_MS);
    return { app, release };
  }

  test('is reported, writes nothing, and still ends well', async () => {
    const { app, release } = await slowApp();
    expect(app.getState().storage.problem).toBe('slow');
    await expectNoWrites(app);
    release();
    expect(await app.whenLoaded()).toBe(true);
    expect(app.getState()).toMatchObject({
      events,
      storage: { problem: null },
    });
  });

  test('that ends before a fresh start is confirmed keeps its data', async () => {
    const { app, release } = await slowApp();
    release();
    await app.whenLoaded();
    await app.startFresh();
    expect((await loadBareStore(app.storage)).getState().events).toEqual(
      events,
    );
  });

  test('that ends after a fresh start does not show what was removed', async () => {
    const { app, release } = await slowApp();
    const attempts = [app.startFresh(), app.reload()];
    release();
    await Promise.all(attempts);
    expect(app.getState()).toMatchObject({
      events: [],
      storage: { status: 'ready' },
    });
  });
});

test('an older version is migrated, validated and stored as the present one', async () => {
  const storage = await storageWith({ events: [{ ...events[0], title: 7 }] });
  await setVersion(storage, 0);
  MIGRATIONS[1] = state => {
    state.events[0].title = `No. ${state.events[0].title}`;
    return state;
  };
  await (await loadBareStore(storage)).flush();
  expect(JSON.parse(await storage.get('state')).version).toBe(STATE_VERSION);
  expect((await loadBareStore(storage)).getState().events[0].title).toBe(
    'No. 7',
  );
});

test('a start that changes nothing writes nothing', async () => {
  const storage = await filled();
  const first = await loadBareStore(storage);
  await first.flush();
  storage.failWrites();
  expect(await (await loadBareStore(storage)).flush()).toBe(true);
});

test('the keychain is cleared on a first launch, and on no later one', async () => {
  expect((await loadBareStore()).keys.clear).toHaveBeenCalledTimes(1);
  expect(
    (await loadBareStore(await filled())).keys.clear,
  ).not.toHaveBeenCalled();
});
