import { persistReducer, type Storage } from 'redux-persist';
import { rootReducer, type RootState } from '../root';
import { STATE_VERSION } from './migrations';
import { STORED_NAMES, type StoredState } from './storedSlices';

type Write = (state: StoredState) => Promise<unknown>;

/**
 * redux-persist's storage engine. Told of a failed read, redux-persist would
 * write the initial state over the user's data. It writes nothing while its
 * read is pending, so the read stays pending until `open` has a good state.
 */
export function createEngine() {
  let deliver: (state: Partial<StoredState>) => void;
  let write: Write;
  const opened = new Promise<Partial<StoredState>>(resolve => {
    deliver = resolve;
  });

  const storage: Storage = {
    getItem: () => opened,
    setItem: (_, state: StoredState) => write(state),
    removeItem: () => Promise.reject(new Error('Use eraseAllData to purge.')),
  };

  const config = {
    key: 'root',
    version: STATE_VERSION,
    whitelist: STORED_NAMES,
    storage,
    timeout: 0,
    // The writer serialises only what changed.
    serialize: false,
    deserialize: false,
  };

  return {
    reducer: persistReducer<RootState>(config, rootReducer),
    open(state: Partial<StoredState>, onWrite: Write) {
      write = onWrite;
      deliver(state);
    },
  };
}

export type Engine = ReturnType<typeof createEngine>;
