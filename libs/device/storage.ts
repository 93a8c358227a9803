import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../common/services/storage';

/**
 * A named store is SQLite on both platforms. iOS leaves it out of iCloud
 * backups, as is wanted: events leave the phone only in a backup file.
 */
export function createStorage(): KeyValueStore {
  const database = createAsyncStorage('daymoon');
  return {
    keys: () => database.getAllKeys(),
    get: key => database.getItem(key),
    async getMany(keys) {
      const values = await database.getMany(keys);
      return keys.map(key => values[key] ?? null);
    },
    set: (key, value) => database.setItem(key, value),
    setMany: entries => database.setMany(Object.fromEntries(entries)),
    remove: keys => database.removeMany(keys),
  };
}
