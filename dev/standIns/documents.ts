import { v4 as uuid } from 'uuid';
import type { DocumentPicker } from '../../libs/common/services/files';
import type { FilesStandIn } from './files';

export interface ChosenFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

/** `choose` asks the user. Without it, a pick that is not prepared is cancelled. */
export function createDocumentsStandIn(
  files: FilesStandIn,
  choose?: () => Promise<ChosenFile | null>,
) {
  const prepared: ChosenFile[] = [];

  const picker: DocumentPicker = {
    async pick(maxBytes) {
      const file = prepared.shift() ?? (await choose?.());
      if (!file) {
        return null;
      }
      if (file.size > maxBytes) {
        return 'tooLarge';
      }
      const path = `${files.cacheDir}/picked-${uuid()}`;
      await files.putBytes(path, await file.bytes());
      return { path, name: file.name, size: file.size };
    },
  };

  return {
    ...picker,
    /** Prepares the next pick. */
    willPick(name: string, bytes: Uint8Array, size = bytes.length) {
      prepared.push({ name, size, bytes: async () => bytes });
    },
  };
}
