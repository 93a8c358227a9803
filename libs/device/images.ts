import ImageResizer from '@bam.tech/react-native-image-resizer';
import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import type { Images } from '../common/services/images';
import { files } from './files';
import { pathOfUri } from './fileUri';
import { pickImage } from './imagePicker';

const QUALITY = 85;
const NO_ROTATION = 0;
const CACHE_FOLDER = null;
const KEEP_METADATA = false;

/** iOS names one folder both with and without `/private`, and with a last slash. */
const plain = (path: string) => path.replace(/^\/private(?=\/)|\/$/g, '');

const isTemporary = (path: string) =>
  [files.cacheDir, TemporaryDirectoryPath].some(dir =>
    plain(path).startsWith(`${plain(dir)}/`),
  );

export const images: Images = {
  pick: pickImage,
  async shrink(uri, maxEdge) {
    const { path } = await ImageResizer.createResizedImage(
      uri,
      maxEdge,
      maxEdge,
      'JPEG',
      QUALITY,
      NO_ROTATION,
      CACHE_FOLDER,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return path;
  },
  async discard(uri) {
    const path = pathOfUri(uri);
    if (isTemporary(path)) {
      await files.remove(path);
    }
  },
};
