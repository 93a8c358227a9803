import { watchAi } from '../../libs/redux/thunks/aiStatus';
import { createTestStore } from '../support/store';

/** A store whose user has consented. */
export async function createAiStore({ settings = {}, ...options } = {}) {
  const made = await createTestStore({
    ...options,
    settings: { aiConsent: true, ...settings },
  });
  made.store.dispatch(watchAi());
  await made.settle();
  return { ...made, dispatch: made.store.dispatch };
}

/** Resolves when the stand-in has its next call. */
export const nextCall = ({ ai }) =>
  new Promise(resolve => ai.calls.subscribe(resolve));
