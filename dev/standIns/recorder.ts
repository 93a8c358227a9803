import type { Recorder } from '../../libs/common/services/ai';
import type { FileStore } from '../../libs/common/services/files';
import { createObservable } from './observable';

/** Opens no microphone: its recordings are a few fixed bytes. */
export function createRecorderStandIn(files: FileStore) {
  const allowed = createObservable(true);
  const recording = createObservable(false);
  const recorder: Recorder = {
    requestPermission: async () => allowed.get(),
    async start(path) {
      await files.write(path, 'A stand-in recording', 'utf8');
      recording.set(true);
    },
    stop: async () => recording.set(false),
  };
  return { ...recorder, allowed, recording };
}

export type RecorderStandIn = ReturnType<typeof createRecorderStandIn>;
