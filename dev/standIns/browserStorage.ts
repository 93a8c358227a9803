import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { StorageBackend } from './storage';

/** IndexedDB, which outlasts a reload and holds tens of megabytes. */
export function browserStorageBackend(): StorageBackend {
  const store = createStore('daymoon-storage', 'values');
  return {
    keys: () => keys<string>(store),
    getMany: async names =>
      (await getMany<string | undefined>(names, store)).map(
        value => value ?? null,
      ),
    setMany: entries => setMany(entries, store),
    remove: names => delMany(names, store),
  };
}
