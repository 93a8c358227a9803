import type { Store, UnknownAction } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import type { Services } from '../../common/services/services';
import { rootReducer, type RootState } from '../root';
import { loadFailed, writeEnded } from '../slices/storage';
import type { Engine } from './engine';
import type { Snapshot } from './layout';
import type { Loaded, LoadOptions } from './load';
import { createLoader } from './loader';
import { createSaver, type Saver } from './saver';
import { snapshotOf, STORED_NAMES } from './storedSlices';
import { createWriter } from './writer';

/** Each promise of a boolean says whether the work succeeded. */
export interface Persistence {
  /** Waits for the attempt under way alone. */
  whenLoaded(): Promise<boolean>;
  reload(options?: LoadOptions): Promise<boolean>;
  /** Gives up on data that will not load. */
  startFresh(): Promise<boolean>;
  flush(): Promise<boolean>;
  /**
   * Stores the state that an action leads to, and only then dispatches it.
   * `actionFor` is asked again if the state changed during the write.
   */
  commit(actionFor: (state: RootState) => UnknownAction): Promise<boolean>;
  /** Removes what earlier states left in storage. */
  sweep(): Promise<boolean>;
}

/** Starts loading the store, and from then on keeps storage in step with it. */
export function startPersistence(
  store: Store<RootState>,
  engine: Engine,
  services: Pick<Services, 'storage' | 'keys'>,
): Persistence {
  let saver: Saver | undefined;
  let staged: Snapshot;
  let onReady: () => void;
  const ready = new Promise<void>(resolve => {
    onReady = resolve;
  });
  const persistor = persistStore(store, null, () => onReady());

  function report(stored: boolean) {
    if (store.getState().storage.writeFailed === stored) {
      store.dispatch(writeEnded({ stored }));
    }
  }

  function open({ state, disk }: Loaded) {
    const writer = createWriter(services.storage, disk);
    saver = createSaver(writer, () => staged, report);
    const { save } = saver;
    engine.open(state, changed => {
      staged = snapshotOf(changed);
      return save();
    });
    return ready;
  }

  const loader = createLoader(services, {
    onLoaded: open,
    onProblem: problem => store.dispatch(loadFailed(problem)),
  });
  let attempt = loader.load();

  const ifReady = async (work: (saver: Saver) => Promise<boolean>) =>
    saver && store.getState().storage.status === 'ready' ? work(saver) : false;

  // redux-persist's flush hands the state over at once, and hides the outcome.
  const flush = () =>
    ifReady(({ save }) => {
      persistor.flush();
      return save();
    });

  const commit: Persistence['commit'] = actionFor =>
    ifReady(async ({ saveAhead }) => {
      let before: RootState;
      let action: UnknownAction;
      const stored = await saveAhead(
        () => {
          before = store.getState();
          action = actionFor(before);
          return snapshotOf(rootReducer(snapshotOf(before), action));
        },
        () => {
          const now = store.getState();
          const moved = STORED_NAMES.some(name => now[name] !== before[name]);
          store.dispatch(moved ? actionFor(now) : action);
          persistor.flush();
        },
      );
      // Also puts the old manifest back, where a failure left that in doubt.
      await flush();
      return stored;
    });

  return {
    whenLoaded: () => Promise.race([ready.then(() => true), attempt]),
    reload: options => (attempt = loader.load(options)),
    startFresh: () => (attempt = loader.startFresh()),
    flush,
    commit,
    sweep: () => ifReady(({ sweep }) => sweep()),
  };
}
