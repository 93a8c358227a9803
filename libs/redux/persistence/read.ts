import type { KeyValueStore } from '../../common/services/storage';
import {
  batchesOf,
  isPieceKey,
  type Layout,
  type Manifest,
  MANIFEST_KEY,
  manifestSchema,
  pieceKey,
  type Snapshot,
} from './layout';
import { LoadError } from './LoadError';

/** What could not be parsed, with whatever text is left of it. */
interface Damage {
  source: string;
  value: string;
}

const versionSchema = manifestSchema.pick({ version: true });

function unreadable(): never {
  throw new LoadError('unreadable');
}

async function readManifest(storage: KeyValueStore, newest: number) {
  const text = await storage.get(MANIFEST_KEY).catch(unreadable);
  if (text === null) {
    // A manifest is written before the first piece, so this one was lost.
    if ((await storage.keys().catch(unreadable)).some(isPieceKey)) {
      throw new LoadError('corrupt');
    }
    const manifest: Manifest = { version: newest, slices: {} };
    return { text, manifest };
  }
  const json: unknown = JSON.parse(text);
  if (versionSchema.parse(json).version > newest) {
    throw new LoadError('newer');
  }
  return { text, manifest: manifestSchema.parse(json) };
}

function parseItems(text: string, list: boolean): unknown[] | null {
  try {
    const value: unknown = JSON.parse(text);
    const items = list ? value : [value];
    return Array.isArray(items) ? items : null;
  } catch {
    return null;
  }
}

/** `items` is null for a chunk that is missing, in whole or part, or is not JSON. */
async function readChunks(
  storage: KeyValueStore,
  chunks: number[][],
  list: boolean,
) {
  const keys = chunks.flat().map(pieceKey);
  const texts = await storage.getMany(keys).catch(unreadable);
  return chunks.map(ids => {
    const pieces = texts.splice(0, ids.length);
    const text = pieces.join('');
    const items = pieces.includes(null) ? null : parseItems(text, list);
    return { ids, text, items };
  });
}

/** Reads the stored state as it is, refusing a version above `newest`. */
export async function readStored(storage: KeyValueStore, newest: number) {
  const { text: manifestText, manifest } = await readManifest(storage, newest);
  const layout: Layout = {};
  const snapshot: Snapshot = {};
  const damage: Damage[] = [];

  async function readSlice(name: string) {
    const { list, chunks } = manifest.slices[name];
    // All are asked for at once, so that one is parsed while the next is read.
    const batches = await Promise.all(
      batchesOf(chunks).map(batch => readChunks(storage, batch, list)),
    );
    layout[name] = { list, chunks: [] };
    const all: unknown[] = [];
    for (const { ids, text, items } of batches.flat()) {
      if (items) {
        const chunk = { ids, items, size: text.length };
        layout[name].chunks.push(list ? chunk : { ...chunk, text });
        all.push(...items);
      } else {
        damage.push({ source: name, value: text });
      }
    }
    snapshot[name] = list ? all : all[0];
  }

  await Promise.all(Object.keys(manifest.slices).map(readSlice));
  const lastId = Object.values(manifest.slices)
    .flatMap(({ chunks }) => chunks.flat())
    .reduce((last, id) => Math.max(last, id), 0);

  return {
    version: manifest.version,
    snapshot,
    damage,
    disk: { manifestText, layout, lastId },
  };
}

/** What a writer must know of storage before its first write. */
export type Disk = Awaited<ReturnType<typeof readStored>>['disk'];
