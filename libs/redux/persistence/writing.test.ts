import fc from 'fast-check';
import {
  loadBareStore,
  numberedEvent,
  numberedEvents,
} from '../../../test/storage/bareStore';
import { dataRestored } from '../actions';
import { eventChanged, eventDeleted, eventsAdded } from '../slices/events';
import { settingsChanged } from '../slices/settings';
import { RETRY_DELAYS_MS } from './saver';
import { snapshotOf } from './storedSlices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const ARABIC_NOTES = { notes: 'م'.repeat(5000) };

async function appWith(events) {
  const app = await loadBareStore();
  app.dispatch(eventsAdded(events));
  expect(await app.flush()).toBe(true);
  await app.sweep();
  return app;
}

const afterRestart = async ({ storage }) =>
  snapshotOf((await loadBareStore(storage)).getState());

const restoring = events => () =>
  dataRestored({
    events,
    categories: [],
    achievements: [{ key: 'firstEvent', unlockedAt: null }],
  });

async function expectNoStalePieces({ storage }) {
  const { state, ...pieces } = await storage.dump();
  const named = Object.values(JSON.parse(state).slices).flatMap(slice =>
    slice.chunks.flat().map(id => `state/${id}`),
  );
  expect(Object.keys(pieces).sort()).toEqual(named.sort());
}

describe('no stored value is over 1 MB', () => {
  test.each([
    ['1,000 events with long Arabic notes', numberedEvents(1000, ARABIC_NOTES)],
    ['one event of 3 MB', [numberedEvent(1, { place: '語'.repeat(1e6) })]],
    [
      'emoji at an even offset',
      [numberedEvent(1, { place: '🌙'.repeat(4e5) })],
    ],
    [
      'emoji at an odd offset',
      [numberedEvent(10, { place: '🌙'.repeat(4e5) })],
    ],
  ])('with %s', async (_, events) => {
    const app = await appWith(events);
    for (const value of Object.values(await app.storage.dump())) {
      const bytes = Buffer.from(value);
      expect(bytes.length).toBeLessThanOrEqual(1e6);
      expect(bytes.toString() === value).toBe(true);
    }
    expect((await afterRestart(app)).events).toEqual(events);
  });

  test('with a large slice that is no list', async () => {
    const app = await appWith([]);
    const achievements = [{ key: '語'.repeat(1e6), unlockedAt: null }];
    app.dispatch(dataRestored({ events: [], categories: [], achievements }));
    await app.flush();
    expect((await afterRestart(app)).progress.achievements).toEqual(
      achievements,
    );
  });
});

test('a change is stored without a flush', async () => {
  const app = await appWith([]);
  app.dispatch(settingsChanged({ accent: 'blue' }));
  await jest.advanceTimersByTimeAsync(20);
  expect((await afterRestart(app)).settings.accent).toBe('blue');
});

test('a write cut short at any value leaves all of the old state or all of the new', async () => {
  const outcomes = new Set();
  for (let allowed = 0; allowed < 20; allowed++) {
    const app = await appWith(numberedEvents(20, ARABIC_NOTES));
    const old = snapshotOf(app.getState());
    app.storage.failWrites(allowed);
    app.dispatch(restoring(numberedEvents(30, { notes: 'x'.repeat(5000) }))());
    app.dispatch(settingsChanged({ accent: 'blue' }));
    const stored = await app.flush();
    await app.sweep();
    outcomes.add(stored);
    jest.clearAllTimers();

    app.storage.mend();
    const next = await loadBareStore(app.storage);
    expect(snapshotOf(next.getState())).toEqual(
      stored ? snapshotOf(app.getState()) : old,
    );
    next.dispatch(settingsChanged({ accent: 'green' }));
    await next.flush();
    await next.sweep();
    await expectNoStalePieces(next);
  }
  expect(outcomes).toEqual(new Set([false, true]));
});

test.each([0, 1, 2, 5])(
  'a first write cut short after %i values leaves an empty app',
  async allowed => {
    const app = await loadBareStore();
    app.storage.failWrites(allowed);
    app.dispatch(eventsAdded(numberedEvents(50, ARABIC_NOTES)));
    expect(await app.flush()).toBe(false);
    const { storage, events } = (await loadBareStore(app.storage)).getState();
    expect([storage.status, events]).toEqual(['ready', []]);
  },
);

test('a failed write is reported, and retried until it lands', async () => {
  const app = await appWith([]);
  app.storage.failWrites();
  app.dispatch(eventsAdded(numberedEvents(1)));
  expect(await app.flush()).toBe(false);
  expect(await app.flush()).toBe(false);
  await jest.advanceTimersByTimeAsync(RETRY_DELAYS_MS[0]);
  expect(app.getState().storage.writeFailed).toBe(true);

  app.storage.mend();
  await jest.advanceTimersByTimeAsync(RETRY_DELAYS_MS[1]);
  expect(app.getState().storage.writeFailed).toBe(false);
  expect((await afterRestart(app)).events).toHaveLength(1);
});

