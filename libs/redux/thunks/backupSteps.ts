import type { FileStore, OnProgress } from '../../common/services/files';
import { BackupError, type BackupProblem } from '../../core/backup/problem';

export type BackupFailure = { status: 'failed'; problem: BackupProblem };

/** With less than this left, a failed write is put down to the disk. */
const NEARLY_FULL_BYTES = 1024 ** 2;

/** Reports a step's progress as the stretch of the whole job that it fills. */
export const stretch =
  (onProgress: OnProgress | undefined, from: number, to: number): OnProgress =>
  fraction =>
    onProgress?.(from + (to - from) * fraction);

/** A phone that will not say is given the benefit of the doubt. */
const lacksSpace = async (files: FileStore, bytes = 0) =>
  (await files.freeSpace().catch(() => Infinity)) < bytes + NEARLY_FULL_BYTES;

export async function requireSpace(files: FileStore, bytes: number) {
  if (await lacksSpace(files, bytes)) {
    throw new BackupError({ kind: 'diskFull' });
  }
}

/** Names the cause of an error. `otherwise` is what the failing step suggests. */
export async function failureOf(
  error: unknown,
  files: FileStore,
  otherwise: 'damaged' | 'failed' = 'failed',
): Promise<BackupFailure> {
  if (error instanceof BackupError) {
    return { status: 'failed', problem: error.problem };
  }
  // Android's errors name a full disk. Those of iOS are vague, or translated.
  const full = String(error).includes('ENOSPC') || (await lacksSpace(files));
  return { status: 'failed', problem: { kind: full ? 'diskFull' : otherwise } };
}
