export type Compare<Item> = (a: Item, b: Item) => number;

/** Past this many, one sort is cheaper than placing each. */
const FEW = 200;

/**
 * A sorted list with some items taken out and others put in their places.
 * It is the same array when nothing changed.
 */
export function amendSorted<Item>(
  sorted: Item[],
  keep: (item: Item) => boolean,
  added: Item[],
  compare: Compare<Item>,
): Item[] {
  const list = sorted.filter(keep);
  if (added.length > FEW) {
    return list.concat(added).sort(compare);
  }
  for (const item of added) {
    let low = 0;
    let high = list.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (compare(list[middle], item) < 0) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    list.splice(low, 0, item);
  }
  return added.length === 0 && list.length === sorted.length ? sorted : list;
}
