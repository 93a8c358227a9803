import { v4 as uuid } from 'uuid';
import { LIMITS } from '../../common/limits';
import type { FileStore } from '../../common/services/files';
import type { ImageSource } from '../../common/services/images';
import { photosHeld, photosReleased } from '../slices/heldPhotos';
import type { AppThunk } from '../types';

export type PhotoPick =
  | { status: 'picked'; name: string }
  | { status: 'cancelled' | 'denied' | 'failed' };

type Folders = Pick<FileStore, 'documentDir'>;

export const photoDir = (files: Folders) => `${files.documentDir}/images`;

/** Only names are stored, since iOS moves the app's folders on an update. */
export const photoPath = (files: Folders, name: string) =>
  `${photoDir(files)}/${name}`;

/** Keeps photos from the sweep. Each hold needs a release of its own. */
export const holdPhotos = photosHeld;
export const releasePhotos = photosReleased;

const leftBehind = (error: unknown) =>
  console.warn('A temporary image was not removed.', error);

/**
 * Puts a scaled-down copy of an image into app storage, and resolves to its
 * name, which is held. The source is removed if it is a temporary file.
 */
export const storePhoto =
  (uri: string): AppThunk<Promise<string>> =>
  async (dispatch, _, { services: { files, images } }) => {
    const name = `${uuid()}.jpg`;
    let shrunk: string | undefined;
    dispatch(holdPhotos([name]));
    try {
      shrunk = await images.shrink(uri, LIMITS.photoEdge);
      await files.makeDir(photoDir(files));
      await files.move(shrunk, photoPath(files, name));
      return name;
    } catch (error) {
      dispatch(releasePhotos([name]));
      if (shrunk) {
        await files.remove(shrunk).catch(leftBehind);
      }
      throw error;
    } finally {
      await images.discard(uri).catch(leftBehind);
    }
  };

export const pickPhoto =
  (source: ImageSource): AppThunk<Promise<PhotoPick>> =>
  async (dispatch, _, { services: { images } }) => {
    try {
      const pick = await images.pick(source);
      return pick.status === 'picked'
        ? { status: 'picked', name: await dispatch(storePhoto(pick.uri)) }
        : pick;
    } catch {
      return { status: 'failed' };
    }
  };
