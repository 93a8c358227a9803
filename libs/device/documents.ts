import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../common/services/files';
import { files } from './files';
import { pathOfUri } from './fileUri';

/** Any type may be picked, since mail and chat apps often mislabel files. */
async function choose() {
  try {
    return (await pick())[0];
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const documents: DocumentPicker = {
  async pick(maxBytes) {
    const chosen = await choose();
    if (!chosen) {
      return null;
    }
    if ((chosen.size ?? 0) > maxBytes) {
      return 'tooLarge';
    }
    const [copy] = await keepLocalCopy({
      files: [{ uri: chosen.uri, fileName: 'picked' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(copy.copyError);
    }
    // Some providers do not tell a file's size before it is copied.
    const path = pathOfUri(copy.localUri);
    const size = await files.size(path);
    if (size > maxBytes) {
      await files.remove(path);
      return 'tooLarge';
    }
    return { path, name: chosen.name ?? '', size };
  },
};
