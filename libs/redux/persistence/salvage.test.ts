import fc from 'fast-check';
import { z } from 'zod';
import {
  loadBareStore,
  numberedEvent,
  numberedEvents,
  storageWith,
} from '../../../test/storage/bareStore';
import { eventsAdded } from '../slices/events';
import { setAsideDismissed } from '../slices/setAside';
import { fields } from './salvage';
import { STORED_NAMES } from './storedSlices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const loadedWith = async slices => loadBareStore(await storageWith(slices));

test.each([
  ['an empty title', numberedEvent(50, { title: '' })],
  [
    'a date that does not exist',
    numberedEvent(50, { startAt: '2027-02-30T10:00' }),
  ],
  ['a year out of range', numberedEvent(50, { startAt: '1800-01-01T10:00' })],
  ['no Hijri date', numberedEvent(50, { calendar: 'hijri' })],
  ['a path for a photo', numberedEvent(50, { backgroundUri: '../a.jpg' })],
  ['another’s id', numberedEvent(3, { title: 'Twin' })],
  ['nothing in it', null],
])(
  'one event of 100 with %s is set aside, and kept over later writes',
  async (_, bad) => {
    const events = numberedEvents(100);
    events[50] = bad;
    const app = await loadedWith({ events });
    const record = { source: 'events', value: bad, dismissed: false };
    expect(app.getState().events).toHaveLength(99);
    expect(app.getState().setAside).toEqual([record]);

    app.dispatch(setAsideDismissed());
    app.dispatch(eventsAdded([numberedEvent(100)]));
    await app.flush();
    const next = (await loadBareStore(app.storage)).getState();
    expect(next.events).toHaveLength(100);
    expect(next.setAside).toEqual([{ ...record, dismissed: true }]);
  },
);

test('a bad setting falls back alone, and a missing one is no fault', async () => {
  const app = await loadedWith({
    settings: { onboarded: true, theme: 'sepia', accent: 'blue' },
  });
  expect(app.getState()).toMatchObject({
    settings: {
      onboarded: true,
      theme: 'system',
      accent: 'blue',
      homeView: 'list',
    },
    setAside: [{ source: 'settings.theme', value: 'sepia' }],
  });
});

test('damaged chunks are set aside on request, and the others load', async () => {
  const storage = await storageWith({ events: numberedEvents(200) });
  const text = await storage.get('state/1');
  await storage.set('state/1', text.slice(0, -9));
  const app = await loadBareStore(storage);
  expect(await app.reload({ skipDamaged: true })).toBe(true);
  await app.flush();

  const { events, setAside } = (await loadBareStore(storage)).getState();
  expect(events).toEqual(numberedEvents(200).slice(JSON.parse(text).length));
  expect(setAside).toMatchObject([
    { source: 'events', value: text.slice(0, -9) },
  ]);
});

test('whatever JSON a slice holds, the others load', async () => {
  const others = STORED_NAMES.filter(name => name !== 'events');
  const events = numberedEvents(2);
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...others),
      fc.jsonValue(),
      async (name, value) => {
        const app = await loadedWith({ events, [name]: value });
        expect(await app.flush()).toBe(true);
        const next = (await loadBareStore(app.storage)).getState();
        expect(next.events).toEqual(events);
        expect(next.setAside).toHaveLength(app.getState().setAside.length);
      },
    ),
    { seed: 3, numRuns: 60 },
  );
});

describe('a slice of fields', () => {
  const salvage = fields(
    z.object({
      list: z.array(z.object({ n: z.int(), m: z.int() })).default([]),
      map: z.record(z.string(), z.int()).default({}),
      pair: z.object({ a: z.int(), b: z.int() }).nullable().default(null),
    }),
  );
  const good = { n: 1, m: 1 };

  test.each([
    [{ list: [good, {}, good] }, { list: [good, good] }, [[['list', 1], {}]]],
    [{ map: { a: 1, b: 'x' } }, { map: { a: 1 } }, [[['map', 'b'], 'x']]],
    [{ pair: { a: 1, b: 'x' } }, {}, [[['pair'], { a: 1, b: 'x' }]]],
    [{ list: 7, map: { a: 1 } }, { map: { a: 1 } }, [[['list'], 7]]],
  ])('loses the least of %j', (stored, kept, rejected) => {
    const reject = jest.fn();
    expect(salvage(stored, reject)).toEqual({
      list: [],
      map: {},
      pair: null,
      ...kept,
    });
    expect(reject.mock.calls).toEqual(rejected);
  });

  test('is set aside whole when it is no object', () => {
    const reject = jest.fn();
    expect(salvage('text', reject)).toBeUndefined();
    expect(reject.mock.calls).toEqual([[[], 'text']]);
  });
});
