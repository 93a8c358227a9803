import { LIMITS } from '../../common/limits';
import type { FileStore, OnProgress } from '../../common/services/files';
import type { Services } from '../../common/services/services';
import { type BackupData, photoNamesOf } from '../../core/backup/format';
import { readLayout } from '../../core/backup/layout';
import { checkLimit } from '../../core/backup/limits';
import { BackupError } from '../../core/backup/problem';
import { readBackup } from '../../core/backup/read';
import { removeQuietly } from '../removeQuietly';
import type { AppThunk } from '../types';
import {
  type BackupFailure,
  failureOf,
  requireSpace,
  stretch,
} from './backupSteps';

/** A backup that is unpacked and valid, and has changed nothing yet. */
export interface OpenedBackup {
  fileName: string;
  data: BackupData;
  /** Where each photo was unpacked, by the name that events know it by. */
  photoPaths: Map<string, string>;
}

export type OpenResult =
  | { status: 'opened'; backup: OpenedBackup }
  | { status: 'cancelled' }
  | BackupFailure;

/** A zip of photos is a little larger than what it holds. */
const LARGEST_ZIP = LIMITS.backupBytes * 1.01;

const importDir = (files: FileStore) => `${files.cacheDir}/backup-import`;

async function unpack(
  { files, archiver }: Services,
  zipPath: string,
  onProgress?: OnProgress,
) {
  const dir = `${importDir(files)}/contents`;
  const blameZip = async (error: unknown) => {
    throw new BackupError((await failureOf(error, files, 'damaged')).problem);
  };
  const extract = (name: string, from: number, to: number) =>
    archiver
      .unzip(zipPath, dir, [name], stretch(onProgress, from, to))
      .catch(blameZip);

  const layout = readLayout(await archiver.list(zipPath).catch(blameZip));
  // The events are written twice: unpacked, and then stored.
  await requireSpace(files, 2 * layout.json.size + layout.photoBytes);

  // The events come first, so that a fault in them is found without a long wait.
  await extract(layout.json.path, 0, 0.2);
  const jsonPath = `${dir}/${layout.json.path}`;
  // An index can understate a size.
  checkLimit('backupJsonBytes', await files.size(jsonPath));
  const data = readBackup(await files.read(jsonPath, 'utf8'));

  const photoPaths = new Map<string, string>();
  for (const name of photoNamesOf(data.events)) {
    const entry = layout.findPhoto(name);
    if (entry) {
      photoPaths.set(name, `${dir}/${entry.path}`);
    }
  }
  if (photoPaths.size > 0) {
    await extract(layout.photoFolder, 0.2, 1);
  }
  return { data, photoPaths };
}

/** Removes what `openBackup` unpacked. */
export const closeBackup =
  (): AppThunk<Promise<void>> =>
  (_, __, { services: { files } }) =>
    removeQuietly(files, importDir(files));

/** Has the user pick a file, and checks all of it. */
export const openBackup =
  (onProgress?: OnProgress): AppThunk<Promise<OpenResult>> =>
  async (dispatch, _, { services }) => {
    const { files, documents } = services;
    const zipPath = `${importDir(files)}/backup.zip`;
    let copy: string | undefined;
    try {
      const picked = await documents.pick(LARGEST_ZIP);
      if (!picked) {
        return { status: 'cancelled' };
      }
      if (picked === 'tooLarge') {
        throw new BackupError({ kind: 'overLimit', limit: 'backupBytes' });
      }
      // All work is done in one folder, so that what a kill leaves goes here.
      copy = picked.path;
      await files.remove(importDir(files));
      await files.makeDir(importDir(files));
      await files.move(copy, zipPath);
      copy = zipPath;

      const contents = await unpack(services, zipPath, onProgress);
      return {
        status: 'opened',
        backup: { fileName: picked.name, ...contents },
      };
    } catch (error) {
      const failure = await failureOf(error, files);
      await dispatch(closeBackup());
      return failure;
    } finally {
      if (copy) {
        await removeQuietly(files, copy);
      }
    }
  };
