import { REQUESTS } from '../../../test/ai/requests';
import { createAiStore, nextCall } from '../../../test/ai/store';
import { dataErased } from '../actions';
import { modelChosen, requestCounted } from '../slices/assistant';
import { settingsChanged } from '../slices/settings';
import { setOwnKey } from '../thunks/aiStatus';
import { sendAi } from './gate';

const send = (controller = new AbortController()) =>
  sendAi(REQUESTS.gifts, controller);
const failed = failure => ({ ok: false, failure });
const count = store => store.getState().assistant.usage?.count ?? 0;

function spend(store, requests) {
  for (let made = 0; made < requests; made++) {
    store.dispatch(requestCounted('2027-01-07'));
  }
}

describe('a request that is held back', () => {
  it.each([
    [
      'noConsent',
      ({ dispatch }) => dispatch(settingsChanged({ aiConsent: false })),
    ],
    [
      'noKey',
      ({ dispatch }) => dispatch(settingsChanged({ aiProvider: 'gemini' })),
    ],
    ['offline', ({ services }) => services.network.online.set(false)],
    ['noService', ({ services }) => services.ai.hasBuiltIn.set(false)],
  ])('for %s is neither sent nor counted', async (failure, arrange) => {
    const app = await createAiStore();
    arrange(app);
    expect(await app.dispatch(send())).toEqual(failed(failure));
    expect(app.services.ai.calls.get()).toEqual([]);
    expect(count(app.store)).toBe(0);
  });

  it('by consent going off just after the tap is neither sent nor counted', async () => {
    const { store, dispatch, services } = await createAiStore();
    const result = dispatch(send());
    dispatch(settingsChanged({ aiConsent: false }));
    dispatch(settingsChanged({ aiConsent: true }));
    expect(await result).toEqual(failed('cancelled'));
    expect(services.ai.calls.get()).toEqual([]);
    expect(count(store)).toBe(0);
  });
});

it.each([
  ['the switch', settingsChanged({ aiConsent: false })],
  ['deleting all data', dataErased()],
])('aborts a call in flight as consent goes off by %s', async (_, action) => {
  const { dispatch, services } = await createAiStore();
  const controller = new AbortController();
  services.ai.outcome.set('silence');
  const result = dispatch(send(controller));
  await nextCall(services);
  dispatch(action);
  expect(controller.signal.aborted).toBe(true);
  expect(await result).toEqual(failed('cancelled'));
  expect(services.ai.calls.get()).toMatchObject([{ aborted: true }]);
});

describe('the free tier', () => {
  it('lets 20 of 25 quick requests through', async () => {
    const { dispatch, services } = await createAiStore();
    const results = await Promise.all(
      Array.from({ length: 25 }, () => dispatch(send())),
    );
    expect(results.filter(({ ok }) => !ok)).toEqual(
      Array(5).fill(failed('limit')),
    );
    expect(services.ai.calls.get()).toHaveLength(20);
  });

  it('starts again at local midnight', async () => {
    const { store, dispatch, services } = await createAiStore({
      zone: 'Asia/Riyadh',
    });
    spend(store, 20);
    services.system.setClock(Date.parse('2027-01-07T20:59:59Z'));
    expect(await dispatch(send())).toEqual(failed('limit'));
    services.system.advance(1000);
    expect((await dispatch(send())).ok).toBe(true);
    expect(count(store)).toBe(1);
  });

  it('has stored the count by the time a request leaves', async () => {
    const { dispatch, services } = await createAiStore();
    const controller = new AbortController();
    services.ai.outcome.set('silence');
    dispatch(send(controller));
    await nextCall(services);
    expect(count((await createAiStore({ services })).store)).toBe(1);
    controller.abort();
  });

  it('keeps the count, and nothing else, when all data is deleted', async () => {
    const { store, dispatch } = await createAiStore();
    spend(store, 20);
    dispatch(modelChosen({ provider: 'openai', job: 'text', id: 'mine' }));
    dispatch(dataErased());
    expect(store.getState().assistant).toEqual({
      usage: { date: '2027-01-07', count: 20 },
      chat: [],
      models: {},
    });
  });

  it.each([
    ['unreachable', 0],
    ['invalid', 1],
    ['refused', 1],
    ['timeout', 1],
  ])('counts a call that ends as %s %i times', async (failure, counted) => {
    const { store, dispatch, services } = await createAiStore();
    services.ai.outcome.set(failure);
    expect(await dispatch(send())).toEqual(failed(failure));
    expect(count(store)).toBe(counted);
  });
});

describe('an own key', () => {
  const settings = { aiProvider: 'openai' };

  it('has no limit, uses the chosen models, and stays out of the stored data', async () => {
    const { store, dispatch, services, settle } = await createAiStore({
      settings,
    });
    spend(store, 20);
    await dispatch(setOwnKey('openai', 'test-key-1'));
    dispatch(modelChosen({ provider: 'openai', job: 'text', id: 'mine' }));
    expect((await dispatch(send())).ok).toBe(true);
    expect(count(store)).toBe(20);
    expect(services.ai.calls.get()).toMatchObject([
      {
        provider: 'openai',
        models: { text: 'mine', speech: expect.any(String) },
      },
    ]);

    await settle();
    const names = await services.storage.keys();
    const stored = await Promise.all(
      names.map(name => services.storage.get(name)),
    );
    expect(stored.join()).toContain('mine');
    expect(JSON.stringify([stored, store.getState()])).not.toContain(
      'test-key-1',
    );
  });

  it('does not serve the other provider', async () => {
    const { dispatch } = await createAiStore({ settings });
    await dispatch(setOwnKey('gemini', 'test-key-1'));
    expect(await dispatch(send())).toEqual(failed('noKey'));
  });

  it('is found again after a restart, until it is removed', async () => {
    const first = await createAiStore({ settings });
    await first.dispatch(setOwnKey('openai', 'test-key-1'));
    const { dispatch } = await createAiStore({
      services: first.services,
      settings,
    });
    expect((await dispatch(send())).ok).toBe(true);
    await dispatch(setOwnKey('openai', null));
    expect(await dispatch(send())).toEqual(failed('noKey'));
  });

  it('is not taken as saved when the keychain refuses it', async () => {
    const { store, dispatch, services } = await createAiStore({ settings });
    jest.spyOn(services.keys, 'set').mockRejectedValue(new Error('locked'));
    expect(await dispatch(setOwnKey('openai', 'test-key-1'))).toBe(false);
    expect(store.getState().aiStatus.ready.openai).toBe(false);
  });
});
