import { v4 as uuid } from 'uuid';
import type { FileStore } from '../../common/services/files';

export const aiCacheDir = (files: FileStore) => `${files.cacheDir}/ai`;

export async function newCachePath(files: FileStore, extension: string) {
  await files.makeDir(aiCacheDir(files));
  return `${aiCacheDir(files)}/${uuid()}.${extension}`;
}
