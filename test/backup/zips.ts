import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { DEFAULT_CATEGORIES } from '../../libs/common/models/category';
import { type BackupData, writeBackup } from '../../libs/core/backup/format';

type Contents = Record<string, string | Uint8Array>;

export const someData = (given: Partial<BackupData> = {}): BackupData => ({
  events: [],
  categories: DEFAULT_CATEGORIES,
  achievements: [],
  preferences: {},
  ...given,
});

export const zipOf = (contents: Contents) =>
  zipSync(
    Object.fromEntries(
      Object.entries(contents).map(([path, content]) => [
        path,
        typeof content === 'string' ? strToU8(content) : content,
      ]),
    ),
    { level: 0 },
  );

export const aBackup = (given: Partial<BackupData>, photos: Contents = {}) =>
  zipOf({
    'events.json': writeBackup(someData(given)),
    ...Object.fromEntries(
      Object.entries(photos).map(([name, bytes]) => [`images/${name}`, bytes]),
    ),
  });

export const textsIn = (zip: Uint8Array) =>
  Object.fromEntries(
    Object.entries(unzipSync(zip)).map(([path, bytes]) => [
      path,
      strFromU8(bytes),
    ]),
  );