test('a flush during a write covers what changed since that write began', async () => {
  const app = await appWith([]);
  const release = app.storage.holdWrites();
  app.dispatch(eventsAdded([numberedEvent(1)]));
  await jest.advanceTimersByTimeAsync(20);
  app.dispatch(eventsAdded([numberedEvent(2)]));
  const flushed = app.flush();
  release();
  expect(await flushed).toBe(true);
  expect((await afterRestart(app)).events).toHaveLength(2);
});

test.each([
  ['editing', eventChanged(numberedEvent(30, { title: 'New' }))],
  ['deleting', eventDeleted(numberedEvent(30).id)],
])('%s writes about as much at 10,000 events as at 100', async (_, action) => {
  async function written(count) {
    const { storage } = await appWith(numberedEvents(count));
    const before = await storage.dump();
    const app = await loadBareStore(storage);
    app.dispatch(action);
    await app.flush();
    return Object.entries(await storage.dump())
      .filter(([key, value]) => before[key] !== value)
      .reduce((sum, [, value]) => sum + value.length, 0);
  }
  expect(await written(10_000)).toBeLessThan((await written(100)) * 1.1);
});

test('events added one by one share chunks', async () => {
  const app = await appWith([]);
  for (const event of numberedEvents(200)) {
    app.dispatch(eventsAdded([event]));
    await app.flush();
  }
  const { state } = await app.storage.dump();
  expect(JSON.parse(state).slices.events.chunks.length).toBeLessThan(7);
});

test('any run of edits is read back in order', async () => {
  const edit = fc.tuple(fc.nat(2), fc.nat(39), fc.nat(5000), fc.boolean());
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 20 }), async edits => {
      const app = await appWith(numberedEvents(40, ARABIC_NOTES));
      for (const [step, [kind, serial, length, flush]] of edits.entries()) {
        const notes = 'n'.repeat(length);
        app.dispatch(
          [
            eventsAdded([numberedEvent(100 + step, { notes })]),
            eventChanged(numberedEvent(serial, { notes })),
            eventDeleted(numberedEvent(serial).id),
          ][kind],
        );
        await (flush && app.flush());
      }
      await app.flush();
      await app.sweep();
      expect((await afterRestart(app)).events).toEqual(app.getState().events);
      await expectNoStalePieces(app);
    }),
    { seed: 7, numRuns: 25 },
  );
});

describe('a commit', () => {
  const incoming = numberedEvents(30, ARABIC_NOTES);

  test('is not shown until it is stored', async () => {
    const app = await appWith([]);
    const release = app.storage.holdWrites();
    const committed = app.commit(restoring(incoming));
    await jest.advanceTimersByTimeAsync(1000);
    expect(app.getState().events).toEqual([]);
    release();
    expect(await committed).toBe(true);
    expect(app.getState().events).toEqual(incoming);
    expect(await afterRestart(app)).toEqual(snapshotOf(app.getState()));
  });

  test.each(['setMany', 'set'])('changes nothing when %s fails', async call => {
    const app = await appWith(numberedEvents(3));
    const [state, bytes] = [app.getState(), await app.storage.dump()];
    jest.spyOn(app.storage, call).mockRejectedValue(new Error('Disk full'));
    expect(await app.commit(restoring(incoming))).toBe(false);
    expect(app.getState()).toEqual(state);
    expect(await app.storage.dump()).toEqual(bytes);
  });

  test('keeps what changed during its write', async () => {
    const app = await appWith([]);
    const release = app.storage.holdWrites();
    const committed = app.commit(({ events }) =>
      restoring([...events, ...incoming])(),
    );
    await jest.advanceTimersByTimeAsync(20);
    app.dispatch(eventsAdded([numberedEvent(99)]));
    await jest.advanceTimersByTimeAsync(20);
    release();
    await committed;
    expect((await afterRestart(app)).events).toHaveLength(31);
  });

  describe('whose manifest landed though its write reported a failure', () => {
    function misreport({ storage }, andThen = () => {}) {
      const { set } = storage;
      jest.spyOn(storage, 'set').mockImplementationOnce(async (key, value) => {
        await set(key, value);
        andThen();
        throw new Error('Disk I/O error');
      });
    }

    test('counts as stored when that can be read back', async () => {
      const app = await appWith(numberedEvents(3));
      misreport(app);
      expect(await app.commit(restoring(incoming))).toBe(true);
      expect((await afterRestart(app)).events).toEqual(incoming);
    });

    test('is undone when it cannot', async () => {
      const app = await appWith(numberedEvents(3));
      misreport(app, app.storage.failReads);
      expect(await app.commit(restoring(incoming))).toBe(false);
      app.storage.mend();
      expect((await afterRestart(app)).events).toEqual(numberedEvents(3));
    });
  });
});
