import { LIMITS } from '../../common/limits';
import type { Recording } from '../../common/models/aiRequest';
import { AI_LIMITS } from '../../common/models/assistant';
import type { ImageSource } from '../../common/services/images';
import { newCachePath } from '../ai/cache';
import { removeQuietly } from '../removeQuietly';
import type { AppThunk } from '../types';

type Unfinished = 'cancelled' | 'denied' | 'failed';

/** Reads a photo, scaled down and without its metadata. No file of it stays. */
export const readPhoto =
  (source: ImageSource): AppThunk<Promise<{ base64: string } | Unfinished>> =>
  async (_, __, { services: { files, images } }) => {
    const tidyUps: (() => Promise<void>)[] = [];
    try {
      const pick = await images.pick(source);
      if (pick.status !== 'picked') {
        return pick.status;
      }
      tidyUps.push(() => images.discard(pick.uri));
      const path = await images.shrink(pick.uri, LIMITS.photoEdge);
      tidyUps.push(() => files.remove(path));
      return { base64: await files.read(path, 'base64') };
    } catch {
      return 'failed';
    } finally {
      await Promise.allSettled(tidyUps.map(tidyUp => tidyUp()));
    }
  };

/** A recording under way. */
export interface Take {
  startedAt: number;
  end(keep: boolean): void;
}

/** Resolves, to whether it is kept, when the user or a rule ends the take. */
const untilEnded =
  (
    onStart: (take: Take) => void,
    startedAt: number,
  ): AppThunk<Promise<boolean>> =>
  (_, getState, { services: { system }, subscribe }) =>
    new Promise(resolve => {
      const timer = setTimeout(
        () => end(true),
        AI_LIMITS.recordingSeconds * 1000,
      );
      const stops = [
        system.onBackground(() => end(true)),
        subscribe(checkConsent),
      ];
      function end(keep: boolean) {
        clearTimeout(timer);
        stops.forEach(stop => stop());
        resolve(keep);
      }
      function checkConsent() {
        if (!getState().settings.aiConsent) {
          end(false);
        }
      }
      onStart({ startedAt, end });
      checkConsent();
    });

/** Records, lends the recording to `onRecorded`, and then deletes its file. */
export const recordVoice =
  (
    onStart: (take: Take) => void,
    onRecorded: (recording: Recording) => Promise<unknown>,
  ): AppThunk<Promise<'done' | Unfinished>> =>
  async (dispatch, _, { services: { files, recorder, system } }) => {
    let path: string | undefined;
    try {
      if (!(await recorder.requestPermission())) {
        return 'denied';
      }
      path = await newCachePath(files, 'm4a');
      await recorder.start(path);
      const startedAt = system.now();
      const kept = await dispatch(untilEnded(onStart, startedAt));
      const seconds = Math.max(
        1,
        Math.round((system.now() - startedAt) / 1000),
      );
      await recorder.stop();
      if (!kept) {
        return 'cancelled';
      }
      const base64 = await files.read(path, 'base64');
      await onRecorded({ uri: files.uriOf(path), base64, seconds });
      return 'done';
    } catch {
      return 'failed';
    } finally {
      if (path) {
        await removeQuietly(files, path);
      }
    }
  };
