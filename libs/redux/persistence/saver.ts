import type { Snapshot } from './layout';
import type { Writer } from './writer';

/** After these, only a change or a flush tries again. */
export const RETRY_DELAYS_MS = [1000, 4000, 15_000, 60_000];

const succeeds = (work: Promise<void>) =>
  work.then(
    () => true,
    () => false,
  );

/** Runs writes one at a time, joins those that wait, and retries a failed one. */
export function createSaver(
  writer: Writer,
  current: () => Snapshot,
  onSaved: (stored: boolean) => void,
) {
  let queue: Promise<unknown> = Promise.resolve();
  let waiting: Promise<boolean> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retries = 0;

  /** The caller does not wait for the sweep that follows. */
  function enqueue(task: () => Promise<boolean>) {
    const result = queue.then(task);
    queue = succeeds(result.then(writer.sweep));
    return result;
  }

  function planRetry(stored: boolean) {
    clearTimeout(retry);
    if (stored) {
      retries = 0;
    } else if (retries < RETRY_DELAYS_MS.length) {
      retry = setTimeout(() => {
        retries++;
        save();
      }, RETRY_DELAYS_MS[retries]);
    }
  }

  /** Stores the state as it is when the write's turn comes. */
  function save() {
    waiting ??= enqueue(async () => {
      waiting = undefined;
      const stored = await succeeds(writer.write(current()));
      planRetry(stored);
      onSaved(stored);
      return stored;
    });
    return waiting;
  }

  return {
    save,
    /** Stores a state that is not shown yet, and calls `show` before any other write. */
    saveAhead: (future: () => Snapshot, show: () => void) =>
      enqueue(async () => {
        const stored = await succeeds(writer.write(future()));
        if (stored) {
          show();
        }
        return stored;
      }),
    sweep: () => enqueue(() => succeeds(writer.sweep())),
  };
}

export type Saver = ReturnType<typeof createSaver>;
