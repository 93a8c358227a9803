import { v4 as uuid } from 'uuid';
import type { FileStore, OnProgress } from '../../common/services/files';
import {
  type Import,
  type ImportMode,
  type ImportSummary,
  planImport,
} from '../../core/backup/merge';
import { dueUnlocks, uniteAchievements } from '../../core/stats/achievements';
import type { RootState } from '../root';
import type { AppThunk } from '../types';
import { closeBackup, type OpenedBackup } from './backupOpen';
import { type BackupFailure, failureOf, stretch } from './backupSteps';
import { holdPhotos, photoDir, photoPath, releasePhotos } from './photos';
import { restoreData } from './restore';

export type ImportResult =
  { status: 'imported'; summary: ImportSummary } | BackupFailure;

function outcomeOf(state: RootState, order: Import, now: number) {
  const { events, categories, progress, settings } = state;
  const { data, summary } = planImport(
    { events, categories, achievements: progress.achievements },
    order,
  );
  // Unlocked in the same step, so that they raise no notice.
  const earned = dueUnlocks(
    data.events,
    { ...progress, achievements: data.achievements },
    now,
  );
  return {
    summary,
    restored: {
      ...data,
      achievements: uniteAchievements(data.achievements, earned),
      preferences: { ...settings, ...data.preferences },
    },
  };
}

/**
 * Moves a photo into the image folder, and resolves to its name there. Another
 * photo under the same name is left alone, and the same photo is not doubled.
 */
async function placePhoto(
  files: FileStore,
  [name, source]: [string, string],
  hold: (names: string[]) => void,
) {
  const target = photoPath(files, name);
  if (!(await files.exists(target))) {
    await files.move(source, target);
    return name;
  }
  if ((await files.hash(source)) === (await files.hash(target))) {
    return name;
  }
  const freeName = `${uuid()}.jpg`;
  hold([freeName]);
  await files.move(source, photoPath(files, freeName));
  return freeName;
}

/**
 * All or nothing. Photos only join the old ones, and one write then changes
 * the records. Whichever photos end up unused are the sweep's to remove.
 */
export const importBackup =
  (
    { data: file, photoPaths }: OpenedBackup,
    mode: ImportMode,
    onProgress?: OnProgress,
  ): AppThunk<Promise<ImportResult>> =>
  async (dispatch, getState, { services: { files, system } }) => {
    const report = stretch(onProgress, 0, 0.9);
    const order = { mode, file, photoNames: new Map<string, string>() };
    const holds: string[][] = [];
    const hold = (names: string[]) => {
      holds.push(names);
      dispatch(holdPhotos(names));
    };

    try {
      // A trial, which refuses too many events before any photo is moved.
      let outcome = outcomeOf(getState(), order, system.now());

      hold([...photoPaths.keys()]);
      await files.makeDir(photoDir(files));
      for (const photo of photoPaths) {
        order.photoNames.set(photo[0], await placePhoto(files, photo, hold));
        report(order.photoNames.size / photoPaths.size);
      }

      const stored = await dispatch(
        restoreData(state => {
          outcome = outcomeOf(state, order, system.now());
          return outcome.restored;
        }),
      );
      if (!stored) {
        throw new Error('The imported records were not stored.');
      }
      return { status: 'imported', summary: outcome.summary };
    } catch (error) {
      return await failureOf(error, files);
    } finally {
      dispatch(releasePhotos(holds.flat()));
      await dispatch(closeBackup());
    }
  };
