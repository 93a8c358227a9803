/** Remembers the result for each key. */
export function once<Key, Value>(compute: (key: Key) => Value) {
  const values = new Map<Key, Value>();
  return (key: Key) => {
    if (!values.has(key)) {
      values.set(key, compute(key));
    }
    return values.get(key) as Value;
  };
}
