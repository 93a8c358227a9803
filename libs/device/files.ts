import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  hash,
  mkdir,
  moveFile,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../common/services/files';
import { uriOfPath } from './fileUri';

export const files: FileStore = {
  documentDir: DocumentDirectoryPath,
  cacheDir: CachesDirectoryPath,
  exists,
  list: async dir => ((await exists(dir)) ? readdir(dir) : []),
  size: async path => (await stat(path)).size,
  hash: path => hash(path, 'sha256'),
  freeSpace: async () => (await getFSInfo()).freeSpace,
  // The events stay out of iCloud, so their photos do too.
  makeDir: dir => mkdir(dir, { NSURLIsExcludedFromBackupKey: true }),
  read: readFile,
  write: writeFile,
  copy: copyFile,
  move: moveFile,
  async remove(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },
  uriOf: uriOfPath,
};
