import type { ShareSheet } from '../../libs/common/services/files';
import type { FilesStandIn } from './files';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** `deliver` hands a shared file on, as the app picked in the sheet would get it. */
export function createShareStandIn(
  files: FilesStandIn,
  deliver?: (file: SharedFile) => void,
) {
  const shared: SharedFile[] = [];
  let cancelling = false;

  const sheet: ShareSheet = {
    async shareFile(path, mimeType) {
      if (!path.startsWith(`${files.cacheDir}/`)) {
        throw new Error(`Android shares only from the cache folder: ${path}`);
      }
      if (cancelling) {
        cancelling = false;
        return false;
      }
      const name = path.slice(path.lastIndexOf('/') + 1);
      const file = { name, mimeType, bytes: files.getBytes(path) };
      shared.push(file);
      deliver?.(file);
      return true;
    },
  };

  return {
    ...sheet,
    /** Oldest first. */
    shared,
    /** The user will dismiss the next sheet. */
    willCancel() {
      cancelling = true;
    },
  };
}
