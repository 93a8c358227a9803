import type { FileStore } from '../common/services/files';

/** For a path in the cache folder, where the system clears whatever is left. */
export const removeQuietly = (files: FileStore, path: string) =>
  files.remove(path).catch(() => {});
