import type { Services } from '../../common/services/services';
import { storeFreshStart } from './freshStart';
import { type Loaded, type LoadOptions, loadState } from './load';
import { LoadError, type LoadProblem } from './LoadError';

export const SLOW_LOAD_MS = 5000;

interface Handlers {
  /** Called once at most. */
  onLoaded(loaded: Loaded): Promise<void>;
  onProblem(problem: LoadProblem): void;
}

/** Makes attempts to load. They may overlap, and the first good one counts. */
export function createLoader(
  { storage, keys }: Pick<Services, 'storage' | 'keys'>,
  { onLoaded, onProblem }: Handlers,
) {
  let delivery: Promise<void> | undefined;
  /** The last fresh start. An attempt from before it no longer counts. */
  let clearing = Promise.resolve();

  async function load(options?: LoadOptions) {
    const startedAfter = clearing;
    const counts = () => !delivery && startedAfter === clearing;
    const report = (problem: LoadProblem) => counts() && onProblem(problem);
    const slowTimer = setTimeout(() => report('slow'), SLOW_LOAD_MS);
    try {
      await clearing;
      const loaded = await loadState(storage, options);
      if (counts() && !loaded.state.settings?.onboarded) {
        // The iOS keychain outlives an uninstall.
        await keys
          .clear()
          .catch(error => console.warn('An old key was not removed.', error));
      }
      if (counts()) {
        delivery = onLoaded(loaded);
      }
    } catch (error) {
      report(error instanceof LoadError ? error.problem : 'corrupt');
    }
    clearTimeout(slowTimer);
    await delivery;
    return delivery !== undefined;
  }

  async function startFresh() {
    // A slow load may have ended while the user was being asked.
    if (delivery) {
      return true;
    }
    clearing = clearing
      .then(() => storeFreshStart(storage))
      .catch(error => console.warn('Storage was not emptied.', error));
    return load();
  }

  return { load, startFresh };
}
