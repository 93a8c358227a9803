import { v4 as uuid } from 'uuid';
import type { Images } from '../../libs/common/services/images';
import type { FilesStandIn } from './files';
import { createObservable } from './observable';

export interface ImageTools {
  /** Asks the user for an image. Null when cancelled. */
  choose(): Promise<Uint8Array | null>;
  toJpeg(bytes: Uint8Array, maxEdge: number): Promise<Uint8Array>;
}

const withoutBrowser: ImageTools = {
  choose: async () => null,
  toJpeg: async bytes => bytes,
};

export function createImagesStandIn(
  files: FilesStandIn,
  tools = withoutBrowser,
) {
  const allowed = createObservable(true);
  const prepared: Uint8Array[] = [];

  async function cache(bytes: Uint8Array) {
    const path = `${files.cacheDir}/${uuid()}.jpg`;
    await files.putBytes(path, bytes);
    return path;
  }

  const images: Images = {
    async pick() {
      if (!allowed.get()) {
        return { status: 'denied' };
      }
      const bytes = prepared.shift() ?? (await tools.choose());
      return bytes
        ? { status: 'picked', uri: files.uriOf(await cache(bytes)) }
        : { status: 'cancelled' };
    },
    shrink: async (uri, maxEdge) =>
      cache(await tools.toJpeg(files.getBytes(uri), maxEdge)),
    async discard(uri) {
      const path = files
        .paths(files.cacheDir)
        .find(cached => cached === uri || files.uriOf(cached) === uri);
      if (path) {
        await files.remove(path);
      }
    },
  };

  return {
    ...images,
    allowed,
    /** Prepares the next pick. */
    willPick(bytes: Uint8Array) {
      prepared.push(bytes);
    },
  };
}
