import type { RootState } from '../root';
import { photoDir, photoPath } from '../thunks/photos';
import type { Listener } from '../types';

const inputs = (state: RootState) => [
  state.events,
  state.heldPhotos,
  state.setAside,
  state.storage.writeFailed,
];

function unusedAmong(names: string[], state: RootState) {
  const used = new Set<string | null>(state.heldPhotos);
  for (const event of state.events) {
    used.add(event.backgroundUri);
  }
  // What was set aside has no shape to rely on, so any mention counts.
  const setAside = JSON.stringify(state.setAside);
  const isUsed = (name: string) => used.has(name) || setAside.includes(name);
  // iOS lists a name with its accented letters split.
  return names.filter(name => !isUsed(name) && !isUsed(name.normalize()));
}

/** Removes the photos that nothing uses, either on screen or in storage. */
export const photosListener: Listener = {
  inputs,
  async run(_, getState, { services: { files }, flush }) {
    const names = await files.list(photoDir(files));
    const seen = inputs(getState());
    const unused = names.length > 0 ? unusedAmong(names, getState()) : [];
    // Until a deletion is stored, a restart would bring its event back.
    if (unused.length === 0 || !(await flush())) {
      return;
    }
    for (const name of unused) {
      // A change may have claimed the name, and will make this run again.
      if (inputs(getState()).some((input, index) => input !== seen[index])) {
        return;
      }
      await files.remove(photoPath(files, name));
    }
  },
};
