export type Encoding = 'utf8' | 'base64';

/** Hears how much of a job is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/**
 * Paths are absolute and plain: no `file://`, no percent-encoding. A file can
 * only be made in a folder that exists.
 */
export interface FileStore {
  documentDir: string;
  cacheDir: string;
  exists(path: string): Promise<boolean>;
  /** The names in a folder; none when the folder is missing. */
  list(dir: string): Promise<string[]>;
  size(path: string): Promise<number>;
  /** A digest of the bytes in hexadecimal, made without loading them into JS. */
  hash(path: string): Promise<string>;
  /** How many more bytes the disk can take. */
  freeSpace(): Promise<number>;
  /** Makes its parents too. An existing folder is no error. */
  makeDir(dir: string): Promise<void>;
  /** A byte-order mark stays in the text. */
  read(path: string, encoding: Encoding): Promise<string>;
  write(path: string, data: string, encoding: Encoding): Promise<void>;
  /** Copies a file. `to` must not exist, as iOS refuses to overwrite. */
  copy(from: string, to: string): Promise<void>;
  /** Moves a file. `to` must not exist, as iOS refuses to overwrite. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** What an `Image` or an upload loads the file by. */
  uriOf(path: string): string;
}

export interface ZipEntry {
  /** Where `unzip` would put it. It comes from the archive, so is not trusted. */
  path: string;
  /** The unpacked size that the archive declares. */
  size: number;
  isDirectory: boolean;
}

export interface Archiver {
  /** Packs what is inside `dir` into a new file. */
  zip(dir: string, zipPath: string, onProgress?: OnProgress): Promise<void>;
  /** Reads the index alone. Rejects when the file is not a whole zip. */
  list(zipPath: string): Promise<ZipEntry[]>;
  /**
   * Unpacks the named files and folders under `dir`. Rejects when one of them
   * is damaged, or would land outside `dir`.
   */
  unzip(
    zipPath: string,
    dir: string,
    names: string[],
    onProgress?: OnProgress,
  ): Promise<void>;
}

export interface PickedFile {
  path: string;
  name: string;
  size: number;
}

export interface DocumentPicker {
  /**
   * Copies the file that the user picks into the cache folder, unless it is
   * larger than `maxBytes`. The caller removes the copy. Null when cancelled.
   */
  pick(maxBytes: number): Promise<PickedFile | 'tooLarge' | null>;
}

export interface ShareSheet {
  /**
   * False when cancelled. The file must be in the cache folder, and must stay
   * there: Android answers before the chosen app has read it.
   */
  shareFile(path: string, mimeType: string): Promise<boolean>;
}
