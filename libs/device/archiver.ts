import { Platform } from 'react-native';
import {
  BEST_SPEED,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import type { Archiver, OnProgress } from '../common/services/files';

/** The library runs one job at a time, so every event is this job's. */
async function watched(job: () => Promise<unknown>, onProgress?: OnProgress) {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await job();
  } finally {
    subscription.remove();
  }
}

/** Some Windows tools write backslashes, which only Android takes for folders. */
const unpackedPath = (name: string) =>
  Platform.OS === 'android' ? name.replaceAll('\\', '/') : name;

export const archiver: Archiver = {
  // Photos are most of a backup, and no effort makes a JPEG smaller.
  zip: (dir, zipPath, onProgress) =>
    watched(() => zip(dir, zipPath, BEST_SPEED), onProgress),
  list: async zipPath =>
    (await listContents(zipPath)).map(({ path, size, isDirectory }) => ({
      path: unpackedPath(path),
      size,
      isDirectory,
    })),
  unzip: (zipPath, dir, entries, onProgress) =>
    watched(() => unzip(zipPath, dir, { entries }), onProgress),
};
