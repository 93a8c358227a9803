/** What differs between two arrays, after their common start and end. */
export function changedPart<Item>(before: Item[], after: Item[]) {
  const shorter = Math.min(before.length, after.length);
  let head = before === after ? shorter : 0;
  while (head < shorter && before[head] === after[head]) {
    head += 1;
  }
  let tail = 0;
  while (
    head + tail < shorter &&
    before[before.length - 1 - tail] === after[after.length - 1 - tail]
  ) {
    tail += 1;
  }
  return {
    gone: before.slice(head, before.length - tail),
    come: after.slice(head, after.length - tail),
  };
}
