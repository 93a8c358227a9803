import { v4 as uuid } from 'uuid';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park-Miller generator: one seed gives the same run on every engine. */
export function createRandom(seed: number) {
  let state = (seed % (MODULUS - 1)) + 1;
  function next() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  const between = (least: number, most: number) =>
    least + Math.floor(next() * (most - least + 1));

  return {
    between,
    chance: (share: number) => next() < share,
    oneOf: <Item>(items: readonly Item[]) =>
      items[between(0, items.length - 1)],
    id: () => uuid({ random: new Uint8Array(16).map(() => between(0, 255)) }),
  };
}

export type Random = ReturnType<typeof createRandom>;
