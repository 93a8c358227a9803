import type { Services } from '../../common/services/services';
import type { KeyValueStore } from '../../common/services/storage';
import type { LoadOptions } from '../persistence/load';
import type { AppThunk } from '../types';

export const retryLoad =
  (options?: LoadOptions): AppThunk<Promise<boolean>> =>
  (_, __, { persistence }) =>
    persistence.reload(options);

export const retryWrite =
  (): AppThunk<Promise<boolean>> =>
  (_, __, { flush }) =>
    flush();

/** Discards stored data that will not load. */
export const startFresh =
  (): AppThunk<Promise<boolean>> =>
  (_, __, { persistence }) =>
    persistence.startFresh();

/** False when no file could be made. Cancelling the share sheet is no failure. */
async function shareJson(
  { files, share }: Services,
  name: string,
  data: unknown,
) {
  const path = `${files.cacheDir}/${name}`;
  try {
    await files.write(path, JSON.stringify(await data, null, 2), 'utf8');
    await share.shareFile(path, 'application/json');
    return true;
  } catch {
    return false;
  }
}

/** One at a time, so that a value that cannot be read costs no other. */
async function readEverything(storage: KeyValueStore) {
  const values: Record<string, string | null> = {};
  const unreadable: string[] = [];
  for (const key of await storage.keys()) {
    try {
      values[key] = await storage.get(key);
    } catch {
      unreadable.push(key);
    }
  }
  return { values, unreadable };
}

/** Shares every stored value as it is. */
export const exportRawData =
  (): AppThunk<Promise<boolean>> =>
  (_, __, { services }) =>
    shareJson(
      services,
      'daymoon-raw-data.json',
      readEverything(services.storage),
    );

export const exportSetAside =
  (): AppThunk<Promise<boolean>> =>
  (_, getState, { services }) =>
    shareJson(
      services,
      'daymoon-set-aside.json',
      getState().setAside.map(({ source, value }) => ({ source, value })),
    );
