import type { RootState } from '../root';
import type { AppDispatch, Listener } from '../types';

/** Long enough for the screen to paint first, and for quick changes to join. */
const DELAY_MS = 120;

interface Host {
  dispatch: AppDispatch;
  getState(): RootState;
  subscribe(listener: () => void): unknown;
}

function follow(store: Host, listener: Listener) {
  let seen: unknown[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<void> | undefined;

  const inputs = () => {
    const state = store.getState();
    return [state.device.wakings, ...listener.inputs(state)];
  };
  const isDue = () =>
    store.getState().storage.status === 'ready' &&
    inputs().some((input, index) => input !== seen[index]);

  async function runWhileDue() {
    while (isDue()) {
      seen = inputs();
      try {
        await store.dispatch(listener.run);
      } catch (error) {
        console.warn('A listener failed and will run again.', error);
      }
    }
    running = undefined;
  }

  function runNow() {
    clearTimeout(timer);
    timer = undefined;
    running ??= Promise.resolve().then(runWhileDue);
    return running;
  }

  store.subscribe(() => {
    if (!running && timer === undefined && isDue()) {
      // The delay starts once the render that the change set off is over.
      timer = setTimeout(() => {
        timer = setTimeout(runNow, DELAY_MS);
      }, 0);
    }
  });

  return { runNow, isBusy: () => running !== undefined || isDue() };
}

/** Starts the listeners. The result runs those that are due and waits for them. */
export function startListeners(store: Host, listeners: Listener[]) {
  const followers = listeners.map(listener => follow(store, listener));
  return async function settle() {
    // One listener's dispatch can make another due.
    while (followers.some(({ isBusy }) => isBusy())) {
      await Promise.all(followers.map(({ runNow }) => runNow()));
    }
  };
}
