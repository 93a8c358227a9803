import type { z } from 'zod';

type Path = PropertyKey[];

/** Takes something that did not pass, and where in its slice it was. */
export type Reject = (path: Path, value: unknown) => void;

/** Gives what is valid of a stored slice, or undefined when nothing is. */
export type Salvage<Slice> = (
  stored: unknown,
  reject: Reject,
) => Slice | undefined;

const isContainer = (value: unknown): value is Record<PropertyKey, unknown> =>
  typeof value === 'object' && value !== null;

const valueAt = (value: unknown, path: Path) =>
  path.reduce(
    (inner: unknown, key) => (isContainer(inner) ? inner[key] : undefined),
    value,
  );

function without(value: unknown, paths: Path[]): unknown {
  if (paths.length === 0 || !isContainer(value)) {
    return value;
  }
  const entries = Object.entries(value).flatMap(([key, inner]) => {
    const below = paths
      .filter(([first]) => String(first) === key)
      .map(path => path.slice(1));
    return below.some(path => path.length === 0)
      ? []
      : [[key, without(inner, below)] as const];
  });
  return Array.isArray(value)
    ? entries.map(([, inner]) => inner)
    : Object.fromEntries(entries);
}

/** The distinct places at fault, `depth` keys deep at most. */
function faults(error: z.ZodError | undefined, depth: number) {
  const paths = error?.issues.map(({ path }) => path.slice(0, depth)) ?? [];
  return [...new Map(paths.map(path => [path.join('\0'), path])).values()];
}

/**
 * For a slice of fields. A bad entry of a list or map goes alone, and any
 * other bad field falls back to its default.
 */
export const fields =
  <Slice>(schema: z.ZodType<Slice>): Salvage<Slice> =>
  (stored, reject) => {
    const whole = schema.safeParse(stored);
    if (whole.success) {
      return whole.data;
    }
    const entries = faults(whole.error, 2);
    const lost = faults(schema.safeParse(without(stored, entries)).error, 1);
    const paths = lost.concat(
      entries.filter(([field]) => !lost.some(([key]) => key === field)),
    );
    const rest = schema.safeParse(without(stored, paths));
    for (const path of rest.success ? paths : [[]]) {
      reject(path, valueAt(stored, path));
    }
    return rest.data;
  };

/** For a slice of records. Those that pass are kept as read, and not copied. */
export const records =
  <Item extends object>(
    isValid: (item: unknown) => item is Item,
    idOf: (item: Item) => unknown = item => item,
  ): Salvage<Item[]> =>
  (stored, reject) => {
    if (!Array.isArray(stored)) {
      reject([], stored);
      return undefined;
    }
    const ids = new Set();
    const kept: Item[] = [];
    for (const item of stored) {
      if (isValid(item) && ids.add(idOf(item)).size > kept.length) {
        // Immer walks whatever is not frozen, which would slow the first edit.
        Object.freeze(item);
        kept.push(item);
      } else {
        reject([], item);
      }
    }
    return kept;
  };
