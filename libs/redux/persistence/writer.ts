import type { KeyValueStore } from '../../common/services/storage';
import {
  batchesOf,
  idsIn,
  isPieceKey,
  MANIFEST_KEY,
  manifestText,
  pieceKey,
  type Snapshot,
} from './layout';
import { STATE_VERSION } from './migrations';
import { planWrite } from './planWrite';
import type { Disk } from './read';

const EMPTY_MANIFEST = manifestText({}, STATE_VERSION);

async function removeAll(storage: KeyValueStore, keys: string[]) {
  for (const batch of batchesOf(keys)) {
    await storage.remove(batch);
  }
}

/** Empties storage. Cut short, it leaves the old state or none. */
export async function clearStored(storage: KeyValueStore): Promise<Disk> {
  const keys = await storage.keys();
  await storage.set(MANIFEST_KEY, EMPTY_MANIFEST);
  await removeAll(
    storage,
    keys.filter(key => key !== MANIFEST_KEY),
  );
  return { manifestText: EMPTY_MANIFEST, layout: {}, lastId: 0 };
}

/** Its calls must not overlap. */
export function createWriter(storage: KeyValueStore, disk: Disk) {
  let { layout, lastId } = disk;
  /** Null when there is none; undefined when a failure left that unknown. */
  let storedManifest: string | null | undefined = disk.manifestText;
  let mayHoldStale = false;

  async function switchTo(manifest: string) {
    storedManifest = undefined;
    try {
      await storage.set(MANIFEST_KEY, manifest);
      storedManifest = manifest;
    } catch (error) {
      // A write can report a failure and still have landed.
      storedManifest = await storage.get(MANIFEST_KEY);
      if (storedManifest !== manifest) {
        throw error;
      }
    }
  }

  return {
    /** Writes what changed under new keys, then switches the manifest to them. */
    async write(snapshot: Snapshot) {
      const plan = planWrite(snapshot, layout, () => ++lastId);
      const manifest = manifestText(plan.layout, STATE_VERSION);
      if (manifest !== storedManifest) {
        try {
          if (storedManifest === null) {
            await storage.set(MANIFEST_KEY, EMPTY_MANIFEST);
          }
          for (const batch of batchesOf(plan.pieces)) {
            await storage.setMany(batch);
          }
          await switchTo(manifest);
        } catch (error) {
          if (storedManifest !== undefined) {
            await removeAll(
              storage,
              plan.pieces.map(([key]) => key),
            );
          }
          throw error;
        }
        mayHoldStale = true;
      }
      layout = plan.layout;
    },

    /** Removes the pieces that the last write replaced, or an interrupted one left. */
    async sweep() {
      if (
        mayHoldStale &&
        storedManifest === manifestText(layout, STATE_VERSION)
      ) {
        const live = new Set(idsIn(layout).map(pieceKey));
        const keys = await storage.keys();
        await removeAll(
          storage,
          keys.filter(key => isPieceKey(key) && !live.has(key)),
        );
        mayHoldStale = false;
      }
    },
  };
}

export type Writer = ReturnType<typeof createWriter>;
