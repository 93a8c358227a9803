import type { FileStore } from '../../common/services/files';
import { dataErased } from '../actions';
import type { AppThunk } from '../types';
import { finishWork } from './lifecycle';
import { photoDir } from './photos';

/**
 * `failed` removed nothing but cached files. After `partly` the app is empty,
 * but the key or a file is left, which the next start tries again to remove.
 */
export type EraseResult = 'erased' | 'partly' | 'failed';

/** The system keeps folders of its own here, and may refuse to let them go. */
async function emptyCache(files: FileStore) {
  const names = await files.list(files.cacheDir);
  await Promise.allSettled(
    names.map(name => files.remove(`${files.cacheDir}/${name}`)),
  );
}

/** Removes everything but today's count of AI requests. */
export const eraseAllData =
  (): AppThunk<Promise<EraseResult>> =>
  async (dispatch, _, { services: { files, keys }, persistence }) => {
    // First, so that a full disk has room for the write.
    const cache = await Promise.allSettled([emptyCache(files)]);
    if (!(await persistence.commit(() => dataErased()))) {
      return 'failed';
    }
    const rest = await Promise.allSettled([
      keys.clear(),
      files.remove(photoDir(files)),
      // The listeners remove notifications, calendar entries and widget data.
      dispatch(finishWork()),
    ]);
    const swept = await persistence.sweep();
    return swept &&
      [...cache, ...rest].every(step => step.status === 'fulfilled')
      ? 'erased'
      : 'partly';
  };
