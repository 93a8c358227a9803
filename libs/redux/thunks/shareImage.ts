import type { AppThunk } from '../types';

/** Hands a captured PNG to the share sheet. Cancelling is no error. */
export const shareImage =
  (capturePath: string): AppThunk<Promise<void>> =>
  async (_, __, { services: { files, share } }) => {
    // The other app may read it after the sheet has closed, so the file stays
    // until the next one replaces it.
    const path = `${files.cacheDir}/Daymoon.png`;
    await files.remove(path);
    await files.move(capturePath, path);
    await share.shareFile(path, 'image/png');
  };
