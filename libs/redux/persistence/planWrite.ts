import { type Chunk, type Layout, pieceKey, type Snapshot } from './layout';

/** In UTF-16 units. An edit rewrites one chunk, so this is what a save costs. */
const CHUNK_SIZE = 32_000;

/** A unit takes three bytes of UTF-8 at most, which keeps a value under 1 MB. */
const PIECE_SIZE = 300_000;

type AddChunk = (text: string, items: unknown[]) => Chunk;

function piecesOf(text: string) {
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    // Half of a surrogate pair would not survive the trip through UTF-8.
    const splitsPair = (text.codePointAt(start + PIECE_SIZE - 1) ?? 0) > 0xffff;
    const end = start + PIECE_SIZE - (splitsPair ? 1 : 0);
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}

function pack(items: unknown[], addChunk: AddChunk) {
  const chunks: Chunk[] = [];
  for (let end = 0; end < items.length;) {
    const start = end;
    const texts: string[] = [];
    for (let size = 0; size < CHUNK_SIZE && end < items.length; end++) {
      const text = JSON.stringify(items[end]);
      texts.push(text);
      size += text.length;
    }
    chunks.push(addChunk(`[${texts.join()}]`, items.slice(start, end)));
  }
  return chunks;
}

function standsAt({ items }: Chunk, list: unknown[], start: number) {
  for (let index = 0; index < items.length; index++) {
    if (items[index] !== list[start + index]) {
      return false;
    }
  }
  return true;
}

const isSmall = ({ size }: Chunk) => size < CHUNK_SIZE / 2;

/**
 * Keeps each old chunk whose items still stand together. Changed items are
 * packed along with a small neighbour, so that chunks do not dwindle.
 */
function planList(list: unknown[], old: Chunk[], addChunk: AddChunk) {
  const byFirstItem = new Map(old.map(chunk => [chunk.items[0], chunk]));
  let chunks: Chunk[] = [];
  let loose: unknown[] = [];

  function packLoose() {
    const last = chunks[chunks.length - 1];
    if (last && isSmall(last)) {
      chunks.pop();
      loose = last.items.concat(loose);
    }
    chunks = chunks.concat(pack(loose, addChunk));
    loose = [];
  }

  for (let index = 0; index < list.length;) {
    const chunk = byFirstItem.get(list[index]);
    if (!chunk || !standsAt(chunk, list, index)) {
      loose.push(list[index++]);
      continue;
    }
    index += chunk.items.length;
    if (loose.length === 0) {
      chunks.push(chunk);
    } else if (isSmall(chunk)) {
      loose = loose.concat(chunk.items);
      packLoose();
    } else {
      packLoose();
      chunks.push(chunk);
    }
  }
  if (loose.length > 0) {
    packLoose();
  }
  return chunks;
}

/** The layout that holds `snapshot`, and the pieces of it that are not stored yet. */
export function planWrite(
  snapshot: Snapshot,
  stored: Layout,
  newId: () => number,
) {
  const layout: Layout = {};
  const pieces: [key: string, text: string][] = [];

  const addChunk: AddChunk = (text, items) => ({
    items,
    size: text.length,
    ids: piecesOf(text).map(piece => {
      const id = newId();
      pieces.push([pieceKey(id), piece]);
      return id;
    }),
  });

  function planValue(value: unknown, old: Chunk | undefined): Chunk {
    if (old?.text !== undefined && old.items[0] === value) {
      return old;
    }
    const text = JSON.stringify(value);
    const chunk = old?.text === text ? old : addChunk(text, []);
    return { ...chunk, items: [value], text };
  }

  for (const [name, value] of Object.entries(snapshot)) {
    const old = stored[name]?.chunks ?? [];
    layout[name] = Array.isArray(value)
      ? { list: true, chunks: planList(value, old, addChunk) }
      : { list: false, chunks: [planValue(value, old[0])] };
  }
  return { layout, pieces };
}
