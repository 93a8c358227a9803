import { Buffer } from 'buffer';
import { v5 as nameUuid } from 'uuid';
import type { FileStore } from '../../libs/common/services/files';

/** A file's bytes, or null for a folder. */
export type FileNode = Uint8Array | null;

/** Where the files outlive the page. Without one they stay in memory. */
export interface FileBacking {
  saved: Iterable<[string, FileNode]>;
  save(nodes: [string, FileNode][]): Promise<void>;
  forget(paths: string[]): Promise<void>;
  /** An address that the browser can load these bytes by. */
  addressOf(bytes: Uint8Array): string;
}

/** Runs before a call. Throwing fails the call; never resolving is a kill. */
export type Interceptor = (call: string, path: string) => unknown;

const DOCUMENT_DIR = '/documents';
const CACHE_DIR = '/cache';
const FILE_SCHEME = 'file://';

const parentOf = (path: string) => path.slice(0, path.lastIndexOf('/'));

/** A disk as strict as the stricter of the two platforms. */
export function createFilesStandIn(backing?: FileBacking) {
  const nodes = new Map<string, FileNode>(backing?.saved);
  const addresses = new Map<string, Uint8Array>();
  let used = [...nodes.values()].reduce((sum, n) => sum + (n?.length ?? 0), 0);
  let capacity = 64 * 1024 ** 3;
  let interceptor: Interceptor | null = null;

  const isDir = (path: string) =>
    ['', DOCUMENT_DIR, CACHE_DIR].includes(path) || nodes.get(path) === null;
  const under = (dir: string) =>
    [...nodes.keys()].filter(path => path.startsWith(`${dir}/`));
  const missingDirs = (dir: string): [string, FileNode][] =>
    isDir(dir) ? [] : [...missingDirs(parentOf(dir)), [dir, null]];

  function getBytes(path: string) {
    const bytes = nodes.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file, '${path}'`);
    }
    return bytes;
  }

  async function put(added: [string, FileNode][]) {
    for (const [path, node] of added) {
      if (!isDir(parentOf(path))) {
        throw new Error(`ENOENT: no such folder, '${parentOf(path)}'`);
      }
      used += (node?.length ?? 0) - (nodes.get(path)?.length ?? 0);
      nodes.set(path, node);
    }
    await backing?.save(added);
  }

  async function drop(paths: string[]) {
    for (const path of paths) {
      used -= nodes.get(path)?.length ?? 0;
      nodes.delete(path);
    }
    await backing?.forget(paths);
  }

  function fitting(bytes: Uint8Array) {
    if (used + bytes.length > capacity) {
      throw new Error('ENOSPC (No space left on device)');
    }
    return bytes;
  }

  function vacant(path: string) {
    if (nodes.has(path)) {
      throw new Error(`EEXIST: '${path}' already exists`);
    }
    return path;
  }

  const intercepted =
    <Args extends unknown[], Result>(
      call: string,
      run: (...args: Args) => Result | Promise<Result>,
    ) =>
    async (...args: Args) => {
      await interceptor?.(call, String(args[0] ?? ''));
      return run(...args);
    };

  const store: FileStore = {
    documentDir: DOCUMENT_DIR,
    cacheDir: CACHE_DIR,
    exists: intercepted('exists', path => nodes.has(path) || isDir(path)),
    list: intercepted('list', dir =>
      under(dir)
        .filter(path => parentOf(path) === dir)
        .map(path => path.slice(dir.length + 1)),
    ),
    size: intercepted('size', path => getBytes(path).length),
    hash: intercepted('hash', path =>
      nameUuid(getBytes(path), nameUuid.URL).replaceAll('-', ''),
    ),
    freeSpace: intercepted('freeSpace', () => capacity - used),
    makeDir: intercepted('makeDir', dir => put(missingDirs(dir))),
    read: intercepted('read', (path, encoding) =>
      Buffer.from(getBytes(path)).toString(encoding),
    ),
    write: intercepted('write', (path, data, encoding) =>
      put([[path, fitting(new Uint8Array(Buffer.from(data, encoding)))]]),
    ),
    copy: intercepted('copy', (from, to) =>
      put([[vacant(to), fitting(getBytes(from))]]),
    ),
    move: intercepted('move', async (from, to) => {
      await put([[vacant(to), getBytes(from)]]);
      await drop([from]);
    }),
    remove: intercepted('remove', path =>
      drop(isDir(path) ? [path, ...under(path)] : [path]),
    ),
    uriOf(path) {
      const bytes = nodes.get(path);
      if (!bytes || !backing) {
        return backing ? 'data:,' : FILE_SCHEME + path;
      }
      const address = backing.addressOf(bytes);
      addresses.set(address, bytes);
      return address;
    },
  };

  return {
    ...store,
    /** Takes a path, or what `uriOf` gave. Throws when there is no such file. */
    getBytes: (pathOrUri: string) =>
      addresses.get(pathOrUri) ?? getBytes(pathOrUri.replace(FILE_SCHEME, '')),
    /** Makes the folders too. The file is there at once, and saved on resolving. */
    putBytes: async (path: string, bytes: Uint8Array) =>
      put([...missingDirs(parentOf(path)), [path, fitting(bytes)]]),
    /** The path of every file under a folder, or on the whole disk. */
    paths: (dir = '') => under(dir).filter(path => nodes.get(path)),
    setFreeSpace(bytes: number) {
      capacity = used + bytes;
    },
    intercept(next: Interceptor | null) {
      interceptor = next;
    },
  };
}

export type FilesStandIn = ReturnType<typeof createFilesStandIn>;
