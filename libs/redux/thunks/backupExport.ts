import type { OnProgress } from '../../common/services/files';
import type { Services } from '../../common/services/services';
import {
  type BackupData,
  photoNamesOf,
  writeBackup,
} from '../../core/backup/format';
import { JSON_NAME, PHOTO_FOLDER, readLayout } from '../../core/backup/layout';
import { checkLimit } from '../../core/backup/limits';
import { dateText } from '../../core/calendar/wallText';
import { todayOf } from '../../core/calendar/zone';
import { removeQuietly } from '../removeQuietly';
import { selectAt } from '../selectors/context';
import { backupMade } from '../slices/progress';
import type { AppThunk } from '../types';
import {
  type BackupFailure,
  failureOf,
  requireSpace,
  stretch,
} from './backupSteps';
import { holdPhotos, photoDir, photoPath, releasePhotos } from './photos';

export type ExportResult = { status: 'shared' | 'cancelled' } | BackupFailure;

/** Lays the backup out in `dir`. Photos are copied natively, never read. */
async function gather(
  { files }: Services,
  data: BackupData,
  dir: string,
  onProgress: OnProgress,
) {
  checkLimit('events', data.events.length);
  await files.makeDir(`${dir}/${PHOTO_FOLDER}`);
  await files.write(`${dir}/${JSON_NAME}`, writeBackup(data), 'utf8');
  let bytes = await files.size(`${dir}/${JSON_NAME}`);
  checkLimit('backupJsonBytes', bytes);

  const stored = new Set(await files.list(photoDir(files)));
  // iOS lists a name with its accented letters split.
  const names = photoNamesOf(data.events).filter(
    name => stored.has(name) || stored.has(name.normalize('NFD')),
  );
  for (const name of names) {
    bytes += await files.size(photoPath(files, name));
  }
  checkLimit('backupBytes', bytes);
  // Once for the copies, and once for the zip.
  await requireSpace(files, 2 * bytes);

  for (const [index, name] of names.entries()) {
    await files.copy(photoPath(files, name), `${dir}/${PHOTO_FOLDER}/${name}`);
    onProgress((index + 1) / names.length);
  }
}

/** Packs everything into a zip, and offers that in the share sheet. */
export const exportBackup =
  (onProgress?: OnProgress): AppThunk<Promise<ExportResult>> =>
  async (dispatch, getState, { services, flush }) => {
    const { files, archiver, share, system } = services;
    const state = getState();
    const at = selectAt(state, system.now());
    const data: BackupData = {
      events: state.events,
      categories: state.categories,
      achievements: state.progress.achievements,
      preferences: state.settings,
    };
    const dir = `${files.cacheDir}/backup-export`;
    const contents = `${dir}/contents`;
    const zipPath = `${dir}/Daymoon-backup-${dateText(todayOf(at))}.zip`;
    const photos = photoNamesOf(data.events);

    let shared = false;
    dispatch(holdPhotos(photos));
    try {
      await files.remove(dir);
      await gather(services, data, contents, stretch(onProgress, 0.1, 0.4));
      await archiver.zip(contents, zipPath, stretch(onProgress, 0.4, 1));
      // A zip that import would refuse must not pass for a backup.
      readLayout(await archiver.list(zipPath));

      shared = await share.shareFile(zipPath, 'application/zip');
      if (shared) {
        dispatch(backupMade(new Date(at.now).toISOString()));
        await flush();
      }
      return { status: shared ? 'shared' : 'cancelled' };
    } catch (error) {
      return await failureOf(error, files);
    } finally {
      dispatch(releasePhotos(photos));
      // The app that was chosen may still be reading the zip.
      await removeQuietly(files, shared ? contents : dir);
    }
  };
