import { z } from 'zod';

/**
 * The state is stored as JSON chunks, and one manifest that names them. A
 * chunk's text lies under one key, or several when it is long. A key that the
 * manifest names is never written again.
 */
export const MANIFEST_KEY = 'state';
const PIECE_PREFIX = 'state/';

export const pieceKey = (id: number) => PIECE_PREFIX + id;
export const isPieceKey = (key: string) => key.startsWith(PIECE_PREFIX);

const pieceIds = z.array(z.int());

export const manifestSchema = z.object({
  version: z.int(),
  /** A list's chunks each hold a run of its items. Any other slice is one chunk. */
  slices: z.record(
    z.string(),
    z.object({ list: z.boolean(), chunks: z.array(pieceIds) }),
  ),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** Stored slices by name. */
export type Snapshot = Record<string, unknown>;

export interface Chunk {
  ids: number[];
  /** The very objects that it holds, which is how a change is noticed. */
  items: unknown[];
  /** The length of its text. */
  size: number;
  /** Kept where the slice is no list, since validation gives that a new identity. */
  text?: string;
}

/** What is in storage, by slice. */
export type Layout = Record<string, { list: boolean; chunks: Chunk[] }>;

export const idsIn = (layout: Layout) =>
  Object.values(layout).flatMap(({ chunks }) =>
    chunks.flatMap(({ ids }) => ids),
  );

export function manifestText(layout: Layout, version: number) {
  const manifest: Manifest = { version, slices: {} };
  for (const name of Object.keys(layout).sort()) {
    const { list, chunks } = layout[name];
    manifest.slices[name] = { list, chunks: chunks.map(({ ids }) => ids) };
  }
  return JSON.stringify(manifest);
}

/** Few enough that a read fits Android's cursor window, as a rule, at one go. */
const BATCH_SIZE = 24;

export const batchesOf = <Item>(items: Item[]) =>
  Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
