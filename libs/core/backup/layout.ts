import type { ZipEntry } from '../../common/services/files';
import { checkLimit } from './limits';
import { BackupError } from './problem';

export const JSON_NAME = 'events.json';
export const PHOTO_FOLDER = 'images';

const partsOf = (entry: ZipEntry) => entry.path.split(/[/\\]/);

const totalSize = (entries: { size: number }[]) =>
  entries.reduce((sum, { size }) => sum + size, 0);

/** People unzip a backup and zip its folder again, so it may lie at any depth. */
function findJson(entries: ZipEntry[]) {
  const [first, second] = entries
    .map(entry => ({ entry, parts: partsOf(entry) }))
    .filter(({ parts }) => parts.at(-1) === JSON_NAME && !parts.includes('..'))
    .sort((a, b) => a.parts.length - b.parts.length);
  if (!first) {
    throw new BackupError({ kind: 'notBackup' });
  }
  if (second?.parts.length === first.parts.length) {
    throw new BackupError({ kind: 'severalBackups' });
  }
  return first.entry;
}

/** Finds a backup in a zip's index, and checks the limits that an index can show. */
export function readLayout(index: ZipEntry[]) {
  // macOS adds one of these for every file. They are never unpacked.
  const entries = index.filter(entry => !partsOf(entry).includes('__MACOSX'));
  checkLimit('backupEntries', entries.length);
  checkLimit('backupBytes', totalSize(entries));

  const json = findJson(entries);
  checkLimit('backupJsonBytes', json.size);

  const photoFolder = json.path.slice(0, -JSON_NAME.length) + PHOTO_FOLDER;
  const photos = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const name = partsOf(entry).at(-1);
    if (name && entry.path.slice(0, -name.length - 1) === photoFolder) {
      // macOS splits accented letters in file names.
      photos.set(name.normalize(), entry);
    }
  }
  return {
    json,
    photoFolder,
    photoBytes: totalSize([...photos.values()]),
    findPhoto: (name: string) => photos.get(name.normalize()),
  };
}
