import { unzipSync, ZipPassThrough, zipSync } from 'fflate';
import type { Archiver, ZipEntry } from '../../libs/common/services/files';
import type { FilesStandIn } from './files';

const withSlashes = (path: string) => path.replaceAll('\\', '/');

const INDEX_RECORD = { signature: 0x02014b50, checksumAt: 16, length: 46 };

/** Both phones verify checksums and fflate does not, so they are read here. */
function declaredChecksums(zip: Uint8Array) {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  const checksums = new Set<number>();
  for (let at = 0; at <= zip.length - INDEX_RECORD.length; at++) {
    if (view.getUint32(at, true) === INDEX_RECORD.signature) {
      checksums.add(view.getInt32(at + INDEX_RECORD.checksumAt, true));
    }
  }
  return checksums;
}

function checksumOf(bytes: Uint8Array) {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc;
}

/** Reads and writes real .zip files on the stand-in disk. */
export const createArchiverStandIn = (files: FilesStandIn): Archiver => ({
  async zip(dir, zipPath, onProgress) {
    const contents = files
      .paths(dir)
      .map(path => [path.slice(dir.length + 1), files.getBytes(path)] as const);
    await files.putBytes(
      zipPath,
      zipSync(Object.fromEntries(contents), { level: 1 }),
    );
    onProgress?.(1);
  },

  async list(zipPath) {
    const entries: ZipEntry[] = [];
    unzipSync(files.getBytes(zipPath), {
      filter({ name: path, originalSize: size }) {
        entries.push({ path, size, isDirectory: /[/\\]$/.test(path) });
        return false;
      },
    });
    return entries;
  },

  async unzip(zipPath, dir, names, onProgress) {
    const wanted = names.map(withSlashes);
    const isWanted = (path: string) =>
      !path.endsWith('/') &&
      wanted.some(name => path === name || path.startsWith(`${name}/`));
    const zip = files.getBytes(zipPath);
    const checksums = declaredChecksums(zip);
    const contents = Object.entries(
      unzipSync(zip, { filter: ({ name }) => isWanted(withSlashes(name)) }),
    );
    for (const [index, [path, bytes]] of contents.entries()) {
      if (path.split('/').includes('..')) {
        throw new Error(`ERR_UNSAFE_PATH: ${path}`);
      }
      if (!checksums.has(checksumOf(bytes))) {
        throw new Error(`ERR_CORRUPT_ARCHIVE: ${path}`);
      }
      await files.putBytes(`${dir}/${path}`, bytes);
      onProgress?.((index + 1) / contents.length);
    }
  },
});
